import { createStore, type StoreApi } from 'zustand';

export type EstimateCounter = 'parses' | 'photos';

export type Access = 'granted' | 'denied' | 'undetermined' | 'unavailable';

/** The services that need a permission. */
export type GuardedService = 'pedometer' | 'healthStore' | 'notifier';

/** The phone's current conditions. Not persisted. */
export type Status = {
  isOnline: boolean;
  /** Consecutive failed requests of the sync loop. */
  failureCount: number;
  hasStorageError: boolean;
  /** The counter whose daily limit refused the latest estimate. */
  reachedLimit: EstimateCounter | null;
  access: Partial<Record<GuardedService, Access>>;
};

export function createStatusStore(): StoreApi<Status> {
  return createStore<Status>(() => ({
    isOnline: true,
    failureCount: 0,
    hasStorageError: false,
    reachedLimit: null,
    access: {},
  }));
}
