import { formatNumber } from '../common/index.ts';
import { type Nutrients, roundNutrients, scaleNutrients } from './nutrients.ts';

/** An amount of a food that is logged in multiples. */
export interface Serving {
  label: string;
  /** True for grams, millilitres and ounces. False for a portion, such as a slice. */
  isUnit: boolean;
  /** The weight that is displayed with a portion, or `null` to display only its label. */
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
  const serving = { label: 'serving', isUnit: false, grams: null, defaultQuantity: 1, nutrients };
  return { servings: [serving], serving, quantity: 1 };
}

export function computeServingNutrients(serving: Serving, quantity: number): Nutrients {
  return roundNutrients(scaleNutrients(serving.nutrients, quantity));
}

/** Formats `150 grams`, `1 slice`, `250 ml glass` or `2 × slice`. */
export function formatServingAmount({ label, isUnit }: Serving, quantity: number): string {
  if (isUnit) return `${quantity} ${label}`;
  if (quantity !== 1) return `${quantity} × ${label}`;
  return /^\d/.test(label) ? label : `1 ${label}`;
}

/** Formats the text that follows a quantity: `grams`, `× 36 g` or `× serving`. */
export function formatServingSuffix({ label, isUnit, grams }: Serving): string {
  if (isUnit) return label;
  return grams === null ? `× ${label}` : `× ${formatNumber(grams, 1)} g`;
}
