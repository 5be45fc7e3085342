import { type ReactElement, useState } from 'react';

import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { MonthCalendar } from '@/components/month-calendar';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useToday } from '@/hooks/use-clock';
import { formatDate } from '@/utils/date-formats';
import { addPeriods, getPeriodStart } from '@/utils/dates';

type Props = { date: string; onSelect: (date: string) => void; onClose: () => void };

export function DateSheet({ date, onSelect, onClose }: Props): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(getPeriodStart('month', date));
  const nextMonth = addPeriods(month, 1, 'month');
  return (
    <Sheet title="Date" onClose={onClose}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonth(addPeriods(month, -1, 'month'))}
        />
        <Text variant="strong" maxFontSizeMultiplier={1.5}>
          {formatDate(month, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={nextMonth > today}
          onPress={() => setMonth(nextMonth)}
        />
      </Row>
      <Card>
        <MonthCalendar month={month} today={today} selectedDate={date} onSelect={onSelect} />
      </Card>
    </Sheet>
  );
}
