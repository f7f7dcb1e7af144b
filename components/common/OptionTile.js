import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from './AppText';
import RadioPressable from './RadioPressable';

/** A selectable tile: a picture (`children`) above its label. */
export default function OptionTile({ label, isSelected, style, children, ...radioProps }) {
  return (
    <RadioPressable
      label={label}
      isSelected={isSelected}
      style={[styles.tile, isSelected && styles.selectedTile, style]}
      {...radioProps}
    >
      {children}
      <AppText
        variant="caption"
        color={isSelected ? COLORS.text : COLORS.secondaryText}
        style={styles.label}
      >
        {label}
      </AppText>
    </RadioPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: 6,
    borderWidth: 2,
    borderColor: COLORS.surface,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.surface
  },
  selectedTile: { borderColor: COLORS.accent },
  label: { fontSize: 12, lineHeight: 15, textAlign: 'center' }
});
