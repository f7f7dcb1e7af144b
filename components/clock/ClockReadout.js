import { SECOND_MS } from '../../constants/time';
import useCurrentTime from '../../hooks/useCurrentTime';
import { formatTimeOfDay, getClockFace } from '../../libs/time/timeOfDay';
import { useSettingsStore } from '../../stores/settingsStore';
import Readout from './Readout';

export default function ClockReadout() {
  const is24Hour = useSettingsStore((state) => state.settings.clock24h);
  const nowMs = useCurrentTime({ intervalMs: SECOND_MS });
  const { digits, seconds, period, date } = getClockFace(nowMs, is24Hour);
  return (
    <Readout
      digits={digits}
      smallDigits={seconds}
      period={period}
      label={formatTimeOfDay(nowMs, is24Hour)}
      caption={date}
    />
  );
}
