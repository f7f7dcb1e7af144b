import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';

const LINE_HEIGHT_RATIO = 1.2;

/** Scoreboard text of `size` points, which shrinks to fit `numberOfLines` in a fixed box. */
export default function BoardText({ size, numberOfLines = 1, style, ...textProps }) {
  return (
    <AppText
      variant="header"
      numberOfLines={numberOfLines}
      adjustsFontSizeToFit
      style={[styles.text, { fontSize: size, lineHeight: size * LINE_HEIGHT_RATIO }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 }
});
