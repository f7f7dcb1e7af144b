import { StyleSheet, Text } from 'react-native';
import { COLORS, MAX_FONT_SCALE, TEXT_STYLES } from '../../constants/theme';

/**
 * Text of `size` points that shrinks to fit a fixed box. `maxSize` limits it at any system text
 * scale, so that no word breaks. Unlike AppText it sets no line height, because
 * adjustsFontSizeToFit does not shrink that.
 */
export default function BoardText({
  size,
  maxSize = Infinity,
  variant = 'header',
  color = COLORS.text,
  numberOfLines = 1,
  style,
  ...textProps
}) {
  const { lineHeight, ...fontStyle } = TEXT_STYLES[variant];
  const fontSize = Math.min(size, maxSize);
  return (
    <Text
      adjustsFontSizeToFit
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, maxSize / fontSize)}
      numberOfLines={numberOfLines}
      style={[styles.text, fontStyle, { color, fontSize }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false }
});
