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

/** Keeps music from other apps playing. */
const MIXING_AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' };

/** A recorder cannot meter without writing a file to this cache directory. */
const RECORDING_DIRECTORY_NAME = Platform.select({ ios: 'ExpoAudio', android: 'Audio' });

// Operations run in order: a quick exit must not stop a recorder that is still starting.
const enqueueOperation = createSerialQueue();

function deleteRecordings() {
  const directory = new Directory(Paths.cache, RECORDING_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** Calls `onLevel` with each level in dBFS until the returned function is called. */
function subscribe({ onLevel, onError }) {
  let isSubscribed = true;
  let recorder = null;
  let pollTimer;

  function reportError(error) {
    if (isSubscribed) onError(error);
  }

  // On Android each getStatus() call resets the peak, so this must be its only caller.
  function pollLevel() {
    onLevel(recorder.getStatus().metering ?? SILENCE_DB);
  }

  async function startRecorder() {
    await setAudioModeAsync({ ...MIXING_AUDIO_MODE, allowsRecording: true });
    recorder = new AudioModule.AudioRecorder(RECORDER_OPTIONS);
    recorder.addListener('recordingStatusUpdate', (status) => {
      if (status.hasError) reportError(new Error(status.error));
    });
    await recorder.prepareToRecordAsync();
    if (!isSubscribed) return;
    recorder.record();
    // On iOS record() does not throw when the system refuses, as it does during a call.
    if (!recorder.isRecording) throw new Error('isRecording is false after record()');
    pollTimer = setInterval(pollLevel, METERING_INTERVAL_MS);
  }

  async function stopRecorder() {
    try {
      if (recorder?.isRecording) await recorder.stop();
    } finally {
      recorder?.release();
      deleteRecordings();
      await setAudioModeAsync({ ...MIXING_AUDIO_MODE, allowsRecording: false });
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
