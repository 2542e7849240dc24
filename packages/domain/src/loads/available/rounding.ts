import { clampToRange, getMassUnit, type UnitSystem } from '../../common/index.ts';
import { isLighter, isSameLoad, removeFloatError } from '../../training-records/index.ts';
import { getTargetRange, type LoadLimits } from './limits.ts';

export function clampLoad(loadKg: number, limits: LoadLimits): number {
  return clampToRange(loadKg, getTargetRange(limits));
}

/** Returns ascending available loads that include both neighbours of `loadKg`. */
function listNearbyLoads(loadKg: number, limits: LoadLimits): readonly number[] {
  const { loadKgs, minLoadKg, stepKg } = limits;
  if (loadKgs) return loadKgs;
  const stepCount = Math.round((clampLoad(loadKg, limits) - minLoadKg) / stepKg);
  return [stepCount - 1, stepCount, stepCount + 1].map((count) =>
    clampLoad(removeFloatError(minLoadKg + count * stepKg), limits),
  );
}

/** Returns the lightest available load above `loadKg`. */
export function findHeavierLoad(loadKg: number, limits: LoadLimits): number | undefined {
  return listNearbyLoads(loadKg, limits).find((kg) => isLighter(loadKg, kg));
}

/** Returns the heaviest available load under `loadKg`. */
export function findLighterLoad(loadKg: number, limits: LoadLimits): number | undefined {
  return listNearbyLoads(loadKg, limits).findLast((kg) => isLighter(kg, loadKg));
}

export function isAvailableLoad(loadKg: number, limits: LoadLimits): boolean {
  return listNearbyLoads(loadKg, limits).some((kg) => isSameLoad(kg, loadKg));
}

/** Returns `limits.minLoadKg` if every available load is above `loadKg`. */
export function roundDownToAvailable(loadKg: number, limits: LoadLimits): number {
  const nearbyKgs = listNearbyLoads(loadKg, limits);
  return nearbyKgs.findLast((kg) => !isLighter(loadKg, kg)) ?? limits.minLoadKg;
}

/** A load halfway between two available ones rounds towards `referenceKg`. */
export function roundToAvailable(loadKg: number, limits: LoadLimits, referenceKg = 0): number {
  const lowerKg = roundDownToAvailable(loadKg, limits);
  const upperKg = findHeavierLoad(lowerKg, limits) ?? lowerKg;
  const excessKg = removeFloatError(loadKg - (lowerKg + upperKg) / 2);
  const isRoundedUp = excessKg === 0 ? referenceKg > loadKg : excessKg > 0;
  return isRoundedUp ? upperKg : lowerKg;
}

/** Returns the available load above `loadKg` that is nearest to `loadKg + incrementKg`. */
export function raiseLoad(loadKg: number, incrementKg: number, limits: LoadLimits): number {
  const heavierKg = findHeavierLoad(loadKg, limits) ?? limits.maxLoadKg;
  return Math.max(heavierKg, roundToAvailable(loadKg + incrementKg, limits, loadKg));
}

/** Returns the available load under `loadKg` that is nearest to `factor × loadKg`. */
export function reduceLoad(loadKg: number, factor: number, limits: LoadLimits): number {
  const lighterKg = findLighterLoad(loadKg, limits) ?? limits.minLoadKg;
  return Math.min(lighterKg, roundToAvailable(loadKg * factor, limits, loadKg));
}

/**
 * Rounds a load that the member has lifted or chosen. Assumed limits keep it, unless it comes from
 * the other unit system: 60 kg becomes 130 lb.
 */
export function alignLoad(loadKg: number, limits: LoadLimits, units: UnitSystem): number {
  const hundredths = removeFloatError((loadKg / getMassUnit(units).metricFactor) * 100);
  const isKept = limits.isAssumed && Number.isInteger(hundredths);
  return isKept ? clampLoad(loadKg, limits) : roundToAvailable(loadKg, limits);
}
