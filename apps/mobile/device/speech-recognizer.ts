import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';
import type {
  RecognitionEndReason,
  RecognitionRequest,
  SpeechRecognizer,
} from '../providers/services/speech-recognizer.ts';
import { runRecognitionSession } from './recognition-session.ts';
import { applyTimeout } from './timeout.ts';

/** Older versions of Android only prefer offline recognition. */
const MIN_ANDROID_API_LEVEL = 33;
const DEFAULT_LOCALE = 'en-US';
const LOOKUP_TIMEOUT_MS = 5000;
const PROMPT_TIMEOUT_MS = 60_000;

/** iOS reports support for the session's locale only when the session starts. */
function isPlatformSupported(): boolean {
  if (Platform.OS !== 'android') return true;
  return Platform.Version >= MIN_ANDROID_API_LEVEL && Recognition.supportsOnDeviceRecognition();
}

/** Returns the installed English locales in order of preference. iOS lists all as installed. */
async function listEnglishLocales(): Promise<string[]> {
  const { installedLocales } = await applyTimeout(
    Recognition.getSupportedLocales({}),
    LOOKUP_TIMEOUT_MS,
  );
  const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
  return [...new Set([deviceLocale, DEFAULT_LOCALE, ...installedLocales])].filter(
    (locale) => locale.startsWith('en-') && installedLocales.includes(locale),
  );
}

export function createSpeechRecognizer(): SpeechRecognizer {
  let lastSession: Promise<RecognitionEndReason> = Promise.resolve('ended');
  let hasPrompted = false;
  // Cached, because on Android each lookup connects a second recognizer to the speech service.
  let locales: string[] = [];

  /** Prompts once a launch: Android's prompt backgrounds the app, which starts another session. */
  async function checkPermission(): Promise<boolean> {
    const { granted, canAskAgain } = await applyTimeout(
      Recognition.getMicrophonePermissionsAsync(),
      LOOKUP_TIMEOUT_MS,
    );
    if (granted || !canAskAgain || hasPrompted) return granted;
    hasPrompted = true;
    const prompt = Recognition.requestMicrophonePermissionsAsync();
    return (await applyTimeout(prompt, PROMPT_TIMEOUT_MS)).granted;
  }

  async function runSession(request: RecognitionRequest): Promise<RecognitionEndReason> {
    if (!isPlatformSupported()) return 'unsupported';
    if (locales.length === 0) locales = await listEnglishLocales();
    if (locales.length === 0) return 'languageMissing';
    if (!(await checkPermission())) return 'denied';

    for (const locale of locales) {
      if (request.signal.aborted) return 'ended';
      const endReason = await runRecognitionSession(locale, request);
      if (endReason !== 'unsupported') return endReason;
      locales = locales.filter((candidate) => candidate !== locale);
    }
    return 'unsupported';
  }

  return {
    recognizeSpeech(request) {
      lastSession = lastSession.then(() => runSession(request)).catch(() => 'interrupted');
      return lastSession;
    },
    downloadLanguage: () =>
      Recognition.androidTriggerOfflineModelDownload({ locale: DEFAULT_LOCALE }),
    openSettings: () => Linking.openSettings(),
  };
}
