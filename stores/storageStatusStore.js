import * as v from 'valibot';
import { createStore } from 'zustand';
import { createStoreHook } from './storeContext';

export function createStorageStatusStore({ repository }) {
  const record = repository.openRecord('acknowledgedKeys', v.array(v.string()));
  const acknowledgedKeys = new Set(record.storedValue);

  const store = createStore((set) => ({
    hasFailedWrite: false,
    unreadableCount: repository.unreadableKeys.filter((key) => !acknowledgedKeys.has(key)).length,
    retryFailedWrites: repository.retryFailedWrites,

    acknowledgeUnreadableRecords() {
      set({ unreadableCount: 0 });
      record.saveValue(repository.unreadableKeys);
    }
  }));
  repository.writeStatus.subscribe((writeStatus) => store.setState(writeStatus));
  return store;
}

export const useStorageStatusStore = createStoreHook('storageStatus');
