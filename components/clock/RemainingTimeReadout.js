import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../constants/time';
import useCurrentTime from '../../hooks/useCurrentTime';
import { getCountdownStatus, getRemainingMs } from '../../libs/time/countdown';
import { formatDuration, roundUpToSecond } from '../../libs/time/durations';
import { formatTimeOfDay } from '../../libs/time/timeOfDay';
import { useSettingsStore } from '../../stores/settingsStore';
import { useTimerStore } from '../../stores/timerStore';
import ProgressStrip from './ProgressStrip';
import Readout from './Readout';

/** A countdown that is running, paused or finished. */
export default function RemainingTimeReadout() {
  const { t } = useTranslation();
  const is24Hour = useSettingsStore((state) => state.settings.clock24h);
  const timer = useTimerStore((state) => state.timer);
  const status = getCountdownStatus(timer);
  const isRunning = status === 'running';
  const endMs = isRunning ? Date.parse(timer.countdownEndsAt) : 0;
  const nowMs = useCurrentTime({ intervalMs: SECOND_MS, originMs: endMs, isTicking: isRunning });
  const remainingMs = getRemainingMs(timer, nowMs);
  const caption = isRunning
    ? t('clock.countdown.endsAt', { time: formatTimeOfDay(endMs, is24Hour) })
    : t(`clock.countdown.${status}`);

  return (
    <>
      <Readout
        digits={formatDuration(roundUpToSecond(remainingMs))}
        caption={caption}
        isAlert={status === 'finished'}
      />
      <ProgressStrip fraction={remainingMs / timer.countdownTotalMs} />
    </>
  );
}
