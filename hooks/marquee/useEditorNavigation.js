import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ROUTES } from '../../constants/routes';
import useTabNavigation from '../useTabNavigation';
import useWindowLayout from '../useWindowLayout';

/** Returns `showEditor()`. A tablet edits inside the Marquee tab, a phone on a screen above it. */
export default function useEditorNavigation() {
  const navigation = useNavigation();
  const openTab = useTabNavigation();
  const { isTablet } = useWindowLayout();

  return useCallback(() => {
    openTab(ROUTES.marquee);
    if (!isTablet) navigation.navigate(ROUTES.signEditor);
  }, [isTablet, navigation, openTab]);
}
