import { roundToDecimals } from '../common/index.ts';
import { GRAMS_PER_OUNCE } from '../nutrition/measures.ts';
import { scaleNutrients } from '../nutrition/nutrients.ts';
import type { Serving, ServingChoices } from '../nutrition/servings.ts';
import type { Food, FoodPortion } from './food.ts';
import {
  findQueryCount,
  findQueryMeasure,
  type FoodUnit,
  normalizeQueryNumbers,
} from './query-amount.ts';
import { isQualifierTerm, splitTerms } from './terms.ts';

const GRAM: FoodPortion = { label: 'grams', grams: 1 };
/** The drinks in the table are within 5% of the density of water. */
const MILLILITER: FoodPortion = { label: 'ml', grams: 1 };
const OUNCE: FoodPortion = { label: 'ounces', grams: GRAMS_PER_OUNCE };
const UNIT_PORTIONS: Record<FoodUnit, FoodPortion> = {
  gram: GRAM,
  milliliter: MILLILITER,
  ounce: OUNCE,
};
const UNITS = Object.values(UNIT_PORTIONS);

function isVolumePortion({ label }: FoodPortion): boolean {
  return label.includes(' ml ');
}

/** False for a label such as `0.5 cup`, which a typed `2 cups` must not multiply. */
function isSingleItem(portion: FoodPortion): boolean {
  return isVolumePortion(portion) || !/^\d/.test(portion.label);
}

function toServing(food: Food, portion: FoodPortion): Serving {
  return {
    label: portion.label,
    isUnit: UNITS.includes(portion),
    grams: isVolumePortion(portion) ? null : portion.grams,
    defaultQuantity: portion === GRAM || portion === MILLILITER ? 100 : 1,
    nutrients: scaleNutrients(food, portion.grams / 100),
  };
}

/** Returns the portion whose label has the most of `terms`, if any label has one. */
function findNamedPortion(portions: FoodPortion[], terms: string[]): FoodPortion | undefined {
  const matchCounts = portions.map(
    ({ label }) => splitTerms(label).filter((term) => terms.includes(term)).length,
  );
  return portions[matchCounts.indexOf(Math.max(1, ...matchCounts))];
}

/** A count is ignored unless the query names its portion: `10 cashews` is not 10 handfuls. */
function findTypedAmount(
  normalizedQuery: string,
  portions: FoodPortion[],
  units: FoodPortion[],
): { portion: FoodPortion; quantity: number } | undefined {
  const measure = findQueryMeasure(normalizedQuery);
  if (measure) {
    const portion = UNIT_PORTIONS[measure.unit];
    return units.includes(portion) ? { portion, quantity: measure.quantity } : undefined;
  }
  const quantity = findQueryCount(normalizedQuery);
  const portion = findNamedPortion(portions.filter(isSingleItem), splitTerms(normalizedQuery));
  return quantity && portion ? { portion, quantity } : undefined;
}

/** Lists the servings of `food`, and preselects the amount or the size that `query` names. */
export function listFoodServings(food: Food, query: string): ServingChoices {
  const { portions } = food;
  const units = portions.some(isVolumePortion) ? UNITS : [GRAM, OUNCE];
  const typedAmount = findTypedAmount(normalizeQueryNumbers(query), portions, units);
  const namedSize = findNamedPortion(portions, splitTerms(query).filter(isQualifierTerm));
  const selectedPortion = typedAmount?.portion ?? namedSize ?? portions[0] ?? GRAM;

  // The selection and grams come first, so that both are visible without scrolling.
  const orderedPortions = [...new Set([selectedPortion, GRAM, ...portions, ...units])];
  const serving = toServing(food, selectedPortion);
  return {
    servings: orderedPortions.map((portion) => toServing(food, portion)),
    serving,
    quantity: typedAmount ? roundToDecimals(typedAmount.quantity, 2) : serving.defaultQuantity,
  };
}
