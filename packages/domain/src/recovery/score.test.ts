import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { classifyScore, computeRecovery, scoreMetrics } from './score.ts';

const NO_DATA = {
  sleepMin: null,
  restingHr: null,
  hrvMs: null,
  baselineRestingHr: null,
  baselineHrvMs: null,
};
const BASELINES = { ...NO_DATA, baselineRestingHr: 60, baselineHrvMs: 40 };

test.each([
  [0, 0],
  [330, 0],
  [375, 50],
  [420, 100],
  [540, 100],
  [600, 85],
  [660, 70],
  [800, 70],
])('scores %d minutes of sleep as %d', (sleepMin, score) => {
  expect(computeRecovery({ ...NO_DATA, sleepMin })?.score).toBe(score);
});

test.each([
  [50, 100],
  [60, 100],
  [64.5, 50],
  [69, 0],
  [90, 0],
])('scores a resting heart rate of %d against 60 as %d', (restingHr, score) => {
  expect(scoreMetrics({ ...BASELINES, restingHr }).restingHr).toBeCloseTo(score);
});

test.each([
  [55, 100],
  [40, 100],
  [37, 50],
  [34, 0],
  [20, 0],
])('scores an HRV of %d against 40 as %d', (hrvMs, score) => {
  expect(scoreMetrics({ ...BASELINES, hrvMs }).hrvMs).toBeCloseTo(score);
});

test.each([
  [{ sleepMin: 480, restingHr: 80, hrvMs: 20 }, 40],
  [{ sleepMin: 300, restingHr: 60, hrvMs: 20 }, 30],
  [{ sleepMin: 300, restingHr: 80, hrvMs: 40 }, 30],
])('weights the one good metric of %o as %d', (values, score) => {
  expect(computeRecovery({ ...BASELINES, ...values })?.score).toBe(score);
});

test('reweights the other metrics when one is missing', () => {
  expect(computeRecovery({ ...BASELINES, sleepMin: 480, restingHr: 80 })?.score).toBe(57);
});

test('ignores a heart metric that has no baseline', () => {
  expect(computeRecovery({ ...NO_DATA, sleepMin: 480, hrvMs: 10 })?.score).toBe(100);
});

test('scores both heart metrics without sleep', () => {
  expect(computeRecovery({ ...BASELINES, restingHr: 60, hrvMs: 37 })?.score).toBe(75);
});

test('returns null without any value', () => {
  expect(computeRecovery(BASELINES)).toBeNull();
});

test.each([
  [39.4, 'low'],
  [39.5, 'moderate'],
  [69.4, 'moderate'],
  [69.5, 'high'],
])('classifies %d by its rounded score as %s', (score, intensity) => {
  expect(classifyScore(score).intensity).toBe(intensity);
});

test('never lowers the score when HRV rises', async () => {
  const hrvValues = fc.integer({ min: 1, max: 100 });
  await fc.assert(
    fc.property(fc.nat(900), hrvValues, fc.nat(20), (sleepMin, hrvMs, increase) => {
      const lower = computeRecovery({ ...BASELINES, sleepMin, hrvMs })!;
      const higher = computeRecovery({ ...BASELINES, sleepMin, hrvMs: hrvMs + increase })!;
      expect(higher.score).toBeGreaterThanOrEqual(lower.score);
    }),
  );
});
