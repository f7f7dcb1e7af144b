import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useStores } from '../../stores/storeContext';

function skipSubscription() {
  return () => {};
}

/**
 * Returns the current match, and re-renders on a change only while the calling screen is focused.
 * A tap courtside therefore does not also render the live screen, which stays mounted under it.
 */
export default function useMatchWhileFocused() {
  const { subscribe, getState } = useStores().match;
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? subscribe : skipSubscription, () => getState().match);
}
