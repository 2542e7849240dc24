import { expect, test } from 'vitest';
import {
  buildExerciseSetting,
  buildLoadContext,
  buildPerformance,
  type ContextOptions,
  repeatSet,
} from '../../../../test/support/load-context.ts';
import { buildChosenLift, buildRoutine } from '../../../../test/support/records/own-training.ts';
import { addCalendarDays } from '../common/index.ts';
import { getExercise } from '../exercises/index.ts';
import { listNextTargets, prescribeWorkout } from '../loads/index.ts';
import { buildRoutineWorkout } from '../planning/index.ts';
import type { Intensity, PlannedExercise } from '../training-records/index.ts';
import { planChosenExercise } from '../workout/index.ts';

const KNEE_INJURY: ContextOptions = {
  member: { screeningFlags: ['injury'], injuredAreas: ['knee'] },
};
const PREGNANCY: ContextOptions = {
  member: { screeningFlags: ['pregnancy'], pregnancyTrimester: 2 },
};

function prescribeRoutine(
  exercises: PlannedExercise[],
  options: ContextOptions = {},
  intensity: Intensity = 'moderate',
) {
  const workout = buildRoutineWorkout(buildRoutine({ exercises }));
  return prescribeWorkout(workout, intensity, buildLoadContext(options));
}

/** Performs `entries` as prescribed, three days apart, after 3 × 5 bench presses at 97.5 kg. */
function trainEntries(entries: PlannedExercise[], rpe: number | null) {
  const sets = repeatSet({ rpe });
  const workouts = [
    buildPerformance({ ...buildChosenLift('benchPress'), targetKg: 97.5 }, { sets }),
  ];
  return entries.map((entry, index) => {
    const today = addCalendarDays('2027-01-08', 3 * index);
    const prescription = prescribeRoutine([entry], { workouts, today })[0]!;
    workouts.push(buildPerformance(prescription, { date: today, sets }));
    return prescription;
  });
}

test('a moderate session keeps the chosen sets of an accessory', () => {
  const curl = buildChosenLift('dumbbellCurl', { role: 'accessory', targetSets: 4 });

  expect(prescribeRoutine([curl])).toMatchObject([{ targetSets: 4, targetReps: 5 }]);
});

test('a routine is not shortened to the session length', () => {
  const squat = buildChosenLift('backSquat', { targetSets: 10, restSeconds: 300 });

  expect(prescribeRoutine([squat], { member: { sessionMin: 20 } })).toMatchObject([
    { targetSets: 10 },
  ]);
});

test('the next target keeps the chosen reps', () => {
  const workout = buildPerformance({
    ...buildChosenLift('backSquat', { targetReps: 3 }),
    targetKg: 120,
  });

  const [target] = listNextTargets(
    workout.session.exercises,
    buildLoadContext({ workouts: [workout] }),
  );

  expect(target?.next).toMatchObject({ targetKg: 125, targetReps: 3 });
});

test.each([
  [8, [87.5, 100, 90, 102.5, 92.5, 105]],
  [null, [85, 97.5, 85, 100, 87.5, 100]],
])('a light and a heavy day of one lift progress separately at RPE %s', (rpe, expectedKgs) => {
  const days = [buildChosenLift('benchPress', { targetReps: 10 }), buildChosenLift('benchPress')];

  const prescriptions = trainEntries([...days, ...days, ...days], rpe);

  expect(prescriptions.map(({ targetKg }) => targetKg)).toEqual(expectedKgs);
});

test.each([
  ['after the last workout', '2027-01-07T08:00:00.000Z'],
  ['by a clock that was ahead', '2030-01-01T08:00:00.000Z'],
])('each day progresses from the load that was chosen for it %s', (_, at) => {
  const days = [
    buildChosenLift('benchPress', { chosenLoad: { kg: 110, reps: 5, at } }),
    buildChosenLift('benchPress', { targetReps: 10, chosenLoad: { kg: 70, reps: 10, at } }),
  ];

  const prescriptions = trainEntries([...days, ...days], 8);

  expect(prescriptions.map(({ targetKg }) => targetKg)).toEqual([110, 70, 112.5, 72.5]);
});

