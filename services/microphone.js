import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  setAudioModeAsync
} from 'expo-audio';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { METERING_INTERVAL_MS, SILENCE_DB } from '../constants/effects';
import { createPeakSmoother } from '../libs/effects/peakSmoother';
import { createSerialQueue } from '../libs/serialQueue';

// The native constructor takes the platform's options at the top level.
const RECORDER_OPTIONS = {
  isMeteringEnabled: true,
  extension: '.m4a',
  sampleRate: 22050,
  numberOfChannels: 1,
  bitRate: 32000,
  ...Platform.select({
    ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MIN },
    android: { outputFormat: 'mpeg4', audioEncoder: 'aac' }
  })
};

/** Entering the background also pauses the recorder, just before its subscriber unsubscribes. */
const INTERRUPTION_TIMEOUT_MS = 1000;

/** A recorder cannot meter without writing a file to this cache directory. */
const RECORDING_DIRECTORY_NAME = Platform.select({ ios: 'ExpoAudio', android: 'Audio' });

// Operations run in order: a quick exit must not stop a recorder that is still starting.
const enqueueOperation = createSerialQueue();

function deleteRecordings() {
  const directory = new Directory(Paths.cache, RECORDING_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** Keeps music from other apps playing. On Android the call would switch on the speakerphone. */
async function setIosAudioMode({ allowsRecording }) {
  if (Platform.OS !== 'ios') return;
  await setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers'
  });
}

/** Returns the ID of the interval. */
function startPolling(recorder, { onLevel, onError }) {
  const smoothPeak = createPeakSmoother();
  let interruptedMs = 0;

  return setInterval(() => {
    // On iOS a call refuses or pauses the recording, with neither an exception nor an event.
    interruptedMs = recorder.isRecording ? 0 : interruptedMs + METERING_INTERVAL_MS;
    if (interruptedMs > INTERRUPTION_TIMEOUT_MS) {
      onError(new Error(`recorder.isRecording has been false for ${interruptedMs} ms`));
      return;
    }
    // Android reports the peak since the previous getStatus() call, so this must be its only caller.
    const levelDb = recorder.getStatus().metering ?? SILENCE_DB;
    onLevel(Platform.OS === 'android' ? smoothPeak(levelDb) : levelDb);
  }, METERING_INTERVAL_MS);
}

/** Calls `onLevel` with each average level in dBFS until the returned function is called. */
function subscribe({ onLevel, onError }) {
  let isSubscribed = true;
  let recorder = null;
  let pollTimer;

  function reportError(error) {
    clearInterval(pollTimer);
    if (isSubscribed) onError(error);
  }

  async function startRecorder() {
    await setIosAudioMode({ allowsRecording: true });
    recorder = new AudioModule.AudioRecorder(RECORDER_OPTIONS);
    recorder.addListener('recordingStatusUpdate', (status) => {
      if (status.hasError) reportError(new Error(status.error));
    });
    await recorder.prepareToRecordAsync();
    if (!isSubscribed) return;
    recorder.record();
    pollTimer = startPolling(recorder, { onLevel, onError: reportError });
  }

  async function stopRecorder() {
    try {
      if (recorder?.isRecording) await recorder.stop();
    } finally {
      recorder?.release();
      deleteRecordings();
      await setIosAudioMode({ allowsRecording: false });
    }
  }

  enqueueOperation(startRecorder).catch(reportError);
  return () => {
    isSubscribed = false;
    clearInterval(pollTimer);
    enqueueOperation(stopRecorder);
  };
}

export default {
  getPermission: getRecordingPermissionsAsync,
  requestPermission: requestRecordingPermissionsAsync,
  deleteRecordings: () => enqueueOperation(deleteRecordings),
  subscribe
};
