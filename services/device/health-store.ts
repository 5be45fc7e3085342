import type { AccessControl } from '@/services/device/access';
import type { Interval } from '@/utils/times';

export type HealthWorkout = {
  externalId: string;
  name: string;
  start: Date;
  durationMin: number;
  distanceKm: number | null;
  kcalBurned: number | null;
};

/** Read-only. A read that is denied or fails returns nothing, and never rejects. */
export type HealthStore = AccessControl & {
  /** Tells the user where to allow access. */
  accessHint: string;
  openSettings: () => void;
  readWorkouts: (interval: Interval) => Promise<HealthWorkout[]>;
  /** The intervals spent asleep. They can overlap. */
  readSleep: (interval: Interval) => Promise<Interval[]>;
  /** The store's own aggregate, which counts a step once even if phone and watch both saw it. */
  countSteps: (interval: Interval) => Promise<number>;
};

/** Turns a store's constant, such as `STRENGTH_TRAINING` or `tableTennis`, into an entry's text. */
export function formatWorkoutType(constantName = 'other'): string {
  const words = constantName
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/_/g, ' ')
    .toLowerCase();
  return words.startsWith('other') ? 'Workout' : words.charAt(0).toUpperCase() + words.slice(1);
}
