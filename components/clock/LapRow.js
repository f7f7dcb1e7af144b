import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { formatPreciseDuration } from '../../libs/time/durations';
import AppText from '../common/AppText';
import commonStyles from '../common/commonStyles';

const RANK_COLORS = { fastest: COLORS.success, slowest: COLORS.accent };

function LapRow({ number, lapMs, totalMs, rank, hasDivider }) {
  const { t } = useTranslation();
  return (
    <View accessible style={[styles.row, hasDivider && commonStyles.divider]}>
      <View style={styles.title}>
        <AppText>{t('clock.stopwatch.lapNumber', { number })}</AppText>
        {rank && (
          <AppText variant="caption" color={RANK_COLORS[rank]} style={styles.rank}>
            {t(`clock.stopwatch.${rank}`)}
          </AppText>
        )}
      </View>
      <View style={styles.times}>
        <AppText variant="bodyStrong" color={RANK_COLORS[rank]} style={styles.time}>
          {formatPreciseDuration(lapMs)}
        </AppText>
        <AppText variant="caption" color={COLORS.secondaryText} style={[styles.time, styles.total]}>
          {formatPreciseDuration(totalMs)}
        </AppText>
      </View>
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
  title: { minWidth: 68 },
  rank: { fontSize: 12, lineHeight: 15 },
  // With large text in a narrow list, the total wraps under the lap time.
  times: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md
  },
  time: { minWidth: 72, textAlign: 'right', fontVariant: ['tabular-nums'] },
  total: { lineHeight: 15 }
});
