import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { formatPreciseDuration } from '../../libs/time/durations';
import AppText from '../common/AppText';

const RANK_COLORS = { fastest: COLORS.success, slowest: COLORS.accent };
const SINGLE_LINE_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

function LapRow({ number, lapMs, totalMs, rank, hasDivider }) {
  const { t } = useTranslation();
  return (
    <View accessible style={[styles.row, hasDivider && styles.divider]}>
      <View style={styles.title}>
        <AppText {...SINGLE_LINE_PROPS}>{t('clock.stopwatch.lapNumber', { number })}</AppText>
        {rank && (
          <AppText variant="caption" color={RANK_COLORS[rank]} style={styles.rank}>
            {t(`clock.stopwatch.${rank}`)}
          </AppText>
        )}
      </View>
      <AppText
        variant="bodyStrong"
        color={RANK_COLORS[rank]}
        {...SINGLE_LINE_PROPS}
        style={styles.time}
      >
        {formatPreciseDuration(lapMs)}
      </AppText>
      <AppText
        variant="caption"
        color={COLORS.secondaryText}
        {...SINGLE_LINE_PROPS}
        style={styles.time}
      >
        {formatPreciseDuration(totalMs)}
      </AppText>
    </View>
  );
}

export default memo(LapRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    height: SIZES.rowHeight,
    paddingHorizontal: SPACING.lg
  },
  divider: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: COLORS.border },
  title: { flex: 1, minWidth: 68 },
  rank: { fontSize: 12, lineHeight: 15 },
  time: { flexShrink: 1, minWidth: 72, textAlign: 'right', fontVariant: ['tabular-nums'] }
});
