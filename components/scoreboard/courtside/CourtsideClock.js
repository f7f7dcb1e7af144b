import { StyleSheet, View } from 'react-native';
import { SPORTS } from '../../../constants/sports';
import { SPACING } from '../../../constants/theme';
import useBoardScale from '../../../hooks/scoreboard/useBoardScale';
import Grid from '../../common/Grid';
import ClockButton from '../ClockButton';
import ClockDigits from '../ClockDigits';
import ClockPeriod from '../ClockPeriod';
import CounterTally from './CounterTally';

const PERIOD_SIZE = 24;
const CLOCK_HEIGHT = 60;
const MAX_WIDTH = 240;

/** The period, the clock and its button, and the fouls and timeouts of a sport that has them. */
export default function CourtsideClock({ match, controls }) {
  const scale = useBoardScale();
  const { counters } = SPORTS[match.sport];
  const hasCounters = counters.length > 0;

  return (
    <View
      style={[styles.column, hasCounters && styles.fullHeight, { maxWidth: MAX_WIDTH * scale }]}
    >
      <View style={styles.row}>
        <ClockPeriod match={match} size={PERIOD_SIZE * scale} />
        <ClockButton match={match} controls={controls} />
      </View>
      <View style={{ height: CLOCK_HEIGHT * scale }}>
        <ClockDigits match={match} />
      </View>
      {hasCounters && (
        <Grid columnCount={counters.length} gap={SPACING.md}>
          {counters.map((counter) => (
            <CounterTally key={counter} match={match} counter={counter} controls={controls} />
          ))}
        </Grid>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', gap: SPACING.sm, width: '100%' },
  // Aligns the counters with the score buttons on either side.
  fullHeight: { flexGrow: 1, justifyContent: 'space-between' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm
  }
});
