import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildPerformance } from '../../support/load-context.ts';
import { buildSessionExercise } from '../../support/records/workout.ts';
import {
  advanceTimers,
  pressAsSecondTap,
  pressButton,
  pressControl,
  typeText,
} from '../support/app.tsx';
import { listSyncedRecords, openWorkout, pressAndWait } from './support.ts';

test('one tap logs the prefilled set without assuming an effort', async () => {
  const phone = await openWorkout();

  await pressButton('Log set');

  expect(await listSyncedRecords(phone, 'setLogs')).toMatchObject([
    {
      exerciseCode: 'backSquat',
      setNo: 1,
      kind: 'working',
      reps: 8,
      kg: 60,
      rpe: null,
      loggedVia: 'touch',
    },
  ]);
});

test('logging a set makes two storage writes', async () => {
  const { keyValueStore } = await openWorkout();
  await advanceTimers(2000);
  const initialWriteCount = keyValueStore.writeCount;

  await pressAndWait('Log set');

  expect(keyValueStore.writeCount - initialWriteCount).toBe(2);
});

test('a double tap on a stepper makes two steps', async () => {
  await openWorkout();

  await pressButton('Increase reps');
  await pressAsSecondTap('Increase reps');

  expect(screen.getByLabelText('Reps')).toHaveDisplayValue('10');
});

test('two taps within 200 ms log one set', async () => {
  const phone = await openWorkout({ exercises: [buildSessionExercise({ restSeconds: 0 })] });

  await pressButton('Log set');
  await pressAsSecondTap('Log set');

  expect(await listSyncedRecords(phone, 'setLogs')).toHaveLength(1);
});

test.each([
  ['Load', '65,5', { kg: 65.5 }],
  ['Load', ' 12.5 kg', { kg: 12.5 }],
  ['Load', '24', { kg: 24 }],
  ['Reps', '100', { reps: 100 }],
])('%s typed as "%s" is logged as %j', async (label, text, expected) => {
  const phone = await openWorkout();

  await typeText(label, text);
  await pressButton('Log set');

  expect(await listSyncedRecords(phone, 'setLogs')).toMatchObject([expected]);
});

test.each([
  ['Load', '1.2,5', 'Enter 0 to 500 kg'],
  ['Load', '935', 'Enter 0 to 500 kg'],
  ['Reps', '8.5', 'Enter a whole number'],
  ['Reps', '', 'Enter 0 to 200 reps'],
])('%s typed as "%s" is refused with "%s"', async (label, text, expected) => {
  const phone = await openWorkout();

  await typeText(label, text);
  await pressButton('Log set');

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(await listSyncedRecords(phone, 'setLogs')).toEqual([]);
});

test('a trailing comma stays in the field while typing', async () => {
  await openWorkout();

  await typeText('Load', '33,');

  expect(screen.getByLabelText('Load')).toHaveDisplayValue('33,');
});

test('the plus button adds one step and updates the plates', async () => {
  await openWorkout();

  await pressButton('Increase load');

  expect(screen.getByText('21.25 kg per side')).toBeOnTheScreen();
});

test('a load in pounds is unchanged after a sync and a restart', async () => {
  const phone = await openWorkout({}, { profile: { units: 'imperial' } });
  await typeText('Load', '233');
  await pressButton('Log set');
  await listSyncedRecords(phone, 'setLogs');

  await phone.restartApp();

  expect(await screen.findByLabelText('Set 1 logged: 8 reps at 233 lb')).toBeOnTheScreen();
});

test('an effort is explained in words', async () => {
  await openWorkout();

  await pressControl('radio', 'Effort 8');

  expect(screen.getByText('Hard, 2 reps to spare')).toBeOnTheScreen();
});

test('the next set keeps the load, but not a miss or the effort', async () => {
  const phone = await openWorkout({ exercises: [buildSessionExercise({ restSeconds: 0 })] });
  await typeText('Load', '55');
  await typeText('Reps', '6');
  await pressControl('radio', 'Effort 9');
  await pressAndWait('Log set');

  await pressButton('Log set');

  expect(await listSyncedRecords(phone, 'setLogs')).toMatchObject([
    { setNo: 1, kg: 55, reps: 6, rpe: 9 },
    { setNo: 2, kg: 55, reps: 8, rpe: null },
  ]);
});

test('shows the sets of last time', async () => {
  await openWorkout({}, { changes: buildPerformance({ targetKg: 55 }).changes });

  expect(await screen.findByText('3 × 8 · 55 kg')).toBeOnTheScreen();
});

test('a warm-up does not use up a working set', async () => {
  const phone = await openWorkout();

  await pressControl('checkbox', 'Warm-up: 8 reps at 20 kg');
  await pressButton('Log set');

  expect(await listSyncedRecords(phone, 'setLogs')).toMatchObject([
    { kind: 'warmUp', kg: 20 },
    { kind: 'working', kg: 60, setNo: 1 },
  ]);
});

test('a failed write is shown and keeps the typed load', async () => {
  const { keyValueStore } = await openWorkout();
  await typeText('Load', '70');
  keyValueStore.writeLimit = keyValueStore.writeCount;

  await pressButton('Log set');

  expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Load')).toHaveDisplayValue('70');
});

test('undo returns to the set that was logged last', async () => {
  await openWorkout({ sets: [{}] });
  await pressButton('Log set');

  await pressButton('Undo set');

  expect(screen.getByText('Set 2 of 3')).toBeOnTheScreen();
});

test('editing the reps of a bodyweight set keeps its load at 0 kg', async () => {
  const exercises = [buildSessionExercise({ code: 'pushUp', targetReps: 12, targetKg: 0 })];
  const phone = await openWorkout({ exercises });
  await pressButton('Log set');

  await pressButton(/Set 1/);
  await typeText('Reps', '13');
  await pressButton('Save');

  expect(await listSyncedRecords(phone, 'setLogs')).toMatchObject([{ reps: 13, kg: 0 }]);
});

test('a deleted set can be restored', async () => {
  const phone = await openWorkout({ sets: [{ kg: 61 }] });
  await pressButton(/Set 1/);
  await pressButton('Delete set');

  await pressButton('Undo');

  expect(await listSyncedRecords(phone, 'setLogs')).toMatchObject([{ setNo: 1, kg: 61 }]);
});

test('a set added after the planned ones is an extra set', async () => {
  const phone = await openWorkout({ sets: [{}, {}, {}] });

  await pressAndWait('Add a set');
  await pressButton('Log set');

  expect((await listSyncedRecords(phone, 'setLogs')).at(-1)).toMatchObject({
    setNo: 4,
    kind: 'extra',
  });
});

test('undoing the deletion of a set that was logged again leaves one set', async () => {
  const phone = await openWorkout({ sets: [{ kg: 61 }] });
  await pressButton(/Set 1/);
  await pressButton('Delete set');
  await pressButton('Log set');

  await pressButton('Undo');

  expect(await listSyncedRecords(phone, 'setLogs')).toMatchObject([{ setNo: 1, kg: 60 }]);
});

test('an easy rating during the rest offers a heavier next set', async () => {
  const phone = await openWorkout();
  await pressButton('Log set');

  await pressControl('radio', 'Effort 5');
  await pressButton('Try 65 kg');
  await pressButton('Skip rest');
  await pressButton('Log set');

  expect(await listSyncedRecords(phone, 'setLogs')).toMatchObject([{ kg: 60, rpe: 5 }, { kg: 65 }]);
});
