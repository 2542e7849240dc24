import {
  clampToRange,
  createUnit,
  type DisplayUnit,
  getMassUnit,
  type NumberRange,
  type UnitSystem,
} from '../common/index.ts';
import type { Exercise } from '../exercises/index.ts';
import {
  findHeavierLoad,
  findLighterLoad,
  getTargetRange,
  isAvailableLoad,
  type LoadLimits,
  REP_STEPS,
} from '../loads/index.ts';
import { isSteadyCardio } from '../planning/index.ts';
import {
  formatLoad,
  formatLoadValue,
  LOAD_KG_RANGE,
  removeFloatError,
  REPS_RANGE,
  SECONDS_RANGE,
} from '../training-records/index.ts';

const MEASURE_RULES = {
  reps: { label: 'Reps', unit: createUnit('reps'), range: REPS_RANGE, step: REP_STEPS.reps },
  seconds: {
    label: 'Time',
    unit: createUnit('seconds'),
    range: SECONDS_RANGE,
    step: REP_STEPS.seconds,
  },
};
const MINUTE: DisplayUnit = { symbol: 'min', metricFactor: 60, decimalCount: 2 };
const MINUTES_RULES = { ...MEASURE_RULES.seconds, unit: MINUTE, step: MINUTE.metricFactor };

export type InputPurpose = 'set' | 'target';

/** The rules of a number field that has plus and minus buttons. */
export interface StepperRules {
  label: string;
  /** The text below the value. */
  caption: string;
  unit: DisplayUnit;
  range: NumberRange;
  step: number;
  /** For a load: the buttons move between these loads, and by `step` outside them. */
  limits?: LoadLimits;
}

/** Returns the unit of a load field. Two decimals show a 1.25 kg plate exactly. */
export function getLoadUnit(units: UnitSystem): DisplayUnit {
  return { ...getMassUnit(units), decimalCount: 2 };
}

/** A logged set can have any load. A target stays within `limits`. */
export function getLoadRules(
  exercise: Exercise,
  purpose: InputPurpose,
  limits: LoadLimits,
  units: UnitSystem,
): StepperRules {
  const unit = getLoadUnit(units);
  return {
    label: 'Load',
    caption: exercise.loadType === 'twoDumbbells' ? `${unit.symbol} each` : unit.symbol,
    unit,
    range: purpose === 'set' ? LOAD_KG_RANGE : getTargetRange(limits),
    step: limits.stepKg,
    limits,
  };
}

/** A logged set can have 0 reps. A target cannot. */
export function getRepsRules(exercise: Exercise, purpose: InputPurpose): StepperRules {
  const { label, range, unit, step } = isSteadyCardio(exercise)
    ? MINUTES_RULES
    : MEASURE_RULES[exercise.measure];
  return {
    label,
    caption: unit.symbol,
    unit,
    range: purpose === 'set' ? range : { ...range, min: step },
    step,
  };
}

/** Moves `value` by one step. A blank or invalid value counts as 0. */
export function stepValue(value: number | null, direction: 1 | -1, rules: StepperRules): number {
  const startValue = value || 0;
  const findLoad = direction === 1 ? findHeavierLoad : findLighterLoad;
  const availableKg = rules.limits && findLoad(startValue, rules.limits);
  return clampToRange(
    availableKg ?? removeFloatError(startValue + direction * rules.step),
    rules.range,
  );
}

/** Returns the inline message for a target between two loads of the member's weights. */
export function validateTargetLoad(
  loadKg: number,
  limits: LoadLimits,
  units: UnitSystem,
): string | undefined {
  if (limits.isAssumed || isAvailableLoad(loadKg, limits)) return undefined;
  const lighterKg = findLighterLoad(loadKg, limits) ?? limits.minLoadKg;
  const heavierKg = findHeavierLoad(loadKg, limits) ?? limits.maxLoadKg;
  return `Your weights make ${formatLoadValue(lighterKg, units)} or ${formatLoad(heavierKg, units)}`;
}
