import useElapsedTime from '../../hooks/clock/useElapsedTime';
import { formatDuration, formatHundredths, formatPreciseDuration } from '../../libs/time/durations';
import Readout from './Readout';

export default function StopwatchReadout({ caption }) {
  const elapsedMs = useElapsedTime();
  return (
    <Readout
      digits={formatDuration(elapsedMs)}
      smallDigits={formatHundredths(elapsedMs)}
      label={formatPreciseDuration(elapsedMs)}
      caption={caption}
    />
  );
}
