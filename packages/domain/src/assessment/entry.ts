import { listKeys, roundToDecimals, type UnitSystem, validateNumber } from '../common/index.ts';
import { isPlausibleTestValue } from './catalog/index.ts';
import type {
  FitnessTest,
  TestInput,
  TestInputKey,
  TestMeasurements,
  TestProtocol,
  TestSubject,
  TestVariant,
} from './fitness-test.ts';
import { formatTestValue } from './format.ts';

/** Removes floating-point error, which could put a value such as 0.4 on the wrong side of a guard. */
const RAW_VALUE_DECIMAL_COUNT = 10;

/** The form's values: `null` for a blank field, `NaN` for text that is not a number. */
export type TestEntry = Partial<Record<TestInputKey, number | null>>;
type EntryErrors = Partial<Record<TestInputKey, string>>;

export interface TestEntryContext {
  test: FitnessTest;
  protocol: TestProtocol;
  subject: TestSubject;
  unitSystem: UnitSystem;
}

export interface TestOutcome {
  rawValue: number;
  variant: TestVariant | null;
  measurements: TestMeasurements;
  cameraVerified: boolean;
  isFromScan?: boolean;
}

/** `outcome` is `null` exactly when `errors` is not empty. */
interface EntryEvaluation {
  outcome: TestOutcome | null;
  errors: EntryErrors;
}

export function removeBlankInputs(entry: TestEntry): TestMeasurements {
  const measurements: TestMeasurements = {};
  for (const key of listKeys(entry)) {
    const value = entry[key];
    if (typeof value === 'number' && !Number.isNaN(value)) measurements[key] = value;
  }
  return measurements;
}

/** Returns the initial form values: the inputs of `protocol`, blank unless in `knownValues`. */
export function buildTestEntry(protocol: TestProtocol, knownValues: TestEntry): TestEntry {
  return Object.fromEntries(protocol.inputs.map(({ key }) => [key, knownValues[key] ?? null]));
}

function validateInput(
  input: TestInput,
  entry: TestEntry,
  unitSystem: UnitSystem,
): string | undefined {
  const value = entry[input.key] ?? null;
  if (input.type === 'sign') {
    const isRequired = (entry[input.magnitudeKey] ?? 0) > 0;
    return isRequired && value === null ? 'Choose one' : undefined;
  }
  if (value === null && input.isOptional) return undefined;
  return validateNumber(value, input.range, input.displayUnits[unitSystem]);
}

function validateInputs(entry: TestEntry, { protocol, unitSystem }: TestEntryContext): EntryErrors {
  const { inputs, hasAlternativeInputs } = protocol;
  const usedInputs = inputs.filter(
    ({ key }) => !hasAlternativeInputs || typeof entry[key] === 'number',
  );
  if (hasAlternativeInputs && usedInputs.length !== 1) {
    return { [inputs[0].key]: 'Fill in just one of these' };
  }
  const errors: EntryErrors = {};
  for (const input of usedInputs) {
    const error = validateInput(input, entry, unitSystem);
    if (error !== undefined) errors[input.key] = error;
  }
  return errors;
}

function describeImplausibleValue(
  { test, unitSystem }: TestEntryContext,
  rawValue: number,
): string {
  const { min, max } = test.plausibleRange;
  const [actual, lowest, highest] = [rawValue, min, max].map((value) =>
    formatTestValue(test.code, value, unitSystem),
  );
  return `That works out at ${actual}. We accept ${lowest} to ${highest}.`;
}

/** Validates `entry` and derives the test's raw value from it. */
export function evaluateTestEntry(entry: TestEntry, context: TestEntryContext): EntryEvaluation {
  const { test, protocol, subject } = context;
  const errors = validateInputs(entry, context);
  if (listKeys(errors).length > 0) return { outcome: null, errors };

  const measurements = removeBlankInputs(entry);
  const derivedValue = protocol.deriveValue(measurements, subject);
  const rawValue = roundToDecimals(derivedValue, RAW_VALUE_DECIMAL_COUNT);
  if (!isPlausibleTestValue(test.code, rawValue)) {
    errors[protocol.inputs[0].key] = describeImplausibleValue(context, rawValue);
    return { outcome: null, errors };
  }
  const outcome = { rawValue, variant: protocol.variant, measurements, cameraVerified: false };
  return { outcome, errors };
}
