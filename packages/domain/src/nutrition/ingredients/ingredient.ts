import type { Allergen } from '../../profile/index.ts';
import type { Nutrients } from '../nutrients.ts';

/** How a cook measures an ingredient. `unitGrams` is the weight of one teaspoon or one item. */
export type Measure =
  | { type: 'weight' }
  | { type: 'volume' }
  | { type: 'spoon'; unitGrams: number }
  | { type: 'count'; unitGrams: number; step: number; unitName?: string };

/** `animalProduct` covers milk, eggs and honey. */
export type IngredientOrigin = 'plant' | 'animalProduct' | 'seafood' | 'meat';

export interface Ingredient {
  name: string;
  origin: IngredientOrigin;
  /** A USDA SR28 number, or typical label values per 100 g for a food that SR28 lacks. */
  source: string | Nutrients;
  measure: Measure;
  /** Includes allergens that common shop-bought versions contain, such as soya flour in bread. */
  allergens: readonly Allergen[];
}

export const BY_WEIGHT: Measure = { type: 'weight' };
export const BY_VOLUME: Measure = { type: 'volume' };

export function measureBySpoon(teaspoonGrams: number): Measure {
  return { type: 'spoon', unitGrams: teaspoonGrams };
}

export function measureByItem(unitGrams: number, unitName?: string): Measure {
  return { type: 'count', unitGrams, step: 1, unitName };
}

export function measureByHalfItem(unitGrams: number): Measure {
  return { type: 'count', unitGrams, step: 0.5 };
}

type IngredientRow = [
  name: string,
  source: Ingredient['source'],
  measure: Measure,
  ...allergens: Allergen[],
];

export function defineIngredients<Code extends string>(
  origin: IngredientOrigin,
  rows: Record<Code, IngredientRow>,
): Record<Code, Ingredient> {
  const entries = Object.entries<IngredientRow>(rows).map(
    ([code, [name, source, measure, ...allergens]]) => [
      code,
      { name, origin, source, measure, allergens },
    ],
  );
  return Object.fromEntries(entries);
}
