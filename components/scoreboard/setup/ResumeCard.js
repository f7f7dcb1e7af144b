import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { COLORS } from '../../../constants/theme';
import useMatchLauncher from '../../../hooks/scoreboard/useMatchLauncher';
import { describeOutcome } from '../../../libs/scoring/text/resultText';
import AppText from '../../common/AppText';
import MatchCard from '../MatchCard';

function ResumeCard({ match }) {
  const { t } = useTranslation();
  const { resumeMatch } = useMatchLauncher();
  return (
    <MatchCard match={match} caption={describeOutcome(t, match)} onPress={resumeMatch}>
      <AppText variant="header" color={COLORS.accent}>
        {t('scoreboard.setup.resume')}
      </AppText>
    </MatchCard>
  );
}

export default memo(ResumeCard);
