import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import RadioPressable from '../common/RadioPressable';

export default function OfferTile({
  offer: { productType, price },
  isSelected,
  style,
  ...radioProps
}) {
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();
  const name = t(`pro.products.${productType}.name`);
  const priceLabel = t(`pro.products.${productType}.price`, { price });

  return (
    <RadioPressable
      label={t('pro.offer', { name, price: priceLabel })}
      isSelected={isSelected}
      style={[styles.tile, isTablet && styles.tabletTile, isSelected && styles.selectedTile, style]}
      {...radioProps}
    >
      <View style={styles.nameRow}>
        <AppText
          variant={isTablet ? 'bodyStrong' : 'captionStrong'}
          color={isSelected ? COLORS.accent : COLORS.secondaryText}
        >
          {name}
        </AppText>
        {isSelected && <Icon name="check-circle" size={16} color={COLORS.accent} />}
      </View>
      <AppText variant={isTablet ? 'heading' : 'bodyStrong'}>{priceLabel}</AppText>
    </RadioPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: COLORS.surface,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.surface
  },
  tabletTile: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.lg },
  selectedTile: { borderColor: COLORS.accent },
  nameRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }
});
