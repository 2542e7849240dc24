import {
  addCalendarDays,
  clampToRange,
  countDaysBetween,
  type LocalDate,
  sumValues,
} from '../common/index.ts';
import { type DayIntake, type Diary, listFullyLoggedDays } from '../nutrition/logged-days.ts';
import { computeWeeklyChangeKg, computeWeightSlope } from './trend.ts';
import type { WeighIn } from './weigh-ins.ts';

export const KCAL_PER_KG = 7700;

const WINDOW_DAYS_RANGE = { min: 21, max: 56 };
/** Much of the weight change in a diet's first fortnight is water. */
const SETTLING_DAYS = 14;
/** Mifflin-St Jeor's 10 kcal a day for each kilogram, at a light activity level. */
const DAILY_KCAL_PER_BODY_KG = 14;
const MIN_LOGGED_DAYS_PER_WEEK = 5;
const MIN_WEIGH_INS_PER_WEEK = 3;

/** The estimate needs the records of this many days before today. */
export const EXPENDITURE_HISTORY_DAYS = WINDOW_DAYS_RANGE.max + SETTLING_DAYS;

export interface EnergyHistory extends Diary {
  weighIns: readonly WeighIn[];
}

export interface ExpenditureEstimate {
  kcal: number;
  standardErrorKcal: number;
  /** The rate that is displayed with the trend. */
  weeklyChangeKg: number;
  dayCount: number;
  /** False while the window includes some of the first fortnight. */
  isSettled: boolean;
}

interface RequiredCount {
  count: number;
  requiredCount: number;
}

/** How much of the data that an estimate needs is there. */
export interface DataCoverage {
  loggedDays: RequiredCount;
  weighIns: RequiredCount;
}

interface EnergyWindow extends DataCoverage {
  days: DayIntake[];
  weights: WeighIn[];
}

/** Today's food is omitted, because the day is not over. Today's weight is included. */
function selectWindow(history: EnergyHistory, today: LocalDate, dayCount: number): EnergyWindow {
  const firstDate = addCalendarDays(today, -dayCount);
  const days = listFullyLoggedDays(history).filter(({ date }) => date >= firstDate && date < today);
  const weights = history.weighIns.filter(({ date }) => date >= firstDate && date <= today);
  const weekCount = Math.floor(dayCount / 7);
  return {
    days,
    weights,
    loggedDays: { count: days.length, requiredCount: weekCount * MIN_LOGGED_DAYS_PER_WEEK },
    weighIns: { count: weights.length, requiredCount: weekCount * MIN_WEIGH_INS_PER_WEEK },
  };
}

function hasEnoughData({ loggedDays, weighIns }: DataCoverage): boolean {
  return loggedDays.count >= loggedDays.requiredCount && weighIns.count >= weighIns.requiredCount;
}

/** Returns the coverage of the last three weeks. */
export function computeDataCoverage(history: EnergyHistory, today: LocalDate): DataCoverage {
  const { loggedDays, weighIns } = selectWindow(history, today, WINDOW_DAYS_RANGE.min);
  return { loggedDays, weighIns };
}

/** Returns the days since the first fully logged one, up to `EXPENDITURE_HISTORY_DAYS`. */
function countDaysOfData(history: EnergyHistory, today: LocalDate): number {
  const firstDate = addCalendarDays(today, -EXPENDITURE_HISTORY_DAYS);
  const firstDay = listFullyLoggedDays(history).find(({ date }) => date >= firstDate);
  return firstDay ? countDaysBetween(firstDay.date, today) : 0;
}

/** Weights each day by its effect on the regression slope, which is highest mid-window. */
function computeMeanIntake(days: DayIntake[], today: LocalDate, dayCount: number): number {
  const terms = days.map(({ date, kcal }) => {
    const daysAgo = countDaysBetween(date, today);
    return { kcal, factor: daysAgo * (dayCount + 1 - daysAgo) };
  });
  return (
    sumValues(terms, ({ kcal, factor }) => kcal * factor) / sumValues(terms, ({ factor }) => factor)
  );
}

/** Returns the mean intake less the energy of the weight change, or `null` for too little data. */
export function estimateExpenditure(
  history: EnergyHistory,
  today: LocalDate,
): ExpenditureEstimate | null {
  const dataDayCount = countDaysOfData(history, today);
  const recentWindow = selectWindow(history, today, WINDOW_DAYS_RANGE.min);
  if (dataDayCount < WINDOW_DAYS_RANGE.min || !hasEnoughData(recentWindow)) return null;

  const longDayCount = clampToRange(dataDayCount - SETTLING_DAYS, WINDOW_DAYS_RANGE);
  const longWindow = selectWindow(history, today, longDayCount);
  // After a break in logging, only the last three weeks count, as for a new diet.
  const isContinuous = hasEnoughData(longWindow);
  const { days, weights } = isContinuous ? longWindow : recentWindow;
  const slope = computeWeightSlope(weights);
  const dayCount = isContinuous ? longDayCount : WINDOW_DAYS_RANGE.min;
  const meanKcal = computeMeanIntake(days, today, dayCount) - slope.kgPerDay * KCAL_PER_KG;
  // The mean belongs to the weight at the middle of the window, and a lighter body burns less.
  const laterChangeKg = (slope.kgPerDay * dayCount) / 2;
  return {
    kcal: meanKcal + laterChangeKg * DAILY_KCAL_PER_BODY_KG,
    standardErrorKcal: slope.standardError * KCAL_PER_KG,
    weeklyChangeKg: computeWeeklyChangeKg(history.weighIns, today) ?? slope.kgPerDay * 7,
    dayCount,
    isSettled: isContinuous && dataDayCount - longDayCount >= SETTLING_DAYS,
  };
}
