import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { RecognizerMode } from '../../../dev/fakes/speech-recognizer.ts';
import { buildWorkoutInProgress } from '../../support/records/workout.ts';
import { changeAppState } from '../support/app-state.ts';
import { advanceTimers, createSignedInPhone, pressButton, renderApp } from '../support/app.tsx';
import { listSetLogs, sayText } from './support.ts';

const FIRST_CUE = 'Back squat, set 1 of 3: 8 reps at 60 kilos';

async function renderWorkout(mode: RecognizerMode = 'finalResults') {
  const { session, changes } = buildWorkoutInProgress();
  const phone = await createSignedInPhone({ changes, profile: { coachVoiceId: 'chosen-voice' } });
  phone.services.speechRecognizer.setMode(mode);
  await phone.launchApp(`/workout/${session.id}`);
  await screen.findByRole('button', { name: 'Mute coach' });
  return phone;
}

function renderWorkoutTab() {
  return renderApp('/', { profile: { trainingWeekdays: ['thursday'] } });
}

describe('during a workout', () => {
  test('announces the first set in the chosen voice', async () => {
    const { speechSynthesizer } = (await renderWorkout()).services;

    expect(speechSynthesizer.spokenTexts).toEqual([FIRST_CUE]);
    expect(speechSynthesizer.lastVoiceId).toBe('chosen-voice');
  });

  test.each(['finalResults', 'interimOnly'] as const)(
    'logs each utterance once with %s',
    async (mode) => {
      const phone = await renderWorkout(mode);

      await sayText(phone, 'Hey coach log 7 reps');
      await sayText(phone, 'that was heavy');
      await sayText(phone, 'Hey coach log 7 reps');

      expect(await listSetLogs(phone)).toMatchObject([{ reps: 7 }, { reps: 7 }]);
    },
  );

  test('removes a set with the Undo button of its caption', async () => {
    const phone = await renderWorkout();
    await sayText(phone, 'Hey coach log set');

    await pressButton('Undo');

    expect(await listSetLogs(phone)).toEqual([]);
  });

  test('says when a set could not be saved', async () => {
    const phone = await renderWorkout();
    jest.spyOn(phone.keyValueStore, 'setItem').mockRejectedValue(new Error('The disk is full'));

    await sayText(phone, 'Hey coach log set');

    expect(phone.services.speechSynthesizer.spokenTexts.at(-1)).toMatch(/^That wasn’t saved/);
  });

  test('speaks nothing between "start" and the read-back', async () => {
    const phone = await renderWorkout();

    for (const command of ['start', 'next', 'log set'])
      await sayText(phone, `Hey coach ${command}`);

    const { spokenTexts } = phone.services.speechSynthesizer;
    expect(spokenTexts).toEqual([FIRST_CUE, 'Logged 8 reps at 60 kilos']);
  });

  test('announces the next set when the rest runs out', async () => {
    const phone = await renderWorkout();
    await sayText(phone, 'Hey coach log set');

    await advanceTimers(91_000);

    expect(phone.services.speechSynthesizer.spokenTexts.at(-1)).toMatch(/^Back squat, set 2 of 3/);
  });

  test('does not listen while it speaks', async () => {
    const phone = await renderWorkout();
    phone.services.speechSynthesizer.endsImmediately = false;

    await sayText(phone, 'Hey coach next');

    expect(phone.services.speechRecognizer.isRecognizing()).toBe(false);
  });

  test('listens again when the synthesizer never reports the end of its speech', async () => {
    const phone = await renderWorkout();
    phone.services.speechSynthesizer.endsImmediately = false;
    await sayText(phone, 'Hey coach next');

    await advanceTimers(15_000);

    expect(phone.services.speechRecognizer.isRecognizing()).toBe(true);
  });

  test('listens again after an interruption', async () => {
    const { speechRecognizer } = (await renderWorkout()).services;

    await act(() => speechRecognizer.endSession('interrupted'));
    await advanceTimers(2000);

    expect(speechRecognizer.isRecognizing()).toBe(true);
  });

  test('listens only in the foreground', async () => {
    const { speechRecognizer } = (await renderWorkout()).services;

    await changeAppState('background');
    expect(speechRecognizer.isRecognizing()).toBe(false);

    await changeAppState('active');
    expect(speechRecognizer.isRecognizing()).toBe(true);
  });

  test('stops listening when its switch is pressed', async () => {
    const { speechRecognizer } = (await renderWorkout()).services;

    await fireEvent.press(screen.getByRole('switch', { name: /^Voice commands/ }));

    expect(speechRecognizer.isRecognizing()).toBe(false);
  });

  test('replies with a caption only while muted', async () => {
    const phone = await renderWorkout();
    await pressButton('Mute coach');

    await sayText(phone, 'Hey coach log set');

    expect(screen.getByText('Logged 8 reps at 60 kg')).toBeVisible();
    expect(phone.services.speechSynthesizer.spokenTexts).toEqual([FIRST_CUE]);
  });

  test.each([
    ['denied', 'Microphone access is off'],
    ['languageMissing', 'Offline English is needed'],
    ['unsupported', 'Offline dictation is off or missing'],
  ] as const)('says why it cannot listen and still gives cues when %s', async (mode, message) => {
    const { services } = await renderWorkout(mode);

    expect(await screen.findByText(message)).toBeVisible();
    expect(services.speechSynthesizer.spokenTexts).toEqual([FIRST_CUE]);
  });

  test('starts listening after the language is downloaded', async () => {
    await renderWorkout('languageMissing');

    await pressButton('Download');
    await advanceTimers(5000);

    expect(screen.getByText('Say ‘Hey coach’')).toBeVisible();
  });
});

describe('on the Workout tab', () => {
  test('does not listen until the microphone is pressed', async () => {
    const { services } = await renderWorkoutTab();
    await screen.findByRole('button', { name: 'Talk to the coach' });

    expect(services.speechRecognizer.isRecognizing()).toBe(false);
  });

  test('starts the suggested session with a spoken check-in', async () => {
    const phone = await renderWorkoutTab();
    await pressButton('Talk to the coach');

    await sayText(phone, 'I’m tired');
    await sayText(phone, 'Hey coach start');

    const { store } = await phone.openStoredSession();
    expect(await store.loadRecords('trainingSessions')).toMatchObject([{ adjustments: ['tired'] }]);
  });

  test('undoes the check-ins of the last sentence', async () => {
    const phone = await renderWorkoutTab();
    await pressButton('Talk to the coach');
    await sayText(phone, 'I’m tired and at home');

    await sayText(phone, 'Hey coach undo');

    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  });

  test('stops listening when another screen opens', async () => {
    const { services } = await renderWorkoutTab();
    await pressButton('Talk to the coach');

    await pressButton('Settings');

    expect(services.speechRecognizer.isRecognizing()).toBe(false);
  });
});
