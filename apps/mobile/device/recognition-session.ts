import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as Recognition,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import type {
  RecognitionEndReason,
  RecognitionRequest,
} from '../providers/services/speech-recognizer.ts';

/** The limit for `start` after a start call, and for `end` after an abort or an error. */
const EVENT_TIMEOUT_MS = 5000;

const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  requiresOnDeviceRecognition: true,
  continuous: true,
  interimResults: true,
  maxAlternatives: 1,
  contextualStrings: ['Hey coach', 'log set', 'reps', 'kilos', 'RPE', 'skip rest', 'sore legs'],
  // The default category stops the user's music.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
    mode: 'default',
  },
};

/** Every other error is an interruption. */
const END_REASONS: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionEndReason>> = {
  aborted: 'ended',
  'no-speech': 'ended',
  'speech-timeout': 'ended',
  'not-allowed': 'denied',
  'service-not-allowed': 'unsupported',
  'language-not-supported': 'unsupported',
};

function abortRecognition(): void {
  Recognition.abort();
}

/** Between sessions, closes a microphone that opens after its session was given up. */
let lateStartSubscription: { remove: () => void } | undefined;

/** Runs one native session. Its events do not identify it, so sessions must not overlap. */
export function runRecognitionSession(
  locale: string,
  { signal, onStart, onResult }: RecognitionRequest,
): Promise<RecognitionEndReason> {
  return new Promise((resolve) => {
    // While this is `null`, an `end` event is a repeated one from the previous session.
    let endReason: RecognitionEndReason | null = null;
    let timerId: ReturnType<typeof setTimeout> | undefined;

    function endSession(): void {
      clearTimeout(timerId);
      for (const subscription of subscriptions) subscription.remove();
      signal.removeEventListener('abort', abortSession);
      lateStartSubscription = Recognition.addListener('start', abortRecognition);
      resolve(endReason ?? 'interrupted');
    }

    function restartTimeout(): void {
      clearTimeout(timerId);
      timerId = setTimeout(() => {
        endSession();
        abortRecognition();
      }, EVENT_TIMEOUT_MS);
    }

    function abortSession(): void {
      restartTimeout();
      abortRecognition();
    }

    const subscriptions = [
      Recognition.addListener('start', () => {
        endReason = 'ended';
        // On iOS, an abort before the `start` event can leave the microphone on.
        if (signal.aborted) return abortSession();
        clearTimeout(timerId);
        onStart();
      }),
      Recognition.addListener('result', ({ results: [result], isFinal }) => {
        if (result && !signal.aborted) onResult({ transcript: result.transcript, isFinal });
      }),
      Recognition.addListener('error', ({ error }) => {
        endReason = END_REASONS[error] ?? 'interrupted';
        restartTimeout();
      }),
      Recognition.addListener('end', () => {
        if (endReason !== null) endSession();
      }),
    ];
    lateStartSubscription?.remove();
    signal.addEventListener('abort', abortSession);
    restartTimeout();
    Recognition.start({ ...RECOGNITION_OPTIONS, lang: locale });
  });
}
