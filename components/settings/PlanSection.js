import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { COLORS } from '../../constants/theme';
import useCheckout from '../../hooks/pro/useCheckout';
import { useEntitlementStore } from '../../stores/entitlementStore';
import Notice from '../common/Notice';
import ProBadge from '../common/ProBadge';
import Row from '../common/Row';
import RowGroup from '../common/RowGroup';
import ScalePressable from '../common/ScalePressable';
import Section from '../common/Section';
import CheckoutNotice from '../pro/CheckoutNotice';
import PageRow from './PageRow';

/** `pageProps` are PageRow's `selectedRoute` and `onOpenPage`. */
export default function PlanSection({ pageProps }) {
  const { t } = useTranslation();
  const { isPro, entitlement } = useEntitlementStore();
  const { request, restorePurchases } = useCheckout();
  const status = isPro
    ? t('pro.currentPlan', { name: t(`pro.products.${entitlement.productType}.name`) })
    : t('settings.freePlan');

  return (
    <Section label={t('settings.plan')}>
      <RowGroup>
        <PageRow
          route={ROUTES.pro}
          icon="star-four-points-outline"
          label={t('pro.title')}
          description={status}
          {...pageProps}
        >
          {isPro && <ProBadge />}
        </PageRow>
        <ScalePressable
          aria-label={t('settings.restore')}
          aria-busy={request.isLoading}
          onPress={request.isLoading ? undefined : restorePurchases}
        >
          <Row icon="restore" label={t('settings.restore')}>
            {request.isLoading && <ActivityIndicator aria-hidden color={COLORS.accent} />}
          </Row>
        </ScalePressable>
      </RowGroup>
      {request.result && <Notice tone="success" message={t('settings.restored')} />}
      <CheckoutNotice failureReason={request.failureReason} onRetry={restorePurchases} />
    </Section>
  );
}
