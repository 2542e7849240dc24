import { GRAMS_PER_OUNCE } from '../nutrition/measures.ts';
import { scaleNutrients } from '../nutrition/nutrients.ts';
import type { Serving, ServingChoices } from '../nutrition/servings.ts';
import type { Food, FoodPortion } from './food.ts';
import { splitTerms } from './terms.ts';

const GRAM: FoodPortion = { label: 'grams', grams: 1 };
const OUNCE: FoodPortion = { label: 'ounces', grams: GRAMS_PER_OUNCE };
/** The drinks in the table are within 5% of the density of water. */
const MILLILITER: FoodPortion = { label: 'ml', grams: 1 };
const LEADING_NUMBER_PATTERN = /^\s*(\d+(?:[.,]\d{1,2})?)\s*[a-z]/i;

function toServing(food: Food, portion: FoodPortion): Serving {
  const { label, grams } = portion;
  const defaultQuantity = portion === GRAM || portion === MILLILITER ? 100 : 1;
  return { label, grams, defaultQuantity, nutrients: scaleNutrients(food, grams / 100) };
}

/** Returns the portion whose label shares the most terms with `query`, if any label shares one. */
function findNamedPortion(portions: FoodPortion[], query: string): FoodPortion | undefined {
  const queryTerms = splitTerms(query);
  const matchCounts = portions.map(
    ({ label }) => splitTerms(label).filter((term) => queryTerms.includes(term)).length,
  );
  return portions[matchCounts.indexOf(Math.max(1, ...matchCounts))];
}

/**
 * Lists the servings of `food` and preselects the amount in `query`, such as `200g rice` or
 * `2 eggs`. A number is ignored unless the query names its unit: `10 cashews` is not 10 handfuls.
 */
export function listFoodServings(food: Food, query: string): ServingChoices {
  const isDrink = food.portions.some(({ label }) => label.includes(' ml '));
  const baseUnit = isDrink ? MILLILITER : GRAM;
  const units = [baseUnit, OUNCE];
  const servings = [...food.portions, ...units].map((portion) => toServing(food, portion));

  const typedQuantity = Number(LEADING_NUMBER_PATTERN.exec(query)?.[1]?.replace(',', '.'));
  const namedPortion = findNamedPortion(units, query) ?? findNamedPortion(food.portions, query);
  if (typedQuantity > 0 && namedPortion) {
    return { servings, serving: toServing(food, namedPortion), quantity: typedQuantity };
  }
  const serving = toServing(food, food.portions[0] ?? baseUnit);
  return { servings, serving, quantity: serving.defaultQuantity };
}
