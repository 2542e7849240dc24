import { GRAMS_PER_OUNCE } from '../nutrition/measures.ts';
import { scaleNutrients } from '../nutrition/nutrients.ts';
import type { Serving, ServingChoices } from '../nutrition/servings.ts';
import type { Food, FoodPortion } from './food.ts';
import { isQualifierTerm, splitTerms } from './terms.ts';

const GRAM: FoodPortion = { label: 'grams', grams: 1 };
/** The drinks in the table are within 5% of the density of water. */
const MILLILITER: FoodPortion = { label: 'ml', grams: 1 };
const OUNCE: FoodPortion = { label: 'ounces', grams: GRAMS_PER_OUNCE };
const UNITS = [GRAM, MILLILITER, OUNCE];

const LEADING_NUMBER_PATTERN = /^\s*(\d+(?:[.,]\d{1,2})?)\s*[a-z]/i;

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

/**
 * Lists the servings of `food` and preselects the amount in `query`: `200g rice`, `2 eggs`, `large
 * banana`. A number is ignored unless the query names its unit: `10 cashews` is not 10 handfuls.
 */
export function listFoodServings(food: Food, query: string): ServingChoices {
  const { portions } = food;
  const terms = splitTerms(query);
  const units = portions.some(isVolumePortion) ? UNITS : [GRAM, OUNCE];

  const typedQuantity = Number(LEADING_NUMBER_PATTERN.exec(query)?.[1]?.replace(',', '.'));
  const namedUnit =
    findNamedPortion(units, terms) ?? findNamedPortion(portions.filter(isSingleItem), terms);
  const countedPortion = typedQuantity > 0 ? namedUnit : undefined;
  const namedSize = findNamedPortion(portions, terms.filter(isQualifierTerm));
  const selectedPortion = countedPortion ?? namedSize ?? portions[0] ?? GRAM;

  // The selection and grams come first, so that both are visible without scrolling.
  const orderedPortions = [...new Set([selectedPortion, GRAM, ...portions, ...units])];
  const serving = toServing(food, selectedPortion);
  return {
    servings: orderedPortions.map((portion) => toServing(food, portion)),
    serving,
    quantity: countedPortion ? typedQuantity : serving.defaultQuantity,
  };
}
