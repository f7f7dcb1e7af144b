import { createStore } from 'zustand';
import { NO_PENDING_PURCHASE, pendingPurchaseSchema } from '../libs/billing/pendingPurchase';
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
  const entitlementRecord = repository.openRecord('entitlement', entitlementSchema);
  const pendingPurchaseRecord = repository.openRecord('pendingPurchase', pendingPurchaseSchema);
  // A refresh is numbered when it starts and a purchase when it completes, so a slow refresh
  // cannot overwrite a result that is newer than its request.
  let latestSequenceNumber = 0;
  let savedSequenceNumber = 0;

  return createStore((set, get) => {
    function savePendingPurchase(pendingPurchase) {
      set({ pendingPurchase });
      pendingPurchaseRecord.saveValue(pendingPurchase);
    }

    function saveEntitlement(entitlement, sequenceNumber) {
      if (sequenceNumber < savedSequenceNumber) return;
      savedSequenceNumber = sequenceNumber;
      set(deriveState(entitlement));
      entitlementRecord.saveValue(entitlement);
      if (entitlement.pro && get().pendingPurchase.productType) {
        savePendingPurchase(NO_PENDING_PURCHASE);
      }
    }

    return {
      ...deriveState(entitlementRecord.storedValue ?? FREE_ENTITLEMENT),

      /** The action that opened the Pro screen, or null. */
      gatedAction: null,
      setGatedAction: (gatedAction) => set({ gatedAction }),

      /** Persisted because the App Store does not list a purchase that awaits approval. */
      pendingPurchase: pendingPurchaseRecord.storedValue ?? NO_PENDING_PURCHASE,
      markPurchasePending: (productType) =>
        savePendingPurchase({ productType, requestedAt: new Date().toISOString() }),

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
