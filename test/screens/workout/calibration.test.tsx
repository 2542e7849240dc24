import { createUpsert } from '@fettle/domain/sync';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildCalibration } from '../../support/load-context.ts';
import { pressButton, renderApp, typeText } from '../support/app.tsx';
import { listSyncedRecords } from './support.ts';

async function enterLift(name: string, weight: string, reps: string) {
  await typeText(`${name} weight`, weight);
  await typeText(`${name} reps`, reps);
}

test.each([
  ['metric', '80', '93.3 kg', '55 kg'],
  ['imperial', '185', '215.8 lb', '125 lb'],
] as const)(
  'in %s units, %s × 5 shows %s and a start load of %s',
  async (units, weight, estimate, startLoad) => {
    await renderApp('/calibration', { profile: { units } });

    await enterLift('Back squat', weight, '5');

    expect(screen.getByText(estimate)).toBeOnTheScreen();
    expect(screen.getByText(startLoad)).toBeOnTheScreen();
  },
);

test.each([
  ['80', '11', 'Enter 1 to 10 reps'],
  ['80', '', 'Enter 1 to 10 reps'],
  ['', '5', 'Enter 1 to 500 kg'],
])('a weight of "%s" with "%s" reps is rejected with "%s"', async (weight, reps, expected) => {
  await renderApp('/calibration');

  await enterLift('Back squat', weight, reps);
  await pressButton('Save');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('saving one lift leaves the stored calibration of another unchanged', async () => {
  const squat = buildCalibration();
  const phone = await renderApp('/calibration', { changes: [createUpsert('calibrations', squat)] });

  await enterLift('Bench press', '62,5', '8');
  await pressButton('Save');

  expect(await listSyncedRecords(phone, 'calibrations')).toMatchObject([
    squat,
    { exerciseCode: 'benchPress', weightKg: 62.5, reps: 8 },
  ]);
});

test('clearing both fields deletes the calibration', async () => {
  const phone = await renderApp('/calibration', {
    changes: [createUpsert('calibrations', buildCalibration())],
  });

  await enterLift('Back squat', '', '');
  await pressButton('Save');

  expect(await listSyncedRecords(phone, 'calibrations')).toEqual([]);
});

test('another lift can be added and calibrated', async () => {
  const phone = await renderApp('/calibration');
  await pressButton('Add another lift');
  await pressButton(/Goblet squat/);

  await enterLift('Goblet squat', '24', '10');
  await pressButton('Save');

  expect(await listSyncedRecords(phone, 'calibrations')).toMatchObject([
    { exerciseCode: 'gobletSquat' },
  ]);
});

test('a screening flag shows the advice notice', async () => {
  await renderApp('/calibration', { profile: { screeningFlags: ['injury'] } });

  expect(await screen.findByText(/don’t test your limit/)).toBeOnTheScreen();
});

test('a member without weights has nothing to calibrate', async () => {
  await renderApp('/calibration', { profile: { equipment: ['bands'] } });

  expect(await screen.findByText('Nothing to calibrate')).toBeOnTheScreen();
});

test('a start load is never under the lightest dumbbell', async () => {
  await renderApp('/calibration', { profile: { equipment: ['dumbbells'] } });

  await enterLift('Goblet squat', '3', '8');

  expect(screen.getByText('2.5 kg')).toBeOnTheScreen();
});

test('a start load under the effort ceiling says why it is limited', async () => {
  await renderApp('/calibration', {
    profile: {
      screeningFlags: ['medicalCondition'],
      hasWarningSymptom: false,
      trainingExperience: 'intermediate',
    },
  });

  await typeText('Goblet squat weight', '80');
  await typeText('Goblet squat reps', '5');

  expect(screen.getByText(/Stop with 4 reps to spare.*medical condition/)).toBeOnTheScreen();
});

test('calibration waits for a doctor after a warning symptom', async () => {
  await renderApp('/calibration', { profile: { hasWarningSymptom: true } });

  expect(await screen.findByText('See a doctor first')).toBeOnTheScreen();
});
