import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * While `isEnabled`, a back action calls `onBack(continueBack)` instead of closing the screen.
 * Navigating to another screen, as a link does, still closes it.
 */
export default function useBackGuard(isEnabled, onBack) {
  const navigation = useNavigation();

  usePreventRemove(isEnabled, ({ data: { action } }) => {
    const dispatchAction = () => navigation.dispatch(action);
    if (action.type === 'NAVIGATE') dispatchAction();
    else onBack(dispatchAction);
  });
}
