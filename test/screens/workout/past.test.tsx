import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildPerformance } from '../../support/load-context.ts';
import { buildFinishedWorkout } from '../../support/records/workout.ts';
import { addExercise } from '../own-training/support.ts';
import { buildStoredPlanChange, THURSDAY_PROFILE as profile } from '../planning/support.ts';
import { pressButton, pressControl, renderApp, typeText } from '../support/app.tsx';
import { listSyncedRecords } from './support.ts';

async function startPastLegPress() {
  const phone = await renderApp('/history');
  await pressButton('Add to history');
  await pressButton(/Log a past workout/);
  await pressButton('Continue');
  await addExercise('Leg press');
  return phone;
}

test('a missed workout can be logged for its day', async () => {
  const { launchApp } = await renderApp('/history', {
    profile,
    changes: [buildStoredPlanChange()],
  });

  await pressButton('Add to history');
  await pressButton(/Log a past workout/);
  await typeText('Day', '2027-01-05');
  await pressControl('radio', 'Full body A');
  await pressButton('Continue');
  await pressButton(/^Log \d sets of .*squats/);
  await launchApp('/');

  expect(await screen.findByRole('radio', { name: 'Tuesday 5, done' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Full body B' })).toBeOnTheScreen();
});

test('a past workout is not stored before its first set', async () => {
  const phone = await startPastLegPress();

  expect(await listSyncedRecords(phone, 'trainingSessions')).toEqual([]);
});

test('the first set stores a past workout', async () => {
  const phone = await startPastLegPress();

  await pressButton(/Add a set of leg press/);
  await pressButton('Save');

  expect(await listSyncedRecords(phone, 'trainingSessions')).toMatchObject([
    { date: '2027-01-06', exercises: [{ code: 'legPress' }] },
  ]);
});

test('an exercise can be added to a finished workout', async () => {
  const { session, changes } = buildFinishedWorkout();
  const phone = await renderApp(`/history/${session.id}`, { changes });

  await addExercise('Leg press');
  await pressButton(/Add a set of leg press/);
  await typeText('Load', '120');
  await pressButton('Save');

  expect(await listSyncedRecords(phone, 'setLogs')).toContainEqual(
    expect.objectContaining({ exerciseCode: 'legPress', kg: 120, date: '2027-01-05' }),
  );
});

test.each([
  ['/history', 'Walk · 35 min'],
  ['/plan', '35 of 150 min'],
])('an activity logged for an earlier day appears on %s', async (path, expected) => {
  const { launchApp } = await renderApp('/history', { profile });

  await pressButton('Add to history');
  await pressButton(/Log an activity/);
  await typeText('Minutes', '35');
  await typeText('Day', '2027-01-05');
  await pressButton('Save');
  await launchApp(path);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a finished workout without sets leaves its day skipped', async () => {
  const { changes } = buildFinishedWorkout({ sets: [] });

  await renderApp('/', { profile, changes: [buildStoredPlanChange(), ...changes] });

  expect(await screen.findByRole('radio', { name: 'Tuesday 5, skipped' })).toBeOnTheScreen();
});

test('a finished workout with only a warm-up is not in History', async () => {
  await renderApp('/history', {
    changes: buildFinishedWorkout({ sets: [{ kind: 'warmUp' }] }).changes,
  });

  expect(await screen.findByText('No workouts yet')).toBeOnTheScreen();
});

test('Progress shows the workout count, the weekly sets and the trend', async () => {
  const workouts = [
    buildPerformance({ targetKg: 50, targetReps: 6 }, { date: '2026-10-05' }),
    buildPerformance({ targetKg: 60, targetReps: 6 }),
    buildFinishedWorkout({ date: '2026-12-01', sets: [] }),
  ];
  await renderApp('/history', { changes: workouts.flatMap(({ changes }) => changes) });

  await pressControl('radio', 'Progress');

  expect(await screen.findByText('2 workouts in 16 weeks')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quads: 3')).toBeOnTheScreen();
  expect(screen.getByText('72 kg · up 12')).toBeOnTheScreen();
});
