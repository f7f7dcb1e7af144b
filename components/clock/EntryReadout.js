import { useTranslation } from 'react-i18next';
import { COLORS } from '../../constants/theme';
import useDurationText from '../../hooks/clock/useDurationText';
import { MAX_COUNTDOWN_MS } from '../../libs/time/countdown';
import { formatDuration } from '../../libs/time/durations';
import { formatEntry, parseEntry } from '../../libs/time/keypadEntry';
import { useTimerStore } from '../../stores/timerStore';
import Readout from './Readout';

/** The keypad entry as typed, above the duration that it stands for. */
export default function EntryReadout() {
  const { t } = useTranslation();
  const entry = useTimerStore((state) => state.keypadEntry);
  const entryMs = parseEntry(entry);
  const durationText = useDurationText(entryMs);

  const captionProps =
    entryMs > MAX_COUNTDOWN_MS
      ? {
          caption: t('clock.countdown.tooLong', { maximum: formatDuration(MAX_COUNTDOWN_MS) }),
          captionColor: COLORS.danger
        }
      : { caption: durationText || t('clock.countdown.empty') };

  return <Readout digits={formatEntry(entry)} {...captionProps} />;
}
