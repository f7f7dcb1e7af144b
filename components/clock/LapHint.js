import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

/** The lap list's empty state. */
export default function LapHint() {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Icon name="flag-checkered" size={32} color={COLORS.secondaryText} />
      <AppText variant="header">{t('clock.stopwatch.noLaps')}</AppText>
      <AppText variant="caption" color={COLORS.secondaryText} style={styles.hint}>
        {t('clock.stopwatch.noLapsHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  hint: { textAlign: 'center' }
});
