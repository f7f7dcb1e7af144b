import * as v from 'valibot';
import { PRODUCT_TYPES } from '../../constants/pro';
import { DAY_MS } from '../../constants/time';
import { timestampSchema } from '../schemas';

/** An Ask to Buy request expires after this time. StoreKit reports neither expiry nor refusal. */
const APPROVAL_TIMEOUT_MS = DAY_MS;

export const NO_PENDING_PURCHASE = { productType: null, requestedAt: null };

export const pendingPurchaseSchema = v.object({
  productType: v.nullable(v.picklist(PRODUCT_TYPES)),
  requestedAt: v.nullable(timestampSchema)
});

/** Returns the product type whose purchase can still be approved at `nowMs`, or null. */
export function getPendingProductType({ productType, requestedAt }, nowMs) {
  if (productType === null) return null;
  return nowMs - Date.parse(requestedAt) < APPROVAL_TIMEOUT_MS ? productType : null;
}
