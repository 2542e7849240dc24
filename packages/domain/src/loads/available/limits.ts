import { type NumberRange, sortByKey, type UnitSystem } from '../../common/index.ts';
import type { Exercise, LoadType } from '../../exercises/index.ts';
import type { WeightInventory } from '../../profile/index.ts';
import {
  type ExerciseSetting,
  isLighter,
  LOAD_KG_RANGE,
  roundDownToStep,
} from '../../training-records/index.ts';
import { createDefaultInventory, DEFAULT_KETTLEBELL_KGS, DEFAULT_STEP_KG } from './inventory.ts';

const LIGHTEST_STACK_STEP_COUNT = 2;

/** The available loads: `minLoadKg`, each further `stepKg`, and `maxLoadKg`. */
export interface LoadLimits {
  stepKg: number;
  minLoadKg: number;
  maxLoadKg: number;
  /** Ascending. If present, these are the only available loads. */
  loadKgs?: readonly number[];
  /** True for defaults, which give way to a load that the member has lifted or chosen. */
  isAssumed?: boolean;
  /** For a bodyweight exercise: the loads that can be added. Assistance moves by `stepKg`. */
  addedLoad?: LoadLimits;
}

function buildSteppedLimits(stepKg: number, minLoadKg = stepKg): LoadLimits {
  const maxLoadKg = minLoadKg + roundDownToStep(LOAD_KG_RANGE.max - minLoadKg, stepKg);
  return { stepKg, minLoadKg, maxLoadKg };
}

function buildListedLimits(listedKgs: readonly number[], units: UnitSystem): LoadLimits {
  return {
    stepKg: DEFAULT_STEP_KG[units],
    minLoadKg: Math.min(...listedKgs),
    maxLoadKg: Math.max(...listedKgs),
    loadKgs: sortByKey(listedKgs, (kg) => kg),
  };
}

function getDumbbellLimits({ dumbbells, units }: WeightInventory, ownStepKg?: number): LoadLimits {
  if (dumbbells.type === 'rack') return buildSteppedLimits(ownStepKg ?? dumbbells.stepKg);
  if (dumbbells.type === 'adjustable') {
    const { minKg, maxKg, stepKg } = dumbbells;
    return { stepKg, minLoadKg: minKg, maxLoadKg: Math.max(minKg, maxKg) };
  }
  if (dumbbells.loadKgs.length > 0) return buildListedLimits(dumbbells.loadKgs, units);
  return buildSteppedLimits(ownStepKg ?? DEFAULT_STEP_KG[units]);
}

/** `ownStepKg` is the exercise's own step. It does not replace listed or adjustable weights. */
function getEquipmentLimits(
  loadType: LoadType,
  inventory: WeightInventory,
  ownStepKg?: number,
): LoadLimits {
  const { units, barKg, smallestPlateKg, kettlebellKgs } = inventory;
  const defaultStepKg = DEFAULT_STEP_KG[units];
  const ownLimits = ownStepKg === undefined ? undefined : buildSteppedLimits(ownStepKg);
  switch (loadType) {
    case 'none':
      return { stepKg: ownStepKg ?? defaultStepKg, minLoadKg: 0, maxLoadKg: 0 };
    case 'barbell':
      return buildSteppedLimits(ownStepKg ?? 2 * smallestPlateKg, barKg);
    case 'oneDumbbell':
    case 'twoDumbbells':
      return getDumbbellLimits(inventory, ownStepKg);
    case 'kettlebell':
      if (kettlebellKgs.length > 0) return buildListedLimits(kettlebellKgs, units);
      return ownLimits ?? buildListedLimits(DEFAULT_KETTLEBELL_KGS[units], units);
    case 'curlBar':
    case 'cable':
    case 'machine':
      return (
        ownLimits ?? buildSteppedLimits(defaultStepKg, LIGHTEST_STACK_STEP_COUNT * defaultStepKg)
      );
  }
}

function applyMaxLoad(limits: LoadLimits, ownMaxLoadKg: number): LoadLimits {
  const maxLoadKg = Math.max(limits.minLoadKg, ownMaxLoadKg);
  if (!isLighter(maxLoadKg, limits.maxLoadKg)) return limits;
  const lighterKgs = limits.loadKgs?.filter((kg) => isLighter(kg, maxLoadKg));
  return { ...limits, maxLoadKg, loadKgs: lighterKgs && [...lighterKgs, maxLoadKg] };
}

export function findSetting(
  settings: readonly ExerciseSetting[],
  exerciseCode: string,
): ExerciseSetting | undefined {
  return settings.find((setting) => setting.id === exerciseCode);
}

function isOutsideInventory({ loadType }: Exercise): boolean {
  return loadType === 'cable' || loadType === 'machine' || loadType === 'curlBar';
}

/** Without `inventory`, the limits are those of a full gym in `units`. */
export function getLoadLimits(
  exercise: Exercise,
  settings: readonly ExerciseSetting[],
  units: UnitSystem,
  inventory?: WeightInventory,
): LoadLimits {
  const setting = findSetting(settings, exercise.code);
  const ownStepKg = setting?.stepKg ?? undefined;
  const weights = inventory ?? createDefaultInventory(units);
  const limits = getEquipmentLimits(exercise.loadType, weights, ownStepKg);
  const isAssumed = ownStepKg === undefined && (!inventory || isOutsideInventory(exercise));
  const ownMaxLoadKg = setting?.maxLoadKg ?? Infinity;
  if (!exercise.acceptsAddedLoad) return { ...applyMaxLoad(limits, ownMaxLoadKg), isAssumed };

  const addedLoad = ownStepKg ? buildSteppedLimits(ownStepKg) : getDumbbellLimits(weights);
  return { ...limits, isAssumed, addedLoad: applyMaxLoad(addedLoad, ownMaxLoadKg) };
}

export function getTargetRange({ minLoadKg, maxLoadKg }: LoadLimits): NumberRange {
  return { min: minLoadKg, max: maxLoadKg };
}

/** Returns 2 for a pair of dumbbells, whose load is per hand, and otherwise 1. */
export function countWeights(exercise: Exercise): number {
  return exercise.loadType === 'twoDumbbells' ? 2 : 1;
}
