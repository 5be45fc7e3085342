import { shallow } from 'zustand/shallow';

import { type KeyValueStorage, type StorageFormat, writeState } from '@/store/storage';

export type PersistedState = { format: StorageFormat<unknown>; getState: () => unknown };

type Options = {
  storage: KeyValueStorage;
  keyPrefix: string;
  /** Written in this order. A failed write leaves the later ones unwritten. */
  states: PersistedState[];
  onResult: (isWritten: boolean) => void;
};

/** Returns a function that writes the states that changed since their last successful write. */
export function createStorageWriter({
  storage,
  keyPrefix,
  states,
  onResult,
}: Options): () => Promise<void> {
  const writtenStates = new Map(states.map(({ format, getState }) => [format, getState()]));
  let lastWrite = Promise.resolve();

  async function writeChangedStates(): Promise<void> {
    // All are read before the first await, so that together they describe one moment.
    const currentStates = states.map(({ format, getState }) => ({ format, state: getState() }));
    for (const { format, state } of currentStates) {
      if (shallow(state, writtenStates.get(format))) continue;
      await writeState(storage, keyPrefix, format, state);
      writtenStates.set(format, state);
    }
  }

  return function saveChanges() {
    lastWrite = lastWrite.then(writeChangedStates).then(
      () => onResult(true),
      () => onResult(false),
    );
    return lastWrite;
  };
}
