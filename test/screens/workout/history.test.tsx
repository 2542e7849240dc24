import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildPerformance } from '../../support/load-context.ts';
import type { Workout } from '../../support/records/workout.ts';
import { pressButton, renderApp, typeText } from '../support/app.tsx';
import { listSyncedRecords } from './support.ts';

function openWith(path: string, workouts: Workout[]) {
  return renderApp(path, { changes: workouts.flatMap((workout) => workout.changes) });
}

test('an empty history says what to do', async () => {
  await openWith('/history', []);

  expect(await screen.findByText('No workouts yet')).toBeOnTheScreen();
});

test.each([
  [{ code: 'backSquat' }, '3 sets of squats, heaviest 60 kg'],
  [{ code: 'dumbbellCurl', targetKg: 11.33980925 }, '3 sets of curls, heaviest 11.3 kg'],
  [{ code: 'pushUp', targetKg: 0, targetReps: 15 }, '3 sets of push-ups, best 15 reps'],
  [{ code: 'briskWalk', targetKg: 0, targetSets: 1, targetReps: 600 }, '10 min of brisk walking'],
])('describes %j as "%s"', async (exercise, expected) => {
  await openWith('/history', [buildPerformance(exercise)]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('two workouts on one day are two entries', async () => {
  await openWith('/history', [buildPerformance({}), buildPerformance({})]);

  expect(await screen.findAllByText('Tuesday 5 January')).toHaveLength(2);
});

test('a workout keeps its local date when its start was on another UTC date', async () => {
  await openWith('/history', [
    buildPerformance({}, { date: '2026-06-12', startedAt: '2026-06-11T22:30:00.000Z' }),
  ]);

  expect(await screen.findByText('Friday 12 June 2026')).toBeOnTheScreen();
});

test('the delete confirmation names the date and the set count', async () => {
  await openWith('/history', [buildPerformance({})]);

  await pressButton(/Delete the workout/);

  expect(screen.getByText(/on Tuesday 5 January and its 3 sets/)).toBeOnTheScreen();
});

test.each([
  ['Cancel', 3],
  ['Delete workout', 0],
])('answering the delete confirmation with %s leaves %d sets', async (answer, expected) => {
  const phone = await openWith('/history', [buildPerformance({})]);

  await pressButton(/Delete the workout/);
  await pressButton(answer);

  expect(await listSyncedRecords(phone, 'setLogs')).toHaveLength(expected);
});

test('deleting the last workout derives the next load from the one before', async () => {
  const last = buildPerformance({ targetKg: 60 });
  const { launchApp } = await openWith(`/history/${last.session.id}`, [
    buildPerformance({ targetKg: 55 }, { date: '2027-01-02' }),
    last,
  ]);

  await pressButton(/Delete the workout/);
  await pressButton('Delete workout');
  await launchApp('/exercises/backSquat');

  expect(await screen.findByText('55 → 60 kg')).toBeOnTheScreen();
});

test('editing a set of the last workout changes the next load', async () => {
  const workout = buildPerformance({});
  const { launchApp } = await openWith(`/history/${workout.session.id}`, [workout]);

  await pressButton(/Set 3/);
  await typeText('Reps', '5');
  await pressButton('Save');
  await launchApp('/exercises/backSquat');

  expect(await screen.findByText('60 → 57.5 kg')).toBeOnTheScreen();
});

test('deleting the only set of a finished workout deletes the workout', async () => {
  const workout = buildPerformance({}, { sets: [{}] });
  const phone = await openWith(`/history/${workout.session.id}`, [workout]);

  await pressButton(/Set 1/);
  await pressButton('Delete set');
  await pressButton('Delete workout');

  expect(await listSyncedRecords(phone, 'trainingSessions')).toEqual([]);
});

test('a forgotten set can be added to a finished workout', async () => {
  const workout = buildPerformance({}, { sets: [{}, {}] });
  await openWith(`/history/${workout.session.id}`, [workout]);

  await pressButton('Add a set of squats');
  await pressButton('Save');

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});

test('an exercise charts its estimated maximum for each session', async () => {
  await openWith('/exercises/backSquat', [
    buildPerformance({ targetKg: 55 }, { date: '2027-01-02' }),
    buildPerformance({}),
  ]);

  expect(
    await screen.findByLabelText('Estimated 1RM in kg. 2 Jan: 69.7. 5 Jan: 76'),
  ).toBeOnTheScreen();
});

test('a 5 kg load step raises 40 kg to 45 kg', async () => {
  await openWith('/exercises/latPulldown', [
    buildPerformance({ code: 'latPulldown', targetReps: 10, targetKg: 40 }),
  ]);

  await pressButton(/Loads for this exercise/);
  await typeText('Load step', '5');
  await pressButton('Save');

  expect(screen.getByText('40 → 45 kg')).toBeOnTheScreen();
});
