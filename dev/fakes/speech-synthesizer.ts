import type { Voice } from '@fettle/domain/coach';
import type { SpeechSynthesizer } from '@fettle/mobile/providers/services/speech-synthesizer.ts';
import { Observable } from '@fettle/mobile/storage/observable.ts';

/** As on Android, a voice is named by its id, and network voices and other languages are listed. */
const VOICE_LANGUAGES = {
  'en-gb-x-gba-local': 'en-GB',
  'en-gb-x-gba-network': 'en-GB',
  'en-gb-x-rjs-local': 'en-GB',
  'en-us-x-iom-local': 'en-US',
  'en-au-x-aua-local': 'en-AU',
  'de-de-x-deb-local': 'de-DE',
};

/** Notifies its listeners when speech starts. */
export class FakeSpeechSynthesizer extends Observable implements SpeechSynthesizer {
  readonly spokenTexts: string[] = [];
  lastVoiceId: string | null = null;
  /** With `false`, speech lasts until `stopSpeech` is called. */
  endsImmediately = true;
  private endSpeech: (() => void) | undefined;

  async listVoices(): Promise<Voice[]> {
    return Object.entries(VOICE_LANGUAGES).map(([id, language]) => ({ id, name: id, language }));
  }

  speakText(text: string, voiceId: string | null): Promise<void> {
    this.spokenTexts.push(text);
    this.lastVoiceId = voiceId;
    this.notifyListeners();
    return new Promise((resolve) => {
      if (this.endsImmediately) resolve();
      else this.endSpeech = resolve;
    });
  }

  async stopSpeech(): Promise<void> {
    this.endSpeech?.();
  }
}
