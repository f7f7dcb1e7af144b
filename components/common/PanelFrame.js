import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/theme';

/** The black, outlined box around LED dots or digits. */
export default function PanelFrame({ style, ...viewProps }) {
  return <View style={[styles.frame, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.card,
    backgroundColor: COLORS.panel
  }
});
