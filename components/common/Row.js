import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

/** The layout of a list row; `children` sit at its end. */
export default function Row({ icon, label, description, color, children }) {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={color ?? COLORS.secondaryText} />}
      <View style={styles.text}>
        <AppText color={color}>{label}</AppText>
        {Boolean(description) && (
          <AppText variant="caption" color={COLORS.secondaryText}>
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.rowHeight,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10
  },
  text: { flex: 1 }
});
