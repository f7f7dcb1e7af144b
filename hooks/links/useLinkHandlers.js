import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showMessage } from 'react-native-flash-message';
import { EFFECTS } from '../../constants/effects';
import { ROUTES } from '../../constants/routes';
import { MAX_CHARACTER_COUNT, MAX_LINE_COUNT } from '../../constants/sign';
import { isFlashingPreset } from '../../libs/effects/presets';
import { getCountdownStatus } from '../../libs/time/countdown';
import { useStores } from '../../stores/storeContext';
import useEffectLauncher from '../effects/useEffectLauncher';
import useSignCreation from '../marquee/useSignCreation';
import useSignPlayback from '../marquee/useSignPlayback';
import useMatchLauncher from '../scoreboard/useMatchLauncher';
import useConfirmation from '../useConfirmation';
import useTabNavigation from '../useTabNavigation';

/**
 * Returns a handler for each type of command that parseLink returns. They use the same hooks as the
 * screens' buttons, so a link passes the same gates and confirmations.
 */
export default function useLinkHandlers() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useTabNavigation();
  const stores = useStores();
  const requestConfirmation = useConfirmation();
  const { startNewSign } = useSignCreation();
  const playSign = useSignPlayback();
  const { resumeOrStartSport } = useMatchLauncher();
  const { startEffect } = useEffectLauncher();

  function openClockSegment(segment) {
    stores.timer.getState().selectSegment(segment);
    openTab(ROUTES.clock);
  }

  function playLastSign() {
    stores.signDraft.getState().saveDraft();
    const [lastSign] = stores.signs.getState().signs;
    openTab(ROUTES.marquee);
    if (lastSign) playSign(lastSign.id);
    else showMessage({ type: 'info', message: t('links.noSigns') });
  }

  function showText({ lines }) {
    openTab(ROUTES.marquee);
    navigation.navigate(ROUTES.signDisplay, { sign: { lines } });
  }

  function confirmCountdownReplacement() {
    return requestConfirmation({
      title: t('links.replaceCountdown.title'),
      message: t('links.replaceCountdown.message'),
      confirmLabel: t('links.replaceCountdown.confirm'),
      isDestructive: true
    });
  }

  async function startCountdown({ durationMs }) {
    const status = getCountdownStatus(stores.timer.getState().timer);
    const isInProgress = status === 'running' || status === 'paused';
    openClockSegment('countdown');
    if (isInProgress && !(await confirmCountdownReplacement())) return;
    stores.timer.getState().startCountdown(durationMs);
  }

  function startStopwatch() {
    openClockSegment('stopwatch');
    stores.timer.getState().startStopwatch();
  }

  /** Flashing and the microphone start only on the user's own tap, so those are just selected. */
  async function openEffect({ effect }) {
    const { presets, selectEffect } = stores.effects.getState();
    selectEffect(effect);
    openTab(ROUTES.effects);
    if (isFlashingPreset(presets[effect]) || EFFECTS[effect].needsMicrophone) return;
    await startEffect(effect);
  }

  function showError({ reason }) {
    const limits = { characterLimit: MAX_CHARACTER_COUNT, lineLimit: MAX_LINE_COUNT };
    showMessage({ type: 'danger', message: t(`links.errors.${reason}`, limits) });
  }

  return {
    createSign: () => startNewSign(),
    playLastSign,
    showText,
    openMatch: ({ sport }) => resumeOrStartSport(sport),
    startCountdown,
    startStopwatch,
    openEffect,
    error: showError
  };
}
