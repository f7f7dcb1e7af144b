import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS, FONTS, MAX_FONT_SCALE, RADII, SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';

/** A text input with its `error` below. `isPlain` drops the box, for a field inside a card. */
export default function TextField({ label, error, isPlain, style, inputStyle, ...inputProps }) {
  const borderColor = error ? COLORS.danger : COLORS.border;
  return (
    <View style={[styles.field, style]}>
      <TextInput
        aria-label={label}
        disableFullscreenUI
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={COLORS.secondaryText}
        selectionColor={COLORS.accent}
        style={[styles.input, !isPlain && [styles.box, { borderColor }], inputStyle]}
        {...inputProps}
      />
      {Boolean(error) && (
        <AppText role="alert" variant="caption" color={COLORS.danger}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minHeight: SIZES.touchTarget,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: COLORS.text,
    fontFamily: FONTS.regular,
    fontSize: 17
  },
  box: {
    minHeight: SIZES.rowHeight,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.surface
  }
});
