// Versioned values in the phone's key-value storage. zustand's `persist` is not used because it
// writes before hydration and after a failed read, and either one overwrites the queue.

/** The part of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
};

export type StorageFormat<State> = {
  name: string;
  version: number;
  /** Converts state stored under another version. Throwing leaves the stored value untouched. */
  migrate: (state: unknown, storedVersion: number) => State;
};

/** The `migrate` of a format that has had only one version. */
export function rejectUnknownVersion(_state: unknown, storedVersion: number): never {
  throw new Error(`No migration exists from storage version ${storedVersion}`);
}

/** Returns null when nothing is stored, and rejects when the stored value is unreadable. */
export async function readState<State>(
  storage: KeyValueStorage,
  keyPrefix: string,
  format: StorageFormat<State>,
): Promise<State | null> {
  const text = await storage.getItem(keyPrefix + format.name);
  if (text === null) return null;
  const { version, state }: { version: number; state: State } = JSON.parse(text);
  return version === format.version ? state : format.migrate(state, version);
}

export function writeState<State>(
  storage: KeyValueStorage,
  keyPrefix: string,
  format: StorageFormat<State>,
  state: State,
): Promise<void> {
  return storage.setItem(
    keyPrefix + format.name,
    JSON.stringify({ version: format.version, state }),
  );
}
