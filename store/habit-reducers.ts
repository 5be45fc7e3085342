import { type Journal, updateDay } from '@/store/journal';
import type { MutationOf, NewHabit } from '@/store/mutations';

export function addHabit(journal: Journal, habit: NewHabit): Journal {
  const otherHabits = journal.habits?.filter(({ id }) => id !== habit.id) ?? [];
  return { ...journal, habits: [...otherHabits, { ...habit, archived: false }] };
}

export function editHabit(
  journal: Journal,
  { habitId, changes }: MutationOf<'updateHabit'>,
): Journal {
  const habits = journal.habits?.map((habit) =>
    habit.id === habitId ? { ...habit, ...changes } : habit,
  );
  return { ...journal, habits: habits ?? null };
}

export function removeHabit(journal: Journal, habitId: string): Journal {
  return { ...journal, habits: journal.habits?.filter(({ id }) => id !== habitId) ?? null };
}

export function checkHabit(
  journal: Journal,
  { habitId, date, done }: MutationOf<'checkHabit'>,
): Journal {
  return updateDay(journal, date, ({ habitChecks }) => ({
    habitChecks: [
      ...habitChecks.filter((check) => check.habitId !== habitId),
      { habitId, date, done },
    ],
  }));
}
