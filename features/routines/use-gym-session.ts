import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { createExerciseDraft, listSetLogs } from '@/features/routines/set-drafts';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { type Clock, getLocalDateTime } from '@/services/device/clock';
import type { GymSession, SetDraft } from '@/store/gym-session';
import type { Journal } from '@/store/journal';
import { API_LIMITS } from '@/types/api-limits';

type GymSessionControls = {
  session: GymSession;
  isStored: boolean;
  setSets: (exerciseId: string, sets: SetDraft[]) => void;
  finishSession: () => void;
  discardSession: () => void;
};

// After this long without a set, the user has left and forgotten to finish.
const IDLE_TIMEOUT_MS = 30 * 60_000;

export function getElapsedMs({ startedAtMs, editedAtMs }: GymSession, clock: Clock): number {
  const nowMs = clock.getInstant().getTime();
  return Math.max(0, (nowMs - editedAtMs > IDLE_TIMEOUT_MS ? editedAtMs : nowMs) - startedAtMs);
}

function createSession(
  { routines, account }: Journal,
  routineId: string,
  clock: Clock,
): GymSession {
  const routine = routines?.find(({ id }) => id === routineId);
  if (!routine) throw new Error(`No routine has routineId ${routineId}`);
  const nowMs = clock.getInstant().getTime();
  return {
    routineId,
    name: routine.name,
    units: account.units,
    ...getLocalDateTime(clock),
    startedAtMs: nowMs,
    editedAtMs: nowMs,
    exercises: routine.exercises.map(createExerciseDraft),
  };
}

/** Resumes the routine's unfinished session or starts one, which is stored from its first change. */
export function useGymSession(routineId: string): GymSessionControls {
  const { clock, generateId } = useServices();
  const { stores, sync } = useSession();
  const storedSession = useStore(stores.gym, ({ sessions }) =>
    sessions.find((other) => other.routineId === routineId),
  );
  const [initialSession] = useState(
    () => storedSession ?? createSession(stores.journal.getState().journal, routineId, clock),
  );
  const session = storedSession ?? initialSession;

  // Stable, so that typing in one exercise does not render the others again.
  const setSets = useCallback(
    (exerciseId: string, sets: SetDraft[]) =>
      stores.gym.setState(({ sessions }) => {
        const current =
          sessions.find((other) => other.routineId === initialSession.routineId) ?? initialSession;
        const exercises = current.exercises.map((exercise) =>
          exercise.id === exerciseId ? { ...exercise, sets } : exercise,
        );
        const editedAtMs = clock.getInstant().getTime();
        // Moves the start past an idle break, which is not part of the workout.
        const startedAtMs = editedAtMs - getElapsedMs(current, clock);
        return {
          sessions: [
            { ...current, exercises, startedAtMs, editedAtMs },
            ...sessions.filter((other) => other !== current),
          ],
        };
      }),
    [stores, clock, initialSession],
  );

  function discardSession(): void {
    stores.gym.setState(({ sessions }) => ({
      sessions: sessions.filter((other) => other.routineId !== routineId),
    }));
  }

  function finishSession(): void {
    // A second tap on Finish, while the screen slides away, finds the session gone.
    if (!stores.gym.getState().sessions.includes(session)) return;
    const { name, date, time } = session;
    const elapsedMin = Math.round(getElapsedMs(session, clock) / 60_000);
    const durationMin =
      elapsedMin > 0 && elapsedMin <= API_LIMITS.GymSessionCreate.durationMin.maximum
        ? elapsedMin
        : null;
    sync.enqueue({
      type: 'finishGymSession',
      session: {
        id: generateId(),
        routineId,
        name,
        date,
        time,
        durationMin,
        sets: listSetLogs(session),
      },
    });
    discardSession();
  }

  return { session, isStored: storedSession !== undefined, setSets, finishSession, discardSession };
}
