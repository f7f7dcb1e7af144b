import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { ROUTES } from '../../constants/routes';
import { useTimerStore } from '../../stores/timerStore';
import useServices from '../useServices';
import useCountdownStatus from './useCountdownStatus';

const MESSAGE_DURATION_MS = 15000;
const CLOCK_ROUTES = [ROUTES.clock, ROUTES.clockDisplay];

/** Announces the countdown's end once, on any screen. Call it outside the navigators. */
export default function useCountdownAlert() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const segment = useTimerStore((state) => state.preferences.segment);
  const isFinished = useCountdownStatus() === 'finished';
  const wasFinished = useRef(isFinished);

  const announceEnd = useEffectEvent(() => {
    const message = t('clock.countdown.finishedMessage');
    const isCountdownVisible =
      segment === 'countdown' && CLOCK_ROUTES.includes(navigation.getCurrentRoute()?.name);
    haptics.playWarning();
    if (isCountdownVisible) AccessibilityInfo.announceForAccessibility(message);
    else showMessage({ message, type: 'warning', duration: MESSAGE_DURATION_MS });
  });

  useEffect(() => {
    if (isFinished && !wasFinished.current) announceEnd();
    wasFinished.current = isFinished;
  }, [isFinished]);
}
