import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES } from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ScalePressable from '../common/ScalePressable';

/** Shows `icon` if given, and otherwise its `label`. */
export default function KeypadKey({ label, icon, onPress }) {
  return (
    <ScalePressable aria-label={label} onPress={onPress} style={styles.key}>
      {icon ? (
        <Icon name={icon} size={24} />
      ) : (
        <AppText variant="header" style={styles.label}>
          {label}
        </AppText>
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    height: SIZES.buttonHeight,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.surface
  },
  label: { fontSize: 22, lineHeight: 28 }
});
