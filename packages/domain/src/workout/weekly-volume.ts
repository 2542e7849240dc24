import { addCalendarDays, getWeekStart, type LocalDate } from '../common/index.ts';
import type { ExerciseCatalog } from '../exercises/index.ts';
import { findLastSet, type SetLog } from '../training-records/index.ts';
import { computeVolumeKg } from './summary.ts';

const WEEK_COUNT = 6;

export interface WeeklyVolume {
  /** Oldest first. The last week contains `today`. */
  weeks: { weekStart: LocalDate; volumeKg: number }[];
  currentKg: number;
  /** The change from last week, up to the weekday of the last set. `null` if either has no volume. */
  changePercent: number | null;
}

/** Returns the first day that `computeWeeklyVolume` reads. */
export function getWeeklyVolumeStart(today: LocalDate): LocalDate {
  return addCalendarDays(getWeekStart(today), -7 * (WEEK_COUNT - 1));
}

export function computeWeeklyVolume(
  setLogs: readonly SetLog[],
  today: LocalDate,
  catalog?: ExerciseCatalog,
): WeeklyVolume {
  function sumVolumeKg(from: LocalDate, to: LocalDate): number {
    const sets = setLogs.filter((set) => set.date >= from && set.date <= to);
    return computeVolumeKg(sets, catalog);
  }

  const weeks = Array.from({ length: WEEK_COUNT }, (_, weekIndex) => {
    const weekStart = addCalendarDays(getWeeklyVolumeStart(today), 7 * weekIndex);
    return { weekStart, volumeKg: sumVolumeKg(weekStart, addCalendarDays(weekStart, 6)) };
  });
  const currentStart = getWeekStart(today);
  const currentSets = setLogs.filter((set) => set.date >= currentStart && set.date <= today);
  const currentKg = computeVolumeKg(currentSets, catalog);
  const weekAgo = addCalendarDays(findLastSet(currentSets)?.date ?? today, -7);
  const previousKg = sumVolumeKg(getWeekStart(weekAgo), weekAgo);
  const isComparable = currentKg > 0 && previousKg > 0;
  const changePercent = isComparable ? Math.round((currentKg / previousKg - 1) * 100) : null;
  return { weeks, currentKg, changePercent };
}
