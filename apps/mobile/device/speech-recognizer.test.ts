import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createSpeechRecognizer } from './speech-recognizer.ts';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));
jest.useFakeTimers();

function createNativeModule() {
  const subscriptions = new Set<{ name: string; listener: (event: unknown) => void }>();
  return {
    addListener(name: string, listener: (event: unknown) => void) {
      const subscription = { name, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    emitEvent(eventName: string, event?: unknown) {
      for (const { name, listener } of subscriptions) if (name === eventName) listener(event);
    },
    start: jest.fn(),
    abort: jest.fn(),
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: jest.fn(async () => ({ installedLocales: ['de-DE', 'en-NZ'] })),
    getMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
    requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: false })),
  };
}

let nativeModule: ReturnType<typeof createNativeModule>;

function setAndroidApiLevel(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

async function startSession(recognizer = createSpeechRecognizer()) {
  const controller = new AbortController();
  const request = { signal: controller.signal, onStart: jest.fn(), onResult: jest.fn() };
  const endReason = recognizer.recognizeSpeech(request);
  await jest.advanceTimersByTimeAsync(0);
  return { ...request, controller, endReason, recognizer };
}

beforeEach(() => {
  nativeModule = createNativeModule();
  Object.assign(ExpoSpeechRecognitionModule, nativeModule);
  if (Platform.OS === 'android') setAndroidApiLevel(33);
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('starts on the device, in an installed English locale, without recording', async () => {
  await startSession();

  const [options] = nativeModule.start.mock.lastCall!;
  expect(options).toMatchObject({ requiresOnDeviceRecognition: true, lang: 'en-NZ' });
  expect(options).not.toHaveProperty('recordingOptions');
});

test('is unsupported on Android 12', async () => {
  setAndroidApiLevel(32);

  expect(await (await startSession()).endReason).toBe('unsupported');
});

test('does not start without an installed English locale', async () => {
  nativeModule.getSupportedLocales.mockResolvedValue({ installedLocales: ['de-DE'] });

  expect(await (await startSession()).endReason).toBe('languageMissing');
});

test('prompts only once for a permission that the user denies', async () => {
  nativeModule.getMicrophonePermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });

  const { recognizer } = await startSession();

  expect(await (await startSession(recognizer)).endReason).toBe('denied');
  expect(nativeModule.requestMicrophonePermissionsAsync).toHaveBeenCalledTimes(1);
});

test('passes on the transcript of a result', async () => {
  const { onResult } = await startSession();

  nativeModule.emitEvent('result', { results: [{ transcript: 'Hey coach' }], isFinal: false });

  expect(onResult).toHaveBeenCalledWith({ transcript: 'Hey coach', isFinal: false });
});

test.each([
  ['no-speech', 'ended'],
  ['interrupted', 'interrupted'],
  ['audio-capture', 'interrupted'],
  ['not-allowed', 'denied'],
  ['service-not-allowed', 'unsupported'],
])('ends after the error %s with the reason %s', async (error, expectedReason) => {
  const { endReason } = await startSession();

  nativeModule.emitEvent('error', { error });
  nativeModule.emitEvent('end');

  expect(await endReason).toBe(expectedReason);
});

test('ignores a repeated end event of the previous session', async () => {
  const { onStart } = await startSession();

  nativeModule.emitEvent('end');
  nativeModule.emitEvent('start');

  expect(onStart).toHaveBeenCalled();
});

test('an abort before the start event reaches the native module', async () => {
  const { controller } = await startSession();

  controller.abort();

  expect(nativeModule.abort).toHaveBeenCalledTimes(1);
});

test('repeats an abort when the session starts after it', async () => {
  const { controller } = await startSession();
  controller.abort();

  nativeModule.emitEvent('start');

  expect(nativeModule.abort).toHaveBeenCalledTimes(2);
});

test('starts a session only after the aborted one has ended', async () => {
  const { controller, recognizer } = await startSession();
  nativeModule.emitEvent('start');
  controller.abort();

  await startSession(recognizer);
  expect(nativeModule.start).toHaveBeenCalledTimes(1);

  nativeModule.emitEvent('end');
  await jest.advanceTimersByTimeAsync(0);
  expect(nativeModule.start).toHaveBeenCalledTimes(2);
});

test('looks up an installed locale only once', async () => {
  const { recognizer } = await startSession();
  nativeModule.emitEvent('start');
  nativeModule.emitEvent('end');

  await startSession(recognizer);

  expect(nativeModule.start).toHaveBeenCalledTimes(2);
  expect(nativeModule.getSupportedLocales).toHaveBeenCalledTimes(1);
});

test.each(['getSupportedLocales', 'getMicrophonePermissionsAsync', 'start'] as const)(
  'an unanswered %s call ends the session as interrupted',
  async (methodName) => {
    nativeModule[methodName].mockReturnValue(new Promise(() => {}) as never);
    const { endReason } = await startSession();

    await jest.advanceTimersByTimeAsync(5000);

    expect(await endReason).toBe('interrupted');
  },
);

test('an unanswered abort ends the session', async () => {
  const { controller, endReason } = await startSession();
  nativeModule.emitEvent('start');

  controller.abort();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await endReason).toBe('ended');
});

test('an error without an end event ends the session', async () => {
  const { endReason } = await startSession();
  nativeModule.emitEvent('start');

  nativeModule.emitEvent('error', { error: 'not-allowed' });
  await jest.advanceTimersByTimeAsync(5000);

  expect(await endReason).toBe('denied');
});

test('a started session has no time limit', async () => {
  await startSession();
  nativeModule.emitEvent('start');

  await jest.advanceTimersByTimeAsync(600_000);

  expect(nativeModule.abort).not.toHaveBeenCalled();
});

test('aborts a session that starts after its timeout', async () => {
  await startSession();
  await jest.advanceTimersByTimeAsync(5000);
  nativeModule.abort.mockClear();

  nativeModule.emitEvent('start');

  expect(nativeModule.abort).toHaveBeenCalledTimes(1);
});

async function failFirstLocale() {
  nativeModule.getSupportedLocales.mockResolvedValue({ installedLocales: ['en-NZ', 'en-ZA'] });
  const session = await startSession();
  nativeModule.emitEvent('error', { error: 'service-not-allowed' });
  nativeModule.emitEvent('end');
  await jest.advanceTimersByTimeAsync(0);
  return session;
}

test('tries the next English locale when one is unsupported', async () => {
  await failFirstLocale();

  expect(nativeModule.start.mock.calls).toMatchObject([[{ lang: 'en-NZ' }], [{ lang: 'en-ZA' }]]);
});

test('a later session skips the unsupported locale', async () => {
  const { recognizer } = await failFirstLocale();
  nativeModule.emitEvent('start');
  nativeModule.emitEvent('end');

  await startSession(recognizer);

  expect(nativeModule.start.mock.calls[2]).toMatchObject([{ lang: 'en-ZA' }]);
});
