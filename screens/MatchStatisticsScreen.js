import { useTranslation } from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import ScoreTablePanel from '../components/scoreboard/ScoreTablePanel';
import MatchReport from '../components/scoreboard/statistics/MatchReport';
import { useMatchStore } from '../stores/matchStore';

export default function MatchStatisticsScreen() {
  const { t } = useTranslation();
  const match = useMatchStore((state) => state.match);

  return (
    <Screen header={<ScreenHeader title={t('scoreboard.statistics.title')} />}>
      {match.pointLog === '' ? (
        <EmptyState
          icon="chart-bar"
          title={t('scoreboard.statistics.emptyTitle')}
          message={t('scoreboard.statistics.emptyMessage')}
        />
      ) : (
        <MatchReport match={match} header={<ScoreTablePanel match={match} />} />
      )}
    </Screen>
  );
}
