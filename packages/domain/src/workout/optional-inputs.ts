import type { UnitSystem } from '../common/index.ts';
import { type Exercise, hasLoad } from '../exercises/index.ts';
import type { LoadLimits } from '../loads/index.ts';
import { DISTANCE_M_RANGE, getDistanceUnit, LOAD_KG_RANGE } from '../training-records/index.ts';
import type { DraftValues } from './draft-set.ts';
import { getLoadUnit, type InputPurpose, type StepperRules } from './inputs.ts';

const OPTIONAL_FIELDS = ['kg', 'assistanceKg', 'distanceM'] as const;

/** A field of an exercise without a load, which is hidden until the member uses it. */
export type OptionalField = (typeof OPTIONAL_FIELDS)[number];

export function listOptionalFields(exercise: Exercise, purpose: InputPurpose): OptionalField[] {
  const isAccepted = {
    kg: exercise.acceptsAddedLoad,
    assistanceKg: exercise.acceptsAssistance,
    distanceM: exercise.hasDistance && purpose === 'set',
  };
  return OPTIONAL_FIELDS.filter((field) => isAccepted[field]);
}

/** Returns the optional field that has a value, even if `exercise` does not offer it. */
export function findUsedField(exercise: Exercise, values: DraftValues): OptionalField | undefined {
  return hasLoad(exercise) ? undefined : OPTIONAL_FIELDS.find((field) => values[field] !== 0);
}

export function getOptionalFieldRules(
  field: OptionalField,
  { stepKg, addedLoad }: LoadLimits,
  units: UnitSystem,
): StepperRules {
  if (field === 'distanceM') {
    const unit = getDistanceUnit(units);
    const step = unit.metricFactor / 10;
    return { label: 'Distance', caption: unit.symbol, unit, range: DISTANCE_M_RANGE, step };
  }
  const unit = getLoadUnit(units);
  const rules = { unit, range: LOAD_KG_RANGE, step: stepKg };
  return field === 'kg'
    ? { ...rules, label: 'Added weight', caption: `${unit.symbol} added`, limits: addedLoad }
    : { ...rules, label: 'Assistance', caption: `${unit.symbol} assist` };
}
