import { roundWellnessYears } from './wellness-age.ts';

const MIN_DISPLAYED_AGE = 18;

interface WellnessAgeText {
  figure: string;
  /** ` or younger`, or empty. */
  suffix: string;
}

export interface WellnessDifference {
  direction: 'younger' | 'older' | 'same';
  /** `6.0 years younger`. */
  text: string;
}

/** Returns `wellnessAge` to one decimal, and no less than 18. */
export function toDisplayedWellnessAge(wellnessAge: number): number {
  return Math.max(roundWellnessYears(wellnessAge), MIN_DISPLAYED_AGE);
}

export function splitWellnessAge(wellnessAge: number): WellnessAgeText {
  if (wellnessAge < MIN_DISPLAYED_AGE) {
    return { figure: String(MIN_DISPLAYED_AGE), suffix: ' or younger' };
  }
  return { figure: roundWellnessYears(wellnessAge).toFixed(1), suffix: '' };
}

/** Formats `34.0` or `18 or younger`. */
export function formatWellnessAge(wellnessAge: number): string {
  const { figure, suffix } = splitWellnessAge(wellnessAge);
  return figure + suffix;
}

/** Formats the absolute value of `years`: `1.0 year`, `6.0 years`. */
export function formatWellnessYears(years: number): string {
  const numeral = Math.abs(roundWellnessYears(years)).toFixed(1);
  return `${numeral} ${numeral === '1.0' ? 'year' : 'years'}`;
}

export function getWellnessDirection(years: number): WellnessDifference['direction'] {
  if (years === 0) return 'same';
  return years < 0 ? 'younger' : 'older';
}

/** Compares `wellnessAge` with `referenceAge`. The amount is omitted if either is under 18. */
export function describeWellnessDifference(
  wellnessAge: number,
  referenceAge: number,
): WellnessDifference {
  const years = roundWellnessYears(wellnessAge) - roundWellnessYears(referenceAge);
  const direction = getWellnessDirection(years);
  if (direction === 'same') return { direction, text: 'The same' };
  if (Math.min(wellnessAge, referenceAge) < MIN_DISPLAYED_AGE) {
    return { direction, text: years < 0 ? 'Younger' : 'Older' };
  }
  return { direction, text: `${formatWellnessYears(years)} ${direction}` };
}

export interface WellnessProgress extends WellnessDifference {
  /** What the difference is from: `than your age`, `than on 12 November`. */
  detail: string;
}

/** `referenceName` completes `than` or `as`: `your age`, `on 12 November`. */
export function describeWellnessComparison(
  wellnessAge: number,
  referenceAge: number,
  referenceName: string,
): WellnessProgress {
  const difference = describeWellnessDifference(wellnessAge, referenceAge);
  return {
    ...difference,
    detail: `${difference.direction === 'same' ? 'as' : 'than'} ${referenceName}`,
  };
}
