import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CheckMark } from '@/components/check-mark';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/constants/theme';
import { useHabitCheck } from '@/features/habits/use-habit-check';
import type { Habit } from '@/types/api';
import { formatTime } from '@/utils/date-formats';

type Props = { habit: Habit; date: string; time: string };

export function TimelineHabit({ habit, date, time }: Props): ReactElement {
  const { isDone, toggleCheck } = useHabitCheck(habit.id, date);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={`${formatTime(time)} ${habit.name}`}
      hitSlop={spacing.xs}
      onPress={toggleCheck}
      style={styles.row}
    >
      <CheckMark isChecked={isDone} />
      <Text variant="small" color="textMuted" style={styles.time}>
        {formatTime(time)}
      </Text>
      <Text variant="label" style={styles.name}>
        {habit.name}
      </Text>
    </Touchable>
  );
}

// Aligned with the icon tile and the text of an entry's card.
const styles = StyleSheet.create({
  row: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 22,
  },
  time: { marginLeft: 13 },
  name: { flex: 1 },
});
