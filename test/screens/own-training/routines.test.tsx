import { createUpsert } from '@fettle/domain/sync';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildChosenLift, buildRoutine } from '../../support/records/own-training.ts';
import { buildFinishedWorkout, buildWorkoutInProgress } from '../../support/records/workout.ts';
import { pressButton, renderApp, typeText } from '../support/app.tsx';
import { listSyncedRecords, openWorkout } from '../workout/support.ts';
import { addExercise, pickExercise, submitTargets } from './support.ts';

const ROUTINE = buildRoutine({
  exercises: [buildChosenLift('backSquat'), buildChosenLift('benchPress')],
});
const ROUTINE_PATH = `/routines/${ROUTINE.id}`;
const changes = [createUpsert('routines', ROUTINE)];

test('a routine starts from the plan with its own sets and reps', async () => {
  await renderApp('/plan', { changes });

  await pressButton('Start Heavy day');

  expect(await screen.findByText('Heavy day · 0 of 6 sets')).toBeOnTheScreen();
});

test('no routine starts while a workout is in progress', async () => {
  await renderApp('/plan', { changes: [...changes, ...buildWorkoutInProgress().changes] });

  expect(await screen.findByRole('button', { name: 'Start Heavy day' })).toBeDisabled();
});

test('a routine without exercises is not saved', async () => {
  await renderApp('/routines/new');

  await typeText('Name', 'Push');
  await pressButton('Save');

  expect(screen.getByText('Add at least one exercise')).toBeOnTheScreen();
});

test('reordering stores the new order', async () => {
  const phone = await renderApp(ROUTINE_PATH, { changes });

  await pressButton('Reorder');
  await pressButton('Move Bench press up');
  await pressButton('Save');

  expect(await listSyncedRecords(phone, 'routines')).toMatchObject([
    { exercises: [{ code: 'benchPress' }, { code: 'backSquat' }] },
  ]);
});

test('a routine is deleted after a confirmation', async () => {
  const phone = await renderApp(ROUTINE_PATH, { changes });

  await pressButton('Delete routine');
  await pressButton('Yes, delete routine');

  expect(await listSyncedRecords(phone, 'routines')).toEqual([]);
});

test('the editor says why an injury leaves an exercise out', async () => {
  await renderApp(ROUTINE_PATH, {
    changes,
    profile: { screeningFlags: ['injury'], injuredAreas: ['knee'] },
  });

  expect(await screen.findByText(/^Left out for now.*injured knee/)).toBeOnTheScreen();
});

test('"Rest instead" removes the planned days beside the routines', async () => {
  const routine = buildRoutine({ weekdays: ['tuesday', 'thursday', 'saturday'] });
  await renderApp('/plan', { changes: [createUpsert('routines', routine)] });

  await pressButton('Rest instead');

  expect(screen.queryByText(/^Full body/)).not.toBeOnTheScreen();
});

test('a finished workout is saved as a routine', async () => {
  const workout = buildFinishedWorkout();
  const phone = await renderApp(`/summary/${workout.session.id}`, workout);

  await pressButton('Save as routine');
  await pressButton('Save');

  expect(await listSyncedRecords(phone, 'routines')).toMatchObject([
    { name: 'Full body A', exercises: [{ code: 'backSquat', targetSets: 3, targetReps: 8 }] },
  ]);
});

test('a swap during a workout can be kept in its routine', async () => {
  const phone = await openWorkout({ routineId: ROUTINE.id }, { changes });

  await pressButton('Swap exercise');
  await pickExercise('Front squat');
  await pressButton('Keep for good');

  expect(await listSyncedRecords(phone, 'routines')).toMatchObject([
    { exercises: [{ code: 'frontSquat', targetReps: 5 }, { code: 'benchPress' }] },
  ]);
});

test('an exercise added to an empty workout has its next load', async () => {
  await renderApp('/plan', buildFinishedWorkout());

  await pressButton('Empty workout');
  await addExercise('Back squat');

  expect(await screen.findByText('3 × 8 · 65 kg')).toBeOnTheScreen();
});

test('new reps during a workout convert the load', async () => {
  await openWorkout({}, buildFinishedWorkout());

  await pressButton('Adjust sets, reps and rest');
  await submitTargets({ Sets: 5, Reps: 5 });

  expect(await screen.findByText('5 × 5 · 70 kg')).toBeOnTheScreen();
});

test('exercises that pregnancy excludes share one reason', async () => {
  const exercises = ['benchPress', 'dumbbellFly', 'barbellRow'].map((code) =>
    buildChosenLift(code),
  );

  await renderApp('/', {
    profile: { sex: 'female', screeningFlags: ['pregnancy'], pregnancyTrimester: 2 },
    changes: [createUpsert('routines', buildRoutine({ exercises, weekdays: ['thursday'] }))],
  });

  expect(await screen.findByText(/Bench press and Dumbbell fly are left out/)).toBeOnTheScreen();
});

test('the weekdays of a routine count towards the calorie target', async () => {
  const routine = buildRoutine({ weekdays: ['monday', 'tuesday', 'saturday'] });

  await renderApp('/meals/targets', { changes: [createUpsert('routines', routine)] });

  expect(await screen.findByText('Daily life and 5 workouts a week')).toBeOnTheScreen();
});
