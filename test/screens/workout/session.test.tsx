import { EXERCISES } from '@fettle/domain/exercises';
import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildSessionExercise } from '../../support/records/workout.ts';
import { pressButton, pressControl, renderApp, typeText } from '../support/app.tsx';
import { listSyncedRecords, openWorkout, pressAndWait } from './support.ts';

const DAY_MS = 86_400_000;
const SQUAT_AND_BENCH = [buildSessionExercise(), buildSessionExercise({ code: 'benchPress' })];

test('a workout left overnight is offered with its sets on the next day', async () => {
  const { services, launchApp } = await openWorkout({ sets: [{}] });
  await pressButton('Log set');

  services.clock.advanceTime(DAY_MS);
  await launchApp('/');

  expect(await screen.findByText('Set 3 of 3 is next')).toBeOnTheScreen();
});

test('a workout can be finished from the Workout tab', async () => {
  const { launchApp } = await openWorkout({ sets: [{}, {}, {}] });
  await launchApp('/');

  await pressButton('Finish');

  expect(await screen.findByText('Workout complete')).toBeOnTheScreen();
});

test('a restart continues at the set after the last one logged', async () => {
  const { restartApp } = await openWorkout({
    exercises: [buildSessionExercise({ restSeconds: 0 })],
  });
  await pressButton('Log set');

  await restartApp();

  expect(await screen.findByText('Set 2 of 3')).toBeOnTheScreen();
});

test('after a back gesture, Resume returns to the next set', async () => {
  await openWorkout({ sets: [{}, {}] });

  await act(() => router.back());
  await pressButton('Resume');

  expect(await screen.findByText('Set 3 of 3')).toBeOnTheScreen();
});

test('a workout started at 00:30 belongs to the local date', async () => {
  const phone = await renderApp('/', { currentTime: '2027-01-08T00:30' });

  await pressButton('Start workout');

  expect(await listSyncedRecords(phone, 'trainingSessions')).toMatchObject([
    { date: '2027-01-08' },
  ]);
});

test('a set logged after midnight belongs to the date of its session', async () => {
  const startedAt = new Date('2027-01-07T23:55').toISOString();
  const phone = await openWorkout({ startedAt }, { currentTime: '2027-01-08T00:10' });

  await pressButton('Log set');

  expect(await listSyncedRecords(phone, 'setLogs')).toMatchObject([{ date: '2027-01-07' }]);
});

test('a workout opened on Monday and first logged on Wednesday is filed on Wednesday', async () => {
  const startedAt = new Date('2027-01-04T18:00').toISOString();
  const phone = await openWorkout(
    { date: '2027-01-04', startedAt },
    { currentTime: '2027-01-06T18:00' },
  );

  await pressButton('Log set');

  expect(await listSyncedRecords(phone, 'trainingSessions')).toMatchObject([
    { date: '2027-01-06' },
  ]);
});

test('a workout started with the clock a year ahead continues today', async () => {
  const startedAt = new Date('2028-01-07T08:00').toISOString();
  const phone = await openWorkout({ date: '2028-01-07', startedAt, sets: [{}] });

  await pressButton('Skip rest');
  await pressButton('Log set');

  expect(await listSyncedRecords(phone, 'setLogs')).toMatchObject([
    { setNo: 1, date: '2027-01-07' },
    { setNo: 2, date: '2027-01-07' },
  ]);
});

test('the exercises of an at-home check-in remain after a restart', async () => {
  const { restartApp } = await openWorkout({}, { profile: { homeEquipment: ['dumbbells'] } });
  await pressButton('Workout overview');
  await pressControl('checkbox', 'At home');

  await restartApp();

  expect(await screen.findByRole('heading', { name: 'Goblet squat' })).toBeOnTheScreen();
});

