import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

/** Returns every store, for event handlers that read `getState()` without subscribing. */
export function useStores() {
  return useContext(StoresContext);
}

/** Returns a hook that subscribes to a slice of the store named `storeName` in createStores. */
export function createStoreHook(storeName) {
  return function useNamedStore(selector) {
    return useStore(useStores()[storeName], selector);
  };
}
