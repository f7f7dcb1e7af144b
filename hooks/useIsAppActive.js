import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export default function useIsAppActive() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
}
