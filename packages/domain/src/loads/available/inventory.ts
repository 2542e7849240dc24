import { POUND, toMetricValue, type UnitSystem } from '../../common/index.ts';
import type { Dumbbells, Profile, WeightInventory } from '../../profile/index.ts';

export const DEFAULT_STEP_KG = { metric: 2.5, imperial: toMetricValue(5, POUND) };
export const RACK_STEP_KGS = { metric: [2, 2.5], imperial: [DEFAULT_STEP_KG.imperial] };

const BAR_KG = { metric: 20, imperial: toMetricValue(45, POUND) };
const KETTLEBELL_KGS = [4, 8, 12, 16, 20, 24, 28, 32, 36, 40, 44, 48];

const ADJUSTABLE_DUMBBELL_KGS = {
  metric: { minKg: 2, maxKg: 24, stepKg: 2 },
  imperial: {
    minKg: DEFAULT_STEP_KG.imperial,
    maxKg: toMetricValue(50, POUND),
    stepKg: DEFAULT_STEP_KG.imperial,
  },
};

export const COMMON_DUMBBELL_KGS = {
  metric: [1, 2, 3, 4, 5, 6, 7.5, 8, 10],
  imperial: [3, 5, 8, 10, 12, 15, 20, 25, 30].map((pounds) => toMetricValue(pounds, POUND)),
};

/** Kettlebells are cast in kilograms, and labelled with the nearest whole pound. */
export const DEFAULT_KETTLEBELL_KGS = {
  metric: KETTLEBELL_KGS,
  imperial: KETTLEBELL_KGS.map((kg) => toMetricValue(Math.round(kg / POUND.metricFactor), POUND)),
};

export function createDumbbells(type: Dumbbells['type'], units: UnitSystem): Dumbbells {
  if (type === 'list') return { type, loadKgs: [] };
  if (type === 'adjustable') return { type, ...ADJUSTABLE_DUMBBELL_KGS[units] };
  return { type, stepKg: DEFAULT_STEP_KG[units] };
}

/** Returns the weights of a full gym. */
export function createDefaultInventory(units: UnitSystem): WeightInventory {
  return {
    units,
    barKg: BAR_KG[units],
    smallestPlateKg: DEFAULT_STEP_KG[units] / 2,
    dumbbells: createDumbbells('rack', units),
    kettlebellKgs: [],
  };
}

/** Returns `undefined` if the member has entered none. Home defaults to the other location. */
export function findInventory(
  { inventory, homeInventory }: Pick<Profile, 'inventory' | 'homeInventory'>,
  isAtHome: boolean,
): WeightInventory | undefined {
  return (isAtHome ? homeInventory : undefined) ?? inventory ?? undefined;
}
