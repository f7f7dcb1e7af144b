import { useTranslation } from 'react-i18next';
import { getLastDecision } from '../../libs/scoring/labels';
import { applyAction, resetMatch, swapSides, undoAction } from '../../libs/scoring/match';
import { describeCall } from '../../libs/scoring/text/callText';
import { useMatchSetupStore } from '../../stores/matchSetupStore';
import { useMatchStore } from '../../stores/matchStore';
import useAnalytics from '../useAnalytics';
import useConfirmation from '../useConfirmation';
import useServices from '../useServices';
import useAnnouncement from './useAnnouncement';

/**
 * Returns the functions that change the current match, with their haptics and speech, and the
 * `announcement` of the game or set that the last point decided.
 */
export default function useMatchControls() {
  const { t, i18n } = useTranslation();
  const { haptics, speech } = useServices();
  const requestConfirmation = useConfirmation();
  const trackEvent = useAnalytics();
  const updateMatch = useMatchStore((state) => state.updateMatch);
  const isSpeechOn = useMatchSetupStore((state) => state.setup.isSpeechOn);
  const [announcement, setAnnouncement] = useAnnouncement();

  function announcePoint(match) {
    const decision = getLastDecision(match);
    setAnnouncement(match.winner ? null : decision);
    if (decision) haptics.playSuccess();
    else haptics.playImpact();
    if (isSpeechOn && match.sport === 'tennis') {
      speech.speakText(describeCall(t, match), i18n.language);
    }
  }

  function cancelAnnouncement() {
    setAnnouncement(null);
    speech.stopSpeaking();
  }

  /** `action` is that of applyAction, without `at`. */
  function dispatchAction(action) {
    const at = new Date().toISOString();
    const match = updateMatch((current) => applyAction(current, { ...action, at }));
    if (!match) return;
    if (action.type === 'score') announcePoint(match);
    else haptics.playSelection();
    if (match.status === 'finished') {
      trackEvent('match_finished', { sport: match.sport, endedEarly: match.endedEarly });
    }
  }

  function undoLastAction() {
    cancelAnnouncement();
    haptics.playSelection();
    updateMatch(undoAction);
  }

  function swapDisplaySides() {
    haptics.playSelection();
    updateMatch(swapSides);
  }

  async function requestReset() {
    const isConfirmed = await requestConfirmation({
      title: t('scoreboard.reset.title'),
      message: t('scoreboard.reset.message'),
      confirmLabel: t('common.reset'),
      isDestructive: true
    });
    if (!isConfirmed) return;
    cancelAnnouncement();
    updateMatch(resetMatch);
  }

  return { announcement, dispatchAction, undoLastAction, swapDisplaySides, requestReset };
}
