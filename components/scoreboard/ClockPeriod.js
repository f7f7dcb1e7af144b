import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { INDICATOR_COLOR } from '../../constants/sports';
import { COLORS } from '../../constants/theme';
import { hasPeriods } from '../../libs/scoring/scoreboard';
import { describeClockPeriod } from '../../libs/scoring/text/statusText';
import BoardText from './BoardText';

/** The period that the clock is timing, highlighted once it has ended. */
export default function ClockPeriod({ match, size, style }) {
  const { t } = useTranslation();
  return (
    <BoardText
      aria-live="polite"
      variant="heading"
      size={size}
      color={match.status === 'periodEnd' ? INDICATOR_COLOR : COLORS.text}
      numberOfLines={2}
      style={[styles.text, style]}
    >
      {hasPeriods(match) ? describeClockPeriod(t, match) : t('scoreboard.clock.time')}
    </BoardText>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' }
});
