import { useCallback } from 'react';
import { sanitizeEventProps } from '../libs/analytics/eventProps';
import { useStores } from '../stores/storeContext';
import useServices from './useServices';

/** Returns a stable `trackEvent(name, props)`, which sends nothing once the user has opted out. */
export default function useAnalytics() {
  const { analytics } = useServices();
  const stores = useStores();

  return useCallback(
    (name, props = {}) => {
      async function sendEvent() {
        const installId = stores.installId.getState().getOrCreateInstallId();
        await analytics.track(name, { ...sanitizeEventProps(props), installId });
      }
      // A lost event must never interrupt the user, so failures are swallowed.
      if (stores.settings.getState().settings.analyticsOn) sendEvent().catch(() => {});
    },
    [analytics, stores]
  );
}
