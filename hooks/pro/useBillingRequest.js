import { useCallback, useEffect, useRef, useState } from 'react';
import { BILLING_FAILURES, getFailureReason } from '../../libs/billing/errors';

const REQUEST_TIMEOUT_MS = 15000;

/**
 * Returns `[request, startRequest]`, where `request` is `{ name, isLoading, result, failureReason }`
 * for the latest `startRequest(name, sendRequest)`. The timeout does not abandon the call, because
 * the user may still be in the payment sheet: a late outcome replaces the timeout failure.
 */
export default function useBillingRequest() {
  const [request, setRequest] = useState({ isLoading: false });
  const latestRequestId = useRef(0);

  useEffect(() => {
    if (!request.isLoading) return undefined;
    const timer = setTimeout(
      () => setRequest({ ...request, isLoading: false, failureReason: BILLING_FAILURES.timeout }),
      REQUEST_TIMEOUT_MS
    );
    return () => clearTimeout(timer);
  }, [request]);

  const startRequest = useCallback(async (name, sendRequest) => {
    const requestId = ++latestRequestId.current;
    setRequest({ name, isLoading: true });
    const outcome = await sendRequest().then(
      (result) => ({ result }),
      (error) => ({ failureReason: getFailureReason(error) })
    );
    if (requestId === latestRequestId.current) setRequest({ name, isLoading: false, ...outcome });
  }, []);

  return [request, startRequest];
}
