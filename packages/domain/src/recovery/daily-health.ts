import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { addCalendarDays, type LocalDate, sortByKey, sumValues } from '../common/index.ts';
import type { HealthSamples, QuantitySample, TimeInterval } from './samples.ts';

const BASELINE_DAY_COUNT = 14;

/** A shorter total is a nap on a day whose night was not recorded. */
const MIN_NIGHT_SLEEP_MIN = 60;

/** Local hours from the midnight that starts a day. A negative hour is on the day before. */
type HourRange = readonly [startHour: number, endHour: number];
const SLEEP_HOURS: HourRange = [-6, 18];
const RESTING_HR_HOURS: HourRange = [0, 24];
/** Excludes afternoons, so that a value read in the morning is comparable with its baseline. */
const HRV_HOURS: HourRange = [-2, 12];

export type HealthMetric = 'sleepMin' | 'restingHr' | 'hrvMs';
export type DailyHealth = { date: LocalDate } & Record<HealthMetric, number | null>;

function getDayInterval(date: LocalDate, [startHour, endHour]: HourRange): TimeInterval {
  const midnight = parseISO(date);
  return {
    startMs: setHours(midnight, startHour).getTime(),
    endMs: setHours(midnight, endHour).getTime(),
  };
}

/** Returns the duration of the union of `intervals` within `bounds`. */
function computeUnionMs(intervals: readonly TimeInterval[], bounds: TimeInterval): number {
  const overlapping = intervals.filter(
    ({ startMs, endMs }) => endMs > bounds.startMs && startMs < bounds.endMs,
  );
  let totalMs = 0;
  let cursorMs = bounds.startMs;
  for (const interval of sortByKey(overlapping, ({ startMs }) => startMs)) {
    const startMs = Math.max(interval.startMs, cursorMs);
    const endMs = Math.min(interval.endMs, bounds.endMs);
    if (endMs <= startMs) continue;
    totalMs += endMs - startMs;
    cursorMs = endMs;
  }
  return totalMs;
}

/** Returns the time that some source reports as asleep and no source reports as awake. */
function computeSleepMin({ asleep, awake }: HealthSamples, bounds: TimeInterval): number | null {
  const sleepMs = computeUnionMs([...asleep, ...awake], bounds) - computeUnionMs(awake, bounds);
  const sleepMin = Math.round(sleepMs / 60_000);
  return sleepMin >= MIN_NIGHT_SLEEP_MIN ? sleepMin : null;
}

/** A value of 0 is a failed measurement. */
function computeMeanValue(samples: readonly QuantitySample[], bounds: TimeInterval): number | null {
  const included = samples.filter(
    ({ timeMs, value }) => value > 0 && timeMs >= bounds.startMs && timeMs < bounds.endMs,
  );
  return included.length > 0 ? sumValues(included, ({ value }) => value) / included.length : null;
}

/** Returns the interval that contains every sample used by `listDailyHealth`. */
export function getHealthReadInterval(today: LocalDate): TimeInterval {
  return {
    startMs: getDayInterval(addCalendarDays(today, -BASELINE_DAY_COUNT), SLEEP_HOURS).startMs,
    endMs: getDayInterval(today, RESTING_HR_HOURS).endMs,
  };
}

/** Returns the baseline days and `today`, oldest first. */
export function listHealthDates(today: LocalDate): LocalDate[] {
  return Array.from({ length: BASELINE_DAY_COUNT + 1 }, (_, dayIndex) =>
    addCalendarDays(today, dayIndex - BASELINE_DAY_COUNT),
  );
}

export function listDailyHealth(samples: HealthSamples, today: LocalDate): DailyHealth[] {
  return listHealthDates(today).map((date) => ({
    date,
    sleepMin: computeSleepMin(samples, getDayInterval(date, SLEEP_HOURS)),
    restingHr: computeMeanValue(samples.restingHr, getDayInterval(date, RESTING_HR_HOURS)),
    hrvMs: computeMeanValue(samples.hrvMs, getDayInterval(date, HRV_HOURS)),
  }));
}
