import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from './AppText';

/** A labelled group of controls, with an optional `detail` such as the current value. */
export default function Section({ label, detail, detailColor, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.labelRow}>
        <AppText role="heading" variant="sectionLabel" color={COLORS.secondaryText}>
          {label}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="captionStrong" color={detailColor} style={styles.detail}>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  detail: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] }
});
