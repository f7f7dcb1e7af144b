import ClockReadout from '../components/clock/ClockReadout';
import CountdownDisplay from '../components/clock/CountdownDisplay';
import FullScreenReadout from '../components/clock/FullScreenReadout';
import StopwatchDisplay from '../components/clock/StopwatchDisplay';
import { useTimerStore } from '../stores/timerStore';

/** The selected segment, full screen. */
export default function ClockDisplayScreen() {
  const segment = useTimerStore((state) => state.preferences.segment);
  if (segment === 'countdown') return <CountdownDisplay />;
  if (segment === 'stopwatch') return <StopwatchDisplay />;
  return (
    <FullScreenReadout>
      <ClockReadout />
    </FullScreenReadout>
  );
}
