import { hashValues } from '../../common/index.ts';
import { type ExerciseEntry, listWorkingSets } from '../../exercise-history/index.ts';
import { type Exercise, hasLoad } from '../../exercises/index.ts';
import {
  estimateOneRepMaxKg,
  getNetLoadKg,
  isLighter,
  type SetTarget,
} from '../../training-records/index.ts';
import { countWeights, type LoadLimits } from '../available/limits.ts';
import { computeNextLoad, type NextLoadInput } from '../available/next-load.ts';
import { roundDownToAvailable } from '../available/rounding.ts';
import { getMinReps } from '../next-target/outcome.ts';
import { describeProgression } from '../next-target/reasons.ts';
import {
  isEasyEnoughToProgress,
  isEffortLimited,
  isOverEffortLimit,
  progressLimitedTarget,
} from './effort-limit.ts';
import { type Attempt, getRepLimits, progressTarget } from './load-progression.ts';
import type { Target, TargetSource } from './target.ts';

/** An entry, with the target against which its sets are judged. */
export interface PerformedTarget {
  entry: ExerciseEntry;
  target: Target;
}

export interface Progression extends TargetSource {
  entry: ExerciseEntry;
  previous: SetTarget;
  /** The change that the sets call for, whether or not a limit prevents it. */
  direction: 'up' | 'hold' | 'down';
  /** The sentence that explains `direction`. */
  outcomeReason: string;
  /** True after a success at the rep cap with no load to add. */
  hasReachedCap: boolean;
  /** True after a miss with neither load nor reps left to remove. */
  hasMissedMinimum: boolean;
}

export function hashPerformance({ entry, target }: PerformedTarget): number {
  const { missedKgs, repsAfterMiss, followsUnrated, alternateReps, best } = target.state;
  return hashValues([
    entry.session.date,
    getNetLoadKg(target),
    target.reps,
    target.repRange?.minReps ?? null,
    target.repRange?.expectedReps ?? null,
    repsAfterMiss,
    ...missedKgs,
    followsUnrated,
    alternateReps ?? null,
    ...(best ? [best.kg, best.reps, best.maxReps, best.laterWorkoutCount] : []),
    ...listWorkingSets(entry).flatMap((set) => [getNetLoadKg(set), set.reps, set.rpe]),
  ]);
}

function buildNextLoadInput(
  exercise: Exercise,
  { entry, target }: PerformedTarget,
  limits: LoadLimits,
): NextLoadInput {
  const sets = listWorkingSets(entry);
  // A target that the member's weights cannot make is met by the next lighter load.
  const availableKg = limits.isAssumed ? limits.maxLoadKg : roundDownToAvailable(target.kg, limits);
  return {
    ...limits,
    targetSets: entry.prescription.targetSets,
    targetReps: target.reps,
    targetKg: Math.min(target.kg, availableKg),
    minReps: target.repRange?.minReps,
    sets: hasLoad(exercise) ? sets : sets.map((set) => ({ ...set, kg: 0 })),
    intensity: entry.session.intensity,
    isImported: entry.prescription.isImported,
    // The upper-body increment in each hand adds up to the lower-body increment.
    isLowerBody: exercise.isLowerBody && countWeights(exercise) === 1,
    followsUnrated: target.state.followsUnrated && !isEffortLimited(exercise, target),
  };
}

function getDirection({ exercise, target, nextLoad }: Attempt): Progression['direction'] {
  const isLimited = isEffortLimited(exercise, target);
  if (nextLoad.reason === 'missedTarget' || (isLimited && isOverEffortLimit(nextLoad)))
    return 'down';
  const isEarned = !isLimited || isEasyEnoughToProgress(nextLoad);
  return nextLoad.reason === 'completed' && isEarned ? 'up' : 'hold';
}

function hasReachedCap(attempt: Attempt, next: Target): boolean {
  const { exercise, limits, target, nextLoad } = attempt;
  const reachableKg = isEffortLimited(exercise, target) ? limits.maxLoadKg : next.kg;
  return (
    getDirection(attempt) === 'up' &&
    !isLighter(nextLoad.baseKg, reachableKg) &&
    target.reps >= getRepLimits(attempt).max
  );
}

function hasMissedMinimum(attempt: Attempt): boolean {
  const { limits, target, nextLoad } = attempt;
  return (
    getDirection(attempt) === 'down' &&
    !isLighter(limits.minLoadKg, nextLoad.baseKg) &&
    target.reps <= getRepLimits(attempt).min
  );
}

/** Returns the target that follows from the working sets of `performed.entry`. */
export function computeProgression(
  exercise: Exercise,
  performed: PerformedTarget,
  limits: LoadLimits,
): Progression {
  const { entry } = performed;
  const input = buildNextLoadInput(exercise, performed, limits);
  const nextLoad = computeNextLoad(input);
  const target = {
    ...performed.target,
    kg: input.targetKg,
    state: { ...performed.target.state, followsUnrated: nextLoad.reason === 'unrated' },
    reason: describeProgression(nextLoad, exercise, input),
  };
  const attempt = { exercise, limits, target, nextLoad };
  const next = isEffortLimited(exercise, target)
    ? progressLimitedTarget(attempt)
    : progressTarget(attempt);
  const isAtCap = hasReachedCap(attempt, next);
  const isAtTop = isAtCap && next.reps === target.reps;
  return {
    target: isAtTop ? { ...next, reason: 'You’re at the top target for this exercise' } : next,
    at: entry.session.startedAt,
    layoffStartDate: entry.session.date,
    oneRepMaxKg: estimateOneRepMaxKg(nextLoad.baseKg, getMinReps(nextLoad.countedSets)),
    hash: hashPerformance(performed),
    entry,
    previous: { kg: nextLoad.heldKg, reps: target.reps },
    direction: getDirection(attempt),
    outcomeReason: next.reason,
    hasReachedCap: isAtCap,
    hasMissedMinimum: hasMissedMinimum(attempt),
  };
}
