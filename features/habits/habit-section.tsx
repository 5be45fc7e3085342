import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Chip } from '@/components/chip';
import { Row } from '@/components/row';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import { ReminderAccessNote } from '@/features/habits/reminder-access-note';
import { useDayHabits } from '@/features/habits/use-day-habits';
import { useHabitCheck } from '@/features/habits/use-habit-check';
import { useHasReminders } from '@/features/habits/use-has-reminders';
import { useStatus } from '@/hooks/use-session';
import type { Habit } from '@/types/api';
import { formatTime } from '@/utils/date-formats';

function HabitChip({ habit, date }: { habit: Habit; date: string }): ReactElement {
  const { isDone, toggleCheck } = useHabitCheck(habit.id, date);
  return (
    <Chip
      role="checkbox"
      aria-checked={isDone}
      label={habit.name}
      detail={habit.time === null ? undefined : formatTime(habit.time)}
      icon={isDone ? 'checkmark' : 'ellipse-outline'}
      variant={isDone ? 'filled' : 'outlined'}
      onPress={toggleCheck}
    />
  );
}

export function HabitSection({ date }: { date: string }): ReactElement {
  const navigation = useNavigation();
  const habits = useDayHabits(date);
  const hasReminders = useHasReminders();
  // On a new phone the reminders are on already, so no switch leads to the prompt.
  const wasNeverAsked = useStatus(({ access }) => access.notifier === 'undetermined');
  return (
    <>
      <SectionHeader
        title="Habits"
        action={{
          label: 'Manage',
          accessibilityLabel: 'Manage habits',
          onPress: () => navigation.navigate('Habits'),
        }}
      />
      <Row wrap>
        {habits.map((habit) => (
          <HabitChip key={habit.id} habit={habit} date={date} />
        ))}
        {habits.length === 0 && <Text color="textMuted">None planned for this day.</Text>}
      </Row>
      {hasReminders && wasNeverAsked && <ReminderAccessNote />}
    </>
  );
}
