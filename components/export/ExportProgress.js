import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';

/** Cancel sits above the position of the button that starts the job, so a double tap misses it. */
export default function ExportProgress({ label, progress, onCancel }) {
  const { t } = useTranslation();
  const percent = Math.floor(100 * progress);

  return (
    <View>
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
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
          style={styles.cancel}
        />
      </Card>
      <View style={styles.footer}>
        <AppText variant="caption" color={COLORS.secondaryText} style={styles.hint}>
          {t('export.keepOpen')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  titleRow: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
  percent: { fontVariant: ['tabular-nums'] },
  track: { overflow: 'hidden', borderRadius: RADII.round, backgroundColor: COLORS.border },
  fill: { height: SPACING.sm, borderRadius: RADII.round, backgroundColor: COLORS.accent },
  cancel: { marginTop: SPACING.sm },
  footer: { justifyContent: 'center', minHeight: SIZES.buttonHeight },
  hint: { textAlign: 'center' }
});
