import useCountdownActions from '../../hooks/clock/useCountdownActions';
import useCountdownStatus from '../../hooks/clock/useCountdownStatus';
import CountdownReadout from './CountdownReadout';
import FullScreenReadout from './FullScreenReadout';

export default function CountdownDisplay() {
  const actions = useCountdownActions();
  const status = useCountdownStatus();
  return (
    <FullScreenReadout actions={actions} areControlsPinned={status !== 'running'}>
      <CountdownReadout />
    </FullScreenReadout>
  );
}
