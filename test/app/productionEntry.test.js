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

let RootComponent;

beforeAll(() => {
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
