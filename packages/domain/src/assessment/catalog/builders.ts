import {
  CENTIMETER,
  createUnit,
  INCH,
  KILOGRAM,
  type NumberRange,
  POUND,
  sumValues,
} from '../../common/index.ts';
import { BODY_WEIGHT_KG_RANGE } from '../../profile/index.ts';
import type {
  FitnessTest,
  NumberTestInput,
  TestInputKey,
  TestMeasurements,
  TestProtocol,
  TimerPhase,
} from '../fitness-test.ts';

type DisplayUnits = FitnessTest['displayUnits'];
type Quantity = Pick<FitnessTest, 'plausibleRange' | 'displayUnits'>;
type CountQuantity = Quantity &
  Pick<FitnessTest, 'singularSymbol' | 'scaleLabels' | 'higherIsBetter' | 'isPerformanceTest'>;
export type Entry = Pick<TestProtocol, 'inputs' | 'deriveValue'>;

/** One wording, so that a check-up lists the chair once. */
export const CHAIR = 'an armless dining chair';

export const LENGTH_UNITS: DisplayUnits = { metric: CENTIMETER, imperial: INCH };
export const MASS_UNITS: DisplayUnits = { metric: KILOGRAM, imperial: POUND };

export function buildFixedUnits(symbol: string, decimalCount = 0): DisplayUnits {
  const unit = createUnit(symbol, decimalCount);
  return { metric: unit, imperial: unit };
}

export function buildNumberInput(
  key: TestInputKey,
  label: string,
  range: NumberRange,
  displayUnits: DisplayUnits,
): NumberTestInput {
  return { type: 'number', key, label, range, displayUnits };
}

export const WEIGHT_INPUT = buildNumberInput(
  'weightKg',
  'Weight',
  BODY_WEIGHT_KG_RANGE,
  MASS_UNITS,
);

export function getMeasurement(measurements: TestMeasurements, key: TestInputKey): number {
  const value = measurements[key];
  if (value === undefined) throw new TypeError(`measurements.${key} is required`);
  return value;
}

export function getDurationMin(measurements: TestMeasurements): number {
  return getMeasurement(measurements, 'minutes') + (measurements.seconds ?? 0) / 60;
}

export function computeMeanMeasurement(measurements: TestMeasurements): number {
  const values = Object.values(measurements);
  return sumValues(values, (value) => value) / values.length;
}

/** The fields shared by tests whose value is a number of repetitions of `noun`. */
export function buildCountQuantity(noun: string, maxCount: number): CountQuantity {
  return {
    displayUnits: buildFixedUnits(`${noun}s`),
    singularSymbol: noun,
    scaleLabels: { low: 'Fewer', high: 'More' },
    higherIsBetter: true,
    plausibleRange: { min: 0, max: maxCount, isInteger: true },
    isPerformanceTest: true,
  };
}

export function buildCountEntry({ plausibleRange, displayUnits }: Quantity): Entry {
  return {
    inputs: [buildNumberInput('count', 'Your count', plausibleRange, displayUnits)],
    deriveValue: (measurements) => getMeasurement(measurements, 'count'),
  };
}

/** An input for the left and the right `limb`. The value is their mean. */
export function buildBilateralEntry(
  limb: string,
  { plausibleRange, displayUnits }: Quantity,
): Entry {
  return {
    inputs: [
      buildNumberInput('left', `Left ${limb}`, plausibleRange, displayUnits),
      buildNumberInput('right', `Right ${limb}`, plausibleRange, displayUnits),
    ],
    deriveValue: computeMeanMeasurement,
  };
}

/** Inputs for three attempts, of which only the first is required. */
export function buildAttemptInputs({ plausibleRange, displayUnits }: Quantity): Entry['inputs'] {
  return [
    buildNumberInput('attempt1', 'Try 1', plausibleRange, displayUnits),
    { ...buildNumberInput('attempt2', 'Try 2', plausibleRange, displayUnits), isOptional: true },
    { ...buildNumberInput('attempt3', 'Try 3', plausibleRange, displayUnits), isOptional: true },
  ];
}

export function buildCountdown(instruction: string, durationSeconds: number): TimerPhase {
  return { type: 'countdown', instruction, leadInInstruction: 'Get ready', durationSeconds };
}

export function buildPulseCount(durationSeconds: number): TimerPhase {
  return {
    ...buildCountdown('Count the beats', durationSeconds),
    leadInInstruction: 'Find your pulse',
  };
}

export function buildBeatInput(durationSeconds: number, min: number, max: number): NumberTestInput {
  const label = `Beats in ${durationSeconds} s`;
  const range = { min, max, isInteger: true };
  return buildNumberInput('beatCount', label, range, buildFixedUnits('beats'));
}
