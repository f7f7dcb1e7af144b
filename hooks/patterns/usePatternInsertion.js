import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { formatPatternToken } from '../../libs/marquee/patternTokens';
import { usePatternStore } from '../../stores/patternStore';
import useAnalytics from '../useAnalytics';
import useServices from '../useServices';

/** Returns `insertPattern(pattern)`, which closes the library and hands the token to DrawButton. */
export default function usePatternInsertion() {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const trackEvent = useAnalytics();
  const setPendingToken = usePatternStore((state) => state.setPendingToken);

  return function insertPattern({ name, width, height }) {
    // A second tap, while the screen is closing, must not insert the token again.
    if (!navigation.isFocused()) return;
    const { routes } = navigation.getState();
    const libraryIndex = routes.findIndex((route) => route.name === ROUTES.patterns);
    haptics.playSelection();
    trackEvent('pattern_inserted', { width, height });
    setPendingToken(formatPatternToken(name));
    navigation.pop(routes.length - libraryIndex);
  };
}
