import { useTranslation } from 'react-i18next';
import useStopwatchActions from '../../hooks/clock/useStopwatchActions';
import { formatPreciseDuration } from '../../libs/time/durations';
import { getStopwatchStatus } from '../../libs/time/stopwatch';
import { useTimerStore } from '../../stores/timerStore';
import FullScreenReadout from './FullScreenReadout';
import StopwatchReadout from './StopwatchReadout';
import StopwatchTicker from './StopwatchTicker';

export default function StopwatchDisplay() {
  const { t } = useTranslation();
  const actions = useStopwatchActions();
  const timer = useTimerStore((state) => state.timer);
  const { laps } = timer;
  const caption =
    laps.length > 0
      ? t('clock.stopwatch.lastLap', {
          number: laps.length,
          time: formatPreciseDuration(laps.at(-1))
        })
      : null;

  return (
    <FullScreenReadout actions={actions} areControlsPinned={getStopwatchStatus(timer) === 'idle'}>
      <StopwatchTicker>
        <StopwatchReadout caption={caption} />
      </StopwatchTicker>
    </FullScreenReadout>
  );
}
