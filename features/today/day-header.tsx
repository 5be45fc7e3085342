import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/avatar';
import { IconButton } from '@/components/icon-button';
import { TabHeader } from '@/components/tab-header';
import { Touchable } from '@/components/touchable';
import { useJournal } from '@/hooks/use-journal';
import { formatPeriod, formatRelativeDate } from '@/utils/date-formats';

type Props = { date: string; today: string; onMove: (dayCount: number) => void };

export function DayHeader({ date, today, onMove }: Props): ReactElement {
  const navigation = useNavigation();
  const displayName = useJournal(({ account }) => account.displayName);
  return (
    <TabHeader title={formatRelativeDate(date, today)} caption={formatPeriod('day', date, today)}>
      <IconButton icon="chevron-back" label="Previous day" onPress={() => onMove(-1)} />
      <IconButton
        icon="chevron-forward"
        label="Next day"
        disabled={date >= today}
        onPress={() => onMove(1)}
      />
      <Touchable aria-label="Settings" onPress={() => navigation.navigate('Settings')}>
        <Avatar name={displayName} />
      </Touchable>
    </TabHeader>
  );
}
