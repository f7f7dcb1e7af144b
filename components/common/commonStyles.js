import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';

export default StyleSheet.create({
  divider: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: COLORS.border },
  // For a block outside a ScrollBody, to align with that body's content.
  screenMargins: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md }
});
