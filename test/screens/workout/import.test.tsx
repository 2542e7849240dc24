import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildStrongCsv, repeatWorkout, type StrongRow } from '../../support/workout-exports.ts';
import { THURSDAY_PROFILE } from '../planning/support.ts';
import { pressButton, pressControl, renderApp, typeText } from '../support/app.tsx';
import { listSyncedRecords } from './support.ts';

const SQUAT_ROWS = repeatWorkout(2, [{ reps: 8 }, { reps: 8 }, { reps: 8 }]);

async function chooseFile(rows: StrongRow[], byteCount?: number) {
  const phone = await renderApp('/import', { profile: THURSDAY_PROFILE });
  phone.services.filePicker.setFile(buildStrongCsv(rows), byteCount);
  await pressButton('Choose a file');
  return phone;
}

async function importInKilograms() {
  await pressControl('radio', 'Kilograms');
  await pressButton(/^Import \d/);
  await screen.findByText('Your history is here');
}

test('an imported history sets the loads of the next workout', async () => {
  const { launchApp } = await chooseFile(SQUAT_ROWS);

  await importInKilograms();
  await launchApp('/');

  expect(await screen.findByText('3 × 8 · 100 kg')).toBeOnTheScreen();
});

test('a file without a unit is not imported until the member names one', async () => {
  const phone = await chooseFile(SQUAT_ROWS);

  await pressButton('Import 2 workouts');

  expect(screen.getByText('Choose one. The file doesn’t say.')).toBeOnTheScreen();
  expect(await listSyncedRecords(phone, 'setLogs')).toEqual([]);
});

test('the unit question names the heaviest weight that has no unit', async () => {
  await chooseFile([{ weight: '225 lb' }, { weight: 100 }]);

  expect(await screen.findByText('Your heaviest set of squats is 100')).toBeOnTheScreen();
});

test('the answers convert pounds for both dumbbells to kilograms for one', async () => {
  const phone = await chooseFile([{ exercise: 'Bench Press (Dumbbell)' }]);

  await pressControl('radio', 'Pounds');
  await pressControl('radio', 'Both together');
  await pressButton('Import 1 workout');

  expect(await listSyncedRecords(phone, 'setLogs')).toMatchObject([{ kg: expect.closeTo(22.68) }]);
});

test('the member can change a match', async () => {
  const phone = await chooseFile([{ exercise: 'Kniebeuge' }]);

  await pressButton(/1 becomes your own exercise/);
  await pressButton(/^Kniebeuge/);
  await typeText('Search exercises', 'front squat');
  await pressButton(/^Front squat/);
  await pressButton('Close');
  await importInKilograms();

  expect(await listSyncedRecords(phone, 'setLogs')).toMatchObject([{ exerciseCode: 'frontSquat' }]);
});

test('the preview names a row that is left out', async () => {
  await chooseFile([{}, { reps: 3310 }]);

  expect(await screen.findByText('Row 3 has 3,310 reps')).toBeOnTheScreen();
});

test('a file over 20 MB is rejected', async () => {
  await chooseFile(SQUAT_ROWS, 20_000_001);

  expect(await screen.findByText(/over 20 MB/)).toBeOnTheScreen();
});

test('a repeated workout can be saved as a routine', async () => {
  const phone = await chooseFile(SQUAT_ROWS);
  await importInKilograms();

  await pressButton('Save Legs as a routine');

  expect(await listSyncedRecords(phone, 'routines')).toMatchObject([
    { name: 'Legs', exercises: [{ code: 'backSquat', targetSets: 3, targetReps: 8 }] },
  ]);
});

test('a second preview names the workout that was deleted', async () => {
  const phone = await chooseFile(SQUAT_ROWS);
  await importInKilograms();
  const [session] = await listSyncedRecords(phone, 'trainingSessions');
  await phone.launchApp(`/history/${session!.id}`);
  await pressButton(/^Delete the workout/);
  await pressButton('Delete workout');
  await phone.launchApp('/import');
  phone.services.filePicker.setFile(buildStrongCsv(SQUAT_ROWS));

  await pressButton('Choose a file');

  expect(await screen.findByText(/leaving out 1 workout that you deleted/)).toBeOnTheScreen();
});

test('an import can be undone after a restart', async () => {
  const phone = await chooseFile(SQUAT_ROWS);
  await importInKilograms();
  await phone.launchApp('/import');

  await pressButton(/^Undo the import/);
  await pressButton('Undo import');
  await screen.findByText('Import undone.');

  expect(await listSyncedRecords(phone, 'trainingSessions')).toEqual([]);
});
