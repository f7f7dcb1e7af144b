import { COLORS } from '../constants/theme';

export const DEFAULT_SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 the back swipe can begin anywhere by default, including on a slider.
  fullScreenGestureEnabled: false,
  orientation: 'default',
  statusBarStyle: 'light',
  statusBarHidden: false,
  navigationBarHidden: false
};

// A pushed card, not a native modal: on iOS a native modal would cover the flash messages.
export const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' };

// On iOS a stroke to the right would otherwise begin the back swipe.
export const DRAWING_OPTIONS = { gestureEnabled: false };

export const FULL_SCREEN_OPTIONS = {
  animation: 'fade',
  autoHideHomeIndicator: true,
  contentStyle: { backgroundColor: COLORS.panel },
  gestureEnabled: false,
  navigationBarHidden: true,
  statusBarHidden: true
};

export const LANDSCAPE_FULL_SCREEN_OPTIONS = { ...FULL_SCREEN_OPTIONS, orientation: 'landscape' };
