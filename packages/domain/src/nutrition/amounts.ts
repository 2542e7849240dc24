import { listKeys, type UnitSystem } from '../common/index.ts';
import { type IngredientCode, INGREDIENTS } from './ingredients/index.ts';
import nutrientTable from './ingredients/nutrients.table.json' with { type: 'json' };
import { formatMeasure, roundToMeasure } from './measures.ts';
import { type Nutrients, scaleNutrients, sumNutrients } from './nutrients.ts';
import type { IngredientGrams, Recipe } from './recipes/recipe.ts';
import type { PlannedMeal } from './schema.ts';

/** The multipliers of a recipe's `protein` and `energy` ingredients. */
export type PortionScales = Pick<PlannedMeal, 'proteinScale' | 'energyScale'>;

interface IngredientAmount {
  code: IngredientCode;
  grams: number;
}

const NUTRIENTS_PER_100_GRAMS = new Map(nutrientTable.map((row) => [row.code, row]));

function scaleIngredients(ingredients: IngredientGrams, scale: number): IngredientAmount[] {
  return listKeys(ingredients).map((code) => ({
    code,
    grams: roundToMeasure((ingredients[code] ?? 0) * scale, INGREDIENTS[code].measure),
  }));
}

function computeAmountNutrients({ code, grams }: IngredientAmount): Nutrients {
  const nutrients = NUTRIENTS_PER_100_GRAMS.get(code);
  if (!nutrients) throw new Error(`nutrients.table.json has no row for ingredient ${code}`);
  return scaleNutrients(nutrients, grams / 100);
}

/** Returns the nutrients of `ingredients` at `scale`, after rounding to measurable amounts. */
export function computeIngredientNutrients(ingredients: IngredientGrams, scale = 1): Nutrients {
  return sumNutrients(scaleIngredients(ingredients, scale).map(computeAmountNutrients));
}

/** Returns the ingredient list of one portion, with the amounts formatted in `unitSystem`. */
export function describeIngredients(
  recipe: Recipe,
  scales: PortionScales,
  unitSystem: UnitSystem,
): { name: string; amount: string }[] {
  return [
    ...scaleIngredients(recipe.protein, scales.proteinScale),
    ...scaleIngredients(recipe.energy, scales.energyScale),
    ...scaleIngredients(recipe.fixed, 1),
  ].map(({ code, grams }) => {
    const { name, measure } = INGREDIENTS[code];
    return { name, amount: formatMeasure(grams, measure, unitSystem) };
  });
}
