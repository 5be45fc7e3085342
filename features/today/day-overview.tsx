import type { ReactElement } from 'react';

import { ResourcePlaceholder } from '@/components/resource-placeholder';
import { DayTotalsCard } from '@/features/today/day-totals-card';
import { EmptyDayCard } from '@/features/today/empty-day-card';
import { useJournal } from '@/hooks/use-journal';
import { useResource } from '@/hooks/use-resource';
import { getDay } from '@/store/journal';

/** The card above the timeline. A day that is not loaded never shows totals or looks empty. */
export function DayOverview({ date }: { date: string }): ReactElement {
  const status = useResource({ type: 'day', date });
  const entries = useJournal((journal) => getDay(journal, date).entries);
  const isEmpty = entries.length === 0;

  if (status !== 'ready')
    return (
      <ResourcePlaceholder
        status={status}
        subject="this day"
        skeletonHeights={isEmpty ? [132, 88, 88] : [132]}
      />
    );
  return isEmpty ? <EmptyDayCard date={date} /> : <DayTotalsCard entries={entries} />;
}
