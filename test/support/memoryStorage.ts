/** The part of AsyncStorage that the journal uses. Set `isFull` to make writes fail. */
export function createMemoryStorage() {
  const storage = {
    values: new Map(),
    writtenKeys: [],
    isFull: false,
    getAllKeys: async () => [...storage.values.keys()],
    getItem: async (key) => storage.values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, storage.values.get(key) ?? null]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    async multiSet(pairs) {
      if (storage.isFull) throw new Error('database or disk is full');
      for (const [key, value] of pairs) {
        storage.values.set(key, value);
        storage.writtenKeys.push(key);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) storage.values.delete(key);
    },
  };
  return storage;
}
