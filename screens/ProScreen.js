import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import TextButton from '../components/common/TextButton';
import CurrentPlanPanel from '../components/pro/CurrentPlanPanel';
import ProBenefits from '../components/pro/ProBenefits';
import PurchasePanel from '../components/pro/PurchasePanel';
import useCheckout from '../hooks/pro/useCheckout';
import useReturnOnUnlock from '../hooks/pro/useReturnOnUnlock';
import useAnalytics from '../hooks/useAnalytics';
import useWindowLayout from '../hooks/useWindowLayout';
import { useEntitlementStore } from '../stores/entitlementStore';

export default function ProScreen({ navigation, route }) {
  const feature = route.params?.feature;
  const { t } = useTranslation();
  const { isLandscape } = useWindowLayout();
  const trackEvent = useAnalytics();
  const checkout = useCheckout();
  const isPro = useEntitlementStore((state) => state.isPro);
  useReturnOnUnlock(isPro);

  useEffect(() => {
    trackEvent('pro_viewed', { feature });
  }, [feature, trackEvent]);

  const header = (
    <ScreenHeader title={t('pro.title')} isModal>
      {!isPro && (
        <TextButton
          label={t('pro.restore')}
          disabled={checkout.request.isLoading}
          onPress={checkout.restorePurchases}
        />
      )}
    </ScreenHeader>
  );
  const panel = isPro ? (
    <CurrentPlanPanel onDone={() => navigation.goBack()} />
  ) : (
    <PurchasePanel checkout={checkout} />
  );

  return (
    <Screen header={header}>
      {/* One tree for both orientations, so that rotating keeps the offers and the selection. */}
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <ProBenefits feature={feature} isPro={isPro} />
        <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>{panel}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  bottomPanel: { flexShrink: 1 },
  sidePanel: { flex: 1, justifyContent: 'center' }
});
