export function createFakeStorage() {
  const values = new Map<string, string>();
  const storage = {
    values,
    isFull: false,
    getItem: async (key: string) => values.get(key) ?? null,
    async setItem(key: string, value: string) {
      if (storage.isFull) throw new Error('database or disk is full');
      values.set(key, value);
    },
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}

export function createFakeTokenStore() {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    async writeToken(token: string) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
