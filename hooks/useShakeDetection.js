import { useEffect, useEffectEvent } from 'react';
import { createShakeDetector } from '../libs/shake/shakeDetector';
import { useSettingsStore } from '../stores/settingsStore';
import useIsScreenActive from './useIsScreenActive';
import useServices from './useServices';

/** Calls `onShake` once per shake while the screen is active and shake-to-switch is on. */
export default function useShakeDetection(onShake) {
  const { accelerometer, haptics } = useServices();
  const isEnabled = useSettingsStore((state) => state.settings.shakeSwitch);
  const isScreenActive = useIsScreenActive();

  const handleShake = useEffectEvent(() => {
    haptics.playImpact();
    onShake();
  });

  useEffect(() => {
    if (!isEnabled || !isScreenActive) return undefined;
    const detectShake = createShakeDetector();
    return accelerometer.subscribe((sample) => {
      if (detectShake(sample, performance.now())) handleShake();
    });
  }, [accelerometer, isEnabled, isScreenActive]);
}
