import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Text } from '@/components/text';
import { ReadingView } from '@/features/readings/reading-view';
import { useJournal } from '@/hooks/use-journal';
import { useServices } from '@/hooks/use-services';
import type { Period } from '@/types/api';

type Props = StaticScreenProps<{ period: Period; startDate: string }>;

const TITLES: Record<Period, string> = {
  day: 'Day reading',
  week: 'Week reading',
  month: 'Month reading',
};

export function ReadingScreen({ route: { params } }: Props): ReactElement {
  const { AdCard } = useServices().adSlot;
  const isFree = useJournal(({ account }) => account.tier === 'free');
  const [hasSeenAd, setHasSeenAd] = useState(false);
  const title = TITLES[params.period];

  if (hasSeenAd || !isFree || params.period === 'day')
    return <ReadingView title={title} {...params} />;
  return (
    <ScrollScreen
      header={<ScreenHeader title={title} />}
      footer={<Button label="Continue to your reading" onPress={() => setHasSeenAd(true)} />}
    >
      <Text variant="eyebrow" color="textMuted" centered>
        Advertisement
      </Text>
      <AdCard />
    </ScrollScreen>
  );
}
