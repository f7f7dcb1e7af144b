import useBoardScale from '../../hooks/scoreboard/useBoardScale';
import PanelFrame from '../common/PanelFrame';
import ScoreTable from './ScoreTable';

export default function ScoreTablePanel({ match }) {
  const scale = useBoardScale();

  return (
    <PanelFrame>
      <ScoreTable match={match} scale={scale} />
    </PanelFrame>
  );
}
