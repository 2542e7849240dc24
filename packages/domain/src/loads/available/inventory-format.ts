import { formatList, getMassUnit, sortByKey, type UnitSystem } from '../../common/index.ts';
import type { WeightInventory } from '../../profile/index.ts';
import { formatLoad, formatLoadValue, LOAD_KG_RANGE } from '../../training-records/index.ts';
import type { LoadLimits } from './limits.ts';

/** Formats `3, 5 and 8 kg`. */
function formatLoadList(loadKgs: readonly number[], units: UnitSystem): string {
  const values = sortByKey(loadKgs, (kg) => kg).map((kg) => formatLoadValue(kg, units));
  return `${formatList(values)} ${getMassUnit(units).symbol}`;
}

function describeMaxLoad(maxLoadKg: number, units: UnitSystem): string {
  return `After ${formatLoad(maxLoadKg, units)}, reps go up instead.`;
}

export function describeBarbell({ barKg, smallestPlateKg, units }: WeightInventory): string {
  return `${formatLoad(barKg, units)} bar · smallest plate ${formatLoad(smallestPlateKg, units)}`;
}

export function describeDumbbells({ dumbbells, units }: WeightInventory): string {
  if (dumbbells.type === 'rack') return `A pair every ${formatLoad(dumbbells.stepKg, units)}.`;
  if (dumbbells.type === 'adjustable') return describeMaxLoad(dumbbells.maxKg, units);
  const { loadKgs } = dumbbells;
  if (loadKgs.length === 0) return 'Tap each pair you have. Until then, we assume a full rack.';
  const pairs = `${loadKgs.length === 1 ? 'A pair' : 'Pairs'} of ${formatLoadList(loadKgs, units)}`;
  return `${pairs}. ${describeMaxLoad(Math.max(...loadKgs), units)}`;
}

export function describeKettlebells({ kettlebellKgs, units }: WeightInventory): string {
  return kettlebellKgs.length === 0 ? 'A full set' : formatLoadList(kettlebellKgs, units);
}

/** Formats `Steps of 2.5 kg, up to 40 kg`, or the listed loads. */
export function describeLimits(
  { loadKgs, stepKg, maxLoadKg, addedLoad }: LoadLimits,
  units: UnitSystem,
): string {
  if (addedLoad) return describeLimits(addedLoad, units);
  if (maxLoadKg === 0) return `Steps of ${formatLoad(stepKg, units)}`;
  if (loadKgs) return formatLoadList(loadKgs, units);
  const isUnlimited = maxLoadKg + stepKg > LOAD_KG_RANGE.max;
  const limit = isUnlimited ? 'no upper limit' : `up to ${formatLoad(maxLoadKg, units)}`;
  return `Steps of ${formatLoad(stepKg, units)}, ${limit}`;
}
