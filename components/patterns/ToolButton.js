import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ScalePressable from '../common/ScalePressable';

/** An icon above a `caption`. `label` is the spoken name, if it differs. */
export default function ToolButton({ icon, caption, label = caption, ...pressableProps }) {
  return (
    <ScalePressable aria-label={label} style={styles.button} {...pressableProps}>
      <Icon name={icon} />
      <AppText
        variant="caption"
        color={COLORS.secondaryText}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.caption}
      >
        {caption}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.buttonHeight,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.surface
  },
  caption: { fontSize: 12, lineHeight: 16 }
});
