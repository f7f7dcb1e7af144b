import useCountdownStatus from '../../hooks/clock/useCountdownStatus';
import EntryReadout from './EntryReadout';
import RemainingTimeReadout from './RemainingTimeReadout';

export default function CountdownReadout() {
  return useCountdownStatus() === 'idle' ? <EntryReadout /> : <RemainingTimeReadout />;
}
