import { formatNumber, roundToDecimals, toDisplayValue, type UnitSystem } from '../common/index.ts';
import { findFitnessTest, getFitnessTest } from './catalog/index.ts';
import { formatUnknownCode } from './catalog/unknown-test.ts';
import {
  TEST_VARIANT_LABELS,
  TEST_VARIANTS,
  type TestCode,
  type TestVariant,
} from './fitness-test.ts';
import type { AssessmentResult } from './schema.ts';
import { listBandLimits } from './scoring-limits.ts';

/** Rounds to the display unit, but never up into the next band: a BMI of 24.98 gives 24.9. */
export function toDisplayedTestValue(
  testCode: TestCode,
  rawValue: number,
  unitSystem: UnitSystem,
): number {
  const unit = getFitnessTest(testCode).displayUnits[unitSystem];
  const value = toDisplayValue(rawValue, unit);
  const isRoundedIntoBand = rawValue < value && listBandLimits(testCode).includes(value);
  if (!isRoundedIntoBand) return value;
  return roundToDecimals(value - 10 ** -unit.decimalCount, unit.decimalCount);
}

/** Formats a raw value without its unit: `22`, `−3.5`. */
export function formatTestNumber(
  testCode: TestCode,
  rawValue: number,
  unitSystem: UnitSystem,
): string {
  const { decimalCount } = getFitnessTest(testCode).displayUnits[unitSystem];
  const value = toDisplayedTestValue(testCode, rawValue, unitSystem);
  return formatNumber(value, decimalCount).replace('-', '−');
}

/** Formats `rawAmount` with its unit: `1 push-up`, `3.5 cm`. */
export function formatTestAmount(
  testCode: TestCode,
  rawAmount: number,
  unitSystem: UnitSystem,
): string {
  const { displayUnits, singularSymbol } = getFitnessTest(testCode);
  const { symbol } = displayUnits[unitSystem];
  const numeral = formatTestNumber(testCode, rawAmount, unitSystem);
  return `${numeral} ${numeral === '1' ? (singularSymbol ?? symbol) : symbol}`.trimEnd();
}

/** Formats a raw value: `22 push-ups`, `62 bpm`, `3.5 cm short`. */
export function formatTestValue(
  testCode: TestCode,
  rawValue: number,
  unitSystem: UnitSystem,
): string {
  const { signSuffixes } = getFitnessTest(testCode);
  if (!signSuffixes || rawValue === 0) return formatTestAmount(testCode, rawValue, unitSystem);
  const amount = formatTestAmount(testCode, Math.abs(rawValue), unitSystem);
  return `${amount} ${rawValue < 0 ? signSuffixes.negative : signSuffixes.positive}`;
}

/** Formats `Sit and reach`, or `Push-ups, on knees` for a variant. */
export function formatTestName(testCode: TestCode, variant: TestVariant | null): string {
  const { name } = getFitnessTest(testCode);
  if (variant === null) return name;
  const label = TEST_VARIANTS.includes(variant)
    ? TEST_VARIANT_LABELS[variant]
    : formatUnknownCode(variant);
  return `${name}, ${label.toLowerCase()}`;
}

/** Formats a signed difference of raw values: `7 more push-ups`, `3 bpm slower`. */
export function formatTestDifference(
  testCode: TestCode,
  rawDifference: number,
  unitSystem: UnitSystem,
): string {
  const { plausibleRange, scaleLabels } = getFitnessTest(testCode);
  const amount = formatTestAmount(testCode, Math.abs(rawDifference), unitSystem);
  const comparative = (rawDifference < 0 ? scaleLabels.low : scaleLabels.high).toLowerCase();
  return plausibleRange.isInteger
    ? amount.replace(' ', ` ${comparative} `)
    : `${amount} ${comparative}`;
}

/** Like `formatTestValue`. A test that is not in the catalogue gets the unit stored in `result`. */
export function formatResultValue(
  { testCode, rawValue, unit }: AssessmentResult,
  unitSystem: UnitSystem,
): string {
  const value = formatTestValue(testCode, rawValue, unitSystem);
  return findFitnessTest(testCode) ? value : `${value} ${unit}`;
}
