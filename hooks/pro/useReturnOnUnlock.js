import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showMessage } from 'react-native-flash-message';
import { useStores } from '../../stores/storeContext';
import useServices from '../useServices';

/**
 * Closes the Pro screen and runs the gated action when `isPro` turns true. While Terms or Privacy
 * covers the screen it waits for focus. Closing the screen discards the action.
 */
export default function useReturnOnUnlock(isPro) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const entitlementStore = useStores().entitlement;
  const wasPro = useRef(isPro);

  useEffect(() => {
    if (!isFocused) return;
    const isNewlyUnlocked = isPro && !wasPro.current;
    wasPro.current = isPro;
    if (!isNewlyUnlocked) return;

    const { gatedAction } = entitlementStore.getState();
    haptics.playSuccess();
    showMessage({ message: t('pro.unlocked'), type: 'success' });
    navigation.goBack();
    gatedAction?.();
  }, [entitlementStore, haptics, isFocused, isPro, navigation, t]);

  useEffect(() => () => entitlementStore.getState().setGatedAction(null), [entitlementStore]);
}
