import { computeMedian, listKeys, type LocalDate, sortByKey } from '../common/index.ts';
import { type DailyHealth, type HealthMetric, listHealthDates } from './daily-health.ts';
import {
  classifyScore,
  computeRecovery,
  METRIC_WEIGHTS,
  type Recovery,
  scoreMetrics,
} from './score.ts';

const MIN_BASELINE_DAY_COUNT = 7;

interface MetricHistory {
  /** Today's value. */
  value: number | null;
  /** The values of the baseline days, oldest first. */
  previousValues: (number | null)[];
  baseline: number | null;
  /** The number of further days with a value that the baseline needs. */
  missingDayCount: number;
}

export interface RecoveryPart extends MetricHistory {
  metric: HealthMetric;
  /** The score of this metric alone, or `null` if it does not count today. */
  rating: Recovery | null;
}

export interface RecoveryReport {
  /** `summary` continues a sentence: `you slept 7 h 40 min`. */
  recovery: (Recovery & { summary: string }) | null;
  parts: RecoveryPart[];
}

/** Formats `7 h 40 min`, `58 bpm` or `45 ms`. */
export function formatHealthValue(metric: HealthMetric, value: number): string {
  const rounded = Math.round(value);
  if (metric === 'restingHr') return `${rounded} bpm`;
  if (metric === 'hrvMs') return `${rounded} ms`;
  const hours = `${Math.floor(rounded / 60)} h`;
  return rounded % 60 === 0 ? hours : `${hours} ${rounded % 60} min`;
}

/** `days` are the baseline days and today, oldest first. */
function getMetricHistory(days: (DailyHealth | undefined)[], metric: HealthMetric): MetricHistory {
  const previousValues = days.slice(0, -1).map((day) => day?.[metric] ?? null);
  const recorded = previousValues.filter((value) => value !== null);
  const missingDayCount = Math.max(0, MIN_BASELINE_DAY_COUNT - recorded.length);
  return {
    value: days.at(-1)?.[metric] ?? null,
    previousValues,
    baseline: missingDayCount > 0 ? null : computeMedian(recorded),
    missingDayCount,
  };
}

function describeMetric(metric: HealthMetric, value: number, rating: Recovery): string {
  const isNormal = rating.intensity === 'high';
  switch (metric) {
    case 'sleepMin':
      return `you slept ${formatHealthValue(metric, value)}`;
    case 'restingHr':
      return `your resting heart rate is ${isNormal ? 'steady' : 'up'}`;
    case 'hrvMs':
      return `your heart-rate variability is ${isNormal ? 'steady' : 'down'}`;
  }
}

/** Describes the first scored part of a high recovery, otherwise the lowest-scoring part. */
function summarizeParts(parts: readonly RecoveryPart[], recovery: Recovery): string {
  const phrases = parts.flatMap(({ metric, value, rating }) =>
    value !== null && rating ? { ...rating, text: describeMetric(metric, value, rating) } : [],
  );
  const [phrase] =
    recovery.intensity === 'high' ? phrases : sortByKey(phrases, ({ score }) => score);
  return phrase?.text ?? '';
}

export function buildRecoveryReport(
  storedDays: readonly DailyHealth[],
  today: LocalDate,
): RecoveryReport {
  const days = listHealthDates(today).map((date) => storedDays.find((day) => day.date === date));
  const histories = {
    sleepMin: getMetricHistory(days, 'sleepMin'),
    restingHr: getMetricHistory(days, 'restingHr'),
    hrvMs: getMetricHistory(days, 'hrvMs'),
  };
  const inputs = {
    sleepMin: histories.sleepMin.value,
    restingHr: histories.restingHr.value,
    hrvMs: histories.hrvMs.value,
    baselineRestingHr: histories.restingHr.baseline,
    baselineHrvMs: histories.hrvMs.baseline,
  };
  const scores = scoreMetrics(inputs);
  const recovery = computeRecovery(inputs);
  const parts = listKeys(METRIC_WEIGHTS).map((metric) => {
    const score = recovery && scores[metric];
    return { ...histories[metric], metric, rating: score === null ? null : classifyScore(score) };
  });
  return { parts, recovery: recovery && { ...recovery, summary: summarizeParts(parts, recovery) } };
}
