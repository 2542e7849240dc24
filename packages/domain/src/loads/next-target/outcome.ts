import type { Exercise } from '../../exercises/index.ts';
import {
  type Intensity,
  isLighter,
  type PlannedExercise,
  type SetLog,
} from '../../training-records/index.ts';

export const MAX_RPE_FOR_INCREASE = 8;

export type SetValues = Pick<SetLog, 'reps' | 'kg' | 'rpe'>;

export type ProgressionReason =
  | 'lowIntensity'
  | 'noSets'
  | 'missedTarget'
  | 'fewerSets'
  | 'highEffort'
  | 'unrated'
  | 'belowTargetReps'
  | 'completed';

export interface Performance {
  targetSets: number;
  targetReps: number;
  targetKg: number;
  isLowerBody: boolean;
  intensity: Intensity;
  /** The working sets, in order. Sets after the first `targetSets` are ignored. */
  sets: readonly SetValues[];
  /** Defaults to `targetReps`. */
  minReps?: number;
}

export interface Outcome {
  reason: ProgressionReason;
  /** The load from which the next one rises or falls. */
  baseKg: number;
}

/** Stretches do not progress, and conditioning takes its length from the session's spare time. */
export function isProgressive(exercise: Exercise, role: PlannedExercise['role']): boolean {
  return role !== 'conditioning' && exercise.pattern !== 'mobility';
}

function classifySets(sets: readonly SetValues[], input: Performance): ProgressionReason {
  const { targetSets, targetReps, targetKg, minReps = targetReps } = input;
  if (input.intensity === 'low') return 'lowIntensity';
  if (sets.length === 0) return 'noSets';
  if (sets.some(({ reps, kg }) => reps < minReps || isLighter(kg, targetKg))) return 'missedTarget';
  if (sets.length < targetSets) return 'fewerSets';
  if (sets.some(({ rpe }) => rpe !== null && rpe > MAX_RPE_FOR_INCREASE)) return 'highEffort';
  if (sets.some(({ rpe }) => rpe === null)) return 'unrated';
  if (sets.some(({ reps }) => reps < targetReps)) return 'belowTargetReps';
  return 'completed';
}

export function evaluatePerformance(performance: Performance): Outcome {
  const sets = performance.sets.slice(0, performance.targetSets);
  const reason = classifySets(sets, performance);
  if (reason === 'lowIntensity' || reason === 'noSets' || reason === 'fewerSets') {
    return { reason, baseKg: performance.targetKg };
  }
  return { reason, baseKg: Math.max(performance.targetKg, Math.min(...sets.map((set) => set.kg))) };
}
