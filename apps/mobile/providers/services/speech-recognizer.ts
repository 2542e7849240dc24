import type { RecognitionResult } from '@fettle/domain/coach';

/** Recognition cannot start until the user changes something. */
export type RecognitionBlocker = 'denied' | 'languageMissing' | 'unsupported';

export type RecognitionEndReason = 'ended' | 'interrupted' | RecognitionBlocker;

export interface RecognitionRequest {
  /** Aborting it ends the session. Neither callback is called afterwards. */
  signal: AbortSignal;
  onStart: () => void;
  onResult: (result: RecognitionResult) => void;
}

/** On-device recognition of English. It keeps no audio and never uses the network. */
export interface SpeechRecognizer {
  /** Runs one session, after a permission prompt if one is due. A session never restarts itself. */
  recognizeSpeech: (request: RecognitionRequest) => Promise<RecognitionEndReason>;
  /** Resolves the `languageMissing` blocker. The download can continue after the promise. */
  downloadLanguage: () => Promise<unknown>;
  /** Opens the system screen on which the user can resolve the `denied` blocker. */
  openSettings: () => Promise<unknown>;
}
