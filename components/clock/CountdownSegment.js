import useCountdownActions from '../../hooks/clock/useCountdownActions';
import useCountdownStatus from '../../hooks/clock/useCountdownStatus';
import CountdownDetails from './CountdownDetails';
import CountdownKeypad from './CountdownKeypad';
import CountdownReadout from './CountdownReadout';
import SegmentLayout from './SegmentLayout';
import TimerButtons from './TimerButtons';

export default function CountdownSegment() {
  const actions = useCountdownActions();
  const status = useCountdownStatus();
  return (
    <SegmentLayout readout={<CountdownReadout />} buttons={<TimerButtons {...actions} />}>
      {status === 'idle' ? <CountdownKeypad /> : <CountdownDetails />}
    </SegmentLayout>
  );
}
