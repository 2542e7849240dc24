import type { Exercise } from '../../exercises/index.ts';
import { formatReps, isSameLoad } from '../../training-records/index.ts';
import { getMaxRpe, MAX_RPE_FOR_INCREASE, type Outcome, type Performance } from './outcome.ts';

export const BELOW_TARGET_REASON = 'Follows what you lifted, which was under the target';

function describeMiss({ countedSets }: Outcome, exercise: Exercise, minReps: number): string {
  const setIndex = countedSets.findIndex((set) => set.reps < minReps);
  const shortfall = formatReps(exercise, minReps - (countedSets[setIndex]?.reps ?? 0));
  return `Missed ${shortfall} on set ${setIndex + 1}`;
}

function describeSuccess({ countedSets, baseKg }: Outcome): string {
  if (countedSets.some((set) => set.rpe === null)) return 'Every rep done, two workouts in a row';
  const success = `Every set at effort ${MAX_RPE_FOR_INCREASE} or below`;
  const hasOneLoad = countedSets.every((set) => isSameLoad(set.kg, baseKg));
  return hasOneLoad ? success : `${success}, counting from your middle load`;
}

/** Returns the sentence that explains why `performance` had `outcome`. */
export function describeProgression(
  outcome: Outcome,
  exercise: Exercise,
  performance: Performance,
): string {
  const { targetSets, targetReps, minReps = targetReps } = performance;
  switch (outcome.reason) {
    case 'lowIntensity':
      return 'A light session changes nothing';
    case 'noSets':
      return 'No sets were logged';
    case 'imported':
      return 'From the history you imported';
    case 'missedTarget':
      return describeMiss(outcome, exercise, minReps);
    case 'belowTargetLoad':
      return BELOW_TARGET_REASON;
    case 'fewerSets':
      return `${outcome.countedSets.length} of ${targetSets} sets done`;
    case 'highEffort':
      return `Effort reached ${getMaxRpe(outcome.countedSets)}`;
    case 'belowTargetReps':
      return `Goes up once every set reaches ${formatReps(exercise, targetReps)}`;
    case 'unrated':
      return 'Effort wasn’t rated';
    case 'completed':
      return describeSuccess(outcome);
  }
}
