import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

/** An empty, denied or error state, led by an `icon` or an `illustration`; `children` are actions. */
export default function EmptyState({ icon, illustration, title, message, children }) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.container}>
      <View style={styles.column}>
        {illustration ?? (
          <View style={styles.iconCircle}>
            <Icon name={icon} size={36} color={COLORS.accent} />
          </View>
        )}
        <View style={styles.text}>
          <AppText role="heading" variant="heading" style={styles.centered}>
            {title}
          </AppText>
          <AppText color={COLORS.secondaryText} style={styles.centered}>
            {message}
          </AppText>
        </View>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  column: { gap: SPACING.md, width: '100%', maxWidth: 420 },
  iconCircle: {
    alignSelf: 'center',
    padding: SPACING.xl,
    borderRadius: RADII.round,
    backgroundColor: COLORS.surface
  },
  text: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
  centered: { textAlign: 'center' }
});
