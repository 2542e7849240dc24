import * as Speech from 'expo-speech';
import type { SpeechSynthesizer } from '../providers/services/speech-synthesizer.ts';

/** Lets `speakText` detect a `stopSpeech` call that was made during its voice lookup. */
let stopCount = 0;

/** The chosen voice syncs from other phones. On iOS an unknown id fails without any callback. */
async function findInstalledVoiceId(voiceId: string | null): Promise<string | undefined> {
  if (voiceId === null) return undefined;
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  return voices.find((voice) => voice.identifier === voiceId)?.identifier;
}

export const speechSynthesizer: SpeechSynthesizer = {
  async listVoices() {
    const voices = await Speech.getAvailableVoicesAsync();
    return voices.map(({ identifier, name, language }) => ({ id: identifier, name, language }));
  },

  async speakText(text, voiceId) {
    const initialStopCount = stopCount;
    const voice = await findInstalledVoiceId(voiceId);
    if (stopCount !== initialStopCount) return;

    await new Promise<void>((resolve) => {
      Speech.speak(text, {
        language: 'en',
        voice,
        onDone: resolve,
        onStopped: resolve,
        onError: () => resolve(),
      });
    });
  },

  stopSpeech() {
    stopCount += 1;
    return Speech.stop();
  },
};
