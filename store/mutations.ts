// Queued mutations are stored on the phone: a change to these types needs a new QUEUE_FORMAT version.
import type { Schemas } from '@/types/api';

type WithId<Body> = Omit<Body, 'id'> & { id: string };

/** The changed fields of a row. Null is a value only for the fields in `Nullable`. */
type Changes<Body, Nullable extends keyof Body = never> = {
  [Field in keyof Body]?: Field extends Nullable ? Body[Field] : NonNullable<Body[Field]>;
};

export type NewEntry = WithId<Schemas['EntryCreate']>;
export type EntryChanges = Changes<
  Schemas['EntryUpdate'],
  'durationMin' | 'distanceKm' | 'kcalBurned'
>;
export type NewPhotoEntry = {
  id: string;
  note: string;
  date: string;
  time: string;
  writtenOn: string;
  source: 'photo' | 'manual';
};
export type NewHabit = Omit<Schemas['HabitResponse'], 'archived'>;
export type HabitChanges = Changes<Schemas['HabitUpdate'], 'time'>;
export type RoutineDefinition = {
  id: string;
  name: string;
  exercises: { id: string; name: string }[];
};
export type FinishedGymSession = WithId<Schemas['GymSessionCreate']>;
export type ImportedWorkout = WithId<Schemas['HealthWorkout']>;
export type AccountChanges = Changes<Schemas['AccountUpdate']>;

export type Mutation =
  | { type: 'createEntry'; entry: NewEntry }
  | { type: 'createPhotoEntry'; entry: NewPhotoEntry; photoId: string }
  | { type: 'updateEntry'; entryId: string; changes: EntryChanges }
  | { type: 'estimateEntry'; entryId: string }
  | { type: 'deleteEntry'; entryId: string }
  | { type: 'addWater'; date: string; deltaMl: number }
  | { type: 'setSleep'; date: string; sleepMin: number | null }
  | { type: 'setSteps'; date: string; steps: number }
  | { type: 'importHealth'; workouts: ImportedWorkout[]; days: Schemas['HealthDay'][] }
  | { type: 'createHabit'; habit: NewHabit }
  | { type: 'updateHabit'; habitId: string; changes: HabitChanges }
  | { type: 'deleteHabit'; habitId: string }
  | { type: 'checkHabit'; habitId: string; date: string; done: boolean }
  | { type: 'createRoutine'; routine: RoutineDefinition }
  | { type: 'updateRoutine'; routine: RoutineDefinition }
  | { type: 'deleteRoutine'; routineId: string }
  | { type: 'finishGymSession'; session: FinishedGymSession }
  | { type: 'updateAccount'; changes: AccountChanges };

export type MutationOf<Type extends Mutation['type']> = Extract<Mutation, { type: Type }>;

/** `id` is sent as the request's Idempotency-Key. */
export type QueuedMutation = { id: string; mutation: Mutation };

/** `reason` is the server's error code, or `set_aside` when the user took it out of the queue. */
export type RejectedMutation = QueuedMutation & { reason: string };
