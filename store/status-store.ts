import { createStore, type StoreApi } from 'zustand';

export type EstimateCounter = 'parses' | 'photos';

/** What the banners report. Not persisted. */
export type Status = {
  isOnline: boolean;
  /** Consecutive failed requests of the sync loop. */
  failureCount: number;
  hasStorageError: boolean;
  /** The counter whose daily limit refused the latest estimate. */
  reachedLimit: EstimateCounter | null;
};

export function createStatusStore(): StoreApi<Status> {
  return createStore<Status>(() => ({
    isOnline: true,
    failureCount: 0,
    hasStorageError: false,
    reachedLimit: null,
  }));
}
