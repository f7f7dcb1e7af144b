import useBoardScale from '../../../hooks/scoreboard/useBoardScale';
import useWindowLayout from '../../../hooks/useWindowLayout';
import { hasPeriods } from '../../../libs/scoring/scoreboard';
import { isPlayedInSets } from '../../../libs/scoring/setRules';
import { hasClock } from '../../../libs/scoring/timed/clock';
import Grid from '../../common/Grid';
import PointStatus from '../PointStatus';
import ScoreTablePanel from '../ScoreTablePanel';
import ClockPanel from './ClockPanel';

/** What belongs to both teams: the set table and labels, or the clock and scores by period. */
export default function MatchOverview({ match, controls, onCorrectClock }) {
  const { isLandscape, isTablet, isWide } = useWindowLayout();
  const scale = useBoardScale();
  const table = <ScoreTablePanel match={match} />;

  if (isPlayedInSets(match)) {
    return (
      <>
        {table}
        <PointStatus match={match} scale={scale} />
      </>
    );
  }

  const clock = hasClock(match) && (
    <ClockPanel
      match={match}
      controls={controls}
      isTall={isLandscape && !isTablet}
      onCorrectClock={onCorrectClock}
    />
  );
  if (!isWide || !hasPeriods(match)) return clock;
  if (isTablet && isLandscape) {
    return (
      <Grid columnCount={2}>
        {clock}
        {table}
      </Grid>
    );
  }
  return (
    <>
      {clock}
      {table}
    </>
  );
}
