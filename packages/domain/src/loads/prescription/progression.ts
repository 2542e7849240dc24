import { type ExerciseEntry, listWorkingSets } from '../../exercise-history/index.ts';
import type { Exercise } from '../../exercises/index.ts';
import { planExercise } from '../../planning/index.ts';
import {
  isLighter,
  type PlannedExercise,
  type SessionExercise,
  type SetTarget,
} from '../../training-records/index.ts';
import { countWeights, type LoadLimits } from '../available/limits.ts';
import { computeNextLoad, type NextLoadInput } from '../available/next-load.ts';
import { computeNextReps } from '../next-target/next-reps.ts';
import { describeProgression } from '../next-target/reasons.ts';
import type { LoadContext } from './context.ts';

const ISOLATION_MIN_REPS = 10;
const MAX_LOADED_REPS = 20;

export interface Progression extends SetTarget {
  session: ExerciseEntry['session'];
  previous: SetTarget;
  reason: string;
  /** True after a success with neither load nor reps left to add. */
  hasReachedCap: boolean;
  /** True after a miss with neither load nor reps left to remove. */
  hasMissedMinimum: boolean;
}

/** Returns the first rep target of `exercise`, which is the planned exercise or replaces it. */
export function getStartReps(
  exercise: Exercise,
  planned: PlannedExercise,
  context: LoadContext,
): number {
  if (exercise.code === planned.code) return planned.targetReps;
  return planExercise(exercise, planned, context.member).targetReps;
}

function toPlannedExercise(prescription: SessionExercise): PlannedExercise {
  const { planned, role, targetSets, restSeconds } = prescription;
  return { ...planned, role, targetSets, restSeconds };
}

/** Returns the targets that follow from the working sets of `entry`. */
export function computeProgression(
  exercise: Exercise,
  entry: ExerciseEntry,
  limits: LoadLimits,
  context: LoadContext,
): Progression {
  const { targetSets, targetReps, targetKg } = entry.prescription;
  const sets = listWorkingSets(entry);
  const isIsolation = exercise.pattern === 'isolation';
  const input: NextLoadInput = {
    ...limits,
    targetSets,
    targetReps,
    targetKg,
    sets,
    intensity: entry.session.intensity,
    // The upper-body increment in each hand adds up to the lower-body increment.
    isLowerBody: exercise.isLowerBody && countWeights(exercise) === 1,
    minReps: isIsolation ? Math.min(ISOLATION_MIN_REPS, targetReps) : targetReps,
  };
  const nextLoad = computeNextLoad(input);
  const { loadKg, baseKg, reason } = nextLoad;

  const range = exercise.targetRange ?? {
    min: getStartReps(exercise, toPlannedExercise(entry.prescription), context),
    max: MAX_LOADED_REPS,
  };
  const isAtMaxLoad = sets.every((set) => !isLighter(set.kg, limits.maxLoadKg));
  const reps = isAtMaxLoad
    ? computeNextReps({ reason, targetReps, sets, measure: exercise.measure, range })
    : targetReps;
  const isRepChange = reps !== targetReps;
  const hasReachedCap = reason === 'completed' && isAtMaxLoad && !isRepChange;
  return {
    kg: isRepChange ? limits.maxLoadKg : loadKg,
    reps,
    session: entry.session,
    previous: { kg: baseKg, reps: targetReps },
    reason: hasReachedCap
      ? 'You’re at the top target for this exercise'
      : describeProgression(nextLoad, exercise, input),
    hasReachedCap,
    hasMissedMinimum:
      reason === 'missedTarget' && !isRepChange && !isLighter(limits.minLoadKg, baseKg),
  };
}
