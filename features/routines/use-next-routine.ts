import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { RoutineLink } from '@/features/routines/routine-card';
import { useJournal } from '@/hooks/use-journal';
import { useSession } from '@/hooks/use-session';

/** The routine of an unfinished session, or else the one that has waited longest. */
export function useNextRoutine(): RoutineLink | undefined {
  const routines = useJournal((journal) => journal.routines) ?? [];
  const unfinishedRoutine = useStore(
    useSession().stores.gym,
    useShallow(
      ({ sessions: [session] }) =>
        session && { id: session.routineId, name: session.name, lastSessionDate: null },
    ),
  );
  return (
    unfinishedRoutine ??
    [...routines].sort((first, second) =>
      (first.lastSessionDate ?? '').localeCompare(second.lastSessionDate ?? ''),
    )[0]
  );
}
