import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Row } from '@/components/row';
import { useHabitCheck } from '@/features/habits/use-habit-check';
import { WeekdayButton } from '@/features/habits/weekday-button';
import type { Habit } from '@/types/api';
import { formatDate, formatTime } from '@/utils/date-formats';
import { getWeekday, listPeriodDates } from '@/utils/dates';

type DayProps = { habit: Habit; date: string; isFuture: boolean };

function HabitDay({ habit, date, isFuture }: DayProps): ReactElement {
  const { isDone, toggleCheck } = useHabitCheck(habit.id, date);
  const openVariant = habit.days.includes(getWeekday(date)) ? 'tinted' : 'outlined';
  return (
    <WeekdayButton
      aria-label={`${habit.name} on ${formatDate(date, 'weekday')}`}
      date={date}
      variant={isDone ? 'filled' : openVariant}
      disabled={isFuture}
      onPress={toggleCheck}
    />
  );
}

function describeTime({ time, reminder }: Habit): string {
  if (time === null) return 'Any time';
  return reminder ? `${formatTime(time)} · reminder on` : formatTime(time);
}

type Props = { habit: Habit; today: string; onEdit: () => void };

export function HabitCard({ habit, today, onEdit }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <ListRow title={habit.name} description={describeTime(habit)} onPress={onEdit} />
      <Row justify="space-between" gap="xs">
        {listPeriodDates('week', today).map((date) => (
          <HabitDay key={date} habit={habit} date={date} isFuture={date > today} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 14, paddingTop: 2 } });
