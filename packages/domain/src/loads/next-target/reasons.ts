import type { Exercise } from '../../exercises/index.ts';
import { formatReps, isLighter } from '../../training-records/index.ts';
import {
  MAX_RPE_FOR_INCREASE,
  type Outcome,
  type Performance,
  type ProgressionReason,
} from './outcome.ts';

function describeMiss(exercise: Exercise, input: Performance): string {
  const { sets, targetKg, minReps = input.targetReps } = input;
  const shortSet = sets.find((set) => set.reps < minReps);
  if (shortSet) {
    const shortfall = formatReps(exercise, minReps - shortSet.reps);
    return `Missed ${shortfall} on set ${sets.indexOf(shortSet) + 1}`;
  }
  const lightSetNo = sets.findIndex((set) => isLighter(set.kg, targetKg)) + 1;
  return `Set ${lightSetNo} was lighter than the target`;
}

function describeOutcome(
  reason: ProgressionReason,
  exercise: Exercise,
  input: Performance,
): string {
  switch (reason) {
    case 'lowIntensity':
      return 'A light session changes nothing';
    case 'noSets':
      return 'No sets were logged';
    case 'missedTarget':
      return describeMiss(exercise, input);
    case 'fewerSets':
      return `${input.sets.length} of ${input.targetSets} sets done`;
    case 'highEffort':
      return `Effort reached ${Math.max(...input.sets.map((set) => set.rpe ?? 0))}`;
    case 'unrated':
      return 'Effort wasn’t rated';
    case 'belowTargetReps':
      return `Goes up once every set reaches ${formatReps(exercise, input.targetReps)}`;
    case 'completed':
      return `Every set at effort ${MAX_RPE_FOR_INCREASE} or below`;
  }
}

/** Returns the sentence that explains why `input` led to `nextLoad`. */
export function describeProgression(
  nextLoad: Outcome & { loadKg: number },
  exercise: Exercise,
  input: Performance,
): string {
  const { reason, loadKg, baseKg } = nextLoad;
  const outcome = describeOutcome(reason, exercise, input);
  if (reason === 'missedTarget' || reason === 'fewerSets') return outcome;

  const hasHeavierSet = input.sets.some((set) => isLighter(Math.max(loadKg, baseKg), set.kg));
  return hasHeavierSet ? `${outcome}, counting from your lightest set` : outcome;
}
