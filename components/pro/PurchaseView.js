import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useOffers from '../../hooks/pro/useOffers';
import { BILLING_FAILURES } from '../../libs/billing/errors';
import Button from '../common/Button';
import commonStyles from '../common/commonStyles';
import CheckoutNotice from './CheckoutNotice';
import OfferPicker from './OfferPicker';
import OffersPlaceholder from './OffersPlaceholder';
import ProLayout from './ProLayout';

const DEFAULT_PRODUCT_TYPE = 'yearly';

/** `checkout` is the result of useCheckout. */
export default function PurchaseView({ feature, checkout }) {
  const { t } = useTranslation();
  const { offers, hasFailed, loadOffers } = useOffers();
  const [chosenProductType, setChosenProductType] = useState(DEFAULT_PRODUCT_TYPE);

  const { request, pendingProductType, purchaseProduct, restorePurchases } = checkout;
  const isPending = pendingProductType !== null;
  // Buying a different product while one awaits approval could charge the user for both.
  const productType = pendingProductType ?? chosenProductType;
  const selectedOffer = offers?.find((offer) => offer.productType === productType) ?? offers?.[0];
  const purchaseSelectedOffer = () => purchaseProduct(selectedOffer.productType);

  function getButtonProps() {
    if (request.isLoading) return { label: t(`pro.waiting.${request.name}`), isBusy: true };
    if (hasFailed) return { label: t('common.tryAgain'), onPress: loadOffers };
    if (!offers) return { label: t('pro.continue'), disabled: true };
    const price = t(`pro.products.${selectedOffer.productType}.price`, selectedOffer);
    const label = t(isPending ? 'pro.askAgainWithPrice' : 'pro.continueWithPrice', { price });
    return { label, onPress: purchaseSelectedOffer };
  }

  const notice = (
    <CheckoutNotice
      failureReason={request.failureReason ?? (isPending ? BILLING_FAILURES.pending : null)}
      onRetry={request.name === 'restore' ? restorePurchases : purchaseSelectedOffer}
      style={commonStyles.screenMargins}
    />
  );

  return (
    <ProLayout feature={feature} notice={notice} button={<Button {...getButtonProps()} />}>
      {offers ? (
        <OfferPicker
          offers={offers}
          selectedOffer={selectedOffer}
          disabled={request.isLoading || isPending}
          onSelect={setChosenProductType}
        />
      ) : (
        <OffersPlaceholder hasFailed={hasFailed} />
      )}
    </ProLayout>
  );
}
