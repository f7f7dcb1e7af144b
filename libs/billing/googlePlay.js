import { BILLING_FAILURES } from './errors';

// BillingClient.BillingResponseCode
const RESPONSE_CODES = {
  serviceDisconnected: -1,
  ok: 0,
  userCanceled: 1,
  serviceUnavailable: 2,
  networkError: 12
};

// Indexed by Purchase.PurchaseState.
const PURCHASE_STATES = ['invalid', 'purchased', 'pending'];

function getPurchaseState({ purchaseState, isSuspended }) {
  return isSuspended ? 'suspended' : PURCHASE_STATES[purchaseState];
}

/** How to read the replies of StoreBillingModule.kt. */
export const GOOGLE_PLAY = {
  manageSubscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  needsSyncToRestore: false,
  successCode: RESPONSE_CODES.ok,
  failuresByCode: {
    [RESPONSE_CODES.userCanceled]: BILLING_FAILURES.cancelled,
    [RESPONSE_CODES.serviceDisconnected]: BILLING_FAILURES.unreachable,
    [RESPONSE_CODES.serviceUnavailable]: BILLING_FAILURES.unreachable,
    [RESPONSE_CODES.networkError]: BILLING_FAILURES.unreachable
  },

  parsePurchases: ({ purchases }) =>
    purchases.map((purchase) => ({ ...purchase, state: getPurchaseState(purchase) })),

  getUnfinishedIds: ({ purchases }) =>
    purchases
      .filter((purchase) => getPurchaseState(purchase) === 'purchased' && !purchase.isAcknowledged)
      .map(({ purchaseToken }) => purchaseToken)
};
