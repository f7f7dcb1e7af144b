/** Returns a cache that drops its least recently used entry when it exceeds `maxEntryCount`. */
export function createLruCache(maxEntryCount) {
  const entries = new Map();

  return {
    /** Returns the value of `key`, or undefined. */
    get(key) {
      const value = entries.get(key);
      if (entries.delete(key)) entries.set(key, value);
      return value;
    },

    /** Returns the value of `key`, storing the result of `createValue` if there is none. */
    getOrCreate(key, createValue) {
      const value = this.get(key) ?? createValue();
      entries.set(key, value);
      if (entries.size > maxEntryCount) entries.delete(entries.keys().next().value);
      return value;
    }
  };
}
