import { useState } from 'react';
import { BILLING_FAILURES, BillingError } from '../../libs/billing/errors';
import { getPendingProductType } from '../../libs/billing/pendingPurchase';
import { useEntitlementStore } from '../../stores/entitlementStore';
import useAnalytics from '../useAnalytics';
import useServices from '../useServices';
import useBillingRequest from './useBillingRequest';

/**
 * `request` is the latest 'purchase' or 'restore', as in useBillingRequest. Its entitlement is
 * granted even if it arrives after the timeout or after the calling component has unmounted.
 * `pendingProductType` is the product whose purchase awaits approval, or null.
 */
export default function useCheckout() {
  const { billing } = useServices();
  const trackEvent = useAnalytics();
  const { grantEntitlement, pendingPurchase, markPurchasePending } = useEntitlementStore();
  const [request, startRequest] = useBillingRequest();
  const [mountedAtMs] = useState(Date.now);
  const pendingProductType = getPendingProductType(pendingPurchase, mountedAtMs);

  function purchaseProduct(productType) {
    startRequest('purchase', async () => {
      const entitlement = await billing.purchase(productType).catch((error) => {
        if (error.reason === BILLING_FAILURES.pending) markPurchasePending(productType);
        throw error;
      });
      grantEntitlement(entitlement);
      trackEvent('pro_purchased', { productType: entitlement.productType });
      return entitlement;
    });
  }

  function restorePurchases() {
    startRequest('restore', async () => {
      const entitlement = await billing.restore();
      if (entitlement === null) throw new BillingError(BILLING_FAILURES.nothingToRestore);
      grantEntitlement(entitlement);
      trackEvent('pro_restored', { productType: entitlement.productType });
      return entitlement;
    });
  }

  return { request, pendingProductType, purchaseProduct, restorePurchases };
}
