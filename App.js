import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppLoader from './components/app/AppLoader';
import ErrorFallback from './components/app/ErrorFallback';
import FlashMessageHost from './components/app/FlashMessageHost';
import { COLORS } from './constants/theme';
import { ServicesContext } from './hooks/useServices';
import './i18n';
import RootNavigator from './navigation/RootNavigator';

export default function App({ services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ErrorBoundary FallbackComponent={ErrorFallback} onError={services.splashScreen.hide}>
              <AppLoader>
                <RootNavigator />
                <FlashMessageHost />
              </AppLoader>
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background }
});
