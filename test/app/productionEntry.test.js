import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { advanceTime } from '../support/app';
import { navigateToProScreen } from '../support/pro';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// These packages extend native classes on import, and jest-expo has no mocks for those.
jest.mock('expo-audio', () => ({
  AudioQuality: {},
  IOSOutputFormat: {},
  getRecordingPermissionsAsync: async () => ({ status: 'undetermined' })
}));
jest.mock('expo-media-library', () => ({}));

// expo-sensors and expo-notifications require these on import, and jest-expo does not mock them.
const ANDROID_NATIVE_MODULES = {
  ExpoLightSensor: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {},
  ExpoTopicSubscriptionModule: {}
};

let RootComponent;

beforeAll(() => {
  Object.assign(globalThis.expo.modules, ANDROID_NATIVE_MODULES);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  RootComponent = getRootComponent();
});

async function launchProductionApp() {
  render(<RootComponent />);
  await advanceTime(0);
}

test('boots to the empty sign list on the real services', async () => {
  await launchProductionApp();

  expect(screen.getByText('No signs yet')).toBeOnTheScreen();
});

test('reports the store as unreachable without the native billing module', async () => {
  await launchProductionApp();

  await navigateToProScreen();

  expect(screen.getByText(/reach the store/)).toBeOnTheScreen();
});
