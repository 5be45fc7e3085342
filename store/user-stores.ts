import type { StoreApi } from 'zustand';

import { createJournal, type Journal } from '@/store/journal';
import { createJournalStore, type JournalData, type JournalStore } from '@/store/journal-store';
import { type LocalStores, openLocalStores } from '@/store/local-stores';
import { createStatusStore, type Status } from '@/store/status-store';
import {
  type KeyValueStorage,
  readState,
  rejectUnknownVersion,
  type StorageFormat,
} from '@/store/storage';
import { createStorageWriter } from '@/store/storage-writer';
import type { Account } from '@/types/api';

export type UserStores = LocalStores & {
  journal: JournalStore;
  status: StoreApi<Status>;
  /** Runs after every change; call it to retry a failed write. */
  saveChanges: () => Promise<void>;
  /** Writes the last changes and stops persisting. */
  close: () => Promise<void>;
};

type QueueState = Pick<JournalData, 'queue' | 'rejected'>;

const QUEUE_FORMAT: StorageFormat<QueueState> = {
  name: 'queue',
  version: 1,
  migrate: rejectUnknownVersion,
};
const SNAPSHOT_FORMAT: StorageFormat<Journal> = {
  name: 'snapshot',
  version: 1,
  migrate: rejectUnknownVersion,
};

function getKeyPrefix(userId: string): string {
  return `dayleaf.user.${userId}.`;
}

/** Reads one user's stores. Rejects, having written nothing, if unsent data is unreadable. */
export async function openUserStores(
  storage: KeyValueStorage,
  account: Account,
): Promise<UserStores> {
  const keyPrefix = getKeyPrefix(account.id);
  const [localStores, queueState, snapshot] = await Promise.all([
    openLocalStores(storage, keyPrefix),
    readState(storage, keyPrefix, QUEUE_FORMAT),
    // The snapshot is only a cache: the server can send it again.
    readState(storage, keyPrefix, SNAPSHOT_FORMAT).catch(() => null),
  ]);
  const journal = createJournalStore({
    snapshot: snapshot ?? createJournal(account),
    queue: [],
    rejected: [],
    ...queueState,
  });
  const status = createStatusStore();

  function getQueueState(): QueueState {
    const { queue, rejected } = journal.getState();
    return { queue, rejected };
  }

  // The queue comes first. After a crash between two writes a draft is then never cleared without
  // its entry being queued, and a mutation is never both queued and folded into the snapshot.
  const saveChanges = createStorageWriter({
    storage,
    keyPrefix,
    states: [
      { format: QUEUE_FORMAT, getState: getQueueState },
      ...Object.values(localStores),
      { format: SNAPSHOT_FORMAT, getState: () => journal.getState().snapshot },
    ],
    onResult: (isWritten) => status.setState({ hasStorageError: !isWritten }),
  });
  const subscriptions = [journal, ...Object.values(localStores)].map((store) =>
    store.subscribe(saveChanges),
  );

  function close(): Promise<void> {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    return saveChanges();
  }

  return { ...localStores, journal, status, saveChanges, close };
}

/** Removes what the server can send again, and keeps everything unsent. */
export function removeCachedUserData(storage: KeyValueStorage, userId: string): Promise<void> {
  return storage.multiRemove([getKeyPrefix(userId) + SNAPSHOT_FORMAT.name]);
}

export async function removeAllUserData(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(getKeyPrefix(userId))));
}
