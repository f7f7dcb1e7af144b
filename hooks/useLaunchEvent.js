import { useEffect } from 'react';
import useAnalytics from './useAnalytics';

export default function useLaunchEvent() {
  const trackEvent = useAnalytics();

  useEffect(() => {
    trackEvent('app_opened');
  }, [trackEvent]);
}
