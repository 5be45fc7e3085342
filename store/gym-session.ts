import type { Units } from '@/types/api';

export type SetValues = { reps: number; weightKg: number };

/** The fields of one set as typed. `previous` is the same set of the last session. */
export type SetDraft = {
  weight: string;
  reps: string;
  isDone: boolean;
  previous: SetValues | null;
};

export type ExerciseDraft = { id: string; name: string; sets: SetDraft[] };

/** An unfinished session. It copies its routine, so that it outlives a change to the routine. */
export type GymSession = {
  routineId: string;
  name: string;
  /** The units in which its weights are typed. */
  units: Units;
  date: string;
  time: string;
  startedAtMs: number;
  editedAtMs: number;
  exercises: ExerciseDraft[];
};
