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
import { useJournal } from '@/hooks/use-journal';
import { useResource } from '@/hooks/use-resource';

/** Everything below the timeline. */
export function DaySections({ date }: { date: string }): ReactElement {
  useResource({ type: 'routines' });
  const navigation = useNavigation();
  const hasHabits = useJournal(({ habits }) => Boolean(habits?.length));
  const nextRoutine = useNextRoutine();
  const [isAddingHabit, setIsAddingHabit] = useState(false);
  return (
    <View style={styles.sections}>
      <DayReadingCard date={date} />
      {hasHabits && <HabitSection date={date} />}
      {nextRoutine && <GymSection routine={nextRoutine} />}
      {!(hasHabits && nextRoutine) && (
        <Row wrap>
          {!hasHabits && (
            <Chip label="Add a habit" icon="add" onPress={() => setIsAddingHabit(true)} />
          )}
          {!nextRoutine && (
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

const styles = StyleSheet.create({ sections: { gap: spacing.md, paddingTop: spacing.md } });
