import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { POUND, toMetricValue } from '../../common/index.ts';
import type { SetValues } from '../next-target/outcome.ts';
import { computeNextLoad, type NextLoadInput } from './next-load.ts';

type PerformanceOptions = Partial<Omit<NextLoadInput, 'sets'> & SetValues> & {
  sets?: Partial<SetValues>[];
};

/** Builds three sets of 8 on target at RPE 8. `reps`, `kg` and `rpe` apply to every set. */
function buildPerformance(options: PerformanceOptions = {}): NextLoadInput {
  const { targetKg = 60, targetReps = 8, sets = [{}, {}, {}] } = options;
  const { reps = targetReps, kg = targetKg, rpe = 8 } = options;
  return {
    targetSets: 3,
    targetReps,
    targetKg,
    isLowerBody: false,
    intensity: 'high',
    ...options,
    sets: sets.map((set) => ({ reps, kg, rpe, ...set })),
  };
}

describe('increase', () => {
  test('raises an upper-body load by 2.5 kg when every set is at RPE 8', () => {
    expect(computeNextLoad(buildPerformance())).toMatchObject({
      loadKg: 62.5,
      reason: 'completed',
    });
  });

  test('raises a lower-body load by 5 kg', () => {
    expect(computeNextLoad(buildPerformance({ isLowerBody: true })).loadKg).toBe(65);
  });

  test('counts a moderate session', () => {
    expect(computeNextLoad(buildPerformance({ intensity: 'moderate' })).loadKg).toBe(62.5);
  });

  test('rises from the load lifted when every set was above the target', () => {
    expect(computeNextLoad(buildPerformance({ targetKg: 50, kg: 60 })).loadKg).toBe(62.5);
  });

  test.each([
    [55, [50, 55, 60], 57.5],
    [100, [110, 110, 110, 95], 112.5],
    [20, [20, 80, 80], 82.5],
    [60, [60, 60, 70, 70], 62.5],
  ])(
    'rises from the median: a target of %d kg lifted as %j gives %d kg',
    (targetKg, kgs, expected) => {
      const sets = kgs.map((kg) => ({ kg }));

      expect(
        computeNextLoad(buildPerformance({ targetKg, targetSets: sets.length, sets })).loadKg,
      ).toBe(expected);
    },
  );

  test('counts a heavier set with fewer reps as its Epley equivalent', () => {
    expect(computeNextLoad(buildPerformance({ kg: 76, reps: 5 }))).toMatchObject({
      baseKg: 70,
      loadKg: 72.5,
    });
  });

  test('applies the rating of the last set to the unrated ones', () => {
    const performance = buildPerformance({ sets: [{ rpe: null }, { rpe: null }, {}] });

    expect(computeNextLoad(performance).loadKg).toBe(62.5);
  });

  test('rises by at least the step of a machine stack', () => {
    expect(computeNextLoad(buildPerformance({ targetKg: 40, stepKg: 5 })).loadKg).toBe(45);
  });

  test('ignores a set after the planned ones', () => {
    const performance = buildPerformance({ sets: [{}, {}, {}, { reps: 3, rpe: 10 }] });

    expect(computeNextLoad(performance).loadKg).toBe(62.5);
  });

  test('stops at the heaviest available load', () => {
    expect(computeNextLoad(buildPerformance({ maxLoadKg: 61 })).loadKg).toBe(61);
  });
});

describe('decrease', () => {
  test.each([
    [100, 95],
    [60, 57.5],
    [22.5, 20],
    [75, 72.5],
    [24, 22.5],
  ])('lowers %d kg to %d kg after a missed rep', (targetKg, loadKg) => {
    const performance = buildPerformance({ targetKg, sets: [{}, {}, { reps: 7 }] });

    expect(computeNextLoad(performance)).toMatchObject({ loadKg, reason: 'missedTarget' });
  });

  test('follows easy sets under the target load', () => {
    const performance = buildPerformance({ targetKg: 100, kg: 95, rpe: 7, isLowerBody: true });

    expect(computeNextLoad(performance).loadKg).toBe(95);
  });

  test('goes no higher than the heaviest load lifted', () => {
    expect(computeNextLoad(buildPerformance({ targetKg: 100, kg: 80 })).loadKg).toBe(80);
  });

  test('lowers the load for a miss even when fewer sets were done', () => {
    expect(computeNextLoad(buildPerformance({ sets: [{ reps: 5 }] })).loadKg).toBe(57.5);
  });

  test('stops at the lightest load', () => {
    expect(computeNextLoad(buildPerformance({ targetKg: 20, reps: 5, minLoadKg: 20 })).loadKg).toBe(
      20,
    );
  });

  test('gives a lower multiple of the step for any missed load', async () => {
    await fc.assert(
      fc.property(fc.integer({ min: 1, max: 2000 }), (quarterCount) => {
        const targetKg = quarterCount / 4;
        const { loadKg } = computeNextLoad(buildPerformance({ targetKg, reps: 7 }));
        return loadKg < targetKg && loadKg >= 0 && loadKg % 2.5 === 0;
      }),
    );
  });
});

describe('hold', () => {
  test.each<[string, PerformanceOptions]>([
    ['lowIntensity', { intensity: 'low', reps: 3 }],
    ['noSets', { sets: [] }],
    ['fewerSets', { sets: [{}, {}] }],
    ['highEffort', { sets: [{}, {}, { rpe: 9 }] }],
    ['unrated', { sets: [{}, {}, { rpe: null }] }],
    ['belowTargetReps', { targetReps: 15, minReps: 10, reps: 12 }],
  ])('keeps the target for the reason %s', (reason, options) => {
    expect(computeNextLoad(buildPerformance(options))).toMatchObject({ loadKg: 60, reason });
  });

  test('holds at the lifted load after two of three sets', () => {
    const performance = buildPerformance({ targetKg: 20, sets: [{ kg: 100 }, { kg: 100 }] });

    expect(computeNextLoad(performance).loadKg).toBe(100);
  });

  test('rounds a held Epley equivalent down to an available load', () => {
    expect(computeNextLoad(buildPerformance({ kg: 75, reps: 5, rpe: 9 })).loadKg).toBe(67.5);
  });

  test('holds at a heavier load that was lifted at RPE 9', () => {
    expect(computeNextLoad(buildPerformance({ kg: 70, rpe: 9 })).loadKg).toBe(70);
  });
});

describe('pounds', () => {
  const inPounds = { targetKg: toMetricValue(135, POUND), stepKg: toMetricValue(5, POUND) };

  test.each<[PerformanceOptions, number]>([
    [{ isLowerBody: false }, 140],
    [{ isLowerBody: true }, 145],
    [{ reps: 7 }, 130],
  ])('moves 135 lb with %j to %d lb', (options, expectedLb) => {
    const { loadKg } = computeNextLoad(buildPerformance({ ...inPounds, ...options }));

    expect(loadKg).toBeCloseTo(toMetricValue(expectedLb, POUND), 8);
  });

  test('accepts 154.3 lb for a target of 70 kg', () => {
    const performance = buildPerformance({ targetKg: 70, kg: toMetricValue(154.3, POUND) });

    expect(computeNextLoad(performance).reason).toBe('completed');
  });

  test('does not treat floating-point error in the logged load as a miss', () => {
    const performance = buildPerformance({ ...inPounds, kg: inPounds.targetKg - 1e-12 });

    expect(computeNextLoad(performance).reason).toBe('completed');
  });
});
