import { clampToRange, listKeys } from '../common/index.ts';
import type { Intensity } from '../training-records/index.ts';
import type { HealthMetric } from './daily-health.ts';

export const METRIC_WEIGHTS: Record<HealthMetric, number> = {
  sleepMin: 40,
  restingHr: 30,
  hrvMs: 30,
};

/** The relative deviation from the baseline at which a heart metric scores 0. */
const MAX_DEVIATION = 0.15;
const MIN_HIGH_SCORE = 70;
const MIN_MODERATE_SCORE = 40;

type RecoveryInputs = Record<HealthMetric | 'baselineRestingHr' | 'baselineHrvMs', number | null>;

export interface Recovery {
  /** An integer from 0 to 100. */
  score: number;
  intensity: Intensity;
}

/** Returns the position of `value` between `start` (0) and `end` (1), clamped. */
function getFraction(value: number, start: number, end: number): number {
  return clampToRange((value - start) / (end - start), { min: 0, max: 1 });
}

function scoreSleep(sleepMin: number | null): number | null {
  if (sleepMin === null) return null;
  const hours = sleepMin / 60;
  return 100 * getFraction(hours, 5.5, 7) - 30 * getFraction(hours, 9, 11);
}

/** Returns 100 at `baseline` and 0 at `baseline * zeroRatio`. */
function scoreAgainstBaseline(
  value: number | null,
  baseline: number | null,
  zeroRatio: number,
): number | null {
  if (value === null || baseline === null || baseline <= 0) return null;
  return 100 * getFraction(value / baseline, zeroRatio, 1);
}

/** Returns each metric's unrounded score, or `null` without its value or baseline. */
export function scoreMetrics(inputs: RecoveryInputs): Record<HealthMetric, number | null> {
  return {
    sleepMin: scoreSleep(inputs.sleepMin),
    restingHr: scoreAgainstBaseline(inputs.restingHr, inputs.baselineRestingHr, 1 + MAX_DEVIATION),
    hrvMs: scoreAgainstBaseline(inputs.hrvMs, inputs.baselineHrvMs, 1 - MAX_DEVIATION),
  };
}

export function classifyScore(unroundedScore: number): Recovery {
  const score = Math.round(unroundedScore);
  if (score >= MIN_HIGH_SCORE) return { score, intensity: 'high' };
  return { score, intensity: score >= MIN_MODERATE_SCORE ? 'moderate' : 'low' };
}

/**
 * Returns the weighted mean of the metrics that have a score. It needs sleep or both heart metrics,
 * because one heart metric alone varies too much from day to day.
 */
export function computeRecovery(inputs: RecoveryInputs): Recovery | null {
  const scores = scoreMetrics(inputs);
  const hasBothHeartScores = scores.restingHr !== null && scores.hrvMs !== null;
  if (scores.sleepMin === null && !hasBothHeartScores) return null;

  let weightedSum = 0;
  let totalWeight = 0;
  for (const metric of listKeys(METRIC_WEIGHTS)) {
    const score = scores[metric];
    if (score === null) continue;
    weightedSum += score * METRIC_WEIGHTS[metric];
    totalWeight += METRIC_WEIGHTS[metric];
  }
  return classifyScore(weightedSum / totalWeight);
}
