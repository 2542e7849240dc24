import { groupByKey, sortByKey } from '../common/index.ts';
import { splitTerms } from '../nutrition/food-terms.ts';
import { decodeFoodRow, type Food } from './food.ts';
import { type FoodQuery, parseFoodQuery } from './query.ts';
import { FOOD_INDEX, FOOD_ROWS } from './tables.ts';
import { type Candidate, listCandidates } from './scoring.ts';

const MAX_RESULT_COUNT = 30;

const FOOD_INDEXES_BY_EXACT_NAME = new Map(FOOD_INDEX.exactNames);

/** Sorts the few distinct scores instead of thousands of candidates. Ties keep table order. */
function rankCandidates(candidates: Candidate[]): Candidate[] {
  const groups = [...groupByKey(candidates, (candidate) => candidate.score)];
  return sortByKey(groups, ([score]) => -score).flatMap(([, group]) => group);
}

/** Returns the everyday foods that a modifier names: `sardines` in `sardines and rice`. */
function listModifierFoods({ foodTerms, noun }: FoodQuery): number[] {
  return foodTerms
    .filter((term) => term !== noun)
    .flatMap((term) => FOOD_INDEXES_BY_EXACT_NAME.get(term) ?? []);
}

/** Returns up to 30 foods with their nutrients per 100 g, best match first. */
export function searchFoods(text: string): Food[] {
  const query = parseFoodQuery(text);
  const exactFoodIndex = FOOD_INDEXES_BY_EXACT_NAME.get(splitTerms(text).join(''));
  // A query can name two foods, or its noun can be misjudged, so the other food ranks third.
  const [otherFoodIndex] = exactFoodIndex === undefined ? listModifierFoods(query) : [];

  const foodIndexes = new Set(exactFoodIndex === undefined ? [] : [exactFoodIndex]);
  for (const { foodIndex } of rankCandidates(listCandidates(query))) {
    if (foodIndexes.size === MAX_RESULT_COUNT) break;
    if (foodIndexes.size === 2 && otherFoodIndex !== undefined) foodIndexes.add(otherFoodIndex);
    foodIndexes.add(foodIndex);
  }
  return [...foodIndexes]
    .map((foodIndex) => FOOD_ROWS[foodIndex])
    .filter((row) => row !== undefined)
    .map(decodeFoodRow);
}
