import type { HealthWorkout } from '@/services/device/health-store';
import type { Pedometer } from '@/services/device/pedometer';
import type { Access } from '@/store/status-store';
import type { Interval } from '@/utils/times';

/** A permission that changes from `current` to `answer` when it is requested. */
export function createFakePermission() {
  const permission = { current: 'undetermined' as Access, answer: 'granted' as Access };
  return {
    permission,
    getAccess: async () => permission.current,
    requestAccess: async () => (permission.current = permission.answer),
  };
}

export function createFakePedometer() {
  const listeners = new Set<(newSteps: number) => void>();
  return {
    ...createFakePermission(),
    countSteps: null as Pedometer['countSteps'],
    watchSteps(listener: (newSteps: number) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitSteps: (newSteps: number) => listeners.forEach((listener) => listener(newSteps)),
  };
}

export function createFakeHealthStore() {
  return {
    ...createFakePermission(),
    accessHint: 'Allow Dayleaf in Health.',
    openSettings: jest.fn(),
    readWorkouts: jest.fn(async (): Promise<HealthWorkout[]> => []),
    readSleep: jest.fn(async (): Promise<Interval[]> => []),
    countSteps: jest.fn(async () => 0),
  };
}
