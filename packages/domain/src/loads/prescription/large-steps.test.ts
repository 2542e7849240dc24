import { describe, expect, test } from 'vitest';
import {
  buildDumbbellInventory,
  buildExerciseSetting,
  buildLoadContext,
  buildPerformance,
  prescribeLift,
  repeatSet,
  trainLift,
} from '../../../../../test/support/load-context.ts';
import { TEST_INSTANT } from '../../../../../test/support/records/common.ts';
import { getExercise } from '../../exercises/index.ts';
import { findEasierOffer } from './next-options.ts';

const SUCCESS = repeatSet({ rpe: 8 });
const MISS = repeatSet({ reps: 2, rpe: 10 });

function buildStepBack(id: string) {
  return buildExerciseSetting({ id, override: { type: 'easierVariant', at: TEST_INSTANT } });
}

describe('a miss at 10 kg with only 5 and 10 kg dumbbells', () => {
  function listLaterTargets(code: string) {
    const member = { inventory: buildDumbbellInventory([5, 10]) };
    const setsByWorkout = [SUCCESS, MISS, ...Array.from({ length: 20 }, () => SUCCESS)];
    return trainLift({ code, targetReps: 12 }, setsByWorkout, { member }).prescriptions.slice(2);
  }

  test('leads through 20 reps to a harder variant', () => {
    expect(listLaterTargets('dumbbellFloorPress').slice(5, 7)).toMatchObject([
      { targetKg: 5, targetReps: 20, reason: 'More reps first, as your next weight is a big jump' },
      { code: 'pushUp' },
    ]);
  });

  test('is tried again after 16 workouts if the lift has no harder variant', () => {
    expect(listLaterTargets('dumbbellPullover').findIndex(({ targetKg }) => targetKg === 10)).toBe(
      16,
    );
  });
});

test('a miss that leads to a load between the two gives a range without added reps', () => {
  const setsByWorkout = [repeatSet({ kg: 20 }), MISS];

  expect(trainLift({ code: 'legPress', targetReps: 12 }, setsByWorkout).next).toMatchObject({
    targetKg: 22.5,
    targetReps: 12,
    repRange: { minReps: 7, expectedReps: 10 },
  });
});

test('easy sets before a large step raise the expected reps', () => {
  const { next } = trainLift({ code: 'dumbbellRow', targetReps: 12 }, [
    repeatSet({ kg: 20, rpe: 3 }),
  ]);

  expect(next.repRange).toEqual({ minReps: 7, expectedReps: 11 });
});

describe('a step back from a harder variant', () => {
  const ROW = { code: 'dumbbellRow', targetReps: 12 };

  test('returns to the planned lift, not to one that is easier than it', () => {
    const missed = { code: 'invertedRow', targetKg: 0, targetReps: 5, planned: ROW };
    const context = buildLoadContext({ workouts: [buildPerformance(missed, { sets: MISS })] });

    expect(findEasierOffer(getExercise('invertedRow'), context)?.code).toBe('dumbbellRow');
  });

  test.each([
    ['2027-02-20', { code: 'wallPushUp', targetReps: 21 }],
    ['2027-03-10', { code: 'inclinePushUp' }],
  ])('without a completed rep, and a success at the cap on %s, gives %j', (date, expected) => {
    const planned = { code: 'wallPushUp', targetReps: 10 };
    const workouts = [
      buildPerformance(
        { code: 'inclinePushUp', targetKg: 0, targetReps: 10, planned },
        { sets: repeatSet({ reps: 0 }) },
      ),
      buildPerformance({ ...planned, targetKg: 0, targetReps: 20, planned }, { date }),
    ];
    const settings = [buildStepBack('inclinePushUp')];

    expect(prescribeLift(planned, { workouts, settings, today: date })).toMatchObject(expected);
  });
});

test('an outgrown easier variant leads back to the planned lift, not to its own harder one', () => {
  const planned = { code: 'lateralRaise', targetReps: 15 };
  const capped = { code: 'wallSlide', targetKg: 0, targetReps: 20, planned };

  const { code } = prescribeLift(planned, {
    member: { trainingExperience: 'advanced' },
    workouts: [buildPerformance(capped, { date: '2027-02-01' })],
    settings: [buildStepBack('lateralRaise')],
    today: '2027-02-03',
  });

  expect(code).toBe('lateralRaise');
});
