import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { useStores } from '../../stores/storeContext';
import useAnalytics from '../useAnalytics';

/** Returns `playSign(signId)`, which saves the draft and opens the stored sign on the Display. */
export default function useSignPlayback() {
  const navigation = useNavigation();
  const stores = useStores();
  const trackEvent = useAnalytics();

  return useCallback(
    (signId) => {
      stores.signDraft.getState().saveDraft();
      const sign = stores.signs.getState().signs.find(({ id }) => id === signId);
      Keyboard.dismiss();
      navigation.navigate(ROUTES.signDisplay, { sign });
      trackEvent('sign_played', { dotStyle: sign.dotStyle });
    },
    [navigation, stores, trackEvent]
  );
}
