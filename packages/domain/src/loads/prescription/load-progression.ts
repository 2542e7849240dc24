import type { NumberRange } from '../../common/index.ts';
import { type Exercise, hasLoad } from '../../exercises/index.ts';
import { convertReps, isLighter, MAX_MISSED_LOAD_COUNT } from '../../training-records/index.ts';
import type { LoadLimits } from '../available/limits.ts';
import { MISSED_TARGET_FACTOR, type NextLoad } from '../available/next-load.ts';
import { clampLoad, reduceLoad } from '../available/rounding.ts';
import { computeNextReps } from '../next-target/next-reps.ts';
import { getMaxRpe, getMinReps, MAX_RPE, MAX_RPE_FOR_INCREASE } from '../next-target/outcome.ts';
import {
  advanceRepRange,
  createRebuildRange,
  createRepRange,
  isLargeStep,
} from '../next-target/rep-range.ts';
import { getBaseReps, MAX_LOADED_REPS, type Target } from './target.ts';

const REPS_ADDED_AFTER_MISS = 3;
/** After a miss of a step above this factor, three added reps are far too few to bridge it. */
const GAP_STEP_FACTOR = 1.5;
const EXTENDED_REPS = { capFactor: 1.5, max: 30 };
const UNEXTENDED_PATTERNS: Exercise['pattern'][] = ['isolation', 'core', 'power'];

/** A performed target and its outcome. */
export interface Attempt {
  exercise: Exercise;
  limits: LoadLimits;
  target: Target;
  nextLoad: NextLoad;
}

/** Returns the reps, or seconds, within which a target moves while its load stays. */
export function getRepLimits({ exercise, target }: Attempt): NumberRange {
  return exercise.targetRange ?? { min: getBaseReps(target), max: MAX_LOADED_REPS };
}

/** A lift passes its cap for as long as the next load and the harder variant are out of reach. */
function getExtendedRepLimits(attempt: Attempt): NumberRange {
  const { exercise } = attempt;
  const { min, max } = getRepLimits(attempt);
  const isExtended = hasLoad(exercise) || !UNEXTENDED_PATTERNS.includes(exercise.pattern);
  if (!isExtended || exercise.measure !== 'reps') return { min, max };
  const extendedMax = Math.min(EXTENDED_REPS.max, Math.floor(max * EXTENDED_REPS.capFactor));
  return { min, max: Math.max(max, extendedMax) };
}

function changeReps(attempt: Attempt): Target {
  const { exercise, limits, target, nextLoad } = attempt;
  const reps = computeNextReps({
    reason: nextLoad.reason,
    targetReps: target.reps,
    sets: nextLoad.countedSets,
    measure: exercise.measure,
    range: getExtendedRepLimits(attempt),
  });
  const state = { ...target.state, repsAfterMiss: null };
  return { ...target, kg: clampLoad(nextLoad.heldKg, limits), reps, repRange: null, state };
}

function isMissedLoad(loadKg: number, missedKgs: readonly number[]): boolean {
  return missedKgs.some((missedKg) => !isLighter(loadKg, missedKg));
}

/** Returns the Epley estimate of the reps to failure at `loadKg`. Unrated sets count as RPE 8. */
function estimateNextReps({ baseKg, loadKg, countedSets }: NextLoad): number {
  const repsInReserve = MAX_RPE - (getMaxRpe(countedSets) || MAX_RPE_FOR_INCREASE);
  return convertReps(getMinReps(countedSets) + repsInReserve, baseKg, loadKg);
}

/** True when a large step that was missed would be missed again, and reps can still be added. */
function isRetryPremature(attempt: Attempt, minReps: number): boolean {
  const { target, nextLoad } = attempt;
  if (target.reps >= getExtendedRepLimits(attempt).max) return false;
  const isGap = isLighter(nextLoad.heldKg * GAP_STEP_FACTOR, nextLoad.loadKg);
  return (isGap || target.reps >= MAX_LOADED_REPS) && estimateNextReps(nextLoad) < minReps;
}

/** A miss can lead to a load between the two. It has not been completed, so it gains no reps. */
function getRepsAfterMiss({ limits, target, nextLoad }: Attempt): number {
  const fallbackKg = reduceLoad(nextLoad.loadKg, MISSED_TARGET_FACTOR, limits);
  if (isLighter(nextLoad.heldKg, fallbackKg)) return getBaseReps(target);
  return Math.min(MAX_LOADED_REPS, target.reps + REPS_ADDED_AFTER_MISS);
}

function followSuccess(attempt: Attempt): Target {
  const { exercise, target } = attempt;
  const { baseKg, heldKg, loadKg } = attempt.nextLoad;
  if (!isLighter(baseKg, loadKg)) return changeReps(attempt);

  const reps = getBaseReps(target);
  const missedKgs = target.state.missedKgs.filter((kg) => isLighter(baseKg, kg));
  const isReturn = isMissedLoad(loadKg, missedKgs);
  const isLarge = isLargeStep(exercise, heldKg, loadKg);
  const repRange = createRepRange(reps, heldKg, loadKg, estimateNextReps(attempt.nextLoad));
  if (isReturn && isLarge && isRetryPremature(attempt, repRange.minReps)) {
    return { ...changeReps(attempt), reason: 'More reps first, as your next weight is a big jump' };
  }

  return {
    ...target,
    kg: loadKg,
    reps,
    repRange: isLarge || isReturn ? repRange : null,
    state: {
      ...target.state,
      missedKgs,
      repsAfterMiss: isLarge ? getRepsAfterMiss(attempt) : null,
    },
  };
}

/** Reps that were added in place of load are removed before the load falls. */
function followMiss(attempt: Attempt): Target {
  const { target, nextLoad } = attempt;
  const { repsAfterMiss } = target.state;
  const hasAddedReps = target.reps > getRepLimits(attempt).min;
  if (hasAddedReps && !isLighter(nextLoad.baseKg, target.kg)) {
    return { ...changeReps(attempt), kg: target.kg };
  }

  const reps = repsAfterMiss ?? Math.min(target.reps, getBaseReps(target));
  const isReturn =
    isLighter(nextLoad.loadKg, target.kg) && isMissedLoad(nextLoad.loadKg, target.state.missedKgs);
  const hasRange = repsAfterMiss !== null || isReturn;
  const missedKgs = [...new Set([...target.state.missedKgs, target.kg])];
  return {
    ...target,
    kg: nextLoad.loadKg,
    reps,
    repRange: hasRange ? createRebuildRange(reps - REPS_ADDED_AFTER_MISS + 1, reps) : null,
    state: {
      ...target.state,
      missedKgs: missedKgs.slice(-MAX_MISSED_LOAD_COUNT),
      repsAfterMiss: null,
    },
  };
}

function holdLoad({ target, nextLoad: { loadKg, countedSets } }: Attempt): Target {
  if (isLighter(loadKg, target.kg)) {
    return {
      ...target,
      kg: loadKg,
      repRange: null,
      state: { ...target.state, repsAfterMiss: null },
    };
  }
  const repRange = target.repRange && advanceRepRange(target.repRange, target.reps, countedSets);
  return { ...target, kg: loadKg, repRange };
}

/** Returns the load, the reps and the rep range that follow `attempt`. */
export function progressTarget(attempt: Attempt): Target {
  const { reason } = attempt.nextLoad;
  if (reason === 'completed') return followSuccess(attempt);
  return reason === 'missedTarget' ? followMiss(attempt) : holdLoad(attempt);
}
