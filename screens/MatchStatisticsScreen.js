import { useTranslation } from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import PanelFrame from '../components/common/PanelFrame';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import ScoreTable from '../components/scoreboard/ScoreTable';
import MatchReport from '../components/scoreboard/statistics/MatchReport';
import useBoardScale from '../hooks/scoreboard/useBoardScale';
import { useMatchStore } from '../stores/matchStore';

export default function MatchStatisticsScreen() {
  const { t } = useTranslation();
  const match = useMatchStore((state) => state.match);
  const scale = useBoardScale();
  const table = (
    <PanelFrame>
      <ScoreTable match={match} scale={scale} />
    </PanelFrame>
  );

  return (
    <Screen header={<ScreenHeader title={t('scoreboard.statistics.title')} />}>
      {match.pointLog === '' ? (
        <EmptyState
          icon="chart-bar"
          title={t('scoreboard.statistics.emptyTitle')}
          message={t('scoreboard.statistics.emptyMessage')}
        />
      ) : (
        <MatchReport match={match} header={table} />
      )}
    </Screen>
  );
}
