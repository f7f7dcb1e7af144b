import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

let previousBrightness;
let lastBrightnessChange = Promise.resolve();

// Changes run in order: a quick exit must not restore before the maximum has been set.
function enqueueBrightnessChange(changeBrightness) {
  lastBrightnessChange = lastBrightnessChange.then(changeBrightness, changeBrightness);
  return lastBrightnessChange;
}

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
