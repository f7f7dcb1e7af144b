import { useCallback, useEffect } from 'react';
import useServices from '../useServices';
import useBillingRequest from './useBillingRequest';

/** Loads the store's offers on mount. `offers` is undefined until they arrive. */
export default function useOffers() {
  const { billing } = useServices();
  const [request, startRequest] = useBillingRequest();

  const loadOffers = useCallback(() => {
    startRequest('getOffers', billing.getOffers);
  }, [billing, startRequest]);

  useEffect(loadOffers, [loadOffers]);

  return { offers: request.result, hasFailed: Boolean(request.failureReason), loadOffers };
}
