import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { Row } from '@/components/row';
import { spacing } from '@/constants/theme';
import { HabitSection } from '@/features/habits/habit-section';
import { HabitSheet } from '@/features/habits/habit-sheet';
import { MetricsSection } from '@/features/metrics/metrics-section';
import { DayReadingCard } from '@/features/readings/day-reading-card';
import { GymSection } from '@/features/routines/gym-section';
import { useNextRoutine } from '@/features/routines/use-next-routine';
import { useToday } from '@/hooks/use-clock';
import { useJournal } from '@/hooks/use-journal';
import { useResource } from '@/hooks/use-resource';

/** Everything below the timeline. */
export function DaySections({ date }: { date: string }): ReactElement {
  const routineStatus = useResource({ type: 'routines' });
  const navigation = useNavigation();
  const habitCount = useJournal(({ habits }) => habits?.length);
  const isToday = date === useToday();
  const nextRoutine = useNextRoutine();
  const hasNoRoutines = routineStatus === 'ready' && !nextRoutine;
  const [isAddingHabit, setIsAddingHabit] = useState(false);
  return (
    <View style={[styles.sections, !isToday && styles.aboveTodayLink]}>
      <DayReadingCard date={date} />
      {Boolean(habitCount) && <HabitSection date={date} />}
      {isToday && nextRoutine && <GymSection routine={nextRoutine} />}
      {(habitCount === 0 || hasNoRoutines) && (
        <Row wrap>
          {habitCount === 0 && (
            <Chip label="Add a habit" icon="add" onPress={() => setIsAddingHabit(true)} />
          )}
          {hasNoRoutines && (
            <Chip
              label="Add a gym routine"
              icon="barbell"
              onPress={() => navigation.navigate('RoutineForm', {})}
            />
          )}
        </Row>
      )}
      <MetricsSection date={date} />
      {isAddingHabit && <HabitSheet onClose={() => setIsAddingHabit(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md, paddingTop: spacing.md },
  aboveTodayLink: { paddingBottom: spacing.xl },
});
