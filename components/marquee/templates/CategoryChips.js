import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../../constants/theme';
import AppText from '../../common/AppText';
import RadioPressable from '../../common/RadioPressable';

export default function CategoryChips({ categories, selectedCategory, onChange }) {
  const { t } = useTranslation();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <View role="radiogroup" aria-label={t('marquee.templates.category')} style={styles.row}>
        {categories.map((category) => {
          const label = t(`marquee.templates.categories.${category}`);
          const isSelected = category === selectedCategory;
          return (
            <RadioPressable
              key={category}
              label={label}
              isSelected={isSelected}
              onSelect={() => onChange(category)}
              style={[styles.chip, isSelected && styles.selectedChip]}
            >
              <AppText variant="bodyStrong" color={isSelected ? COLORS.background : COLORS.text}>
                {label}
              </AppText>
            </RadioPressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md
  },
  chip: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.round,
    backgroundColor: COLORS.raised
  },
  selectedChip: { backgroundColor: COLORS.text }
});
