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

  return (
    <View style={[styles.column, { maxWidth: MAX_WIDTH * scale }]}>
      <View style={styles.clock}>
        <View style={styles.row}>
          <ClockPeriod match={match} size={PERIOD_SIZE * scale} />
          <ClockButton match={match} controls={controls} />
        </View>
        <View style={{ height: CLOCK_HEIGHT * scale }}>
          <ClockDigits match={match} />
        </View>
      </View>
      {counters.length > 0 && (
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
  column: { flexGrow: 1, alignSelf: 'center', gap: SPACING.sm, width: '100%' },
  clock: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm
  }
});
