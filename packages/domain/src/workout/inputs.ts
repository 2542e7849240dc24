import {
  clampToRange,
  createUnit,
  type DisplayUnit,
  getMassUnit,
  type NumberRange,
  type UnitSystem,
} from '../common/index.ts';
import type { Exercise } from '../exercises/index.ts';
import { LONG_DURATION_SECONDS } from '../loads/format.ts';
import { REP_STEPS } from '../loads/next-reps.ts';
import { removeFloatError } from '../loads/steps.ts';
import { LOAD_KG_RANGE, REPS_RANGE, SECONDS_RANGE } from './schema.ts';

const MINUTE: DisplayUnit = { symbol: 'min', metricFactor: 60, decimalCount: 2 };

/** The rules of a number field that has plus and minus buttons. */
export interface StepperRules {
  label: string;
  unit: DisplayUnit;
  range: NumberRange;
  step: number;
}

/** Returns the unit of a load field. Two decimals show a 1.25 kg plate exactly. */
export function getLoadUnit(units: UnitSystem): DisplayUnit {
  return { ...getMassUnit(units), decimalCount: 2 };
}

export function getLoadRules(stepKg: number, units: UnitSystem): StepperRules {
  return { label: 'Load', unit: getLoadUnit(units), range: LOAD_KG_RANGE, step: stepKg };
}

export function getRepsRules({ measure, targetRange }: Exercise): StepperRules {
  const rules = { unit: createUnit(measure), step: REP_STEPS[measure] };
  if (measure === 'reps') return { ...rules, label: 'Reps', range: REPS_RANGE };

  const timeRules = { ...rules, label: 'Time', range: SECONDS_RANGE };
  const isLong = (targetRange?.min ?? 0) >= LONG_DURATION_SECONDS;
  return isLong ? { ...timeRules, unit: MINUTE, step: MINUTE.metricFactor } : timeRules;
}

/** Moves `value` by one step. A blank or invalid value counts as 0. */
export function stepValue(value: number | null, direction: 1 | -1, rules: StepperRules): number {
  return clampToRange(removeFloatError((value || 0) + direction * rules.step), rules.range);
}
