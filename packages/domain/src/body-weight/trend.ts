import { linearRegression, sumNthPowerDeviations } from 'simple-statistics';
import { addCalendarDays, type LocalDate } from '../common/index.ts';
import type { WeighIn } from './weigh-ins.ts';

const DAY_MS = 86_400_000;
const DAILY_SMOOTHING_FACTOR = 0.1;
/** The standard deviation of one day's weight around the true one. */
const WEIGHT_NOISE_KG = 0.5;
const RATE_WINDOW_DAYS = 28;
/** About two weeks of daily weights, or four weekly ones, reach this. */
const MAX_RATE_ERROR_KG_PER_DAY = 0.035;
/** The risk of gallstones rises above this rate. */
const MAX_SAFE_LOSS_KG_PER_WEEK = 1.5;

export interface WeightTrendPoint extends WeighIn {
  /** The days since 1970, for spacing the points. */
  dayNumber: number;
  trendKg: number;
}

export interface WeightSlope {
  kgPerDay: number;
  standardError: number;
}

/** Parses `date` as UTC. `countDaysBetween` is too slow for ten years of weights. */
function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

/** Returns the exponential moving average of `weighIns`. A weight after a gap counts for more. */
export function computeWeightTrend(weighIns: readonly WeighIn[]): WeightTrendPoint[] {
  const points: WeightTrendPoint[] = [];
  for (const { date, weightKg } of weighIns) {
    const point = { date, weightKg, dayNumber: toDayNumber(date), trendKg: weightKg };
    const previous = points.at(-1) ?? point;
    const retainedFraction = (1 - DAILY_SMOOTHING_FACTOR) ** (point.dayNumber - previous.dayNumber);
    point.trendKg += retainedFraction * (previous.trendKg - weightKg);
    points.push(point);
  }
  return points;
}

/** Regresses two or more raw weights on their dates. The trend is not used, because it lags. */
export function computeWeightSlope(weighIns: readonly WeighIn[]): WeightSlope {
  const dayNumbers = weighIns.map(({ date }) => toDayNumber(date));
  const { m } = linearRegression(
    weighIns.map(({ date, weightKg }) => [toDayNumber(date), weightKg]),
  );
  const standardError = WEIGHT_NOISE_KG / Math.sqrt(sumNthPowerDeviations(dayNumbers, 2));
  return { kgPerDay: m, standardError };
}

/** Returns the rate of the last four weeks, or `null` if their weights are too few to give one. */
export function computeWeeklyChangeKg(
  weighIns: readonly WeighIn[],
  today: LocalDate,
): number | null {
  const firstDate = addCalendarDays(today, -RATE_WINDOW_DAYS);
  const recentWeighIns = weighIns.filter(({ date }) => date >= firstDate);
  if (recentWeighIns.length < 2) return null;
  const { kgPerDay, standardError } = computeWeightSlope(recentWeighIns);
  return standardError <= MAX_RATE_ERROR_KG_PER_DAY ? kgPerDay * 7 : null;
}

export function isLossTooFast(weeklyChangeKg: number | null): boolean {
  return weeklyChangeKg !== null && -weeklyChangeKg > MAX_SAFE_LOSS_KG_PER_WEEK;
}
