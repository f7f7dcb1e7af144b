import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ROUTES } from '../constants/routes';

/** Returns `openTab(routeName)`, which also closes every screen above the tabs. */
export default function useTabNavigation() {
  const navigation = useNavigation();
  return useCallback(
    (routeName) => navigation.navigate(ROUTES.tabs, { screen: routeName }, { pop: true }),
    [navigation]
  );
}
