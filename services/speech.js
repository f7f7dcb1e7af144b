import * as Speech from 'expo-speech';
import { createSerialQueue } from '../libs/serialQueue';

// Calls run in order, so that the second of two quick utterances stops the first.
const enqueueOperation = createSerialQueue();

async function replaceUtterance(text, language) {
  await Speech.stop();
  // On iOS, a system-managed audio session lets the user's music continue.
  Speech.speak(text, { language, useApplicationAudioSession: false });
}

export default {
  speakText: (text, language) => enqueueOperation(() => replaceUtterance(text, language)),
  stopSpeaking: () => enqueueOperation(Speech.stop)
};
