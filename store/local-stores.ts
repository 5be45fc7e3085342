// Persisted state that stays on the phone.
import { createStore, type StoreApi } from 'zustand';

import type { GymSession } from '@/store/gym-session';
import {
  type KeyValueStorage,
  readState,
  rejectUnknownVersion,
  type StorageFormat,
} from '@/store/storage';

type LocalStore<State> = StoreApi<State> & { format: StorageFormat<State> };

export type OutgoingMessage = { id: string; text: string };

export type LocalStores = {
  /** The log bar's unsent text. */
  logDraft: LocalStore<{ text: string }>;
  /** Chat's unsent text, and the messages that have no reply yet. */
  chatDraft: LocalStore<{ text: string; outgoingMessages: OutgoingMessage[] }>;
  gym: LocalStore<{ sessions: GymSession[] }>;
  /** The pedometer's recent daily counts, which run ahead of those in the queue. */
  steps: LocalStore<{ countsByDate: Record<string, number> }>;
  /** Workouts that have been queued once. One that the user deleted must not show again. */
  healthImport: LocalStore<{ externalIds: string[] }>;
};

export async function openLocalStores(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<LocalStores> {
  async function openStore<State>(
    format: StorageFormat<NoInfer<State>>,
    initialState: State,
  ): Promise<LocalStore<State>> {
    const state = (await readState(storage, keyPrefix, format)) ?? initialState;
    return { ...createStore<State>(() => state), format };
  }

  const migrate = rejectUnknownVersion;
  return {
    logDraft: await openStore({ name: 'log-draft', version: 1, migrate }, { text: '' }),
    chatDraft: await openStore(
      { name: 'chat-draft', version: 1, migrate },
      { text: '', outgoingMessages: [] as OutgoingMessage[] },
    ),
    gym: await openStore({ name: 'gym', version: 1, migrate }, { sessions: [] as GymSession[] }),
    steps: await openStore({ name: 'steps', version: 1, migrate }, { countsByDate: {} }),
    healthImport: await openStore(
      { name: 'health-import', version: 1, migrate },
      { externalIds: [] as string[] },
    ),
  };
}
