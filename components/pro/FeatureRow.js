import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { applyOpacity } from '../../libs/color/colors';
import AppText from '../common/AppText';

export default function FeatureRow({
  label,
  description,
  freeCell,
  proCell,
  isHighlighted = false,
  style,
  ...viewProps
}) {
  return (
    <View style={[styles.row, isHighlighted && styles.highlightedRow, style]} {...viewProps}>
      {isHighlighted && <View style={styles.marker} />}
      <View style={styles.labelCell}>
        <AppText variant={isHighlighted || description ? 'bodyStrong' : 'body'}>{label}</AppText>
        {Boolean(description) && (
          <AppText variant="caption" color={COLORS.secondaryText}>
            {description}
          </AppText>
        )}
      </View>
      <View style={styles.freeCell}>{freeCell}</View>
      <View style={styles.proCell}>{proCell}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 28,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs
  },
  highlightedRow: { backgroundColor: applyOpacity(COLORS.accent, 0.16) },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: COLORS.accent
  },
  labelCell: { flex: 1, paddingVertical: 3 },
  // Wide enough for "Free" and "Unlimited" at MAX_FONT_SCALE.
  freeCell: { width: 48, alignItems: 'center' },
  proCell: { width: 104, alignItems: 'center' }
});
