import { formatNumber, toDisplayValue, type UnitSystem } from '../common/index.ts';
import { getFitnessTest } from './catalog/index.ts';
import { formatUnknownCode } from './catalog/unknown-test.ts';
import {
  TEST_VARIANT_LABELS,
  TEST_VARIANTS,
  type TestCode,
  type TestVariant,
} from './fitness-test.ts';

/** Formats a raw value without its unit: `22`, `−3.5`. */
export function formatTestNumber(
  testCode: TestCode,
  rawValue: number,
  unitSystem: UnitSystem,
): string {
  const unit = getFitnessTest(testCode).displayUnits[unitSystem];
  return formatNumber(toDisplayValue(rawValue, unit), unit.decimalCount).replace('-', '−');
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
