import { listKeys } from '../common/index.ts';
import { type Allergen, ALLERGENS, type Diet, type Profile } from '../profile/index.ts';
import { listDislikedIngredients } from './dislikes.ts';
import { type IngredientCode, INGREDIENTS } from './ingredients/index.ts';
import type { IngredientOrigin } from './ingredients/ingredient.ts';
import { findRecipe } from './recipes/index.ts';
import type { Recipe } from './recipes/recipe.ts';

export type FoodPreferences = Pick<
  Profile,
  'dietPref' | 'allergies' | 'dislikedFoods' | 'screeningFlags'
>;

const ORIGINS_BY_DIET: Record<Diet, readonly IngredientOrigin[]> = {
  vegan: ['plant'],
  vegetarian: ['plant', 'animalProduct'],
  pescatarian: ['plant', 'animalProduct', 'seafood'],
  none: ['plant', 'animalProduct', 'seafood', 'meat'],
};

/** Cold-smoked fish can carry listeria. */
const EXCLUDED_IN_PREGNANCY: readonly IngredientCode[] = ['smokedSalmon'];

const codesByRecipe = new Map<Recipe, IngredientCode[]>();

export function listIngredientCodes(recipe: Recipe): readonly IngredientCode[] {
  const cachedCodes = codesByRecipe.get(recipe);
  if (cachedCodes) return cachedCodes;

  const codes = [
    ...listKeys(recipe.protein),
    ...listKeys(recipe.energy),
    ...listKeys(recipe.fixed),
  ];
  codesByRecipe.set(recipe, codes);
  return codes;
}

function isIngredientSafe(code: IngredientCode, preferences: FoodPreferences): boolean {
  const { origin, allergens } = INGREDIENTS[code];
  if (!ORIGINS_BY_DIET[preferences.dietPref].includes(origin)) return false;
  if (allergens.some((allergen) => preferences.allergies.includes(allergen))) return false;
  return !preferences.screeningFlags.includes('pregnancy') || !EXCLUDED_IN_PREGNANCY.includes(code);
}

/** True if the member's diet, allergies and pregnancy permit `recipe`. */
function isRecipeSafe(recipe: Recipe, preferences: FoodPreferences): boolean {
  return listIngredientCodes(recipe).every((code) => isIngredientSafe(code, preferences));
}

function isRecipeDisliked(recipe: Recipe, { dislikedFoods }: FoodPreferences): boolean {
  const { protein, energy, fixed } = recipe;
  return (dislikedFoods ?? []).some((dislike) =>
    listDislikedIngredients(dislike).some(
      (code) => code in protein || code in energy || code in fixed,
    ),
  );
}

export function isRecipeAllowed(recipe: Recipe, preferences: FoodPreferences): boolean {
  return isRecipeSafe(recipe, preferences) && !isRecipeDisliked(recipe, preferences);
}

export function findSafeRecipe(code: string, preferences: FoodPreferences): Recipe | undefined {
  const recipe = findRecipe(code);
  return recipe && isRecipeSafe(recipe, preferences) ? recipe : undefined;
}

export function findAllowedRecipe(
  code: string | undefined,
  preferences: FoodPreferences,
): Recipe | undefined {
  const recipe = code === undefined ? undefined : findRecipe(code);
  return recipe && isRecipeAllowed(recipe, preferences) ? recipe : undefined;
}

export function listRecipeAllergens(recipe: Recipe): Allergen[] {
  const allergens = listIngredientCodes(recipe).flatMap((code) => INGREDIENTS[code].allergens);
  return ALLERGENS.filter((allergen) => allergens.includes(allergen));
}

/** Returns the most restrictive diet that allows `recipe`. */
export function getRecipeDiet(recipe: Recipe): Diet {
  const diet = listKeys(ORIGINS_BY_DIET).find((dietPref) =>
    isRecipeAllowed(recipe, { dietPref, allergies: [], screeningFlags: [] }),
  );
  return diet ?? 'none';
}
