import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import AppText from '../common/AppText';
import Grid from '../common/Grid';
import OfferTile from './OfferTile';

/** The offers, followed by the renewal terms of the selected one. */
export default function OfferPicker({ offers, selectedOffer, disabled, onSelect }) {
  const { t } = useTranslation();
  const { isTablet, isLandscape } = useWindowLayout();

  return (
    <>
      <Grid
        role="radiogroup"
        aria-label={t('pro.plans')}
        columnCount={isTablet && isLandscape ? 1 : 2}
      >
        {offers.map((offer) => (
          <OfferTile
            key={offer.productType}
            offer={offer}
            isSelected={offer === selectedOffer}
            disabled={disabled && offer !== selectedOffer}
            onSelect={() => onSelect(offer.productType)}
          />
        ))}
      </Grid>
      <AppText variant="caption" color={COLORS.secondaryText} style={styles.terms}>
        {t(`pro.products.${selectedOffer.productType}.terms`)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  terms: { fontSize: 12, lineHeight: 16, textAlign: 'center' }
});
