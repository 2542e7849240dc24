import type { Exercise } from '../../exercises/index.ts';
import { removeFloatError } from '../../training-records/index.ts';
import type { LoadLimits } from './limits.ts';
import { findLighterLoad, roundToAvailable } from './rounding.ts';

const MAX_ASSISTANCE_KG = 120;

/** The body weight in percentage reductions. It is a constant, so a weigh-in changes no target. */
const NOMINAL_BODY_WEIGHT_KG = 70;

/** True for a bodyweight exercise that takes an added load or assistance. */
export function hasOptionalLoad({ acceptsAddedLoad, acceptsAssistance }: Exercise): boolean {
  return acceptsAddedLoad || acceptsAssistance;
}

function listLoads({ loadKgs, minLoadKg, maxLoadKg, stepKg }: LoadLimits): readonly number[] {
  if (loadKgs) return loadKgs;
  const stepCount = Math.ceil(removeFloatError((maxLoadKg - minLoadKg) / stepKg));
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    Math.min(maxLoadKg, removeFloatError(minLoadKg + index * stepKg)),
  );
}

/** Returns the available net loads, in which assistance is negative. */
export function getNetLoadLimits(exercise: Exercise, limits: LoadLimits): LoadLimits {
  if (!hasOptionalLoad(exercise)) return limits;
  const { stepKg, addedLoad } = limits;
  const assistanceKgs = exercise.acceptsAssistance
    ? listLoads({ stepKg, minLoadKg: stepKg, maxLoadKg: MAX_ASSISTANCE_KG })
    : [];
  const addedKgs = addedLoad ? listLoads(addedLoad) : [];
  const loadKgs = [...assistanceKgs.map((kg) => -kg).reverse(), 0, ...addedKgs];
  return { stepKg, minLoadKg: Math.min(...loadKgs), maxLoadKg: Math.max(...loadKgs), loadKgs };
}

/**
 * Scales the body weight plus `netLoadKg` by `factor`, and returns an available net load that is at
 * least one step lighter. An added load never turns into assistance.
 */
export function reduceNetLoad(
  exercise: Exercise,
  netLoadKg: number,
  factor: number,
  limits: LoadLimits,
): number {
  const netLimits = getNetLoadLimits(exercise, limits);
  const scaledKg = (NOMINAL_BODY_WEIGHT_KG + netLoadKg) * factor - NOMINAL_BODY_WEIGHT_KG;
  const lighterKg = findLighterLoad(netLoadKg, netLimits) ?? netLoadKg;
  const reducedKg = Math.min(lighterKg, roundToAvailable(scaledKg, netLimits, netLoadKg));
  return netLoadKg > 0 ? Math.max(0, reducedKg) : reducedKg;
}
