import { expect, test } from 'vitest';
import { INGREDIENTS } from './ingredients/index.ts';
import { formatMeasure, roundToMeasure } from './measures.ts';

test.each([
  ['eggs', 130, 'metric', '3'],
  ['eggs', 10, 'metric', '1'],
  ['banana', 170, 'metric', '1½'],
  ['bread', 80, 'metric', '2 slices'],
  ['rice', 63, 'metric', '65 g'],
  ['chickenBreast', 163, 'metric', '160 g'],
  ['chickenBreast', 163, 'imperial', '5½ oz'],
  ['milk', 212, 'metric', '200 ml'],
  ['milk', 212, 'imperial', '7 fl oz'],
  ['oliveOil', 2, 'metric', '½ tsp'],
  ['oliveOil', 14, 'metric', '1 tbsp'],
  ['oliveOil', 33, 'imperial', '2½ tbsp'],
] as const)('%s at %i g in %s units reads %s', (code, grams, unitSystem, expectedText) => {
  const { measure } = INGREDIENTS[code];

  expect(formatMeasure(roundToMeasure(grams, measure), measure, unitSystem)).toBe(expectedText);
});
