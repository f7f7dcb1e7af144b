import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { PRODUCT_IDS, PRODUCT_TYPES } from '../../constants/pro';
import { FREE_ENTITLEMENT } from '../entitlement/entitlement';
import { BILLING_FAILURES, BillingError } from './errors';

const PERIOD_ADDERS = { weekly: addWeeks, monthly: addMonths, yearly: addYears };

function estimateRenewalMs(productType, purchasedAtMs, nowMs) {
  const addPeriods = PERIOD_ADDERS[productType];
  let periodCount = 1;
  while (addPeriods(purchasedAtMs, periodCount).getTime() <= nowMs) periodCount += 1;
  return addPeriods(purchasedAtMs, periodCount).getTime();
}

function getExpiresAt(productType, { purchasedAtMs, expiresAtMs }, nowMs) {
  if (productType === 'lifetime') return null;
  // Google Play reports no expiry on the device.
  const renewalMs = expiresAtMs ?? estimateRenewalMs(productType, purchasedAtMs, nowMs);
  // The App Store keeps listing a subscription past its expiry during its billing grace period.
  return new Date(Math.max(renewalMs, nowMs)).toISOString();
}

/**
 * Returns the entitlement for the longest-term product among `purchases`:
 * `[{ productId, state, purchasedAtMs, expiresAtMs }]`. Only the state 'purchased' grants Pro.
 */
export function createEntitlement(purchases, nowMs) {
  const lastCheckedAt = new Date(nowMs).toISOString();
  const findPurchase = (type) =>
    purchases.find(
      ({ productId, state }) => productId === PRODUCT_IDS[type] && state === 'purchased'
    );
  const productType = PRODUCT_TYPES.findLast(findPurchase);
  if (!productType) return { ...FREE_ENTITLEMENT, lastCheckedAt };

  const expiresAt = getExpiresAt(productType, findPurchase(productType), nowMs);
  return { pro: true, productType, expiresAt, lastCheckedAt };
}

/**
 * Returns the Pro entitlement that `purchases` grant, or null if there is nothing to grant. Throws
 * for a pending or suspended purchase, which grants nothing now but can still charge the user.
 */
export function findProEntitlement(purchases, nowMs) {
  const entitlement = createEntitlement(purchases, nowMs);
  if (entitlement.pro) return entitlement;

  const states = purchases.map(({ state }) => state);
  if (states.includes('pending')) throw new BillingError(BILLING_FAILURES.pending);
  if (states.includes('suspended')) throw new BillingError(BILLING_FAILURES.suspended);
  return null;
}
