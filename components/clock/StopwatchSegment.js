import { StyleSheet, View } from 'react-native';
import useStopwatchActions from '../../hooks/clock/useStopwatchActions';
import useWindowLayout from '../../hooks/useWindowLayout';
import { getStopwatchStatus } from '../../libs/time/stopwatch';
import { useTimerStore } from '../../stores/timerStore';
import LapHint from './LapHint';
import LapList from './LapList';
import SegmentLayout from './SegmentLayout';
import StopwatchReadout from './StopwatchReadout';
import StopwatchTicker from './StopwatchTicker';
import TimerButtons from './TimerButtons';

export default function StopwatchSegment() {
  const { isTablet, isLandscape } = useWindowLayout();
  const actions = useStopwatchActions();
  const isIdle = useTimerStore((state) => getStopwatchStatus(state.timer) === 'idle');
  const tabletStyle = isLandscape ? styles.landscapeTabletLaps : styles.portraitTabletLaps;

  return (
    <StopwatchTicker>
      <SegmentLayout readout={<StopwatchReadout />} buttons={<TimerButtons {...actions} />}>
        <View style={isTablet ? tabletStyle : styles.phoneLaps}>
          {isIdle ? <LapHint /> : <LapList />}
        </View>
      </SegmentLayout>
    </StopwatchTicker>
  );
}

const styles = StyleSheet.create({
  phoneLaps: { flex: 1 },
  // Fixed, so that the digits do not move when the list replaces the hint.
  landscapeTabletLaps: { height: 240 },
  portraitTabletLaps: { height: 390 }
});
