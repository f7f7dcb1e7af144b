import { PRODUCT_IDS } from '../constants/pro';
import { BILLING_FAILURES, BillingError } from '../libs/billing/errors';
import { createEntitlement } from '../libs/billing/purchases';
import { createEmitter } from './createEmitter';

const OFFERS = [
  { productType: 'weekly', price: '$0.99' },
  { productType: 'monthly', price: '$2.99' },
  { productType: 'yearly', price: '$9.99' },
  { productType: 'lifetime', price: '$19.99' }
];

const FAILURES_BY_RESULT = {
  cancelled: BILLING_FAILURES.cancelled,
  error: BILLING_FAILURES.refused,
  pending: BILLING_FAILURES.pending,
  suspended: BILLING_FAILURES.suspended
};

/** An in-memory store. `onAccountChange` receives `{ ownedProductType, isReachable }`. */
export function createFakeBilling(onAccountChange) {
  const emitter = createEmitter();
  let account = { ownedProductType: null, isReachable: true };
  let nextResult = 'success';
  let delayMs = 0;

  function updateAccount(changes) {
    account = { ...account, ...changes };
    onAccountChange?.(account);
  }

  function readEntitlement() {
    const productId = PRODUCT_IDS[account.ownedProductType];
    const purchase = { productId, state: 'purchased', purchasedAtMs: Date.now() };
    return createEntitlement(productId ? [purchase] : [], Date.now());
  }

  async function simulateRequest() {
    const failure = FAILURES_BY_RESULT[nextResult];
    nextResult = 'success';
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (!account.isReachable) throw new BillingError(BILLING_FAILURES.unreachable);
    if (failure) throw new BillingError(failure);
  }

  return {
    manageSubscriptionsUrl: 'https://store.example/subscriptions',
    subscribe: emitter.subscribe,

    async getOffers() {
      await simulateRequest();
      return OFFERS;
    },
    async purchase(productType) {
      await simulateRequest();
      updateAccount({ ownedProductType: account.ownedProductType ?? productType });
      return readEntitlement();
    },
    async restore() {
      await simulateRequest();
      return account.ownedProductType ? readEntitlement() : null;
    },
    /** A delayed reply describes the account as it was when the call started. */
    async getEntitlement() {
      const entitlement = readEntitlement();
      await simulateRequest();
      return entitlement;
    },

    /** `result` is 'success' or a key of FAILURES_BY_RESULT, and applies to the next call only. */
    setNextResult(result) {
      nextResult = result;
    },
    setDelay(durationMs) {
      delayMs = durationMs;
    },
    setReachable: (isReachable) => updateAccount({ isReachable }),
    /** Simulates a change made outside the app, such as an approval, or a refund with null. */
    setOwnedProduct(ownedProductType) {
      updateAccount({ ownedProductType });
      emitter.emit();
    }
  };
}
