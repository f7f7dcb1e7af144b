import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** One tier's cell of the feature table. `value` is a string, or a boolean for a tick or a dash. */
export default function FeatureValue({ value, isEmphasized = false }) {
  if (value === true) return <Icon name="check" size={20} color={COLORS.success} />;
  if (value === false) return <View style={styles.dash} />;
  return (
    <AppText
      variant={isEmphasized ? 'bodyStrong' : 'caption'}
      color={isEmphasized ? COLORS.text : COLORS.secondaryText}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {value}
    </AppText>
  );
}

const styles = StyleSheet.create({
  dash: { width: 8, height: 1, backgroundColor: COLORS.secondaryText }
});
