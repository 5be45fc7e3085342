import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Text } from '@/components/text';
import { ReadingView } from '@/features/readings/reading-view';
import { useCreditsLeft } from '@/hooks/use-credits';
import { useJournal } from '@/hooks/use-journal';
import { useResource } from '@/hooks/use-resource';
import { useServices } from '@/hooks/use-services';
import { useStatus } from '@/hooks/use-session';
import { getPeriodKey } from '@/store/journal';
import type { Period } from '@/types/api';

type Props = StaticScreenProps<{ period: Period; startDate: string }>;

const TITLES: Record<Period, string> = {
  day: 'Day reading',
  week: 'Week reading',
  month: 'Month reading',
};

export function ReadingScreen({ route: { params } }: Props): ReactElement {
  useResource({ type: 'reading', ...params });
  const navigation = useNavigation();
  const { AdCard } = useServices().adSlot;
  const isFree = useJournal(({ account }) => account.tier === 'free');
  const [hasSeenAd, setHasSeenAd] = useState(false);
  const title = TITLES[params.period];
  const reading = useJournal(({ readings }) => readings[getPeriodKey(params)]);
  const hasCredit = useCreditsLeft('readings') > 0;
  const isOnline = useStatus((status) => status.isOnline);
  const isUnobtainable = isOnline ? reading === null && !hasCredit : !reading;

  if (hasSeenAd || isUnobtainable || !isFree || params.period === 'day')
    return <ReadingView title={title} {...params} />;
  return (
    <ScrollScreen
      header={<ScreenHeader title={title} />}
      footer={
        <>
          <Button label="Continue to your reading" onPress={() => setHasSeenAd(true)} />
          <Button
            label="Remove ads"
            variant="text"
            onPress={() => navigation.navigate('Paywall')}
          />
        </>
      }
    >
      <Text variant="eyebrow" color="textMuted" centered>
        Advertisement
      </Text>
      <AdCard />
    </ScrollScreen>
  );
}