test('a tired check-in lightens the next set of a moderate session', async () => {
  await openWorkout({ intensity: 'moderate', sets: [{}] });

  await pressButton('Workout overview');
  await pressControl('checkbox', 'Tired');
  await pressButton('Close');

  expect(screen.getByLabelText('Load')).toHaveDisplayValue('47.5');
});

test('a swapped exercise becomes the current one', async () => {
  await openWorkout();

  await pressButton('Swap exercise');
  await pressButton(/Goblet squat/);

  expect(screen.getByRole('heading', { name: 'Goblet squat' })).toBeOnTheScreen();
});

test('Undo restores a skipped exercise', async () => {
  await openWorkout({ exercises: SQUAT_AND_BENCH });
  await pressButton('Skip exercise');

  await pressButton('Undo');

  expect(screen.getByRole('heading', { name: 'Back squat' })).toBeOnTheScreen();
});

test('skipping an exercise moves to the next one', async () => {
  await openWorkout({ exercises: SQUAT_AND_BENCH });

  await pressButton('Skip exercise');

  expect(screen.getByRole('heading', { name: 'Bench press' })).toBeOnTheScreen();
});

test('an exercise done out of order continues until it is complete', async () => {
  await openWorkout({ exercises: SQUAT_AND_BENCH });
  await pressButton('Workout overview');
  await pressAndWait(/Bench press/);

  await pressButton('Log set');

  expect(screen.getByText('Up next · Set 2 of 3')).toBeOnTheScreen();
});

test('an added exercise follows the planned ones', async () => {
  await openWorkout({ sets: [{}, {}, {}] });

  await pressButton('Add an exercise');
  await typeText('Search exercises', 'lateral');
  await pressButton(/Lateral raise/);

  expect(screen.getByRole('heading', { name: 'Lateral raise' })).toBeOnTheScreen();
});

test('a workout with 40 exercises rejects another', async () => {
  await openWorkout({
    exercises: EXERCISES.slice(1, 41).map(({ code }) => buildSessionExercise({ code })),
  });
  await pressButton('Workout overview');

  await pressButton('Add an exercise');
  await pressButton(/Back squat/);

  expect(screen.getByText('A workout holds at most 40 exercises.')).toBeOnTheScreen();
});

test('finishing early asks first and names the sets left', async () => {
  await openWorkout({ sets: [{}] });

  await pressButton('Finish');

  expect(screen.getByText('Finish with 2 sets left?')).toBeOnTheScreen();
});

test('finishing without a set discards the session', async () => {
  const phone = await openWorkout();

  await pressButton('Finish');
  await pressButton('Discard');

  expect(await listSyncedRecords(phone, 'trainingSessions')).toEqual([]);
});

test('discarding returns to the Workout tab', async () => {
  await openWorkout({ sets: [{}] });

  await pressButton('Workout overview');
  await pressButton('Discard workout');
  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'History' })).toBeOnTheScreen();
});

test.each(['workout', 'summary', 'history'])('/%s with an unknown id says so', async (route) => {
  await renderApp(`/${route}/unknown`);

  expect(await screen.findByText('This workout isn’t here')).toBeOnTheScreen();
});

test('the clock of a workout left overnight stops at its last set', async () => {
  const startedAt = new Date('2027-01-06T18:00').toISOString();

  await openWorkout({ date: '2027-01-06', startedAt, sets: [{}, {}] });

  expect(await screen.findByText('02:00')).toBeOnTheScreen();
});

test('the overview shows the logged sets of a completed exercise', async () => {
  await openWorkout({ sets: [{ kg: 70 }, { kg: 70 }, { kg: 70, reps: 6 }] });

  await pressButton('Workout overview');

  expect(screen.getByText('8, 8, 6 · 70 kg')).toBeOnTheScreen();
});

test('the overview shows the logged sets of an unfinished exercise', async () => {
  await openWorkout({ sets: [{ kg: 80, reps: 6 }] });

  await pressButton('Workout overview');

  expect(screen.getByText('1 × 6 · 80 kg')).toBeOnTheScreen();
});
