import { useTranslation } from 'react-i18next';
import { splitDuration } from '../../libs/time/durations';

/** Returns `durationMs` in words, such as '1 hour 30 minutes'. */
export default function useDurationText(durationMs) {
  const { t } = useTranslation();
  return Object.entries(splitDuration(durationMs))
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => t(`clock.units.${unit}`, { count }))
    .join(' ');
}
