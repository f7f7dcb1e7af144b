import { AppState, Dimensions } from 'react-native';
import { createEmitter } from '../../dev/createEmitter';

export const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 }
};

const appStateEmitter = createEmitter();

export function setWindowSize(size) {
  const dimensions = { ...size, scale: 1, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

export function resetAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener = (_eventName, listener) => ({
    remove: appStateEmitter.subscribe(listener)
  });
}

export function setAppState(appState) {
  AppState.currentState = appState;
  appStateEmitter.emit(appState);
}
