import type { IngredientCode } from '../ingredients/index.ts';

export type IngredientGrams = Partial<Record<IngredientCode, number>>;

/** One standard serving. Its nutrients, allergens and diets derive from its ingredients. */
export interface Recipe {
  code: string;
  name: string;
  durationMin: number;
  /** The protein sources, which scale together. */
  protein: IngredientGrams;
  /** The starches, which scale together, and the fats, which do too. */
  energy: IngredientGrams;
  /** Vegetables and seasoning, which are the same in every portion. */
  fixed: IngredientGrams;
  /** The steps name no amounts, because those scale. */
  steps: string[];
}
