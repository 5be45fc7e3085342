import { useMemo } from 'react';

import { useDayHabits } from '@/features/habits/use-day-habits';
import { useJournal } from '@/hooks/use-journal';
import { getDay, type JournalEntry } from '@/store/journal';
import type { Habit } from '@/types/api';
import { convertTimeToMinutes } from '@/utils/times';

export type TimelineItem = { id: string; time: string } & (
  { type: 'entry'; entry: JournalEntry } | { type: 'habit'; habit: Habit }
);

/** The day's entries and timed habits, in time order. */
export function useTimelineItems(date: string): TimelineItem[] {
  const entries = useJournal((journal) => getDay(journal, date).entries);
  const habits = useDayHabits(date);
  return useMemo(() => {
    const habitItems = habits.flatMap((habit): TimelineItem[] =>
      habit.time === null ? [] : [{ type: 'habit', id: habit.id, time: habit.time, habit }],
    );
    const entryItems = entries.map((entry): TimelineItem => ({
      type: 'entry',
      id: entry.id,
      time: entry.time,
      entry,
    }));
    return [...habitItems, ...entryItems].sort(
      (first, second) => convertTimeToMinutes(first.time) - convertTimeToMinutes(second.time),
    );
  }, [entries, habits]);
}
