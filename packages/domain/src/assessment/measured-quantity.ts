// A derived raw value, such as a VO2max, means less to a member than the distance, time, load or
// girth that they measured. This module converts between the two.
import { formatQuantity, roundToDecimals, type UnitSystem } from '../common/index.ts';
import { getDurationMin } from './catalog/builders.ts';
import { getTestProtocol } from './catalog/index.ts';
import type { NumberTestInput, ScaleLabels } from './fitness-test.ts';
import type { AssessmentResult } from './schema.ts';
import { findFirstMultiple, getDisplayStep } from './step-search.ts';

/** A result does not store the height. It only scales a raw value, so any one gives the same ratio. */
const REFERENCE_HEIGHT_CM = 170;

export interface MeasuredQuantity {
  result: AssessmentResult;
  input: NumberTestInput;
  /** In the metric unit of `input`. A duration includes its seconds. */
  value: number;
  labels: ScaleLabels;
  isDuration: boolean;
  /** False if the raw value also depends on another measurement, such as a pulse. */
  isOnlyMeasurement: boolean;
}

/** Returns `null` if the raw value of `result` is what was measured. */
export function findMeasuredQuantity(result: AssessmentResult): MeasuredQuantity | null {
  const { inputs, measurementLabels: labels } = getTestProtocol(result.testCode, result.variant);
  const [input, ...otherInputs] = inputs;
  const measurement = result.measurements[input.key];
  if (!labels || measurement === undefined) return null;

  const isDuration = input.key === 'minutes';
  const value = isDuration ? getDurationMin(result.measurements) : measurement;
  const isOnlyMeasurement = otherInputs.every(({ key }) => key === 'seconds');
  return { result, input, value, labels, isDuration, isOnlyMeasurement };
}

/** Returns the raw value for `value` of the quantity, with the other measurements unchanged. */
function deriveRawValue({ result, input }: MeasuredQuantity, value: number): number {
  const { deriveValue } = getTestProtocol(result.testCode, result.variant);
  const subject = { sex: result.sex, age: result.age, heightCm: REFERENCE_HEIGHT_CM };
  const measurements = { ...result.measurements, seconds: 0, [input.key]: value };
  return (
    (result.rawValue * deriveValue(measurements, subject)) /
    deriveValue(result.measurements, subject)
  );
}

/** Returns the nearest displayable value of `quantity` that reaches `rawValue`, if there is one. */
export function findMeasuredValue(
  quantity: MeasuredQuantity,
  rawValue: number,
  unitSystem: UnitSystem,
): number | null {
  const { result, input, value: start, isDuration } = quantity;
  const direction = rawValue < result.rawValue ? -1 : 1;
  // A duration is the only quantity for which less gives a higher raw value.
  const step = direction * (isDuration ? -1 / 60 : getDisplayStep(input.displayUnits[unitSystem]));
  const end = step > 0 ? input.range.max : input.range.min;
  return findFirstMultiple(
    { start, end, step },
    (value) => direction * roundToDecimals(deriveRawValue(quantity, value) - rawValue, 6) >= 0,
  );
}

/** Formats `25 s`, `2 min`, `1 min 25 s`. */
function formatDuration(durationMin: number): string {
  const totalSeconds = Math.round(durationMin * 60);
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  if (minutes === 0) return `${seconds} s`;
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}

export function formatMeasuredAmount(
  { input, isDuration }: MeasuredQuantity,
  amount: number,
  unitSystem: UnitSystem,
): string {
  return isDuration
    ? formatDuration(amount)
    : formatQuantity(amount, input.displayUnits[unitSystem]);
}

/** Formats the difference from `quantity` to `value`: `320 m further`, `25 s faster`. */
export function formatMeasuredDifference(
  quantity: MeasuredQuantity,
  value: number,
  unitSystem: UnitSystem,
): string {
  const amount = formatMeasuredAmount(quantity, Math.abs(value - quantity.value), unitSystem);
  const comparative = value < quantity.value ? quantity.labels.low : quantity.labels.high;
  return `${amount} ${comparative.toLowerCase()}`;
}
