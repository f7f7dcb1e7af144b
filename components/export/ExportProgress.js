import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';

export default function ExportProgress({ label, progress }) {
  const { t } = useTranslation();
  const percent = Math.floor(100 * progress);

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="header" style={styles.title}>
          {label}
        </AppText>
        <AppText variant="header" color={COLORS.accent} style={styles.percent}>
          {t('export.percent', { percent })}
        </AppText>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText variant="caption" color={COLORS.secondaryText}>
        {t('export.keepOpen')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  titleRow: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
  percent: { fontVariant: ['tabular-nums'] },
  track: { overflow: 'hidden', borderRadius: RADII.round, backgroundColor: COLORS.border },
  fill: { height: SPACING.sm, borderRadius: RADII.round, backgroundColor: COLORS.accent }
});
