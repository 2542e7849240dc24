import type { NumberRange } from '../../common/index.ts';
import type { Exercise } from '../../exercises/index.ts';
import { isLighter, MAX_MISSED_LOAD_COUNT } from '../../training-records/index.ts';
import type { LoadLimits } from '../available/limits.ts';
import type { NextLoad } from '../available/next-load.ts';
import { clampLoad } from '../available/rounding.ts';
import { computeNextReps } from '../next-target/next-reps.ts';
import { getMinReps } from '../next-target/outcome.ts';
import {
  advanceRepRange,
  createRepRange,
  extendRepTarget,
  isLargeStep,
} from '../next-target/rep-range.ts';
import { MAX_LOADED_REPS, type Target } from './target.ts';

const REPS_ADDED_AFTER_MISS = 3;

/** A performed target and its outcome. */
export interface Attempt {
  exercise: Exercise;
  limits: LoadLimits;
  target: Target;
  nextLoad: NextLoad;
}

/** Returns the reps, or seconds, within which a target moves while its load stays. */
export function getRepLimits({ exercise, target }: Attempt): NumberRange {
  return exercise.targetRange ?? { min: target.state.plannedReps, max: MAX_LOADED_REPS };
}

function changeReps(attempt: Attempt): Target {
  const { exercise, limits, target, nextLoad } = attempt;
  const reps = computeNextReps({
    reason: nextLoad.reason,
    targetReps: target.reps,
    sets: nextLoad.countedSets,
    measure: exercise.measure,
    range: getRepLimits(attempt),
  });
  const state = { ...target.state, repsAfterMiss: null };
  return { ...target, kg: clampLoad(nextLoad.heldKg, limits), reps, repRange: null, state };
}

function followSuccess(attempt: Attempt): Target {
  const { exercise, target } = attempt;
  const { baseKg, heldKg, loadKg } = attempt.nextLoad;
  if (!isLighter(baseKg, loadKg)) return changeReps(attempt);

  const reps = target.state.plannedReps;
  const missedKgs = target.state.missedKgs.filter((kg) => isLighter(baseKg, kg));
  const isReturn = missedKgs.some((kg) => !isLighter(loadKg, kg));
  const isLarge = isLargeStep(exercise, heldKg, loadKg);
  const repsAfterMiss = Math.min(MAX_LOADED_REPS, target.reps + REPS_ADDED_AFTER_MISS);
  return {
    ...target,
    kg: loadKg,
    reps,
    repRange: isLarge || isReturn ? createRepRange(reps, heldKg, loadKg) : null,
    state: { ...target.state, missedKgs, repsAfterMiss: isLarge ? repsAfterMiss : null },
  };
}

/** Reps that were added in place of load are removed before the load falls. */
function followMiss(attempt: Attempt): Target {
  const { target, nextLoad } = attempt;
  const { plannedReps, repsAfterMiss } = target.state;
  const hasAddedReps = target.reps > getRepLimits(attempt).min;
  if (hasAddedReps && !isLighter(nextLoad.baseKg, target.kg)) {
    return { ...changeReps(attempt), kg: target.kg };
  }

  const missedKgs = [...new Set([...target.state.missedKgs, target.kg])];
  return {
    ...target,
    kg: nextLoad.loadKg,
    reps: repsAfterMiss ?? Math.min(target.reps, plannedReps),
    repRange:
      repsAfterMiss === null
        ? null
        : extendRepTarget(repsAfterMiss - REPS_ADDED_AFTER_MISS, repsAfterMiss),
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
  const repRange =
    target.repRange && advanceRepRange(target.repRange, target.reps, getMinReps(countedSets));
  return { ...target, kg: loadKg, repRange };
}

/** Returns the load, the reps and the rep range that follow `attempt`. */
export function progressTarget(attempt: Attempt): Target {
  const { reason } = attempt.nextLoad;
  if (reason === 'completed') return followSuccess(attempt);
  return reason === 'missedTarget' ? followMiss(attempt) : holdLoad(attempt);
}
