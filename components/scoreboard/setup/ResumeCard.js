import { useTranslation } from 'react-i18next';
import { COLORS } from '../../../constants/theme';
import useMatchLauncher from '../../../hooks/scoreboard/useMatchLauncher';
import { isInProgress } from '../../../libs/scoring/match';
import { describeOutcome } from '../../../libs/scoring/text/resultText';
import { useMatchStore } from '../../../stores/matchStore';
import AppText from '../../common/AppText';
import MatchCard from '../MatchCard';

/** The match in progress, if there is one. */
export default function ResumeCard() {
  const { t } = useTranslation();
  const { resumeMatch } = useMatchLauncher();
  const match = useMatchStore((state) => state.match);
  if (!match || !isInProgress(match)) return null;

  return (
    <MatchCard
      match={match}

      caption={describeOutcome(t, match)}
      onPress={resumeMatch}
    >
      <AppText variant="header" color={COLORS.accent}>
        {t('scoreboard.setup.resume')}
      </AppText>
    </MatchCard>
  );
}
