import { getMassUnit, toMetricValue, type UnitSystem } from '../../common/index.ts';
import type { WeightInventory } from '../../profile/index.ts';
import { isLighter, isSameLoad, LOAD_KG_RANGE, roundToStep } from '../../training-records/index.ts';
import { createDefaultInventory } from './inventory.ts';

/** In the unit of the inventory, heaviest first. */
const PLATE_SIZES = {
  metric: [20, 10, 5, 2.5, 1.25, 0.5, 0.25],
  imperial: [45, 25, 10, 5, 2.5, 1.25],
};

export interface BarLoading {
  barKg: number;
  perSideKg: number;
  /** The plates of one side, heaviest first, or `null` if no available plates give `perSideKg`. */
  plateKgs: number[] | null;
}

/** Returns the standard plates of `units`, heaviest first. */
function listPlateKgs(units: UnitSystem): number[] {
  return PLATE_SIZES[units].map((size) => toMetricValue(size, getMassUnit(units)));
}

/** Returns `null` if `loadKg` is under the empty bar or is not a valid load. */
export function computeBarLoading(
  loadKg: number,
  units: UnitSystem,
  inventory: WeightInventory = createDefaultInventory(units),
): BarLoading | null {
  const { barKg, smallestPlateKg } = inventory;
  const isLoadable = loadKg <= LOAD_KG_RANGE.max && !isLighter(loadKg, barKg);
  if (!isLoadable) return null;

  // A plate that is not a multiple of the smallest one would leave a remainder.
  const usableKgs = listPlateKgs(inventory.units).filter((kg) =>
    isSameLoad(kg, roundToStep(kg, smallestPlateKg)),
  );
  const perSideKg = Math.max(0, (loadKg - barKg) / 2);
  const plateKgs: number[] = [];
  let remainingKg = perSideKg;
  for (const plateKg of [...usableKgs, smallestPlateKg]) {
    while (!isLighter(remainingKg, plateKg)) {
      plateKgs.push(plateKg);
      remainingKg -= plateKg;
    }
  }
  return { barKg, perSideKg, plateKgs: isLighter(0, remainingKg) ? null : plateKgs };
}
