/** An in-memory AsyncStorage. Tests read and seed `texts`, and set `isFull` to fail writes. */
export function createFakeStorage(initialTexts = {}) {
  const texts = new Map(Object.entries(initialTexts));

  function assertWritable() {
    if (storage.isFull) throw new Error('database or disk is full');
  }

  const storage = {
    texts,
    isFull: false,
    getAllKeys: async () => [...texts.keys()],
    multiGet: async (keys) => keys.map((key) => [key, texts.get(key)]),
    async setItem(key, text) {
      assertWritable();
      texts.set(key, text);
    },
    async removeItem(key) {
      assertWritable();
      texts.delete(key);
    }
  };
  return storage;
}
