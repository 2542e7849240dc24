import type { NumberRange } from '../common/index.ts';
import { type Nutrients, roundNutrients, scaleNutrients } from './nutrients.ts';

export const SERVING_QUANTITY_RANGE: NumberRange = { min: 0.1, max: 5000 };

/** A unit in which a food is logged, such as a slice or a gram. */
export interface Serving {
  label: string;
  /** `null` if the weight is unknown. */
  grams: number | null;
  defaultQuantity: number;
  nutrients: Nutrients;
}

/** The servings of one food, with the preselected serving and quantity. */
export interface ServingChoices {
  servings: Serving[];
  serving: Serving;
  quantity: number;
}

/** Offers multiples of an amount that was logged before. */
export function createSingleServing(nutrients: Nutrients): ServingChoices {
  const serving = { label: 'serving', grams: null, defaultQuantity: 1, nutrients };
  return { servings: [serving], serving, quantity: 1 };
}

export function computeServingNutrients(serving: Serving, quantity: number): Nutrients {
  return roundNutrients(scaleNutrients(serving.nutrients, quantity));
}
