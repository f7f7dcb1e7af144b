import { useTranslation } from 'react-i18next';
import { showMessage } from 'react-native-flash-message';
import useServices from '../../hooks/useServices';
import { isSubscription } from '../../libs/entitlement/entitlement';
import { useEntitlementStore } from '../../stores/entitlementStore';
import Button from '../common/Button';
import ProLayout from './ProLayout';
import StatusCard from './StatusCard';

/** Replaces the offers for a Pro user, who must not be able to buy a second plan. */
export default function CurrentPlanView({ onDone }) {
  const { t } = useTranslation();
  const { billing, links } = useServices();
  const entitlement = useEntitlementStore((state) => state.entitlement);

  function openSubscriptions() {
    links
      .openUrl(billing.manageSubscriptionsUrl)
      .catch(() => showMessage({ message: t('pro.manageFailed'), type: 'warning' }));
  }

  const buttonProps = isSubscription(entitlement)
    ? { label: t('pro.manage'), icon: 'open-in-new', onPress: openSubscriptions }
    : { label: t('common.done'), onPress: onDone };

  return (
    <ProLayout button={<Button {...buttonProps} />}>
      <StatusCard
        icon="check-decagram"
        title={t('pro.currentPlan', { name: t(`pro.products.${entitlement.productType}.name`) })}
        message={t(`pro.products.${entitlement.productType}.terms`)}
      />
    </ProLayout>
  );
}
