import * as Speech from 'expo-speech';

export default {
  /** Speaks `text` in `language`, replacing any utterance in progress. */
  async speakText(text, language) {
    await Speech.stop();
    // A system-managed audio session ducks the user's music instead of stopping it.
    Speech.speak(text, { language, useApplicationAudioSession: false });
  },
  stopSpeaking: Speech.stop
};
