import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import * as Font from 'expo-font';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { FONTS } from '../../constants/theme';
import useServices from '../../hooks/useServices';
import { createStores } from '../../stores';
import { StoresContext } from '../../stores/storeContext';

const FONT_ASSETS = {
  ...MaterialCommunityIcons.font,
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semiBold]: Inter_600SemiBold,
  [FONTS.bold]: Inter_700Bold,
  [FONTS.digits]: require('dseg/fonts/DSEG7-Classic/DSEG7Classic-Bold.ttf')
};

/** Renders `children` and hides the splash screen once the fonts and stores have loaded. */
export default function AppLoader({ children }) {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [stores, setStores] = useState(null);

  useEffect(() => {
    Promise.all([createStores(services), Font.loadAsync(FONT_ASSETS)])
      .then(([loadedStores]) => setStores(loadedStores))
      .catch(showBoundary);
  }, [services, showBoundary]);

  useEffect(() => {
    if (stores) services.splashScreen.hide();
  }, [services, stores]);

  return stores && <StoresContext value={stores}>{children}</StoresContext>;
}
