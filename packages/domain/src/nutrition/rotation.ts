import { sortByKey } from '../common/index.ts';
import { fitPortion, type MealTarget } from './portions.ts';
import type { Recipe } from './recipes/recipe.ts';

const MIN_ROTATION_LENGTH = 3;
const MAX_FIT_ERROR = 0.12;

interface RecipeRequest {
  recipes: readonly Recipe[];
  target: MealTarget;
  rotationLength: number;
  /** A non-negative index that increases by one each day. */
  dayIndex: number;
  /** Recipes that are selected only if the rotation has no other. */
  avoidedRecipeCodes: readonly string[];
}

/** The relative energy error of the best portion of `recipe`, plus its relative lack of protein. */
function computeFitError(recipe: Recipe, target: MealTarget): number {
  const { kcal, proteinG } = fitPortion(recipe, target);
  const proteinError = proteinG < target.proteinG ? 1 - proteinG / target.proteinG : 0;
  return Math.abs(1 - target.kcal / kcal) + proteinError;
}

/** Returns the first recipes that fit `target`, or the closest ones if too few fit. */
function listRotation({ recipes, target, rotationLength }: RecipeRequest): Recipe[] {
  const rotation: Recipe[] = [];
  for (const recipe of recipes) {
    if (computeFitError(recipe, target) <= MAX_FIT_ERROR) rotation.push(recipe);
    if (rotation.length === rotationLength) break;
  }
  if (rotation.length >= MIN_ROTATION_LENGTH) return rotation;

  const candidates = recipes.map((recipe) => ({ recipe, error: computeFitError(recipe, target) }));
  return sortByKey(candidates, ({ error }) => error)
    .slice(0, MIN_ROTATION_LENGTH)
    .map(({ recipe }) => recipe);
}

/** Returns the day's recipe from a rotation, or `undefined` if `recipes` is empty. */
export function selectRecipe(request: RecipeRequest): Recipe | undefined {
  const rotation = listRotation(request);
  const index = request.dayIndex % rotation.length;
  const [current, next, ...later] = [...rotation.slice(index), ...rotation.slice(0, index)];
  // `next` is the last substitute, because it is the following day's recipe.
  const selected = [current, ...later, next].find(
    (recipe) => recipe && !request.avoidedRecipeCodes.includes(recipe.code),
  );
  return selected ?? current;
}
