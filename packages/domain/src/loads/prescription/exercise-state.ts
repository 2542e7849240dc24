import { type Instant, sortByKey } from '../../common/index.ts';
import {
  type ExerciseEntry,
  getExerciseHistory,
  listConsecutiveEntries,
} from '../../exercise-history/index.ts';
import type { Exercise } from '../../exercises/index.ts';
import {
  type Calibration,
  getClockHorizon,
  getLowerMedian,
  getNetLoadKg,
  isLighter,
  isSameLoad,
  MAX_FUTURE_TIME_COUNT,
  type TargetOverride,
} from '../../training-records/index.ts';
import { findLatestCalibration } from '../available/calibration.ts';
import { findSetting } from '../available/limits.ts';
import { hasOptionalLoad } from '../available/net-load.ts';
import { findPendingLoad, isForOtherRepTarget, type RepTarget } from './chosen-targets.ts';
import { type EquippedExercise, getExerciseLimits, isAtHome, type LoadContext } from './context.ts';
import type { Progression } from './progression.ts';
import { replayEntries } from './replay.ts';

/** What the earlier stages know about one exercise. A prescription computes it once. */
export interface ExerciseState extends EquippedExercise {
  /** Follows from the last counted entry. */
  progression: Progression | undefined;
  /** Present only if it is newer than `progression`. */
  calibration: Calibration | undefined;
  /** Present only if it is newer than `progression` and `calibration`. */
  override: TargetOverride | undefined;
  /** The times of the exercise's records that are in the future. */
  futureTimes: Instant[];
}

/** False for an entry of the other location, if the heaviest load of either one limits it. */
function isComparable(
  { session, sets }: ExerciseEntry,
  { exercise, limits }: EquippedExercise,
  context: LoadContext,
): boolean {
  if (session.isAtHome === isAtHome(context)) return true;
  const otherMaxKg = getExerciseLimits(exercise, context, session.isAtHome).maxLoadKg;
  const loadKg = getLowerMedian(sets.map((set) => set.kg));
  if (isSameLoad(loadKg, otherMaxKg)) return isSameLoad(loadKg, limits.maxLoadKg);
  return !isLighter(limits.maxLoadKg, loadKg);
}

/** Returns the `items` that satisfy `predicate`, or all of them if none does. */
function filterPreferred<Item>(items: Item[], predicate: (item: Item) => boolean): Item[] {
  const preferred = items.filter(predicate);
  return preferred.length > 0 ? preferred : items;
}

/** An added load or assistance depends on the location, so each location then has its own target. */
function listComparableEntries(
  entries: ExerciseEntry[],
  equipped: EquippedExercise,
  context: LoadContext,
): ExerciseEntry[] {
  const isLocationSpecific =
    hasOptionalLoad(equipped.exercise) &&
    entries.some(({ sets }) => sets.some((set) => getNetLoadKg(set) !== 0));
  return filterPreferred(entries, (entry) =>
    isLocationSpecific
      ? entry.session.isAtHome === isAtHome(context)
      : isComparable(entry, equipped, context),
  );
}

/**
 * A record is misdated if its time is in the future, or was when a later workout started. It gives
 * the target only if the exercise has no other record.
 */
function listValidTimes(
  times: Instant[],
  futureTimes: readonly Instant[],
  entries: readonly ExerciseEntry[],
): Instant[] {
  const misdatedTimes = new Set([
    ...futureTimes,
    ...entries.flatMap(({ prescription }) => prescription.derivation?.futureTimes ?? []),
  ]);
  return filterPreferred(times, (time) => !misdatedTimes.has(time));
}

export function buildExerciseState(
  exercise: Exercise,
  context: LoadContext,
  repTarget?: RepTarget,
): ExerciseState {
  const { code } = exercise;
  const equipped = { exercise, limits: getExerciseLimits(exercise, context) };
  const entries = listConsecutiveEntries(getExerciseHistory(context.history, code));
  const calibration = findLatestCalibration(context.calibrations, code);
  const override = findSetting(context.settings, code)?.override ?? undefined;

  const times = [
    ...entries.map(({ session }) => session.startedAt),
    ...[calibration, override].flatMap((record) => record?.at ?? []),
  ];
  const horizon = getClockHorizon(context.today);
  const futureTimes = times.filter((time) => time > horizon);
  const validTimes = listValidTimes(times, futureTimes, entries);

  const validEntries = entries.filter(({ session }) => validTimes.includes(session.startedAt));
  const replayed = listComparableEntries(validEntries, equipped, context);
  const progression = replayEntries(equipped, replayed.reverse(), context, repTarget);

  function isActive(record: { at: Instant } | undefined): boolean {
    return !!record && validTimes.includes(record.at) && record.at > (progression?.at ?? '');
  }
  const activeCalibration = isActive(calibration) ? calibration : undefined;
  const isOverridden =
    override &&
    isActive(override) &&
    !isForOtherRepTarget(override, progression?.at ?? '', replayed);
  const overrides = [isOverridden ? override : undefined, findPendingLoad(repTarget, validEntries)]
    .filter((item) => item !== undefined)
    .filter(({ at }) => at >= (activeCalibration?.at ?? ''));
  return {
    ...equipped,
    progression,
    calibration: activeCalibration,
    override: sortByKey(overrides, ({ at }) => at).at(-1),
    futureTimes: futureTimes.slice(-MAX_FUTURE_TIME_COUNT),
  };
}
