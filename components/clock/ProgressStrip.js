import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import useDigitColor from '../../hooks/clock/useDigitColor';

/** A decorative bar that covers `fraction` of its parent's bottom edge. */
export default function ProgressStrip({ fraction }) {
  const [color] = useDigitColor();
  return <View style={[styles.strip, { width: `${fraction * 100}%`, backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', bottom: 0, left: 0, height: SPACING.xs }
});
