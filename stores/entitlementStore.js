import { createStore } from 'zustand';
import {
  entitlementSchema,
  FREE_ENTITLEMENT,
  isEntitlementActive
} from '../libs/entitlement/entitlement';
import { createStoreHook } from './storeContext';

function deriveState(entitlement) {
  return { entitlement, isPro: isEntitlementActive(entitlement, Date.now()) };
}

export function createEntitlementStore({ repository }) {
  const record = repository.openRecord('entitlement', entitlementSchema);
  // A refresh is numbered when it starts and a purchase when it completes, so a slow refresh
  // cannot overwrite a result that is newer than its request.
  let latestSequenceNumber = 0;
  let savedSequenceNumber = 0;

  return createStore((set, get) => {
    function saveEntitlement(entitlement, sequenceNumber) {
      if (sequenceNumber < savedSequenceNumber) return;
      savedSequenceNumber = sequenceNumber;
      set(deriveState(entitlement));
      record.saveValue(entitlement);
    }

    return {
      ...deriveState(record.storedValue ?? FREE_ENTITLEMENT),

      /** The gated action that opened the Pro screen, or null. */
      pendingAction: null,
      setPendingAction: (pendingAction) => set({ pendingAction }),

      /** Saves the result of a purchase or a restore. */
      grantEntitlement: (entitlement) => saveEntitlement(entitlement, ++latestSequenceNumber),

      /** Re-evaluates the cached entitlement, then replaces it if `billing` answers. */
      async refreshEntitlement(billing) {
        set(deriveState(get().entitlement));
        const sequenceNumber = ++latestSequenceNumber;
        const entitlement = await billing.getEntitlement().catch(() => null);
        if (entitlement) saveEntitlement(entitlement, sequenceNumber);
      }
    };
  });
}

export const useEntitlementStore = createStoreHook('entitlement');
