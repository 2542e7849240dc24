import type { SpeechRecognizer } from '../providers/services/speech-recognizer.ts';

export function createSpeechRecognizer(): SpeechRecognizer {
  return {};
}
