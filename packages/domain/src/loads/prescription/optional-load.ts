import { listWorkingSets } from '../../exercise-history/index.ts';
import type { Exercise } from '../../exercises/index.ts';
import {
  getLowerMedian,
  getNetLoadKg,
  isLighter,
  isSameLoad,
  splitNetLoad,
} from '../../training-records/index.ts';
import type { LoadLimits } from '../available/limits.ts';
import { getNetLoadLimits, hasOptionalLoad, reduceNetLoad } from '../available/net-load.ts';
import { MISSED_TARGET_FACTOR } from '../available/next-load.ts';
import { findHeavierLoad } from '../available/rounding.ts';
import { getMinReps } from '../next-target/outcome.ts';
import { BELOW_TARGET_REASON } from '../next-target/reasons.ts';
import {
  computeProgression,
  hashPerformance,
  type PerformedTarget,
  type Progression,
} from './progression.ts';
import { trackStall } from './stalls.ts';

/**
 * Expresses `performed` in reps at the net load `baseKg`. If the member chose another load than the
 * target's, the reps that they did with it become the target. A heavier set is never a miss.
 */
function toRepsAtLoad({ entry, target }: PerformedTarget, baseKg: number): PerformedTarget {
  const workingSets = listWorkingSets(entry);
  const baseSets = workingSets.filter((set) => isSameLoad(getNetLoadKg(set), baseKg));
  const isOnTarget = isSameLoad(baseKg, getNetLoadKg(target));
  const reps = isOnTarget ? target.reps : Math.max(1, getMinReps(baseSets));
  const sets = workingSets.map((set) => {
    const isHeavier = set.reps > 0 && isLighter(baseKg, getNetLoadKg(set));
    return isHeavier ? { ...set, reps: Math.max(set.reps, reps) } : set;
  });
  return { entry: { ...entry, sets }, target: { ...target, ...splitNetLoad(0), reps } };
}

function getNextNetLoadKg(
  exercise: Exercise,
  baseKg: number,
  { direction }: Progression,
  limits: LoadLimits,
): number {
  if (baseKg === 0 || direction === 'hold') return baseKg;
  if (direction === 'down') return reduceNetLoad(exercise, baseKg, MISSED_TARGET_FACTOR, limits);
  return findHeavierLoad(baseKg, getNetLoadLimits(exercise, limits)) ?? baseKg;
}

/** Like `computeProgression`, but an added load or assistance changes in place of the reps. */
function computeNetLoadProgression(
  exercise: Exercise,
  performed: PerformedTarget,
  limits: LoadLimits,
): Progression {
  const baseKg = getLowerMedian(listWorkingSets(performed.entry).map(getNetLoadKg));
  const byReps = computeProgression(exercise, toRepsAtLoad(performed, baseKg), limits);
  const previous = { ...splitNetLoad(baseKg), reps: byReps.previous.reps };
  const progression = { ...byReps, previous, hash: hashPerformance(performed) };
  const byLoad = { ...progression, hasReachedCap: false, hasMissedMinimum: false };
  const heldTarget = { ...byReps.target, ...previous, reason: byReps.outcomeReason };

  const targetKg = getNetLoadKg(performed.target);
  if (targetKg !== 0 && isLighter(baseKg, targetKg) && byReps.direction !== 'down') {
    return { ...byLoad, target: { ...heldTarget, reason: BELOW_TARGET_REASON } };
  }
  const nextKg = getNextNetLoadKg(exercise, baseKg, byReps, limits);
  if (nextKg !== baseKg) return { ...byLoad, target: { ...heldTarget, ...splitNetLoad(nextKg) } };
  return { ...progression, target: { ...byReps.target, ...splitNetLoad(baseKg) } };
}

/** Returns the target that follows `performed`, for an exercise of any load type. */
export function computeNextTarget(
  exercise: Exercise,
  performed: PerformedTarget,
  limits: LoadLimits,
): Progression {
  const progression = hasOptionalLoad(exercise)
    ? computeNetLoadProgression(exercise, performed, limits)
    : computeProgression(exercise, performed, limits);
  return trackStall(progression, performed);
}
