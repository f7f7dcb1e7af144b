import { format } from 'node:util';
import { cleanup } from '@testing-library/react-native';
import i18n from '../../i18n';
import { resetAppState, setWindowSize, WINDOW_SIZES } from './device';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./MockModal'));

// Jest has no layout engine, so onLayout never fires.
jest.mock('../../hooks/useMeasuredSize', () => {
  const size = { width: 360, height: 160 };
  return () => [size, undefined];
});

// Without a GPU, each still picture takes over 100 ms to render.
jest.mock('../../components/panel/dataUri', () => ({ renderDataUri: () => 'data:image/jpeg,' }));

i18n.options.saveMissing = true;
i18n.on('missingKey', (_languages, _namespace, key) => console.error(`Missing string: ${key}`));

let consoleMessages;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) });
  resetAppState();
  setWindowSize(WINDOW_SIZES.phone);
  consoleMessages = [];
  const recordMessage = (...values) => consoleMessages.push(format(...values));
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(async () => {
  cleanup();
  // Reanimated's queue stalls if the next test's fake clock discards a frame that it has requested.
  await jest.advanceTimersByTimeAsync(100);
  // Any warning or error on the console fails the test that caused it.
  expect(consoleMessages).toEqual([]);
});
