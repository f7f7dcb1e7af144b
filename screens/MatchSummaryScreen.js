import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../components/common/IconButton';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import OutcomePanel from '../components/scoreboard/OutcomePanel';
import MatchDetails from '../components/scoreboard/results/MatchDetails';
import SummaryActions from '../components/scoreboard/results/SummaryActions';
import MatchReport from '../components/scoreboard/statistics/MatchReport';
import useBoardScale from '../hooks/scoreboard/useBoardScale';
import useServices from '../hooks/useServices';
import { describeResult } from '../libs/scoring/text/resultText';
import { useMatchStore } from '../stores/matchStore';

export default function MatchSummaryScreen({ route }) {
  const { matchId, hasJustFinished = false } = route.params;
  const { t } = useTranslation();
  const { sharing } = useServices();
  const scale = useBoardScale();
  const results = useMatchStore((state) => state.results);
  // Read once: Undo removes the result while this screen is still sliding away.
  const [match] = useState(() => results.find(({ id }) => id === matchId));

  const header = (
    <ScreenHeader title={t('scoreboard.summary.title')} isModal>
      <IconButton
        icon="export-variant"
        label={t('scoreboard.summary.share')}
        onPress={() => sharing.shareText(describeResult(t, match))}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <MatchReport
        match={match}
        header={<OutcomePanel match={match} scale={scale} />}
        details={<MatchDetails match={match} />}
      />
      <SummaryActions match={match} hasJustFinished={hasJustFinished} />
    </Screen>
  );
}
