import { createUnit, parseNumberInput, POUND } from '../../common/index.ts';

export const KILOMETER_M = 1000;
export const MILE_M = 1609.344;

export type Quantity = 'weight' | 'reps' | 'seconds' | 'distance';

/** Each pattern matches the end of a header or a cell, and gives the factor to the stored unit. */
const UNIT_FACTORS: Record<Quantity, [RegExp, number][]> = {
  weight: [
    [/\b(kg|kilo(gram)?)s?$/i, 1],
    [/\b(lb|pound)s?$/i, POUND.metricFactor],
  ],
  reps: [[/\breps?$/i, 1]],
  seconds: [
    [/\b(s|secs?|seconds?)$/i, 1],
    [/\bmin(ute)?s?$/i, 60],
  ],
  distance: [
    [/\bkm$/i, KILOMETER_M],
    [/\bmi(les?|\.)?$/i, MILE_M],
    [/\bm([eè]t\w+)?$/i, 1],
  ],
};

export function findUnitFactor(text: string, quantity: Quantity): number | undefined {
  if (text === '') return undefined;
  return UNIT_FACTORS[quantity].find(([pattern]) => pattern.test(text))?.[1];
}

/** Splits a cell such as `80 kg`. Without a unit of `quantity`, `numeral` is all of `text`. */
export function splitUnit(text: string, quantity: Quantity): { numeral: string; factor?: number } {
  const [, numeral = '', unit = ''] = /^([\d.,]+)\s*(\p{L}+)\.?$/u.exec(text) ?? [];
  const factor = findUnitFactor(unit, quantity);
  return factor === undefined ? { numeral: text } : { numeral, factor };
}

/** An empty cell is 0. A separator groups thousands only if the result is at most `max`. */
export function parseCellNumber(text: string, max: number): number {
  if (/^\d*(\.\d\d?|[.\d]*e[+-]?\d+)?$/i.test(text)) return Number(text);
  return parseNumberInput(text, { min: 0, max }, createUnit('')) ?? 0;
}
