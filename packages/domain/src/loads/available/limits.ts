import {
  clampToRange,
  getMassUnit,
  type NumberRange,
  POUND,
  toMetricValue,
  type UnitSystem,
} from '../../common/index.ts';
import { type Exercise, hasLoad, type LoadType } from '../../exercises/index.ts';
import {
  type ExerciseSetting,
  LOAD_KG_RANGE,
  removeFloatError,
  roundToStep,
} from '../../training-records/index.ts';

export const DEFAULT_STEP_KG = { metric: 2.5, imperial: toMetricValue(5, POUND) };
export const BAR_KG = { metric: 20, imperial: toMetricValue(45, POUND) };

const MAX_STEP_KG = 25;
const LIGHTEST_KETTLEBELL_OR_STACK_KG = 5;

export interface LoadLimits {
  stepKg: number;
  minLoadKg: number;
  maxLoadKg: number;
}

function getMinLoadKg(loadType: LoadType, stepKg: number, units: UnitSystem): number {
  if (loadType === 'barbell') return BAR_KG[units];
  if (loadType === 'oneDumbbell' || loadType === 'twoDumbbells') return stepKg;
  return Math.max(stepKg, roundToStep(LIGHTEST_KETTLEBELL_OR_STACK_KG, stepKg));
}

export function findSetting(
  settings: readonly ExerciseSetting[],
  exerciseCode: string,
): ExerciseSetting | undefined {
  return settings.find((setting) => setting.id === exerciseCode);
}

export function getLoadLimits(
  exercise: Exercise,
  settings: readonly ExerciseSetting[],
  units: UnitSystem,
): LoadLimits {
  const setting = findSetting(settings, exercise.code);
  const stepKg = setting?.stepKg ?? DEFAULT_STEP_KG[units];
  if (!hasLoad(exercise)) return { stepKg, minLoadKg: 0, maxLoadKg: 0 };

  const minLoadKg = getMinLoadKg(exercise.loadType, stepKg, units);
  const maxLoadKg = Math.max(minLoadKg, setting?.maxLoadKg ?? LOAD_KG_RANGE.max);
  return { stepKg, minLoadKg, maxLoadKg };
}

/** Returns the steps that the user can set for an exercise. */
export function getStepRange(units: UnitSystem): NumberRange {
  return { min: DEFAULT_STEP_KG[units], max: MAX_STEP_KG };
}

export function getTargetRange({ minLoadKg, maxLoadKg }: LoadLimits): NumberRange {
  return { min: minLoadKg, max: maxLoadKg };
}

export function clampLoad(loadKg: number, limits: LoadLimits): number {
  return clampToRange(loadKg, getTargetRange(limits));
}

/** Rounds a load from the other unit system to the nearest step: 60 kg becomes 130 lb. */
export function alignLoadToUnits(loadKg: number, stepKg: number, units: UnitSystem): number {
  const hundredths = removeFloatError((loadKg / getMassUnit(units).metricFactor) * 100);
  return Number.isInteger(hundredths) ? loadKg : roundToStep(loadKg, stepKg);
}

/** Returns 2 for a pair of dumbbells, whose load is per hand, and otherwise 1. */
export function countWeights(exercise: Exercise): number {
  return exercise.loadType === 'twoDumbbells' ? 2 : 1;
}
