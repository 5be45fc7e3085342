import { createStore, type StoreApi } from 'zustand';

import { type KeyValueStorage, readState, type StorageFormat } from '@/store/storage';

/** Describes persisted state that stays on the phone, such as an unsent draft. */
export type LocalStoreDefinition<State> = StorageFormat<State> & { initialState: State };

export type LocalStore<State> = StoreApi<State> & { format: StorageFormat<State> };

export async function openLocalStore<State>(
  storage: KeyValueStorage,
  keyPrefix: string,
  definition: LocalStoreDefinition<State>,
): Promise<LocalStore<State>> {
  const state = (await readState(storage, keyPrefix, definition)) ?? definition.initialState;
  return { ...createStore<State>(() => state), format: definition };
}
