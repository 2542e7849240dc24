import { reduceLoad, removeFloatError, roundToStep } from '../../training-records/index.ts';
import { evaluatePerformance, type Outcome, type Performance } from '../next-target/outcome.ts';
import { clampLoad, DEFAULT_STEP_KG, type LoadLimits } from './limits.ts';

const UPPER_BODY_INCREMENT_KG = 2.5;
const LOWER_BODY_INCREMENT_KG = 5;
const MISSED_TARGET_FACTOR = 0.95;

export interface NextLoadInput extends Performance, Partial<LoadLimits> {}

export interface NextLoad extends Outcome {
  loadKg: number;
}

/** Returns a whole number of steps, so a 5 lb step gives increments of 5 and 10 lb. */
function getIncrementKg(isLowerBody: boolean, stepKg: number): number {
  const incrementKg = isLowerBody ? LOWER_BODY_INCREMENT_KG : UPPER_BODY_INCREMENT_KG;
  return Math.max(stepKg, roundToStep(incrementKg, stepKg));
}

export function computeNextLoad(input: NextLoadInput): NextLoad {
  const { stepKg = DEFAULT_STEP_KG.metric, minLoadKg = 0, maxLoadKg = Infinity } = input;
  const { reason, baseKg } = evaluatePerformance(input);
  let loadKg = baseKg;
  if (reason === 'completed') {
    loadKg = removeFloatError(baseKg + getIncrementKg(input.isLowerBody, stepKg));
  } else if (reason === 'missedTarget') {
    const liftedKgs = input.sets.slice(0, input.targetSets).map((set) => set.kg);
    loadKg = Math.min(reduceLoad(baseKg, MISSED_TARGET_FACTOR, stepKg), Math.max(...liftedKgs));
  }
  return { loadKg: clampLoad(loadKg, { stepKg, minLoadKg, maxLoadKg }), reason, baseKg };
}
