import {
  countDaysBetween,
  getMonth,
  groupByKey,
  type Instant,
  type LocalDate,
} from '../common/index.ts';
import type { SetLog, TrainingSession } from '../training-records/index.ts';
import { appendBestSets, type DatedSet, listDatedSets, listUndominatedSets } from './best-sets.ts';
import { buildEntries, type ExerciseEntry, isCounted } from './entries.ts';

export const RECENT_ENTRY_COUNT = 12;
const COUNTED_ENTRY_COUNT = 6;
export const MIN_LAYOFF_DAY_COUNT = 28;

/** At least `MIN_LAYOFF_DAY_COUNT` days between two consecutive entries. */
export interface Layoff {
  from: LocalDate;
  to: LocalDate;
}

/** What the rules need of all entries of one exercise. */
export interface ExerciseHistory {
  entryCount: number;
  /** Newest first: the last 12, the last 6 counted, and the last counted of each planned code. */
  recentEntries: ExerciseEntry[];
  /** Oldest first: each set that exceeded all earlier ones in load or in reps. */
  recordSets: DatedSet[];
  /** Oldest first: the undominated sets of each month. */
  monthlySets: DatedSet[];
  layoffs: Layoff[];
}

/** Keyed by exercise code. An exercise that was never performed has no key. */
export type TrainingHistory = ReadonlyMap<string, ExerciseHistory>;

const EMPTY_EXERCISE_HISTORY: ExerciseHistory = {
  entryCount: 0,
  recentEntries: [],
  recordSets: [],
  monthlySets: [],
  layoffs: [],
};

export function getExerciseHistory(history: TrainingHistory, code: string): ExerciseHistory {
  return history.get(code) ?? EMPTY_EXERCISE_HISTORY;
}

/** `entries` is newest first. */
function selectRecentEntries(entries: readonly ExerciseEntry[]): ExerciseEntry[] {
  const counted = entries.filter(isCounted);
  const countedByPlannedCode = groupByKey(counted, (entry) => entry.prescription.planned.code);
  const selected = new Set([
    ...entries.slice(0, RECENT_ENTRY_COUNT),
    ...counted.slice(0, COUNTED_ENTRY_COUNT),
    ...[...countedByPlannedCode.values()].map(([newest]) => newest),
  ]);
  return entries.filter((entry) => selected.has(entry));
}

/** Returns the last counted entries that follow each other without a gap, newest first. */
export function listConsecutiveEntries({
  entryCount,
  recentEntries,
}: ExerciseHistory): ExerciseEntry[] {
  const counted = recentEntries.filter(isCounted);
  if (entryCount === recentEntries.length) return counted;
  const recentCount = recentEntries.slice(0, RECENT_ENTRY_COUNT).filter(isCounted).length;
  return counted.slice(0, Math.max(recentCount, COUNTED_ENTRY_COUNT));
}

/** Returns `history` without its entries from `time` on, and without older ones beyond a gap. */
export function getEarlierHistory(history: ExerciseHistory, time: Instant): ExerciseHistory {
  const consecutiveEntries = listConsecutiveEntries(history);
  const earlierEntries = history.recentEntries.filter(({ session }) => session.startedAt < time);
  const lastCounted = earlierEntries.find(isCounted);
  return {
    ...history,
    entryCount: history.entryCount - (history.recentEntries.length - earlierEntries.length),
    recentEntries: earlierEntries.filter(
      (entry) => !isCounted(entry) || entry === lastCounted || consecutiveEntries.includes(entry),
    ),
  };
}

/** `entries` is oldest first. */
function listLayoffs(entries: readonly ExerciseEntry[]): Layoff[] {
  const dates = entries.map((entry) => entry.session.date);
  return dates
    .map((from, index) => ({ from, to: dates[index + 1] ?? from }))
    .filter(({ from, to }) => countDaysBetween(from, to) >= MIN_LAYOFF_DAY_COUNT);
}

/** `laterEntries` is newest first. */
function extendExerciseHistory(
  history: ExerciseHistory,
  laterEntries: readonly ExerciseEntry[],
): ExerciseHistory {
  const ascendingEntries = [...laterEntries].reverse();
  const sets = ascendingEntries.flatMap(listDatedSets);
  const setsByMonth = groupByKey(sets, (set) => getMonth(set.date));
  const laterLayoffs = listLayoffs([...history.recentEntries.slice(0, 1), ...ascendingEntries]);
  return {
    entryCount: history.entryCount + laterEntries.length,
    recentEntries: selectRecentEntries([...laterEntries, ...history.recentEntries]),
    recordSets: appendBestSets(history.recordSets, sets),
    monthlySets: [
      ...history.monthlySets,
      ...[...setsByMonth.values()].flatMap(listUndominatedSets),
    ],
    layoffs: [...history.layoffs, ...laterLayoffs],
  };
}

/** Indexes `sessions` by exercise. `earlierHistory` must cover only months before all of them. */
export function indexSessions(
  sessions: readonly TrainingSession[],
  setLogs: readonly SetLog[],
  earlierHistory: TrainingHistory = new Map(),
): TrainingHistory {
  const history = new Map(earlierHistory);
  const entries = buildEntries(sessions, setLogs);
  for (const [code, codeEntries] of groupByKey(entries, (entry) => entry.prescription.code)) {
    history.set(code, extendExerciseHistory(getExerciseHistory(history, code), codeEntries));
  }
  return history;
}
