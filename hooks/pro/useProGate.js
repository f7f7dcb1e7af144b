import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ROUTES } from '../../constants/routes';
import { canUseFeature } from '../../libs/entitlement/gating';
import { useEntitlementStore } from '../../stores/entitlementStore';
import { useStores } from '../../stores/storeContext';

/**
 * `runWithFeature(feature, action)` is stable. It runs `action` at once if the user's tier allows
 * `feature`; otherwise it opens the Pro screen, which runs `action` only if Pro is unlocked there.
 */
export default function useProGate() {
  const navigation = useNavigation();
  const stores = useStores();
  const isPro = useEntitlementStore((state) => state.isPro);

  const runWithFeature = useCallback(
    (feature, action) => {
      const entitlementState = stores.entitlement.getState();
      const signCount = stores.signs.getState().signs.length;
      if (canUseFeature(feature, { isPro: entitlementState.isPro, signCount })) {
        action();
      } else {
        entitlementState.setGatedAction(action);
        navigation.navigate(ROUTES.pro, { feature });
      }
    },
    [navigation, stores]
  );

  return { isPro, runWithFeature };
}
