import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showMessage } from 'react-native-flash-message';
import { ROUTES } from '../../constants/routes';
import { isInProgress } from '../../libs/scoring/match';
import { getMatchOptions, isSetupValid } from '../../libs/scoring/setup';
import { describeResult } from '../../libs/scoring/text/resultText';
import { useStores } from '../../stores/storeContext';
import useAnalytics from '../useAnalytics';
import useConfirmation from '../useConfirmation';
import useTabNavigation from '../useTabNavigation';

/** Returns the functions that open the live screen. They ask before replacing a match in progress. */
export default function useMatchLauncher() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useTabNavigation();
  const stores = useStores();
  const requestConfirmation = useConfirmation();
  const trackEvent = useAnalytics();

  function resumeMatch() {
    openTab(ROUTES.scoreboard);
    navigation.navigate(ROUTES.liveMatch);
  }

  function getMatchInProgress() {
    const { match } = stores.match.getState();
    return match && isInProgress(match) ? match : null;
  }

  function confirmReplacement(match) {
    return requestConfirmation({
      title: t('scoreboard.replace.title'),
      message: t('scoreboard.replace.message', { result: describeResult(t, match) }),
      confirmLabel: t('scoreboard.replace.confirm'),
      isDestructive: true
    });
  }

  /** `options` are those of createMatch, or an earlier match for a rematch. */
  async function startMatch(options) {
    const currentMatch = getMatchInProgress();
    if (currentMatch && !(await confirmReplacement(currentMatch))) return;
    stores.match.getState().startMatch(options);
    trackEvent('match_started', { sport: options.sport });
    resumeMatch();
  }

  /** Starts `sport` with the remembered setup, or opens the setup if a name in it is invalid. */
  async function startSport(sport) {
    const setup = { ...stores.matchSetup.getState().setup, sport };
    if (isSetupValid(t, setup)) {
      await startMatch(getMatchOptions(t, setup));
    } else {
      openTab(ROUTES.scoreboard);
      showMessage({ type: 'warning', message: t('scoreboard.setup.invalid') });
    }
  }

  async function resumeOrStartSport(sport) {
    if (getMatchInProgress()?.sport === sport) resumeMatch();
    else await startSport(sport);
  }

  return { resumeMatch, startMatch, startSport, resumeOrStartSport };
}
