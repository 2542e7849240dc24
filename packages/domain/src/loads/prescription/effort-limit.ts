import { type Exercise, hasLoad } from '../../exercises/index.ts';
import { EFFORT_CEILING } from '../../screening/index.ts';
import { convertLoadKg, convertReps, type SetTarget } from '../../training-records/index.ts';
import { findHeavierLoad, roundDownToAvailable } from '../available/rounding.ts';
import { REP_STEPS } from '../next-target/next-reps.ts';
import { getMaxRpe, getMinReps, MAX_RPE, type Outcome } from '../next-target/outcome.ts';
import { type Attempt, getRepLimits, progressTarget } from './load-progression.ts';
import type { Target } from './target.ts';

const { maxProgressionRpe, minReductionRpe, repsInReserve } = EFFORT_CEILING;

/** True when sets must end well before failure: under the effort ceiling, and in power work. */
export function isEffortLimited(
  exercise: Exercise,
  { hasEffortCeiling }: { hasEffortCeiling?: boolean | null },
): boolean {
  return hasEffortCeiling === true || exercise.pattern === 'power';
}

export function isOverEffortLimit({ countedSets }: Outcome): boolean {
  return getMaxRpe(countedSets) >= minReductionRpe;
}

export function isEasyEnoughToProgress({ countedSets }: Outcome): boolean {
  return getMaxRpe(countedSets) <= maxProgressionRpe;
}

/** Returns the reps at `loadKg` that leave 4 in reserve, given `set` and its `rpe`. */
export function countFeasibleReps({ kg, reps }: SetTarget, rpe: number, loadKg: number): number {
  return convertReps(reps + MAX_RPE - rpe, kg, loadKg) - repsInReserve;
}

function getMinTargetReps({ hasEffortCeiling, state }: Target): number {
  return hasEffortCeiling ? EFFORT_CEILING.minReps : state.plannedReps;
}

function raiseTarget(attempt: Attempt, rpe: number): Pick<Target, 'kg' | 'reps' | 'reason'> {
  const { exercise, limits, target } = attempt;
  const { heldKg: kg, countedSets } = attempt.nextLoad;
  const reason = `Every set at effort ${maxProgressionRpe} or below`;
  const heavierKg = findHeavierLoad(kg, limits);
  if (heavierKg !== undefined) {
    const reps = countFeasibleReps({ kg, reps: getMinReps(countedSets) }, rpe, heavierKg);
    if (reps >= getMinTargetReps(target)) {
      return { kg: heavierKg, reps: Math.min(reps, target.state.plannedReps), reason };
    }
  }
  if (target.reps >= getRepLimits(attempt).max) {
    return { kg, reps: target.reps, reason: 'The next load is too big a jump for now' };
  }
  return { kg, reps: target.reps + REP_STEPS[exercise.measure], reason };
}

function lowerTarget({ exercise, limits, target, nextLoad }: Attempt, rpe: number): SetTarget {
  const step = REP_STEPS[exercise.measure];
  const doneReps = Math.min(target.reps, getMinReps(nextLoad.countedSets));
  const reps = doneReps - step * (repsInReserve - (MAX_RPE - rpe));
  if (!hasLoad(exercise)) return { kg: 0, reps: Math.max(step, reps) };

  const kg = Math.min(nextLoad.heldKg, nextLoad.loadKg, target.kg);
  const minReps = getMinTargetReps(target);
  if (reps >= minReps) return { kg, reps };
  const lighterKg = convertLoadKg(kg, reps + repsInReserve, minReps + repsInReserve);
  return { kg: roundDownToAvailable(lighterKg, limits), reps: minReps };
}

/** Like `progressTarget`, for an exercise that `isEffortLimited`. It never gives a rep range. */
export function progressLimitedTarget(attempt: Attempt): Target {
  const { target, nextLoad } = attempt;
  const rpe = getMaxRpe(nextLoad.countedSets);
  if (isOverEffortLimit(nextLoad)) {
    return { ...target, ...lowerTarget(attempt, rpe), reason: `Effort ${rpe} was too hard` };
  }
  if (nextLoad.reason !== 'completed') return progressTarget(attempt);
  if (!isEasyEnoughToProgress(nextLoad)) {
    const reason = `Goes up after effort ${maxProgressionRpe} or below`;
    return { ...target, kg: nextLoad.heldKg, reason };
  }
  return { ...target, ...raiseTarget(attempt, rpe) };
}
