import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildSessionExercise } from '../../support/records/workout.ts';
import {
  advanceTimers,
  pressAsSecondTap,
  pressButton,
  pressControl,
  typeText,
} from '../support/app.tsx';
import { listSyncedRecords, openWorkout, pressAndWait } from './support.ts';

const TICK_MS = 200;
const PLANK_WORKOUT = {
  exercises: [buildSessionExercise({ code: 'plank', targetReps: 30, targetKg: 0 })],
};

async function startRest(appOptions?: Parameters<typeof openWorkout>[1]) {
  const phone = await openWorkout({}, appOptions);
  await pressAndWait('Log set');
  return phone;
}

test('a 90 s rest has 30 s left after the phone was locked for 60 s', async () => {
  const { services } = await startRest();

  services.clock.advanceTime(60_000);
  await advanceTimers(TICK_MS);

  expect(screen.getByText('0:30')).toBeOnTheScreen();
});

test('an extended rest survives a restart', async () => {
  const { restartApp } = await startRest();
  await pressButton('+15 s');

  await restartApp();

  expect(await screen.findByText('of 1:45')).toBeOnTheScreen();
});

test('the next set appears with a cue when the rest runs out', async () => {
  const { services } = await openWorkout({ exercises: [buildSessionExercise({ restSeconds: 2 })] });
  await pressButton('Log set');

  await advanceTimers(2000 + TICK_MS);

  expect(screen.getByText('Set 2 of 3')).toBeOnTheScreen();
  expect(services.playedCues).toEqual(['finish']);
});

test('a rest schedules one notification that names the next set', async () => {
  const { services } = await startRest();

  expect([...services.notifications.scheduledById.values()]).toMatchObject([
    {
      title: 'Rest is over',
      body: 'Back squat, set 2 of 3: 8 reps at 60 kg',
      deliveryTime: new Date('2027-01-07T09:01:30'),
    },
  ]);
});

test('skipping the rest cancels its notification', async () => {
  const { services } = await startRest();

  await pressButton('Skip rest');

  expect(services.notifications.scheduledById.size).toBe(0);
});

test('finishing during a rest cancels its notification', async () => {
  const { services } = await startRest();

  await pressButton('Finish');
  await pressButton('Finish workout');

  expect(services.notifications.scheduledById.size).toBe(0);
});

test('no notification is scheduled when rest reminders are off', async () => {
  const { services } = await startRest({ profile: { hasRestReminders: false } });

  expect(services.notifications.scheduledById.size).toBe(0);
});

test('editing a set does not restart the rest', async () => {
  const { services } = await startRest();
  services.clock.advanceTime(60_000);

  await pressButton(/Set 1 logged/);
  await typeText('Reps', '7');
  await pressButton('Save');

  expect(screen.getByText('0:30')).toBeOnTheScreen();
});

test('an edit in progress is kept when the rest runs out', async () => {
  const { services } = await startRest();
  await pressButton(/Set 1 logged/);
  await typeText('Reps', '7');

  services.clock.advanceTime(90_000);
  await advanceTimers(TICK_MS);
  await pressButton('Save');

  expect(screen.getByText('7 reps at 60 kg')).toBeOnTheScreen();
});

test.each([
  [22, 22],
  [40, 30],
])('a 30 s timed set logged after %d s stores %d s', async (elapsedSeconds, expected) => {
  const phone = await openWorkout(PLANK_WORKOUT);
  await pressAndWait('Start timer');

  phone.services.clock.advanceTime(elapsedSeconds * 1000);
  await pressButton('Log set');

  expect(await listSyncedRecords(phone, 'setLogs')).toMatchObject([{ reps: expected }]);
});

test('the timer of a two-sided exercise restarts for the other side', async () => {
  const { services } = await openWorkout({
    exercises: [buildSessionExercise({ code: 'sidePlank', targetReps: 20, targetKg: 0 })],
  });
  await pressAndWait('Start timer');
  services.clock.advanceTime(20_000);

  await pressButton('Other side');

  expect(screen.getByText('0:20')).toBeOnTheScreen();
});

test('a check-in that keeps the exercise keeps its timer running', async () => {
  await openWorkout(PLANK_WORKOUT);
  await pressAndWait('Start timer');

  await pressButton('Workout overview');
  await pressControl('checkbox', 'Tired');

  expect(screen.getByText('0:30')).toBeOnTheScreen();
});

test('the second tap of a double tap on Start timer does not reset it', async () => {
  await openWorkout(PLANK_WORKOUT);

  await pressButton('Start timer');
  await pressAsSecondTap('Reset timer');

  expect(screen.getByText('0:30')).toBeOnTheScreen();
});

test('a set timer survives a restart', async () => {
  const { services, restartApp } = await openWorkout(PLANK_WORKOUT);
  await pressAndWait('Start timer');

  services.clock.advanceTime(10_000);
  await restartApp();

  expect(await screen.findByText('0:20')).toBeOnTheScreen();
});

test('the screen stays awake during a workout', async () => {
  const { services } = await openWorkout();

  expect(services.wakeLocks.size).toBe(1);
});

test('the screen can lock again after the workout', async () => {
  const { services } = await openWorkout({ sets: [{}, {}, {}] });

  await pressButton('Finish workout');

  expect(services.wakeLocks.size).toBe(0);
});
