import { createUpsert } from '@fettle/domain/sync';
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildChosenLift, buildStoredEdit } from '../../support/records/own-training.ts';
import { pressButton, renderApp } from '../support/app.tsx';
import { pickExercise, setSwitch } from './support.ts';

const currentTime = '2027-01-04T09:00';
const EDITOR_PATH = '/planned/full-body-a';
const changes = [createUpsert('workoutEdits', buildStoredEdit())];

test('a swap in the editor changes the suggested session', async () => {
  await renderApp(EDITOR_PATH, { currentTime });

  await pressButton(/^Back squat/);
  await pressButton('Swap');
  await pickExercise('Front squat');
  await pressButton('Save');

  expect(await screen.findByText('Suggested session')).toBeOnTheScreen();
  expect(screen.getByText('Front squat')).toBeOnTheScreen();
});

test('a removed exercise leaves the suggested session', async () => {
  await renderApp(EDITOR_PATH, { currentTime });

  await pressButton(/^Back squat/);
  await pressButton('Remove');
  await pressButton('Save');

  expect(await screen.findByText('Suggested session')).toBeOnTheScreen();
  expect(screen.queryByText('Back squat')).not.toBeOnTheScreen();
});

test('the plan marks an edited workout', async () => {
  await renderApp('/plan', { currentTime, changes });

  expect(await screen.findByRole('button', { name: /Full body A.*Edited/ })).toBeOnTheScreen();
});

test('undoing the edits restores the planned workout', async () => {
  await renderApp('/plan', { currentTime, changes });
  await pressButton(/^Full body A/);
  await pressButton('Edit Full body A');

  await pressButton('Undo my edits');
  await pressButton('Yes, undo my edits');

  expect(await screen.findByText('Back squat')).toBeOnTheScreen();
});

test('"Don’t suggest this again" removes an exercise from the plan', async () => {
  await renderApp('/exercises/backSquat', { currentTime });

  await setSwitch('Don’t suggest this again', true);
  await pressButton('Back');

  expect(await screen.findByText('Suggested session')).toBeOnTheScreen();
  expect(screen.queryByText('Back squat')).not.toBeOnTheScreen();
});

test('an exercise that is allowed again returns to the plan', async () => {
  await renderApp('/plan', { currentTime, profile: { dislikedExercises: ['backSquat'] } });

  await pressButton('Allow Back squat');
  await pressButton(/^Full body A/);

  expect(screen.getByRole('button', { name: /^Back squat/ })).toBeOnTheScreen();
});

test('a swap that is kept during a planned workout is in next week’s workout', async () => {
  const phone = await renderApp('/', { currentTime });
  await pressButton('Start workout');
  await pressButton('Swap exercise');
  await pickExercise('Front squat');

  await pressButton('Keep for good');
  jest.setSystemTime(new Date('2027-01-11T09:00'));
  await phone.launchApp(EDITOR_PATH);

  expect(await screen.findByRole('button', { name: /^Front squat/ })).toBeOnTheScreen();
});

test('an edit that fits no workout of the split can be saved as a routine', async () => {
  const edit = buildStoredEdit({
    id: 'pull-a',
    name: 'Pull A',
    exercises: [buildChosenLift('barbellShrug')],
  });
  await renderApp('/plan', { currentTime, changes: [createUpsert('workoutEdits', edit)] });

  await pressButton('Save Pull A as a routine');

  expect(await screen.findByRole('button', { name: 'Start Pull A' })).toBeOnTheScreen();
});

test('an edit in use is not offered as a routine', async () => {
  await renderApp('/plan', { currentTime, changes });
  await screen.findByText('Edited');

  expect(screen.queryByRole('button', { name: /as a routine/ })).toBeNull();
});
