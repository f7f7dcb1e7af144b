import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ROUTES } from '../../constants/routes';
import useWindowLayout from '../useWindowLayout';

/** Returns `showEditor()`. A tablet edits inside the Marquee tab, a phone on a screen above it. */
export default function useEditorNavigation() {
  const navigation = useNavigation();
  const { isTablet } = useWindowLayout();

  return useCallback(() => {
    navigation.navigate(ROUTES.tabs, { screen: ROUTES.marquee }, { pop: true });
    if (!isTablet) navigation.navigate(ROUTES.signEditor);
  }, [isTablet, navigation]);
}
