import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import microphone from '../../services/microphone';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: {},
  IOSOutputFormat: {},
  setAudioModeAsync: jest.fn()
}));
jest.mock('expo-file-system', () => ({ Directory: jest.fn(), Paths: { cache: 'cache' } }));

const PREPARE_DURATION_MS = 100;

let calls;
let recorder;
let subscriber;

function createRecorder() {
  return {
    isRecording: false,
    addListener: jest.fn(),
    getStatus: () => ({ metering: -20 }),
    prepareToRecordAsync() {
      calls.push('prepare');
      return new Promise((resolve) => setTimeout(resolve, PREPARE_DURATION_MS));
    },
    record() {
      calls.push('record');
      this.isRecording = true;
    },
    async stop() {
      calls.push('stop');
      this.isRecording = false;
    },
    release: () => calls.push('release')
  };
}

/** Subscribes for `durationMs`, and then waits for the recorder to shut down. */
async function runSubscription(durationMs) {
  const unsubscribe = microphone.subscribe(subscriber);
  await jest.advanceTimersByTimeAsync(durationMs);
  unsubscribe();
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(() => {
  calls = [];
  recorder = createRecorder();
  subscriber = { onLevel: jest.fn(), onError: jest.fn() };
  setAudioModeAsync.mockClear();
  jest.mocked(AudioModule).AudioRecorder.mockImplementation(() => recorder);
  Directory.mockImplementation(() => ({ exists: true, delete: () => calls.push('delete') }));
});

test('reports the level every 30 ms until it is unsubscribed', async () => {
  await runSubscription(PREPARE_DURATION_MS + 90);

  expect(subscriber.onLevel).toHaveBeenCalledTimes(3);
});

test('smooths the peaks of Android and passes on the average of iOS', async () => {
  await runSubscription(PREPARE_DURATION_MS + 30);

  expect(subscriber.onLevel).toHaveBeenCalledWith(
    Platform.select({ ios: -20, android: expect.closeTo(-23, 1) })
  );
});

test('sets an audio mode that mixes with other apps, on iOS only', async () => {
  await runSubscription(1000);

  expect(setAudioModeAsync.mock.calls).toEqual(
    Platform.select({
      android: [],
      ios: [
        [{ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'mixWithOthers' }],
        [{ allowsRecording: false, playsInSilentMode: true, interruptionMode: 'mixWithOthers' }]
      ]
    })
  );
});

test('deletes the recording after it stops', async () => {
  await runSubscription(1000);

  expect(calls).toEqual(['prepare', 'record', 'stop', 'release', 'delete']);
});

test('never records when it is unsubscribed while preparing', async () => {
  await runSubscription(10);

  expect(calls).toEqual(['prepare', 'release', 'delete']);
});

test('a quick restart waits for the previous recorder to shut down', async () => {
  const unsubscribe = microphone.subscribe(subscriber);
  unsubscribe();
  await runSubscription(1000);

  expect(calls.slice(0, 5)).toEqual(['prepare', 'release', 'delete', 'prepare', 'record']);
});

test('reports a recorder that fails to prepare', async () => {
  recorder.prepareToRecordAsync = () => Promise.reject(new Error('Failed to prepare recorder'));
  await runSubscription(1000);

  expect(subscriber.onError.mock.calls).toEqual([[new Error('Failed to prepare recorder')]]);
});

test('reports a recorder that does not start and does not throw', async () => {
  recorder.record = () => {};
  await runSubscription(2000);

  expect(subscriber.onError).toHaveBeenCalledTimes(1);
});

test('reports a recording that the system interrupts', async () => {
  setTimeout(() => (recorder.isRecording = false), 500);
  await runSubscription(2000);

  expect(subscriber.onError).toHaveBeenCalledTimes(1);
});

test('ignores the pause that precedes unsubscribing in the background', async () => {
  setTimeout(() => (recorder.isRecording = false), 1800);
  await runSubscription(2000);

  expect(subscriber.onError).not.toHaveBeenCalled();
});

test('reports an error during the recording', async () => {
  recorder.addListener = (_eventName, listener) =>
    setTimeout(() => listener({ hasError: true, error: 'The media server has crashed' }), 500);
  await runSubscription(1000);

  expect(subscriber.onError.mock.calls).toEqual([[new Error('The media server has crashed')]]);
});

test('deletes the directory that the platform records to', async () => {
  await microphone.deleteRecordings();

  expect(Directory).toHaveBeenLastCalledWith(
    'cache',
    Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'
  );
  expect(calls).toEqual(['delete']);
});
