import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Speech from 'expo-speech';
import { speechSynthesizer } from './speech-synthesizer.ts';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [{ identifier: 'installed' }],
  speak: jest.fn(),
  stop: async () => {},
}));
jest.useFakeTimers();

const speakMock = jest.mocked(Speech.speak);

beforeEach(() => {
  speakMock.mockReset().mockImplementation((_, options) => void options?.onDone?.());
});

test('speaks with an installed voice', async () => {
  await speechSynthesizer.speakText('Rest skipped', 'installed');

  expect(speakMock.mock.lastCall).toMatchObject(['Rest skipped', { voice: 'installed' }]);
});

test('replaces a voice that is not installed with the default', async () => {
  await speechSynthesizer.speakText('Rest skipped', 'missing');

  expect(speakMock.mock.lastCall).toMatchObject(['Rest skipped', { voice: undefined }]);
});

test('does not speak when it is stopped during the voice lookup', async () => {
  await Promise.all([
    speechSynthesizer.speakText('Rest skipped', 'installed'),
    speechSynthesizer.stopSpeech(),
  ]);

  expect(speakMock).not.toHaveBeenCalled();
});

test('resolves when the engine fails', async () => {
  speakMock.mockImplementation((_, options) => void options?.onError?.(new Error('No engine')));

  await expect(speechSynthesizer.speakText('Rest skipped', null)).resolves.toBeUndefined();
});

test('resolves when the engine never calls back', async () => {
  speakMock.mockImplementation(() => {});

  const speech = speechSynthesizer.speakText('Rest skipped', null);
  await jest.advanceTimersByTimeAsync(8000);

  await expect(speech).resolves.toBeUndefined();
});
