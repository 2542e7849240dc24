import { groupByKey, listKeys, sumValues, type UnitSystem } from '../common/index.ts';
import { type IngredientCode, INGREDIENTS } from './ingredients/index.ts';
import nutrientTable from './ingredients/nutrients.table.json' with { type: 'json' };
import { formatMeasure, roundToMeasure } from './measures.ts';
import { KCAL_PER_GRAM, type Nutrients } from './nutrients.ts';
import type { IngredientGrams, Recipe } from './recipes/recipe.ts';
import type { PlannedMeal } from './schema.ts';

/** The multipliers of a recipe's protein sources, starches and fats. */
export type PortionScales = Pick<PlannedMeal, 'proteinScale' | 'energyScale' | 'fatScale'>;

export interface IngredientAmount {
  code: IngredientCode;
  grams: number;
}

/** Ingredients that scale together, with the nutrients of their standard amounts. */
export interface RecipePart {
  amounts: IngredientAmount[];
  nutrients: Nutrients;
}

type RecipeParts = Record<'protein' | 'starch' | 'fat' | 'fixed', RecipePart>;

const NUTRIENTS_PER_100_GRAMS = new Map(nutrientTable.map((row) => [row.code, row]));
const partsByRecipe = new Map<Recipe, RecipeParts>();

function getNutrientsPer100Grams(code: IngredientCode): Nutrients {
  const nutrients = NUTRIENTS_PER_100_GRAMS.get(code);
  if (!nutrients) throw new Error(`nutrients.table.json has no row for ingredient ${code}`);
  return nutrients;
}

export function computeAmountNutrients(amounts: readonly IngredientAmount[]): Nutrients {
  const total = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };
  for (const { code, grams } of amounts) {
    const { kcal, proteinG, carbsG, fatG } = getNutrientsPer100Grams(code);
    const factor = grams / 100;
    total.kcal += kcal * factor;
    total.proteinG += proteinG * factor;
    total.carbsG += carbsG * factor;
    total.fatG += fatG * factor;
  }
  return total;
}

/** Returns the amounts of `part` at `scale`, rounded to what a cook can measure. */
export function scalePart(part: RecipePart, scale: number): IngredientAmount[] {
  return part.amounts.map(({ code, grams }) => ({
    code,
    grams: roundToMeasure(grams * scale, INGREDIENTS[code].measure),
  }));
}

function listAmounts(ingredients: IngredientGrams): IngredientAmount[] {
  return listKeys(ingredients).map((code) => ({ code, grams: ingredients[code] ?? 0 }));
}

function isMostlyFat({ code }: IngredientAmount): boolean {
  const { fatG, kcal } = getNutrientsPer100Grams(code);
  return fatG * KCAL_PER_GRAM.fat > kcal / 2;
}

function createPart(amounts: IngredientAmount[]): RecipePart {
  return { amounts, nutrients: computeAmountNutrients(amounts) };
}

export function getRecipeParts(recipe: Recipe): RecipeParts {
  const cachedParts = partsByRecipe.get(recipe);
  if (cachedParts) return cachedParts;

  const energyAmounts = listAmounts(recipe.energy);
  const parts = {
    protein: createPart(listAmounts(recipe.protein)),
    starch: createPart(energyAmounts.filter((amount) => !isMostlyFat(amount))),
    fat: createPart(energyAmounts.filter(isMostlyFat)),
    fixed: createPart(listAmounts(recipe.fixed)),
  };
  partsByRecipe.set(recipe, parts);
  return parts;
}

export function listPortionAmounts(recipe: Recipe, scales: PortionScales): IngredientAmount[] {
  const { protein, starch, fat, fixed } = getRecipeParts(recipe);
  return [
    ...scalePart(protein, scales.proteinScale),
    ...scalePart(starch, scales.energyScale),
    ...scalePart(fat, scales.fatScale ?? scales.energyScale),
    ...scalePart(fixed, 1),
  ];
}

/** Returns one amount for each ingredient, in the order of first appearance. */
export function sumAmounts(amounts: readonly IngredientAmount[]): IngredientAmount[] {
  return [...groupByKey(amounts, ({ code }) => code)].map(([code, group]) => ({
    code,
    grams: sumValues(group, ({ grams }) => grams),
  }));
}

/** Returns the ingredient list for cooking `portions` at once, formatted in `unitSystem`. */
export function describeIngredients(
  recipe: Recipe,
  portions: readonly PortionScales[],
  unitSystem: UnitSystem,
): { name: string; amount: string }[] {
  const amounts = sumAmounts(portions.flatMap((scales) => listPortionAmounts(recipe, scales)));
  return amounts.map(({ code, grams }) => {
    const { name, measure } = INGREDIENTS[code];
    return { name, amount: formatMeasure(grams, measure, unitSystem) };
  });
}
