import type { Voice } from '@fettle/domain/coach';

export interface SpeechSynthesizer {
  listVoices: () => Promise<Voice[]>;
  /**
   * Resolves when the speech ends, is stopped or fails. `null`, or a `voiceId` that this phone does
   * not have, selects the default voice.
   */
  speakText: (text: string, voiceId: string | null) => Promise<void>;
  stopSpeech: () => Promise<void>;
}
