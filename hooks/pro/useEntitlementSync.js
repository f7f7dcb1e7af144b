import { useEffect } from 'react';
import { getNextCheckDelayMs } from '../../libs/entitlement/entitlement';
import { useEntitlementStore } from '../../stores/entitlementStore';
import useIsAppActive from '../useIsAppActive';
import useServices from '../useServices';

/**
 * Refreshes the entitlement when the store reports a change, when the app comes to the foreground,
 * and periodically during a subscription, which can renew or expire while the app stays open.
 */
export default function useEntitlementSync() {
  const { billing } = useServices();
  const isAppActive = useIsAppActive();
  const entitlement = useEntitlementStore((state) => state.entitlement);
  const refreshEntitlement = useEntitlementStore((state) => state.refreshEntitlement);

  useEffect(
    () => billing.subscribe(() => refreshEntitlement(billing)),
    [billing, refreshEntitlement]
  );

  useEffect(() => {
    if (isAppActive) refreshEntitlement(billing);
  }, [billing, isAppActive, refreshEntitlement]);

  useEffect(() => {
    let timer;
    function scheduleCheck() {
      const delayMs = getNextCheckDelayMs(entitlement, Date.now());
      if (delayMs !== null) timer = setTimeout(runCheck, delayMs);
    }
    function runCheck() {
      scheduleCheck();
      refreshEntitlement(billing);
    }
    if (isAppActive) scheduleCheck();
    return () => clearTimeout(timer);
  }, [billing, entitlement, isAppActive, refreshEntitlement]);
}
