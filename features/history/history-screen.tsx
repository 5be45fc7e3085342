import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '@/components/banner';
import { IconButton } from '@/components/icon-button';
import { ResourcePlaceholder } from '@/components/resource-placeholder';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { TabHeader } from '@/components/tab-header';
import { spacing } from '@/constants/theme';
import { PeriodSummary } from '@/features/history/period-summary';
import { useToday } from '@/hooks/use-clock';
import { useJournal } from '@/hooks/use-journal';
import { useResource } from '@/hooks/use-resource';
import { useStatus } from '@/hooks/use-session';
import { getPeriodKey } from '@/store/journal';
import type { Period } from '@/types/api';
import { formatPeriod } from '@/utils/date-formats';
import { addPeriods, getPeriodStart } from '@/utils/dates';

const PERIODS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export function HistoryScreen(): ReactElement {
  const today = useToday();
  const [period, setPeriod] = useState<Period>('week');
  // Null follows today.
  const [anchorDate, setAnchorDate] = useState<string | null>(null);
  const startDate = getPeriodStart(period, anchorDate ?? today);
  const currentStartDate = getPeriodStart(period, today);
  const status = useResource({ type: 'summary', period, startDate });
  const summary = useJournal(({ summaries }) => summaries[getPeriodKey({ period, startDate })]);
  const isUnreachable = useStatus(({ isOnline, failureCount }) => !isOnline || failureCount > 1);

  function moveByPeriods(count: number): void {
    const date = addPeriods(startDate, count, period);
    setAnchorDate(date === currentStartDate ? null : date);
  }

  return (
    <Screen>
      <TabHeader title="History" caption={formatPeriod(period, startDate, today)}>
        <IconButton
          icon="chevron-back"
          label={`Previous ${period}`}
          onPress={() => moveByPeriods(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label={`Next ${period}`}
          disabled={startDate >= currentStartDate}
          onPress={() => moveByPeriods(1)}
        />
      </TabHeader>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
        <SegmentedControl label="Period" segments={PERIODS} value={period} onChange={setPeriod} />
        {status !== 'ready' && (
          <ResourcePlaceholder
            status={status}
            subject={`this ${period}`}
            skeletonHeights={[228, 106, 68]}
          />
        )}
        {summary && isUnreachable && (
          <Banner
            icon="cloud-offline-outline"
            message="These figures are from the last time you were online."
          />
        )}
        {summary && <PeriodSummary summary={summary} today={today} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xs },
});
