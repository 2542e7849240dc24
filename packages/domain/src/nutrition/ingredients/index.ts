import { ANIMAL_PRODUCT_INGREDIENTS, MEAT_INGREDIENTS, SEAFOOD_INGREDIENTS } from './animal.ts';
import { PANTRY_INGREDIENTS } from './pantry.ts';
import { PRODUCE_INGREDIENTS } from './produce.ts';

/** After adding an ingredient or changing its source, run tools/food-table/build.ts. */
export const INGREDIENTS = {
  ...MEAT_INGREDIENTS,
  ...SEAFOOD_INGREDIENTS,
  ...ANIMAL_PRODUCT_INGREDIENTS,
  ...PANTRY_INGREDIENTS,
  ...PRODUCE_INGREDIENTS,
};

export type IngredientCode = keyof typeof INGREDIENTS;
