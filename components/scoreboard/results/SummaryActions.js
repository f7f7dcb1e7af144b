import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useMatchControls from '../../../hooks/scoreboard/useMatchControls';
import useMatchLauncher from '../../../hooks/scoreboard/useMatchLauncher';
import { useMatchStore } from '../../../stores/matchStore';
import ActionBar from '../../common/ActionBar';
import Button from '../../common/Button';

/** A tap this soon after the summary opens was meant for the live screen. */
const INPUT_LOCK_DURATION_MS = 1000;

export default function SummaryActions({ match, hasJustFinished }) {
  const { t } = useTranslation();
  const { undoLastAction } = useMatchControls();
  const { resumeMatch, startMatch } = useMatchLauncher();
  const isLatestMatch = useMatchStore((state) => state.match?.id === match.id);
  const [isDisabled, setIsDisabled] = useState(hasJustFinished);

  useEffect(() => {
    const timer = setTimeout(() => setIsDisabled(false), INPUT_LOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  function reopenMatch() {
    undoLastAction();
    resumeMatch();
  }

  return (
    <ActionBar weights={[1, 2]}>
      {isLatestMatch && (
        <Button
          variant="secondary"
          icon="undo"
          label={t('common.undo')}
          disabled={isDisabled}
          onPress={reopenMatch}
        />
      )}
      <Button
        label={t('scoreboard.summary.rematch')}
        disabled={isDisabled}
        onPress={() => startMatch(match)}
      />
    </ActionBar>
  );
}
