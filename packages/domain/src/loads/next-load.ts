import type { Intensity, SetLog } from '../workout/schema.ts';
import { clampLoad, DEFAULT_STEP_KG, type LoadLimits } from './limits.ts';
import { isLighter, reduceLoad, removeFloatError, roundToStep } from './steps.ts';

export const MAX_RPE_FOR_INCREASE = 8;

const UPPER_BODY_INCREMENT_KG = 2.5;
const LOWER_BODY_INCREMENT_KG = 5;
const MISSED_TARGET_FACTOR = 0.95;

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

export interface NextLoadInput extends Partial<LoadLimits> {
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

export interface NextLoad {
  loadKg: number;
  reason: ProgressionReason;
  /** The load from which `loadKg` rose or fell. */
  baseKg: number;
}

function classifySets(sets: readonly SetValues[], input: NextLoadInput): ProgressionReason {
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

/** Returns a whole number of steps, so a 5 lb step gives increments of 5 and 10 lb. */
function getIncrementKg(isLowerBody: boolean, stepKg: number): number {
  const incrementKg = isLowerBody ? LOWER_BODY_INCREMENT_KG : UPPER_BODY_INCREMENT_KG;
  return Math.max(stepKg, roundToStep(incrementKg, stepKg));
}

export function computeNextLoad(input: NextLoadInput): NextLoad {
  const { targetKg, stepKg = DEFAULT_STEP_KG.metric, minLoadKg = 0, maxLoadKg = Infinity } = input;
  const limits = { stepKg, minLoadKg, maxLoadKg };
  const sets = input.sets.slice(0, input.targetSets);
  const reason = classifySets(sets, input);
  if (reason === 'lowIntensity' || reason === 'noSets' || reason === 'fewerSets') {
    return { loadKg: clampLoad(targetKg, limits), reason, baseKg: targetKg };
  }

  const liftedKgs = sets.map((set) => set.kg);
  const baseKg = Math.max(targetKg, Math.min(...liftedKgs));
  let loadKg = baseKg;
  if (reason === 'completed') {
    loadKg = removeFloatError(baseKg + getIncrementKg(input.isLowerBody, stepKg));
  } else if (reason === 'missedTarget') {
    loadKg = Math.min(reduceLoad(baseKg, MISSED_TARGET_FACTOR, stepKg), Math.max(...liftedKgs));
  }
  return { loadKg: clampLoad(loadKg, limits), reason, baseKg };
}
