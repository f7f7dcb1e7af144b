import * as SplashScreen from 'expo-splash-screen';

export default {
  preventAutoHide: SplashScreen.preventAutoHideAsync,
  hide: () => SplashScreen.hide()
};
