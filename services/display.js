import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { createSerialQueue } from '../libs/serialQueue';

let previousBrightness;

// Changes run in order: a quick exit must not restore before the maximum has been set.
const enqueueBrightnessChange = createSerialQueue();

async function maximizeBrightness() {
  previousBrightness = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

// restoreSystemBrightnessAsync does nothing on iOS.
function restoreBrightness() {
  return Platform.OS === 'ios'
    ? Brightness.setBrightnessAsync(previousBrightness)
    : Brightness.restoreSystemBrightnessAsync();
}

export default {
  maximizeBrightness: () => enqueueBrightnessChange(maximizeBrightness),
  restoreBrightness: () => enqueueBrightnessChange(restoreBrightness),
  acquireWakeLock: activateKeepAwakeAsync,
  releaseWakeLock: deactivateKeepAwake
};
