import * as v from 'valibot';
import { createStore } from 'zustand';
import { createStoreHook } from './storeContext';

/** `unreadableCount` counts the unreadable records that the user has not acknowledged yet. */
export function createStorageStatusStore({ repository }) {
  const record = repository.openRecord('acknowledgedKeys', v.array(v.string()));
  const { unreadableKeys, writeStatus, retryFailedWrites } = repository;

  function deriveState(acknowledgedKeys) {
    const unreadableCount = unreadableKeys.filter((key) => !acknowledgedKeys.includes(key)).length;
    return { acknowledgedKeys, unreadableCount };
  }

  const store = createStore((set) => ({
    ...deriveState(record.storedValue ?? []),
    ...writeStatus.getState(),
    retryFailedWrites,

    acknowledgeUnreadableRecords() {
      set(deriveState(unreadableKeys));
      record.saveValue(unreadableKeys);
    }
  }));
  writeStatus.subscribe((status) => store.setState(status));
  return store;
}

export const useStorageStatusStore = createStoreHook('storageStatus');
