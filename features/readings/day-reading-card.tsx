import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/icon-tile';
import { LinkCard } from '@/components/link-card';
import { useJournal } from '@/hooks/use-journal';
import { useTheme } from '@/hooks/use-theme';
import { getDay } from '@/store/journal';

export function DayReadingCard({ date }: { date: string }): ReactElement | null {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const hasEntries = useJournal((journal) => getDay(journal, date).entries.length > 0);
  if (!hasEntries) return null;
  return (
    <LinkCard
      variant="tinted"
      leading={<IconTile icon="sparkles" accent="green" style={{ backgroundColor: colors.card }} />}
      title="Day reading"
      description="Your day, in a few lines"
      onPress={() => navigation.navigate('Reading', { period: 'day', startDate: date })}
    />
  );
}
