import { sortByKey } from '../common/index.ts';
import type { HealthSamples, TimeInterval } from './samples.ts';

/** Sleep that resumes within this time belongs to the same period, as in a broken night. */
const MAX_INTERRUPTION_MS = 2 * 60 * 60_000;

export interface SleepPeriod extends TimeInterval {
  /** The time that some source reports as asleep and no source reports as awake. */
  asleepMs: number;
}

/** Joins the intervals that overlap or are at most `maxGapMs` apart. */
function mergeIntervals(intervals: readonly TimeInterval[], maxGapMs: number): TimeInterval[] {
  const merged: TimeInterval[] = [];
  for (const { startMs, endMs } of sortByKey(intervals, (interval) => interval.startMs)) {
    const previous = merged.at(-1);
    if (previous && startMs - previous.endMs <= maxGapMs) {
      previous.endMs = Math.max(previous.endMs, endMs);
    } else {
      merged.push({ startMs, endMs });
    }
  }
  return merged;
}

function sumOverlapMs(disjointIntervals: readonly TimeInterval[], bounds: TimeInterval): number {
  let totalMs = 0;
  for (const { startMs, endMs } of disjointIntervals) {
    totalMs += Math.max(0, Math.min(endMs, bounds.endMs) - Math.max(startMs, bounds.startMs));
  }
  return totalMs;
}

export function listSleepPeriods({ asleep, awake }: HealthSamples): SleepPeriod[] {
  const recordedIntervals = mergeIntervals([...asleep, ...awake], 0);
  const awakeIntervals = mergeIntervals(awake, 0);
  return mergeIntervals(asleep, MAX_INTERRUPTION_MS).map((period) => ({
    ...period,
    asleepMs: sumOverlapMs(recordedIntervals, period) - sumOverlapMs(awakeIntervals, period),
  }));
}
