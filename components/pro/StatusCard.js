import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

/** A message that replaces the offers. */
export default function StatusCard({ icon, title, message, style, ...viewProps }) {
  const { isTablet } = useWindowLayout();
  return (
    <Card style={[styles.card, style]} {...viewProps}>
      <Icon name={icon} size={isTablet ? 64 : 32} color={COLORS.pro} />
      <AppText role="heading" variant={isTablet ? 'heading' : 'header'} style={styles.centered}>
        {title}
      </AppText>
      <AppText
        variant={isTablet ? 'body' : 'caption'}
        color={COLORS.secondaryText}
        style={styles.centered}
      >
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  centered: { textAlign: 'center' }
});
