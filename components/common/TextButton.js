import { StyleSheet } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import ScalePressable from './ScalePressable';

export default function TextButton({
  label,
  color = COLORS.accent,
  textVariant = 'bodyStrong',
  ...pressableProps
}) {
  return (
    <ScalePressable style={styles.button} {...pressableProps}>
      <AppText variant={textVariant} color={color}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm
  }
});
