import { addEntry } from '@/store/entry-reducers';
import type { Journal } from '@/store/journal';
import type { FinishedGymSession, RoutineDefinition } from '@/store/mutations';
import type { Routine } from '@/types/api';

/** Creates or replaces a routine. An exercise that keeps its id keeps its last sets. */
export function saveRoutine(journal: Journal, definition: RoutineDefinition): Journal {
  const routines = journal.routines ?? [];
  const previous = routines.find(({ id }) => id === definition.id);
  const routine: Routine = {
    ...definition,
    lastSessionDate: previous?.lastSessionDate ?? null,
    exercises: definition.exercises.map((exercise, order) => ({
      ...exercise,
      order,
      lastSets: previous?.exercises.find(({ id }) => id === exercise.id)?.lastSets ?? [],
    })),
  };
  return {
    ...journal,
    routines: previous
      ? routines.map((other) => (other === previous ? routine : other))
      : [...routines, routine],
  };
}

export function removeRoutine(journal: Journal, routineId: string): Journal {
  return { ...journal, routines: journal.routines?.filter(({ id }) => id !== routineId) ?? null };
}

function recordLastSession(routine: Routine, session: FinishedGymSession): Routine {
  const exercises = routine.exercises.map((exercise) => {
    const lastSets = session.sets
      .filter(({ exerciseId }) => exerciseId === exercise.id)
      .map(({ setNo, reps, weightKg }) => ({ setNo, reps, weightKg }));
    return lastSets.length > 0 ? { ...exercise, lastSets } : exercise;
  });
  return { ...routine, lastSessionDate: session.date, exercises };
}

export function finishGymSession(journal: Journal, session: FinishedGymSession): Journal {
  const { routineId, name, sets, ...fields } = session;
  const routines = journal.routines?.map((routine) =>
    routine.id === routineId ? recordLastSession(routine, session) : routine,
  );
  return addEntry(
    { ...journal, routines: routines ?? null },
    {
      ...fields,
      kind: 'activity',
      source: 'routine',
      status: 'parsed',
      rawText: name,
      setLogs: sets,
    },
  );
}
