import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import {
  addCalendarDays,
  groupByKey,
  type LocalDate,
  sortByKey,
  sumValues,
} from '../common/index.ts';
import type { HealthSamples, QuantitySample, TimeInterval } from './samples.ts';
import { listSleepPeriods, type SleepPeriod } from './sleep-periods.ts';

const BASELINE_DAY_COUNT = 14;

/** A shorter total is a nap on a day whose night was not recorded. */
const MIN_DAILY_SLEEP_MS = 60 * 60_000;

/** Local hours from the midnight that starts a day. A negative hour is on the day before. */
type HourRange = readonly [startHour: number, endHour: number];
const CALENDAR_DAY_HOURS: HourRange = [0, 24];
/** Excludes afternoons, so that a value read in the morning is comparable with its baseline. */
const NIGHT_AND_MORNING_HOURS: HourRange = [-2, 12];

export type HealthMetric = 'sleepMin' | 'restingHr' | 'hrvMs';
export type DailyHealth = { date: LocalDate } & Record<HealthMetric, number | null>;

interface Day {
  date: LocalDate;
  interval: TimeInterval;
  nightAndMorning: TimeInterval;
  /** The periods that end on `date`. */
  sleepPeriods: SleepPeriod[];
}

function getDayInterval(date: LocalDate, [startHour, endHour]: HourRange): TimeInterval {
  const midnight = parseISO(date);
  return {
    startMs: setHours(midnight, startHour).getTime(),
    endMs: setHours(midnight, endHour).getTime(),
  };
}

function sumAsleepMs(periods: readonly SleepPeriod[]): number {
  return sumValues(periods, ({ asleepMs }) => asleepMs);
}

function buildDay(date: LocalDate, allPeriods: readonly SleepPeriod[]): Day {
  const interval = getDayInterval(date, CALENDAR_DAY_HOURS);
  const periods = allPeriods.filter(
    ({ endMs }) => endMs >= interval.startMs && endMs < interval.endMs,
  );
  return {
    date,
    interval,
    nightAndMorning: getDayInterval(date, NIGHT_AND_MORNING_HOURS),
    sleepPeriods: sumAsleepMs(periods) >= MIN_DAILY_SLEEP_MS ? periods : [],
  };
}

/** A value of 0 is a failed measurement. */
function computeMeanValue(
  samples: readonly QuantitySample[],
  intervals: readonly TimeInterval[],
): number | null {
  const included = intervals.flatMap(({ startMs, endMs }) =>
    samples.filter(({ timeMs, value }) => timeMs >= startMs && timeMs < endMs && value > 0),
  );
  return included.length > 0 ? sumValues(included, ({ value }) => value) / included.length : null;
}

function computeRestingHr(samples: readonly QuantitySample[], day: Day): number | null {
  return computeMeanValue(samples, [day.interval]);
}

function computeHrvMs(samples: readonly QuantitySample[], day: Day): number | null {
  return (
    computeMeanValue(samples, day.sleepPeriods) ?? computeMeanValue(samples, [day.nightAndMorning])
  );
}

/**
 * Returns a value for each of `days`, all from the source that has the latest value. Of several
 * such sources, the one with the most days is used.
 */
function listSingleSourceValues(
  samples: readonly QuantitySample[],
  days: readonly Day[],
  computeValue: (samples: readonly QuantitySample[], day: Day) => number | null,
): (number | null)[] {
  const samplesBySource = groupByKey(samples, ({ sourceId }) => sourceId);
  const series = [...samplesBySource.values()].map((sourceSamples) =>
    days.map((day) => computeValue(sourceSamples, day)),
  );
  const byDayCount = sortByKey(series, (values) => values.filter((value) => value !== null).length);
  const byLatestDay = sortByKey(byDayCount, (values) =>
    values.findLastIndex((value) => value !== null),
  );
  return byLatestDay.at(-1) ?? [];
}

/** Returns the interval that contains every sample used by `listDailyHealth`. */
export function getHealthReadInterval(today: LocalDate): TimeInterval {
  // The sleep of the first baseline day starts on the day before it.
  const firstDate = addCalendarDays(today, -BASELINE_DAY_COUNT - 1);
  return {
    startMs: getDayInterval(firstDate, CALENDAR_DAY_HOURS).startMs,
    endMs: getDayInterval(today, CALENDAR_DAY_HOURS).endMs,
  };
}

/** Returns the baseline days and `today`, oldest first. */
export function listHealthDates(today: LocalDate): LocalDate[] {
  return Array.from({ length: BASELINE_DAY_COUNT + 1 }, (_, dayIndex) =>
    addCalendarDays(today, dayIndex - BASELINE_DAY_COUNT),
  );
}

export function listDailyHealth(samples: HealthSamples, today: LocalDate): DailyHealth[] {
  const allPeriods = listSleepPeriods(samples);
  const days = listHealthDates(today).map((date) => buildDay(date, allPeriods));
  const restingHrValues = listSingleSourceValues(samples.restingHr, days, computeRestingHr);
  const hrvValues = listSingleSourceValues(samples.hrvMs, days, computeHrvMs);
  return days.map(({ date, sleepPeriods }, index) => ({
    date,
    sleepMin: sleepPeriods.length > 0 ? Math.round(sumAsleepMs(sleepPeriods) / 60_000) : null,
    restingHr: restingHrValues[index] ?? null,
    hrvMs: hrvValues[index] ?? null,
  }));
}
