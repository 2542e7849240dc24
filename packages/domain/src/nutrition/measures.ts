import { formatCount, formatNumber, POUND, type UnitSystem } from '../common/index.ts';
import type { Measure } from './ingredients/ingredient.ts';

export const OUNCES_PER_POUND = 16;
export const GRAMS_PER_OUNCE = (POUND.metricFactor * 1000) / OUNCES_PER_POUND;
export const MILLILITERS_PER_FLUID_OUNCE = 29.57;
const TEASPOONS_PER_TABLESPOON = 3;
const QUARTER_SYMBOLS = ['', '¼', '½', '¾'];

/** The result is at least `step`, so that no amount rounds to zero. */
function roundToPositiveMultiple(value: number, step: number): number {
  return Math.max(1, Math.round(value / step)) * step;
}

/** Half teaspoons up to one, whole teaspoons up to six, then half tablespoons. */
function getTeaspoonStep(teaspoonCount: number): number {
  if (teaspoonCount < 1) return 0.5;
  return teaspoonCount < 6 ? 1 : TEASPOONS_PER_TABLESPOON / 2;
}

/** Rounds `grams` to an amount that a cook can measure, such as whole eggs or 10 g of rice. */
export function roundToMeasure(grams: number, measure: Measure): number {
  switch (measure.type) {
    case 'weight':
      return roundToPositiveMultiple(grams, grams < 100 ? 5 : 10);
    case 'volume':
      return roundToPositiveMultiple(grams, 25);
    case 'spoon':
      return roundToPositiveMultiple(
        grams,
        measure.unitGrams * getTeaspoonStep(grams / measure.unitGrams),
      );
    case 'count':
      return roundToPositiveMultiple(grams, measure.unitGrams * measure.step);
  }
}

/** Formats `value` to the nearest `step`, which is a multiple of a quarter: `½`, `2`, `1¾`. */
function formatFraction(value: number, step: number): string {
  const quarterCount = roundToPositiveMultiple(value, step) * 4;
  const wholeCount = Math.floor(quarterCount / 4);
  return `${wholeCount === 0 ? '' : wholeCount}${QUARTER_SYMBOLS[quarterCount % 4]}`;
}

function formatSpoons(teaspoonCount: number): string {
  const tablespoonCount = teaspoonCount / TEASPOONS_PER_TABLESPOON;
  if (tablespoonCount === 1 || tablespoonCount >= 2) {
    return `${formatFraction(tablespoonCount, 0.5)} tbsp`;
  }
  return `${formatFraction(teaspoonCount, 0.5)} tsp`;
}

/** Formats `grams`, a result of `roundToMeasure`: `150 g`, `5½ oz`, `1 tbsp`, `2 slices`. */
export function formatMeasure(grams: number, measure: Measure, unitSystem: UnitSystem): string {
  switch (measure.type) {
    case 'weight':
      if (unitSystem === 'metric') return `${formatNumber(grams)} g`;
      return `${formatFraction(grams / GRAMS_PER_OUNCE, grams < 100 ? 0.25 : 0.5)} oz`;
    case 'volume':
      if (unitSystem === 'metric') return `${formatNumber(grams)} ml`;
      return `${formatFraction(grams / MILLILITERS_PER_FLUID_OUNCE, 0.5)} fl oz`;
    case 'spoon':
      return formatSpoons(grams / measure.unitGrams);
    case 'count':
      if (measure.unitName) return formatCount(grams / measure.unitGrams, measure.unitName);
      return formatFraction(grams / measure.unitGrams, measure.step);
  }
}
