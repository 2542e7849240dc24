import type { Exercise } from '../../exercises/index.ts';
import {
  convertLoadKg,
  getLowerMedian,
  type Intensity,
  isLighter,
  isSameLoad,
  type PlannedExercise,
  type SetLog,
  type SetResult,
} from '../../training-records/index.ts';

export const MAX_RPE = 10;
export const MAX_RPE_FOR_INCREASE = 8;

export type SetValues = SetResult & Pick<SetLog, 'rpe'>;

export type ProgressionReason =
  | 'lowIntensity'
  | 'noSets'
  | 'imported'
  | 'missedTarget'
  | 'belowTargetLoad'
  | 'fewerSets'
  | 'highEffort'
  | 'belowTargetReps'
  | 'unrated'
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
  /** True when only a missing rating kept the previous workout from earning the increase. */
  followsUnrated?: boolean;
  /** Sets from another app had no target, so they neither earn an increase nor miss. */
  isImported?: boolean | null;
}

export interface Outcome {
  reason: ProgressionReason;
  /** The median load of `countedSets`, from which the next one rises or falls. */
  baseKg: number;
  /** The planned sets, with Epley equivalents and with the last rating for the unrated ones. */
  countedSets: SetValues[];
}

/** Stretches do not progress, and conditioning takes its length from the session's spare time. */
export function isProgressive(exercise: Exercise, role: PlannedExercise['role']): boolean {
  return role !== 'conditioning' && exercise.pattern !== 'mobility';
}

/** Returns 0 if none of `sets` is rated. */
export function getMaxRpe(sets: readonly SetValues[]): number {
  return Math.max(0, ...sets.map((set) => set.rpe ?? 0));
}

export function getMinReps(sets: readonly SetValues[]): number {
  return Math.min(...sets.map((set) => set.reps));
}

function listCountedSets({ sets, targetSets, targetKg, targetReps }: Performance): SetValues[] {
  const plannedSets = sets.slice(0, targetSets);
  const lastRpe = plannedSets.at(-1)?.rpe ?? null;
  return plannedSets.map(({ kg, reps, rpe }) => {
    const hasEquivalent = isLighter(targetKg, kg) && reps > 0 && reps < targetReps;
    return hasEquivalent
      ? { kg: convertLoadKg(kg, reps, targetReps), reps: targetReps, rpe: rpe ?? lastRpe }
      : { kg: isSameLoad(kg, targetKg) ? targetKg : kg, reps, rpe: rpe ?? lastRpe };
  });
}

function classifySets(
  sets: readonly SetValues[],
  baseKg: number,
  performance: Performance,
): ProgressionReason {
  const { targetSets, targetReps, targetKg, minReps = targetReps, followsUnrated } = performance;
  if (performance.isImported) return 'imported';
  if (getMinReps(sets) < minReps) return 'missedTarget';
  if (isLighter(baseKg, targetKg)) return 'belowTargetLoad';
  if (sets.length < targetSets) return 'fewerSets';
  if (getMaxRpe(sets) > MAX_RPE_FOR_INCREASE) return 'highEffort';
  if (getMinReps(sets) < targetReps) return 'belowTargetReps';
  if (sets.some(({ rpe }) => rpe === null) && !followsUnrated) return 'unrated';
  return 'completed';
}

export function evaluatePerformance(performance: Performance): Outcome {
  const unchanged = { baseKg: performance.targetKg, countedSets: [] };
  if (performance.intensity === 'low') return { ...unchanged, reason: 'lowIntensity' };
  const countedSets = listCountedSets(performance);
  if (countedSets.length === 0) return { ...unchanged, reason: 'noSets' };

  const baseKg = getLowerMedian(countedSets.map((set) => set.kg));
  return { reason: classifySets(countedSets, baseKg, performance), baseKg, countedSets };
}
