import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import RadioPressable from './RadioPressable';

const SEGMENT_INSET = 3;

/**
 * A single choice among a few `options`: `[{ value, label, isLocked }]`. The system's segmented
 * control cannot show the Pro lock. A locked option still calls `onChange`, for the caller to gate.
 */
export default function OptionBar({ label, options, value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={styles.bar}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioPressable
            key={option.label}
            label={option.isLocked ? t('common.proOption', { label: option.label }) : option.label}
            isSelected={isSelected}
            onSelect={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? COLORS.text : COLORS.secondaryText}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </AppText>
              {option.isLocked && <Icon name="lock" size={14} color={COLORS.pro} />}
            </View>
          </RadioPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderRadius: RADII.tile, backgroundColor: COLORS.surface },
  option: { flex: 1, height: SIZES.touchTarget, padding: SEGMENT_INSET },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.tile - SEGMENT_INSET
  },
  selectedSegment: { backgroundColor: COLORS.selected },
  label: { flexShrink: 1, fontSize: 14 }
});
