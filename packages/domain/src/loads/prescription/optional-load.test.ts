import { describe, expect, test } from 'vitest';
import {
  buildDumbbellInventory,
  buildExerciseSetting,
  buildHistory,
  buildPerformance,
  type ContextOptions,
  prescribeLift,
  repeatSet,
  trainLift,
} from '../../../../../test/support/load-context.ts';
import { getExercise } from '../../exercises/index.ts';
import { listStalledLifts } from '../../planning/stalls.ts';
import {
  formatPrescription,
  type SessionExercise,
  type SetLog,
} from '../../training-records/index.ts';
import { describeTargetChange } from './target-change.ts';

const PULL_UP = { code: 'pullUp', targetReps: 3 };
const ASSISTED = { assistanceKg: 30, reps: 8 };
const WEIGHTED = { kg: 10, reps: 5 };
const WITH_CEILING: ContextOptions = { member: { screeningFlags: ['injury'] } };

function formatTarget(prescription: SessionExercise) {
  return formatPrescription(getExercise(prescription.code), prescription, 'metric');
}

/** Each of `workoutSets` is repeated three times in one workout. */
function trainPullUps(workoutSets: Partial<SetLog>[], options?: ContextOptions) {
  return trainLift(
    PULL_UP,
    workoutSets.map((set) => repeatSet(set)),
    options,
  );
}

test.each([
  ['a success removes one step of assistance', [ASSISTED], '3 × 8 · 27.5 kg assist'],
  ['each further success removes another', [ASSISTED, {}, {}], '3 × 8 · 22.5 kg assist'],
  ['effort 9 holds the assistance', [ASSISTED, { rpe: 9 }], '3 × 8 · 27.5 kg assist'],
  ['a miss adds assistance', [ASSISTED, { reps: 6 }], '3 × 8 · 30 kg assist'],
  [
    'more assistance than the target is followed',
    [ASSISTED, { assistanceKg: 35 }],
    '3 × 8 · 35 kg assist',
  ],
  ['the last assistance gives way to body weight', [{ assistanceKg: 1, reps: 8 }], '3 × 8'],
  ['reps rise at body weight', [{ assistanceKg: 1, reps: 8 }, {}], '3 × 9'],
  ['a success adds one step of weight', [WEIGHTED], '3 × 5 · +12.5 kg'],
  [
    'fewer reps with a first added weight are no miss',
    [{ reps: 12 }, WEIGHTED],
    '3 × 5 · +12.5 kg',
  ],
  ['a miss removes weight', [WEIGHTED, { reps: 3 }], '3 × 5 · +7.5 kg'],
  ['a miss never turns weight into assistance', [{ kg: 1, reps: 5 }, { reps: 3 }], '3 × 5'],
])('%s', (_, workoutSets, expected) => {
  expect(formatTarget(trainPullUps(workoutSets).next)).toBe(expected);
});

test('a stored set with a load and a bodyweight target counts as weighted', () => {
  const sets = repeatSet({ ...WEIGHTED, loggedVia: 'voice' });
  const workouts = [buildPerformance({ ...PULL_UP, targetKg: 0 }, { sets })];

  expect(formatTarget(prescribeLift(PULL_UP, { workouts }))).toBe('3 × 5 · +12.5 kg');
});

test('less assistance is shown as progress', () => {
  const { next } = trainPullUps([ASSISTED]);

  expect(describeTargetChange(getExercise('pullUp'), next, 'metric')).toEqual({
    direction: 'up',
    label: '2.5 kg less assist',
    from: '30',
    to: '27.5 kg assist',
  });
});

describe('available loads', () => {
  test('assistance moves by the exercise’s own step', () => {
    const settings = [buildExerciseSetting({ id: 'pullUp', stepKg: 6 })];

    expect(trainPullUps([ASSISTED], { settings }).next.targetAssistanceKg).toBe(24);
  });

  test.each([
    [[10, 14], '3 × 5 · +14 kg'],
    [[5, 10], '3 × 6 · +10 kg'],
  ])('with dumbbells of %j kg, a success at 10 kg gives %s', (loadKgs, expected) => {
    const member = { inventory: buildDumbbellInventory(loadKgs) };

    expect(formatTarget(trainPullUps([WEIGHTED], { member }).next)).toBe(expected);
  });

  test('a home workout at body weight leaves the other target unchanged', () => {
    const { workouts, today } = trainPullUps([{ kg: 0 }], {
      ...trainPullUps([WEIGHTED]),
      checkIns: ['atHome'],
    });

    expect(prescribeLift(PULL_UP, { workouts, today }).targetKg).toBe(12.5);
  });
});

describe('the effort ceiling', () => {
  test('starts without added weight', () => {
    const { workouts, today } = trainPullUps([WEIGHTED]);

    expect(prescribeLift(PULL_UP, { ...WITH_CEILING, workouts, today }).targetKg).toBe(0);
  });

  test.each([
    [5, 27.5],
    [7, 30],
    [8, 32.5],
  ])('effort %d with 30 kg of assistance gives %d kg', (rpe, expected) => {
    expect(trainPullUps([{ ...ASSISTED, rpe }], WITH_CEILING).next.targetAssistanceKg).toBe(
      expected,
    );
  });
});

test('a light day adds assistance', () => {
  const { workouts, today } = trainPullUps([ASSISTED]);

  expect(formatTarget(prescribeLift(PULL_UP, { workouts, today, intensity: 'low' }))).toBe(
    '2 × 8 · 35 kg assist',
  );
});

test('time off removes added weight', () => {
  const { workouts } = trainPullUps([WEIGHTED]);

  expect(prescribeLift(PULL_UP, { workouts, today: '2027-02-15' }).targetKg).toBe(5);
});

test('equal reps with less assistance are no stall', () => {
  const { workouts } = trainPullUps([ASSISTED, {}, {}, {}, {}]);

  expect(listStalledLifts(buildHistory(workouts), ['pullUp'])).toEqual([]);
});