test('a load changed after the heavy day leaves the light day unchanged', () => {
  const lightDay = buildChosenLift('backSquat', { targetReps: 10 });
  const workouts = [
    buildPerformance({ ...lightDay, targetKg: 70 }, { date: '2027-01-02' }),
    buildPerformance({ ...buildChosenLift('backSquat'), targetKg: 120 }),
  ];
  const override = { type: 'target', kg: 130, reps: 5, at: '2027-01-05T09:00:00.000Z' } as const;
  const settings = [buildExerciseSetting({ override })];

  expect(prescribeRoutine([lightDay], { workouts, settings })).toMatchObject([{ targetKg: 75 }]);
});

test('a bodyweight exercise progresses from newly chosen reps', () => {
  const entries = [8, 8, 15, 15].map((targetReps) => buildChosenLift('pushUp', { targetReps }));

  expect(trainEntries(entries, 7).map(({ targetReps }) => targetReps)).toEqual([8, 9, 15, 16]);
});

test('a chosen exercise is not replaced by a harder variant', () => {
  const entry = buildChosenLift('kneePushUp', { targetReps: 30 });
  const workouts = [buildPerformance({ ...entry, targetKg: 0 })];

  expect(prescribeRoutine([entry], { workouts })).toMatchObject([{ code: 'kneePushUp' }]);
});

test.each([
  [[], 'backSquat'],
  [['atHome'], 'bodyweightSquat'],
] as const)('without listed equipment, the check-ins %j give %s', (checkIns, code) => {
  const member = { equipment: [], homeEquipment: [] };

  expect(prescribeRoutine([buildChosenLift('backSquat')], { member, checkIns })).toMatchObject([
    { code },
  ]);
});

test('a later injury removes the exercise that loads it most', () => {
  const prescriptions = prescribeRoutine([buildChosenLift('backSquat')], KNEE_INJURY);

  expect(prescriptions.map(({ code }) => code)).not.toContain('backSquat');
});

test('an exercise chosen despite an injury stays, under the effort ceiling', () => {
  const squat = planChosenExercise(getExercise('backSquat'), buildLoadContext(KNEE_INJURY));

  expect(prescribeRoutine([{ ...squat, targetReps: 3 }], KNEE_INJURY)).toMatchObject([
    { code: 'backSquat', hasEffortCeiling: true, targetReps: 10 },
  ]);
});

test('pregnancy removes a supine exercise even if its restriction was accepted', () => {
  const benchPress = planChosenExercise(getExercise('benchPress'), buildLoadContext(PREGNANCY));

  expect(prescribeRoutine([benchPress], PREGNANCY).map(({ code }) => code)).not.toContain(
    'benchPress',
  );
});

test('an unconfirmed warning symptom turns a routine into a gentle walk', () => {
  const member = { hasWarningSymptom: true };

  expect(prescribeRoutine([buildChosenLift('backSquat')], { member })).toMatchObject([
    { code: 'gentleWalk' },
  ]);
});

test('the replacement of a restricted lift stays in its superset', () => {
  const entries = ['benchPress', 'barbellRow'].map((code) =>
    buildChosenLift(code, { supersetNo: 1 }),
  );

  expect(prescribeRoutine(entries, PREGNANCY)).toMatchObject([
    { code: 'cableChestPress', supersetNo: 1 },
    { code: 'barbellRow', supersetNo: 1 },
  ]);
});

test('a superset ends when only one of its exercises remains', () => {
  const entries = ['futureLift', 'barbellRow'].map((code) =>
    buildChosenLift(code, { supersetNo: 1 }),
  );

  expect(prescribeRoutine(entries)).toMatchObject([{ code: 'barbellRow', supersetNo: null }]);
});
