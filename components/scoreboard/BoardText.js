import { StyleSheet, Text } from 'react-native';
import { COLORS, MAX_FONT_SCALE, TEXT_STYLES } from '../../constants/theme';

/**
 * Text of `size` points that shrinks to fit a fixed box. Unlike AppText it sets no line height,
 * because adjustsFontSizeToFit does not shrink that.
 */
export default function BoardText({
  size,
  variant = 'header',
  color = COLORS.text,
  numberOfLines = 1,
  style,
  ...textProps
}) {
  const { lineHeight, ...fontStyle } = TEXT_STYLES[variant];
  return (
    <Text
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={numberOfLines}
      style={[styles.text, fontStyle, { color, fontSize: size }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false }
});
