import type {
  RecognitionBlocker,
  RecognitionEndReason,
  RecognitionRequest,
  SpeechRecognizer,
} from '@fettle/mobile/providers/services/speech-recognizer.ts';
import type { FakeSpeechSynthesizer } from './speech-synthesizer.ts';

/** `interimOnly` sends one growing transcript and no final result, as iOS 17 does. */
export type RecognizerMode = 'finalResults' | 'interimOnly' | RecognitionBlocker;

interface Session {
  request: RecognitionRequest;
  /** The words since the last final result. */
  words: string[];
  resolve: (reason: RecognitionEndReason) => void;
}

export class FakeSpeechRecognizer implements SpeechRecognizer {
  private mode: RecognizerMode = 'finalResults';
  private session: Session | null = null;

  constructor(synthesizer: FakeSpeechSynthesizer) {
    // A phone's microphone picks up its own speaker.
    synthesizer.subscribe(() => this.hearSpeech(synthesizer.spokenTexts.at(-1) ?? ''));
  }

  isRecognizing(): boolean {
    return this.session !== null;
  }

  setMode(mode: RecognizerMode): void {
    this.mode = mode;
    this.endSession('ended');
  }

  /** Sends an interim result for each word of `text`. Speech outside a session is lost. */
  hearSpeech(text: string): void {
    if (!this.session) return;
    const { request, words } = this.session;
    for (const word of text.split(' ')) {
      words.push(word);
      request.onResult({ transcript: words.join(' '), isFinal: false });
    }
    if (this.mode === 'interimOnly') return;
    request.onResult({ transcript: words.splice(0).join(' '), isFinal: true });
  }

  endSession(reason: RecognitionEndReason): void {
    this.session?.resolve(reason);
    this.session = null;
  }

  async recognizeSpeech(request: RecognitionRequest): Promise<RecognitionEndReason> {
    if (this.mode !== 'finalResults' && this.mode !== 'interimOnly') return this.mode;
    return new Promise((resolve) => {
      this.session = { request, words: [], resolve };
      request.signal.addEventListener('abort', () => {
        if (this.session?.request === request) this.endSession('ended');
      });
      request.onStart();
    });
  }

  readonly downloadLanguage = async (): Promise<void> => this.setMode('finalResults');

  /** Simulates a user who allows the microphone in the system settings. */
  readonly openSettings = async (): Promise<void> => this.setMode('finalResults');
}
