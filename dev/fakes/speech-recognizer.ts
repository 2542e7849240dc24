import type { SpeechRecognizer } from '@fettle/mobile/providers/services/speech-recognizer.ts';
import type { FakeSpeechSynthesizer } from './speech-synthesizer.ts';

export class FakeSpeechRecognizer implements SpeechRecognizer {
  readonly synthesizer: FakeSpeechSynthesizer;

  constructor(synthesizer: FakeSpeechSynthesizer) {
    this.synthesizer = synthesizer;
  }
}
