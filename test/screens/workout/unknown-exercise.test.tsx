import { planWeek } from '@fettle/domain/planning';
import { createUpsert } from '@fettle/domain/sync';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  buildCalibration,
  buildPerformance,
  buildPlannedLift,
} from '../../support/load-context.ts';
import { buildWeekPlanInput, listPlanCodes } from '../../support/records/planning.ts';
import { buildSessionExercise } from '../../support/records/workout.ts';
import { THURSDAY_PROFILE as profile } from '../planning/support.ts';
import { pressButton, pressControl, renderApp, typeText } from '../support/app.tsx';
import { listSyncedRecords, openWorkout, pressAndWait } from './support.ts';

/** A code that only a newer version of the app has in its catalog. */
const UNKNOWN_CODE = 'sledPush';

function openPlanWithUnknownExercise() {
  const plan = planWeek(buildWeekPlanInput(profile, { today: '2027-01-07' }));
  plan.days[3]!.workout!.exercises.unshift(buildPlannedLift({ code: UNKNOWN_CODE }));
  const changes = [createUpsert('plans', { ...plan, updatedAt: plan.createdAt })];
  return renderApp('/', { profile, changes });
}

test('the suggested session says that it omits an unknown exercise', async () => {
  await openPlanWithUnknownExercise();

  expect(await screen.findByText('Update Fettle to get 1 more exercise.')).toBeOnTheScreen();
  expect(screen.queryByText('Sled push')).not.toBeOnTheScreen();
});

test('a check-in keeps an unknown exercise in the stored plan', async () => {
  const phone = await openPlanWithUnknownExercise();

  await pressControl('checkbox', 'At home');

  const [plan] = await listSyncedRecords(phone, 'plans');
  expect(listPlanCodes(plan!)).toContain(UNKNOWN_CODE);
});

test('History names an unknown exercise after its code', async () => {
  await renderApp('/history', { changes: buildPerformance({ code: UNKNOWN_CODE }).changes });

  expect(await screen.findByText('3 sets of sled push, heaviest 60 kg')).toBeOnTheScreen();
});

test('a workout in progress with an unknown exercise can be completed', async () => {
  const phone = await openWorkout({
    exercises: [buildSessionExercise({ code: UNKNOWN_CODE, targetSets: 1 })],
  });

  await pressAndWait('Log set');
  await pressButton('Finish workout');

  expect(await listSyncedRecords(phone, 'trainingSessions')).toMatchObject([
    { status: 'done', exercises: [{ code: UNKNOWN_CODE, targetKg: 60 }] },
  ]);
});

test('saving a calibration keeps that of an unknown exercise', async () => {
  const calibration = buildCalibration({ exerciseCode: UNKNOWN_CODE });
  const phone = await renderApp('/calibration', {
    changes: [createUpsert('calibrations', calibration)],
  });

  await typeText('Back squat weight', '80');
  await typeText('Back squat reps', '5');
  await pressButton('Save');

  expect(await listSyncedRecords(phone, 'calibrations')).toMatchObject([
    calibration,
    { exerciseCode: 'backSquat' },
  ]);
});
