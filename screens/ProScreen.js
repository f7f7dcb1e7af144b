import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import TextButton from '../components/common/TextButton';
import CurrentPlanView from '../components/pro/CurrentPlanView';
import PurchaseView from '../components/pro/PurchaseView';
import useCheckout from '../hooks/pro/useCheckout';
import useReturnOnUnlock from '../hooks/pro/useReturnOnUnlock';
import useAnalytics from '../hooks/useAnalytics';
import { useEntitlementStore } from '../stores/entitlementStore';

export default function ProScreen({ navigation, route }) {
  const feature = route.params?.feature;
  const { t } = useTranslation();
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

  return (
    <Screen header={header}>
      {isPro ? (
        <CurrentPlanView onDone={() => navigation.goBack()} />
      ) : (
        <PurchaseView feature={feature} checkout={checkout} />
      )}
    </Screen>
  );
}
