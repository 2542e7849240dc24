import * as Speech from 'expo-speech';
import type { SpeechSynthesizer } from '../providers/services/speech-synthesizer.ts';

export const speechSynthesizer: SpeechSynthesizer = {
  async listVoices() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.map(({ identifier, name, language }) => ({ id: identifier, name, language }));
  },
  speakText(text, voiceId) {
    return new Promise((resolve) => {
      Speech.speak(text, {
        language: 'en',
        voice: voiceId ?? undefined,
        onDone: resolve,
        onStopped: resolve,
        onError: () => resolve(),
      });
    });
  },
  stopSpeech: Speech.stop,
};
