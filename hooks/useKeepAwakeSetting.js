import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId } from 'react';
import { useSettingsStore } from '../stores/settingsStore';
import useServices from './useServices';

/** Keeps the display on while the calling screen is focused, if the keep-awake setting is on. */
export default function useKeepAwakeSetting() {
  const { display } = useServices();
  const isEnabled = useSettingsStore((state) => state.settings.keepAwake);
  const isFocused = useIsFocused();
  const tag = useId();

  useEffect(() => {
    if (!isEnabled || !isFocused) return undefined;
    display.acquireWakeLock(tag);
    return () => {
      display.releaseWakeLock(tag);
    };
  }, [display, isEnabled, isFocused, tag]);
}
