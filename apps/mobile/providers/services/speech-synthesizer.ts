export interface Voice {
  id: string;
  name: string;
  /** A BCP 47 tag, such as `en-GB`. */
  language: string;
}

export interface SpeechSynthesizer {
  listVoices: () => Promise<Voice[]>;
  /** Resolves when the speech ends, is stopped or fails. `null` selects the default voice. */
  speakText: (text: string, voiceId: string | null) => Promise<void>;
  stopSpeech: () => Promise<void>;
}
