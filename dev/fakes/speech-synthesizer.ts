import type {
  SpeechSynthesizer,
  Voice,
} from '@fettle/mobile/providers/services/speech-synthesizer.ts';

export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  readonly spokenTexts: string[] = [];

  async listVoices(): Promise<Voice[]> {
    return [{ id: 'en-gb-1', name: 'English (UK)', language: 'en-GB' }];
  }

  async speakText(text: string): Promise<void> {
    this.spokenTexts.push(text);
  }

  async stopSpeech(): Promise<void> {}
}
