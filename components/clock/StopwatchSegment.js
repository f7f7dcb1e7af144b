import useStopwatchActions from '../../hooks/clock/useStopwatchActions';
import { getStopwatchStatus } from '../../libs/time/stopwatch';
import { useTimerStore } from '../../stores/timerStore';
import LapHint from './LapHint';
import LapList from './LapList';
import SegmentLayout from './SegmentLayout';
import StopwatchReadout from './StopwatchReadout';
import TimerButtons from './TimerButtons';

export default function StopwatchSegment() {
  const actions = useStopwatchActions();
  const isIdle = useTimerStore((state) => getStopwatchStatus(state.timer) === 'idle');
  return (
    <SegmentLayout readout={<StopwatchReadout />} buttons={<TimerButtons {...actions} />}>
      {isIdle ? <LapHint /> : <LapList />}
    </SegmentLayout>
  );
}
