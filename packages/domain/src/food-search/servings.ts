import { splitTerms } from '../nutrition/food-terms.ts';
import { GRAMS_PER_OUNCE, MILLILITERS_PER_FLUID_OUNCE } from '../nutrition/measures.ts';
import { scaleNutrients } from '../nutrition/nutrients.ts';
import { findQueryMeasure, normalizeQueryNumbers } from '../nutrition/query-amount.ts';
import { applyQueryAmount } from '../nutrition/query-serving.ts';
import {
  createServing,
  isVolumeLabel,
  type Serving,
  type ServingChoices,
  UNIT_LABELS,
} from '../nutrition/servings.ts';
import type { Food, FoodPortion } from './food.ts';

const GRAM: FoodPortion = { label: UNIT_LABELS.gram, grams: 1 };
const OUNCE: FoodPortion = { label: UNIT_LABELS.ounce, grams: GRAMS_PER_OUNCE };

/** US measures, as in the USDA table. */
const MILLILITERS_BY_LABEL = new Map([
  ['cup', 236.6],
  ['fl oz', MILLILITERS_PER_FLUID_OUNCE],
  ['tablespoon', 14.8],
  ['tbsp', 14.8],
  ['teaspoon', 4.9],
  ['tsp', 4.9],
]);

/** Returns the density from the first portion that is a volume, or else that of water. */
function estimateGramsPerMilliliter({ portions }: Food): number {
  for (const { label, grams } of portions) {
    const milliliters = isVolumeLabel(label) ? parseFloat(label) : MILLILITERS_BY_LABEL.get(label);
    if (milliliters) return grams / milliliters;
  }
  return 1;
}

/** Returns the spoon or cup of a drink that `query` names and the table lacks: `2 tbsp milk`. */
function listTypedVolumes(drink: Food, query: string): FoodPortion[] {
  return splitTerms(query).flatMap((label) => {
    const milliliters = MILLILITERS_BY_LABEL.get(label);
    if (!milliliters || drink.portions.some((portion) => portion.label.includes(label))) return [];
    return { label, grams: milliliters * estimateGramsPerMilliliter(drink) };
  });
}

/** Lists the servings of `food`, and preselects the amount or the size that `query` names. */
export function listFoodServings(food: Food, query: string): ServingChoices {
  function toServing({ label, grams }: FoodPortion): Serving {
    return createServing(label, grams, scaleNutrients(food, grams / 100));
  }

  const isDrink = food.portions.some(({ label }) => isVolumeLabel(label));
  const isVolumeTyped = findQueryMeasure(normalizeQueryNumbers(query))?.unit === 'milliliter';
  const milliliter = { label: UNIT_LABELS.milliliter, grams: estimateGramsPerMilliliter(food) };
  const units = isDrink || isVolumeTyped ? [GRAM, milliliter, OUNCE] : [GRAM, OUNCE];
  const volumes = isDrink ? listTypedVolumes(food, query).slice(0, 1) : [];

  const servings = [...food.portions, ...volumes, ...units].map(toServing);
  const serving = servings[0] ?? toServing(GRAM);
  return applyQueryAmount({ servings, serving, quantity: serving.defaultQuantity }, query);
}
