import * as v from 'valibot';
import { PRODUCT_TYPES } from '../../constants/pro';
import { DAY_MS, HOUR_MS } from '../../constants/time';
import { timestampSchema } from '../schemas';

const GRACE_PERIOD_MS = 3 * DAY_MS;
const CHECK_INTERVAL_MS = 6 * HOUR_MS;

export const FREE_ENTITLEMENT = { pro: false, productType: null, expiresAt: null };

export const entitlementSchema = v.object({
  pro: v.boolean(),
  productType: v.nullable(v.picklist(PRODUCT_TYPES)),
  expiresAt: v.nullable(timestampSchema),
  lastCheckedAt: timestampSchema
});

function getRemainingMs({ expiresAt }, nowMs) {
  return Date.parse(expiresAt) + GRACE_PERIOD_MS - nowMs;
}

export function isSubscription(entitlement) {
  return entitlement.expiresAt !== null;
}

/** A cached subscription holds until `expiresAt` plus the grace period; lifetime always holds. */
export function isEntitlementActive(entitlement, nowMs) {
  return (
    entitlement.pro && (!isSubscription(entitlement) || getRemainingMs(entitlement, nowMs) > 0)
  );
}

/** Returns the delay before an open app checks `entitlement` again, or null if it cannot expire. */
export function getNextCheckDelayMs(entitlement, nowMs) {
  if (!isSubscription(entitlement) || !isEntitlementActive(entitlement, nowMs)) return null;
  return Math.min(CHECK_INTERVAL_MS, getRemainingMs(entitlement, nowMs));
}
