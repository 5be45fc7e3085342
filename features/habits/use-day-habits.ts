import { useShallow } from 'zustand/shallow';

import { useJournal } from '@/hooks/use-journal';
import { isHabitDone } from '@/store/journal';
import type { Habit } from '@/types/api';
import { getWeekday } from '@/utils/dates';

/** The habits scheduled on `date`, and those done on it that were archived or rescheduled since. */
export function useDayHabits(date: string): Habit[] {
  const weekday = getWeekday(date);
  return useJournal(
    useShallow((journal) =>
      (journal.habits ?? []).filter(
        (habit) =>
          (!habit.archived && habit.days.includes(weekday)) || isHabitDone(journal, habit.id, date),
      ),
    ),
  );
}
