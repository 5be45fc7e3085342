import type { ReactElement } from 'react';

import { IconButton } from '@/components/icon-button';
import { TabHeader } from '@/components/tab-header';
import { formatDate, formatRelativeDate } from '@/utils/date-formats';

type Props = { date: string; today: string; onMove: (dayCount: number) => void };

export function DayHeader({ date, today, onMove }: Props): ReactElement {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    <TabHeader
      title={formatRelativeDate(date, today)}
      caption={formatDate(date, isThisYear ? 'weekdayDayMonth' : 'dayMonthYear')}
    >
      <IconButton icon="chevron-back" label="Previous day" onPress={() => onMove(-1)} />
      <IconButton
        icon="chevron-forward"
        label="Next day"
        disabled={date >= today}
        onPress={() => onMove(1)}
      />
    </TabHeader>
  );
}
