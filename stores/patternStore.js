import { createStore } from 'zustand';
import { patternSchema } from '../libs/patterns/patternSchema';
import { createStoreHook } from './storeContext';

function compareNewestFirst(first, second) {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

export function createPatternStore({ repository, createId }) {
  const collection = repository.openCollection('pattern', patternSchema);

  return createStore((set, get) => ({
    patterns: [...collection.storedValues].sort(compareNewestFirst),
    /** The token of a pattern that the user chose, until the sign editor has inserted it. */
    pendingToken: null,

    setPendingToken: (pendingToken) => set({ pendingToken }),

    /** Saves `{ name, width, height, cells }` as a new pattern and returns it. */
    addPattern(fields) {
      const pattern = { ...fields, id: createId(), createdAt: new Date().toISOString() };
      set({ patterns: [pattern, ...get().patterns] });
      collection.saveValue(pattern);
      return pattern;
    },

    updatePattern(id, changes) {
      const patterns = get().patterns.map((pattern) =>
        pattern.id === id ? { ...pattern, ...changes } : pattern
      );
      set({ patterns });
      collection.saveValue(patterns.find((pattern) => pattern.id === id));
    },

    deletePattern(id) {
      set({ patterns: get().patterns.filter((pattern) => pattern.id !== id) });
      collection.removeValue(id);
    }
  }));
}

export const usePatternStore = createStoreHook('patterns');
