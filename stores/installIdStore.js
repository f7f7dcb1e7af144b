import { createStore } from 'zustand';
import { idSchema } from '../libs/schemas';

export function createInstallIdStore({ repository, createId }) {
  const record = repository.openRecord('installId', idSchema);

  return createStore((set, get) => ({
    installId: record.storedValue,

    getOrCreateInstallId() {
      if (get().installId === null) {
        set({ installId: createId() });
        record.saveValue(get().installId);
      }
      return get().installId;
    }
  }));
}
