import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import useOffers from '../../hooks/pro/useOffers';
import { BILLING_FAILURES } from '../../libs/billing/errors';
import Button from '../common/Button';
import CheckoutNotice from './CheckoutNotice';
import OfferPicker from './OfferPicker';
import OffersPlaceholder from './OffersPlaceholder';
import ProLayout from './ProLayout';

const DEFAULT_PRODUCT_TYPE = 'yearly';

/** `checkout` is the result of useCheckout. */
export default function PurchaseView({ feature, checkout }) {
  const { t } = useTranslation();
  const { offers, hasFailed, loadOffers } = useOffers();
  const [productType, setProductType] = useState(DEFAULT_PRODUCT_TYPE);

  const { request, purchaseProduct, restorePurchases } = checkout;
  const selectedOffer = offers?.find((offer) => offer.productType === productType) ?? offers?.[0];
  const isPending = request.failureReason === BILLING_FAILURES.pending;
  const purchaseSelectedOffer = () => purchaseProduct(selectedOffer.productType);

  function getButtonProps() {
    if (request.isLoading) return { label: t(`pro.waiting.${request.name}`), isBusy: true };
    if (isPending) return { label: t('pro.waiting.approval'), disabled: true };
    if (hasFailed) return { label: t('common.tryAgain'), onPress: loadOffers };
    if (!offers) return { label: t('pro.continue'), disabled: true };
    const price = t(`pro.products.${selectedOffer.productType}.price`, selectedOffer);
    return { label: t('pro.continueWithPrice', { price }), onPress: purchaseSelectedOffer };
  }

  const notice = (
    <CheckoutNotice
      failureReason={request.failureReason}
      onRetry={request.name === 'restore' ? restorePurchases : purchaseSelectedOffer}
      style={styles.notice}
    />
  );

  return (
    <ProLayout feature={feature} notice={notice} button={<Button {...getButtonProps()} />}>
      {offers ? (
        <OfferPicker
          offers={offers}
          selectedOffer={selectedOffer}
          disabled={request.isLoading || isPending}
          onSelect={setProductType}
        />
      ) : (
        <OffersPlaceholder hasFailed={hasFailed} />
      )}
    </ProLayout>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md }
});
