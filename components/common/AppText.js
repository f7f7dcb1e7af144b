import { Text } from 'react-native';
import { COLORS, MAX_FONT_SCALE, TEXT_STYLES } from '../../constants/theme';

/** Text in one of the theme's TEXT_STYLES. */
export default function AppText({ variant = 'body', color = COLORS.text, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color }, style]}
      {...textProps}
    />
  );
}
