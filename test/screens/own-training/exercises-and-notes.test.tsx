import { createUpsert } from '@fettle/domain/sync';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildExerciseSetting } from '../../support/load-context.ts';
import { buildOwnExercise } from '../../support/records/own-training.ts';
import { pressButton, pressControl, renderApp, typeText } from '../support/app.tsx';
import { listSyncedRecords, openWorkout } from '../workout/support.ts';
import { setSwitch } from './support.ts';

const BELT_SQUAT = buildOwnExercise();

test('an exercise created in the library keeps the order of its muscles', async () => {
  const phone = await renderApp('/exercises');

  await pressButton('Create an exercise');
  await typeText('Exercise name', 'Ring dip');
  await pressControl('radio', 'Reps');
  await pressControl('checkbox', 'Triceps');
  await pressControl('checkbox', 'Chest');
  await pressControl('radio', 'Other or none');
  await pressButton('Save exercise');

  expect(await listSyncedRecords(phone, 'ownExercises')).toMatchObject([
    { name: 'Ring dip', kind: 'bodyweight', muscles: ['triceps', 'chest'], equipment: 'other' },
  ]);
});

test('the name of an existing exercise is rejected', async () => {
  await renderApp('/exercises');

  await pressButton('Create an exercise');
  await typeText('Exercise name', 'back squat');
  await pressButton('Save exercise');

  expect(screen.getByText('Back squat is already in the library')).toBeOnTheScreen();
});

test('an archived exercise is listed under "Yours"', async () => {
  const phone = await renderApp(`/exercises/${BELT_SQUAT.id}`, {
    changes: [createUpsert('ownExercises', BELT_SQUAT)],
  });

  await setSwitch('Archived', true);
  await phone.launchApp('/exercises');
  await pressControl('radio', 'Yours');

  expect(screen.getByRole('button', { name: /^Belt squat.*Archived/ })).toBeOnTheScreen();
});

test('the note on an exercise is shown while lifting', async () => {
  const setting = buildExerciseSetting({ note: 'Pins at 7' });

  await openWorkout({}, { changes: [createUpsert('exerciseSettings', setting)] });

  expect(await screen.findByText('Pins at 7')).toBeOnTheScreen();
});

test('a note added while lifting is stored with the exercise', async () => {
  const phone = await openWorkout();

  await pressButton('Add a note, such as a seat height');
  await typeText('Note', ' Pins  at 7 ');
  await pressButton('Save');

  expect(await listSyncedRecords(phone, 'exerciseSettings')).toMatchObject([
    { id: 'backSquat', note: 'Pins at 7' },
  ]);
});

test.each([
  ['Felt strong', 'Felt strong'],
  [' ', null],
])('the workout note %j is stored as %j', async (text, note) => {
  const phone = await openWorkout({ note: 'Slept badly' });

  await pressButton('Workout overview');
  await pressButton('Edit note: Slept badly');
  await typeText('Note', text);
  await pressButton('Save');

  expect(await listSyncedRecords(phone, 'trainingSessions')).toMatchObject([{ note }]);
});
