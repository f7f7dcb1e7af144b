import useElapsedTime from '../../hooks/clock/useElapsedTime';
import LapRow from './LapRow';

/** The lap in progress, which began at the stopwatch reading `startMs`. */
export default function CurrentLapRow({ number, startMs }) {
  const elapsedMs = useElapsedTime();
  return <LapRow number={number} lapMs={elapsedMs - startMs} totalMs={elapsedMs} />;
}
