import { listCountedEntries } from '../exercise-history/index.ts';
import { hasLoad } from '../exercises/index.ts';
import {
  getNetLoadLimits,
  hasOptionalLoad,
  type LoadContext,
  type LoadLimits,
} from '../loads/index.ts';
import {
  getNetLoadKg,
  getSetTarget,
  type Intensity,
  type SetTarget,
  splitNetLoad,
} from '../training-records/index.ts';
import { predictNextSet } from './prefill.ts';
import { type ExerciseLog, getRepRange } from './progress.ts';

function toNetSet(set: SetTarget): SetTarget {
  return { kg: getNetLoadKg(set), reps: set.reps };
}

/** A light session and the effort ceiling have no pattern, which could exceed their targets. */
export function getPrefill(
  { exercise, prescription, sets }: ExerciseLog,
  intensity: Intensity,
  limits: LoadLimits,
  { history, today }: LoadContext,
): SetTarget {
  const { targetSets, hasEffortCeiling } = prescription;
  const { minReps, expectedReps } = getRepRange(prescription);
  const targetKg = getNetLoadKg(getSetTarget(prescription));
  const loggedSets = sets.map(toNetSet);
  if (intensity === 'low') {
    const netLoadKg = Math.min(loggedSets.at(-1)?.kg ?? targetKg, targetKg);
    return { ...splitNetLoad(netLoadKg), reps: expectedReps };
  }
  const entries = hasEffortCeiling ? [] : listCountedEntries(history, exercise.code, today);
  const { kg, reps } = predictNextSet({
    target: { kg: targetKg, reps: expectedReps },
    targetSets,
    loggedSets,
    earlierWorkouts: entries.map((entry) => entry.sets.map(toNetSet)),
    minReps,
    limits: getNetLoadLimits(exercise, limits),
  });
  return { ...splitNetLoad(hasLoad(exercise) || hasOptionalLoad(exercise) ? kg : 0), reps };
}
