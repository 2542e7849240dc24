import * as Speech from 'expo-speech';
import type { SpeechSynthesizer } from '../providers/services/speech-synthesizer.ts';
import { applyTimeout } from './timeout.ts';

const ENGINE_TIMEOUT_MS = 5000;
/** About three times the duration at the default speech rate. */
const MAX_CHARACTER_DURATION_MS = 200;

/** Lets `speakText` detect a `stopSpeech` call that was made during its voice lookup. */
let stopCount = 0;

function listNativeVoices(): Promise<Speech.Voice[]> {
  return applyTimeout(Speech.getAvailableVoicesAsync(), ENGINE_TIMEOUT_MS);
}

/** The chosen voice syncs from other phones. On iOS an unknown id fails without any callback. */
async function findInstalledVoiceId(voiceId: string | null): Promise<string | undefined> {
  if (voiceId === null) return undefined;
  const voices = await listNativeVoices().catch(() => []);
  return voices.find((voice) => voice.identifier === voiceId)?.identifier;
}

export const speechSynthesizer: SpeechSynthesizer = {
  async listVoices() {
    const voices = await listNativeVoices();
    return voices.map(({ identifier, name, language }) => ({ id: identifier, name, language }));
  },

  async speakText(text, voiceId) {
    const initialStopCount = stopCount;
    const voice = await findInstalledVoiceId(voiceId);
    if (stopCount !== initialStopCount) return;

    const speech = new Promise<void>((resolve) => {
      Speech.speak(text, {
        language: 'en',
        voice,
        onDone: resolve,
        onStopped: resolve,
        onError: () => resolve(),
      });
    });
    // The coach does not listen while it speaks, so a lost callback would disable commands.
    const timeoutMs = ENGINE_TIMEOUT_MS + text.length * MAX_CHARACTER_DURATION_MS;
    await applyTimeout(speech, timeoutMs).catch(() => {});
  },

  stopSpeech() {
    stopCount += 1;
    return Speech.stop();
  },
};
