import { sumValues } from '../common/index.ts';
import { MILLILITERS_PER_FLUID_OUNCE, OUNCES_PER_POUND } from './measures.ts';

export type FoodUnit = 'gram' | 'milliliter' | 'ounce';

/** A fraction such as `1 1/2`, or a decimal such as `1.5`, `1,5` or `1,000`. */
const NUMBER_PATTERN = String.raw`(?:\d+ +)?\d+/[1-9]\d*|\d*[.,]?\d+`;
const LEADING_COUNT_PATTERN = new RegExp(`^(${NUMBER_PATTERN}) *[a-z]`);
const TRAILING_COUNT_PATTERN = new RegExp(` x *(${NUMBER_PATTERN})$`);

const NUMBER_WORDS = new Map([
  ['half', '0.5'],
  ['one', '1'],
  ['two', '2'],
  ['three', '3'],
  ['four', '4'],
  ['five', '5'],
  ['six', '6'],
]);

const UNIT_SPELLINGS: { pattern: string; unit: FoodUnit; factor: number }[] = [
  { pattern: 'g|gr|grams?', unit: 'gram', factor: 1 },
  { pattern: 'kg|kilos?', unit: 'gram', factor: 1000 },
  { pattern: 'ml', unit: 'milliliter', factor: 1 },
  { pattern: 'l|litres?|liters?', unit: 'milliliter', factor: 1000 },
  { pattern: 'fl oz', unit: 'milliliter', factor: MILLILITERS_PER_FLUID_OUNCE },
  { pattern: 'oz|ounces?', unit: 'ounce', factor: 1 },
  { pattern: 'lbs?|pounds?', unit: 'ounce', factor: OUNCES_PER_POUND },
];

/** Lowercases `query`, and writes `½` and a leading number word in ASCII digits. */
export function normalizeQueryNumbers(query: string): string {
  return query
    .toLowerCase()
    .replace(/[¼½¾⅓⅔]/g, (symbol) => ` ${symbol.normalize('NFKC').replace('⁄', '/')}`)
    .trim()
    .replace(/^[a-z]+/, (word) => NUMBER_WORDS.get(word) ?? word)
    .replace(/^0\.5 an? /, '0.5 ');
}

/** Parses a match of `NUMBER_PATTERN`. A comma before three digits separates thousands. */
function parseQuantity(text: string): number {
  const decimalText = text.replace(/^([1-9]\d*),(\d{3})$/, '$1$2').replace(',', '.');
  return sumValues(decimalText.split(/ +/), (part) => {
    const [numerator, denominator = '1'] = part.split('/');
    return Number(numerator) / Number(denominator);
  });
}

/** Finds a weight or a volume anywhere in `normalizedQuery`: `150 g rice`, `milk 1 litre`. */
export function findQueryMeasure(
  normalizedQuery: string,
): { quantity: number; unit: FoodUnit } | undefined {
  for (const { pattern, unit, factor } of UNIT_SPELLINGS) {
    const text = new RegExp(`(${NUMBER_PATTERN}) *(?:${pattern})\\b`).exec(normalizedQuery)?.[1];
    if (text !== undefined) return { quantity: parseQuantity(text) * factor, unit };
  }
  return undefined;
}

/** Finds a number of items in `normalizedQuery`: `2 eggs`, `1/2 banana`, `eggs x2`. */
export function findQueryCount(normalizedQuery: string): number | undefined {
  const match =
    LEADING_COUNT_PATTERN.exec(normalizedQuery) ?? TRAILING_COUNT_PATTERN.exec(normalizedQuery);
  return match?.[1] === undefined ? undefined : parseQuantity(match[1]);
}
