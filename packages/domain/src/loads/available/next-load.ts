import { isSameLoad } from '../../training-records/index.ts';
import { evaluatePerformance, type Outcome, type Performance } from '../next-target/outcome.ts';
import { DEFAULT_STEP_KG } from './inventory.ts';
import type { LoadLimits } from './limits.ts';
import { clampLoad, raiseLoad, reduceLoad, roundDownToAvailable } from './rounding.ts';

const UPPER_BODY_INCREMENT_KG = 2.5;
const LOWER_BODY_INCREMENT_KG = 5;
export const MISSED_TARGET_FACTOR = 0.95;

export interface NextLoadInput extends Performance, Partial<LoadLimits> {}

export interface NextLoad extends Outcome {
  loadKg: number;
  /** `baseKg`, rounded down to an available load if it is an Epley equivalent. */
  heldKg: number;
}

export function computeNextLoad(input: NextLoadInput): NextLoad {
  const { stepKg = DEFAULT_STEP_KG.metric, minLoadKg = 0, maxLoadKg = Infinity, loadKgs } = input;
  const limits = { stepKg, minLoadKg, maxLoadKg, loadKgs };
  const outcome = evaluatePerformance(input);
  const { reason, baseKg } = outcome;
  const isRealLoad =
    baseKg === input.targetKg || input.sets.some((set) => isSameLoad(set.kg, baseKg));
  const heldKg = isRealLoad ? baseKg : roundDownToAvailable(baseKg, limits);

  let loadKg = clampLoad(heldKg, limits);
  if (reason === 'completed') {
    const incrementKg = input.isLowerBody ? LOWER_BODY_INCREMENT_KG : UPPER_BODY_INCREMENT_KG;
    loadKg = raiseLoad(baseKg, incrementKg, limits);
  } else if (reason === 'missedTarget') {
    loadKg = Math.min(loadKg, reduceLoad(input.targetKg, MISSED_TARGET_FACTOR, limits));
  }
  return { ...outcome, loadKg, heldKg };
}
