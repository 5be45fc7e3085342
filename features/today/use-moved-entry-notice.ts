import { useEffect } from 'react';

import { useToday } from '@/hooks/use-clock';
import { useJournal } from '@/hooks/use-journal';
import { useOpenDay } from '@/hooks/use-open-day';
import { useSession } from '@/hooks/use-session';
import { useToast } from '@/hooks/use-toast';
import { getDay } from '@/store/journal';
import { formatRelativeDate, formatTime } from '@/utils/date-formats';

/** Says where an entry went when its time words move it from `date` to another day. */
export function useMovedEntryNotice(date: string): void {
  const { stores, sync } = useSession();
  const today = useToday();
  const showToast = useToast();
  const openDay = useOpenDay();
  const movedEntries = useJournal((journal) => getDay(journal, date).movedEntries);

  useEffect(
    () =>
      stores.journal.subscribe((state, previous) => {
        const wasShown = (id: string): boolean =>
          getDay(previous.journal, date).entries.some((entry) => entry.id === id);
        const isShown = (id: string): boolean =>
          getDay(state.journal, date).entries.some((entry) => entry.id === id);
        const moved = getDay(state.journal, date).movedEntries.find(
          ({ id }) => wasShown(id) && !isShown(id),
        );
        if (!moved) return;
        showToast({
          message: `Added to ${formatRelativeDate(moved.date, today)}, ${formatTime(moved.time)}`,
          action: { label: 'View', onPress: () => openDay(moved.date) },
        });
      }),
    [stores, date, today, showToast, openDay],
  );

  // Loads the days that the entries moved to, so that they can be found there offline.
  useEffect(() => {
    const watches = movedEntries.map((entry) => sync.watch({ type: 'day', date: entry.date }));
    return () => watches.forEach((unwatch) => unwatch());
  }, [sync, movedEntries]);
}
