import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INDICATOR_COLOR } from '../../constants/sports';
import { LED_COLORS, SPACING } from '../../constants/theme';
import { SECOND_MS } from '../../constants/time';
import useBoardScale from '../../hooks/scoreboard/useBoardScale';
import useCurrentTime from '../../hooks/useCurrentTime';
import { formatClock, getClockOriginMs, getInjuryMinute } from '../../libs/scoring/timed/clock';
import FittedDigits from '../common/FittedDigits';
import BoardText from './BoardText';

const INJURY_TIME_SIZE = 24;

/** The match clock and its injury time. A tick re-renders only this component. */
export default function ClockDigits({ match }) {
  const { t } = useTranslation();
  const scale = useBoardScale();
  const nowMs = useCurrentTime({
    intervalMs: SECOND_MS,
    originMs: getClockOriginMs(match),
    isTicking: match.clockRunning
  });
  const reading = formatClock(match, nowMs);
  const injuryMinute = getInjuryMinute(match, nowMs);

  return (
    <View style={styles.row}>
      <FittedDigits
        text={reading}
        label={t('scoreboard.clock.reading', { reading })}
        color={LED_COLORS.red}
        style={styles.digits}
      />
      {injuryMinute > 0 && (
        <BoardText variant="heading" size={INJURY_TIME_SIZE * scale} color={INDICATOR_COLOR}>
          {t('scoreboard.clock.injuryTime', { minute: injuryMinute })}
        </BoardText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  digits: { flex: 1, alignSelf: 'stretch' }
});
