import { formatNumber } from './format.ts';
import { type DisplayUnit, toMetricValue } from './units.ts';

/** The accepted values of a quantity, in metric units. Both bounds are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
  isInteger?: boolean;
}

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,' ]\d{3}$/;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

export function clampToRange(value: number, range: NumberRange): number {
  return Math.min(range.max, Math.max(range.min, value));
}

/** Maps the digits, decimal separator and minus signs of localized keypads to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.')
    .replace(/[\u2212\u2013]/, '-');
}

/**
 * Parses `text`, typed in `unit`, to a metric value. Returns `null` for blank text and `NaN` for
 * text that is not a number. In `1,200` the separator groups thousands if that value is within
 * `range.max`; in all other cases a comma or a dot is the decimal separator.
 */
export function parseNumberInput(
  text: string,
  range: NumberRange,
  unit: DisplayUnit,
): number | null {
  let numeral = normalizeDigits(text).trim().toLowerCase();
  if (numeral === '') return null;

  const suffix = unit.symbol.toLowerCase();
  if (numeral.endsWith(suffix)) numeral = numeral.slice(0, numeral.length - suffix.length).trim();

  if (THOUSANDS_PATTERN.test(numeral)) {
    const groupedValue = toMetricValue(Number(numeral.replace(/\D/, '')), unit);
    if (groupedValue <= range.max) return groupedValue;
  }
  if (!DECIMAL_PATTERN.test(numeral)) return Number.NaN;
  return toMetricValue(Number(numeral.replace(',', '.')), unit);
}

/** Returns the inline message for a `value` outside `range`, or `undefined` for a valid one. */
export function validateNumber(
  value: number | null,
  range: NumberRange,
  unit: DisplayUnit,
): string | undefined {
  const isInRange = value !== null && value >= range.min && value <= range.max;
  if (isInRange) {
    return range.isInteger && !Number.isInteger(value) ? 'Enter a whole number' : undefined;
  }
  // Rounding towards the middle of the range makes both displayed bounds valid inputs.
  const scale = unit.metricFactor === 1 || unit.decimalCount > 1 ? 100 : 1;
  const min = Math.ceil((range.min / unit.metricFactor) * scale) / scale;
  const max = Math.floor((range.max / unit.metricFactor) * scale) / scale;
  return `Enter ${formatNumber(min, 2)} to ${formatNumber(max, 2)} ${unit.symbol}`.trim();
}
