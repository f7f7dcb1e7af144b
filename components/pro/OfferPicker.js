import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import AppText from '../common/AppText';
import OfferTile from './OfferTile';

/** The offers, followed by the renewal terms of the selected one. */
export default function OfferPicker({ offers, selectedOffer, disabled, onSelect }) {
  const { t } = useTranslation();
  const { isTablet, isLandscape } = useWindowLayout();

  return (
    <>
      <View role="radiogroup" aria-label={t('pro.plans')} style={styles.tiles}>
        {offers.map((offer) => (
          <OfferTile
            key={offer.productType}
            offer={offer}
            isSelected={offer === selectedOffer}
            disabled={disabled && offer !== selectedOffer}
            onSelect={() => onSelect(offer.productType)}
            style={isTablet && isLandscape ? styles.fullWidthTile : styles.halfWidthTile}
          />
        ))}
      </View>
      <AppText variant="caption" color={COLORS.secondaryText} style={styles.terms}>
        {t(`pro.products.${selectedOffer.productType}.terms`)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: SPACING.sm
  },
  fullWidthTile: { flexBasis: '100%' },
  halfWidthTile: { flexBasis: '40%' },
  terms: { fontSize: 12, lineHeight: 16, textAlign: 'center' }
});
