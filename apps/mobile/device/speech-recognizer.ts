import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as Recognition,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';
import type {
  RecognitionEndReason,
  RecognitionRequest,
  SpeechRecognizer,
} from '../providers/services/speech-recognizer.ts';

/** Older versions of Android only prefer offline recognition. */
const MIN_ANDROID_API_LEVEL = 33;
const DEFAULT_LOCALE = 'en-US';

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

/** iOS reports support for the session's locale only when the session starts. */
function isPlatformSupported(): boolean {
  if (Platform.OS !== 'android') return true;
  return Platform.Version >= MIN_ANDROID_API_LEVEL && Recognition.supportsOnDeviceRecognition();
}

async function findInstalledLocale(): Promise<string | undefined> {
  const { installedLocales } = await Recognition.getSupportedLocales({});
  const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
  return [deviceLocale, DEFAULT_LOCALE, ...installedLocales].find(
    (locale) => locale.startsWith('en-') && installedLocales.includes(locale),
  );
}

function abortRecognition(): void {
  Recognition.abort();
}

function runNativeSession(
  locale: string,
  { signal, onStart, onResult }: RecognitionRequest,
): Promise<RecognitionEndReason> {
  return new Promise((resolve) => {
    // While this is `null`, an `end` event is a repeated one from the previous session.
    let endReason: RecognitionEndReason | null = null;
    const subscriptions = [
      Recognition.addListener('start', () => {
        endReason = 'ended';
        // On iOS, an abort before the `start` event can leave the microphone on.
        if (signal.aborted) return abortRecognition();
        signal.addEventListener('abort', abortRecognition);
        onStart();
      }),
      Recognition.addListener('result', ({ results: [result], isFinal }) => {
        if (result && !signal.aborted) onResult({ transcript: result.transcript, isFinal });
      }),
      Recognition.addListener('error', ({ error }) => {
        endReason = END_REASONS[error] ?? 'interrupted';
      }),
      Recognition.addListener('end', () => {
        if (endReason === null) return;
        for (const subscription of subscriptions) subscription.remove();
        signal.removeEventListener('abort', abortRecognition);
        resolve(endReason);
      }),
    ];
    Recognition.start({ ...RECOGNITION_OPTIONS, lang: locale });
  });
}

export function createSpeechRecognizer(): SpeechRecognizer {
  let lastSession: Promise<RecognitionEndReason> = Promise.resolve('ended');
  let hasPrompted = false;
  // Cached, because on Android each lookup connects a second recognizer to the speech service.
  let locale: string | undefined;

  /** Prompts once a launch: Android's prompt backgrounds the app, which starts another session. */
  async function checkPermission(): Promise<boolean> {
    const { granted, canAskAgain } = await Recognition.getMicrophonePermissionsAsync();
    if (granted || !canAskAgain || hasPrompted) return granted;
    hasPrompted = true;
    return (await Recognition.requestMicrophonePermissionsAsync()).granted;
  }

  async function runSession(request: RecognitionRequest): Promise<RecognitionEndReason> {
    if (!isPlatformSupported()) return 'unsupported';
    locale ??= await findInstalledLocale();
    if (locale === undefined) return 'languageMissing';
    if (!(await checkPermission())) return 'denied';
    return request.signal.aborted ? 'ended' : runNativeSession(locale, request);
  }

  return {
    // Native events do not identify their session, so sessions run one after another.
    recognizeSpeech(request) {
      lastSession = lastSession.then(() => runSession(request)).catch(() => 'interrupted');
      return lastSession;
    },
    downloadLanguage: () =>
      Recognition.androidTriggerOfflineModelDownload({ locale: DEFAULT_LOCALE }),
    openSettings: () => Linking.openSettings(),
  };
}
