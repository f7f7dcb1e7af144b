import { useTranslation } from 'react-i18next';
import { COLORS } from '../../../constants/theme';
import { MINUTE_MS } from '../../../constants/time';
import useCurrentTime from '../../../hooks/useCurrentTime';
import { isInProgress } from '../../../libs/scoring/match';
import { getElapsedMs } from '../../../libs/scoring/scoreboard';
import { padTwoDigits, splitDuration } from '../../../libs/time/durations';
import AppText from '../../common/AppText';

/** Hours and minutes since the first action. A tick re-renders only this component. */
export default function ElapsedTime({ match }) {
  const { t } = useTranslation();
  const nowMs = useCurrentTime({
    intervalMs: MINUTE_MS,
    originMs: match.startedAt ? Date.parse(match.startedAt) : 0,
    isTicking: isInProgress(match)
  });
  const { hours, minutes } = splitDuration(getElapsedMs(match, nowMs));
  return (
    <AppText color={COLORS.secondaryText}>
      {t('scoreboard.live.elapsed', { hours, minutes: padTwoDigits(minutes) })}
    </AppText>
  );
}
