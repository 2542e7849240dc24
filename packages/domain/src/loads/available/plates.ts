import { getMassUnit, toMetricValue, type UnitSystem } from '../../common/index.ts';
import { isLighter, LOAD_KG_RANGE } from '../../training-records/index.ts';
import { BAR_KG } from './limits.ts';

/** In display units, heaviest first. */
const PLATE_SIZES = { metric: [20, 10, 5, 2.5, 1.25], imperial: [45, 25, 10, 5, 2.5] };

export interface BarLoading {
  barKg: number;
  perSideKg: number;
  /** The plates of one side, heaviest first, or `null` if no standard plates give `perSideKg`. */
  plateKgs: number[] | null;
}

/** Returns `null` if `loadKg` is under the empty bar or is not a valid load. */
export function computeBarLoading(loadKg: number, units: UnitSystem): BarLoading | null {
  const barKg = BAR_KG[units];
  const isLoadable = loadKg <= LOAD_KG_RANGE.max && !isLighter(loadKg, barKg);
  if (!isLoadable) return null;

  const perSideKg = Math.max(0, (loadKg - barKg) / 2);
  const plateKgs: number[] = [];
  let remainingKg = perSideKg;
  for (const size of PLATE_SIZES[units]) {
    const plateKg = toMetricValue(size, getMassUnit(units));
    while (!isLighter(remainingKg, plateKg)) {
      plateKgs.push(plateKg);
      remainingKg -= plateKg;
    }
  }
  return { barKg, perSideKg, plateKgs: isLighter(0, remainingKg) ? null : plateKgs };
}
