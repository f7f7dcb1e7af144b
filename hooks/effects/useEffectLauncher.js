import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { EFFECTS } from '../../constants/effects';
import { ROUTES } from '../../constants/routes';
import { isFlashingPreset } from '../../libs/effects/presets';
import { useStores } from '../../stores/storeContext';
import useAnalytics from '../useAnalytics';
import useConfirmation from '../useConfirmation';
import useMicrophonePermission from './useMicrophonePermission';

/**
 * `startEffect(effect)` is the only way to the full-screen effect: it first obtains consent to
 * flashing lights and the microphone permission, where the effect needs them.
 */
export default function useEffectLauncher() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const trackEvent = useAnalytics();
  const requestConfirmation = useConfirmation();
  const { permission, requestAccess } = useMicrophonePermission();
  const isWarningOpen = useRef(false);

  async function confirmWarning(effect) {
    const { presets, hasAcceptedWarning, acceptWarning } = stores.effects.getState();
    if (hasAcceptedWarning || !isFlashingPreset(presets[effect])) return true;
    // After a double tap, a second warning would cover the flashing effect and block its pause.
    if (isWarningOpen.current) return false;
    isWarningOpen.current = true;
    const isAccepted = await requestConfirmation({
      title: t('effects.warning.title'),
      message: t('effects.warning.message'),
      confirmLabel: t('effects.warning.confirm')
    });
    isWarningOpen.current = false;
    if (isAccepted) acceptWarning();
    return isAccepted;
  }

  async function startEffect(effect) {
    if (!(await confirmWarning(effect))) return;
    if (EFFECTS[effect].needsMicrophone && !(await requestAccess())) return;
    trackEvent('effect_started', { effect });
    navigation.navigate(ROUTES.effectDisplay, { effect });
  }

  return { startEffect, microphonePermission: permission };
}
