import { formatNumber } from '../common/index.ts';
import { GRAMS_PER_OUNCE } from './measures.ts';
import { type Nutrients, roundNutrients, scaleNutrients } from './nutrients.ts';
import type { FoodAmount, FoodItem } from './schema.ts';

export const UNIT_LABELS = { gram: 'grams', milliliter: 'ml', ounce: 'ounces' };

const SINGLE_SERVING: FoodAmount = { quantity: 1, label: 'serving', grams: null };

/** An amount of a food that is logged in multiples. */
export interface Serving {
  label: string;
  /** True for grams, millilitres and ounces. False for a portion, such as a slice. */
  isUnit: boolean;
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

export function createServing(label: string, grams: number | null, nutrients: Nutrients): Serving {
  const isUnit = Object.values(UNIT_LABELS).includes(label);
  const defaultQuantity = isUnit && label !== UNIT_LABELS.ounce ? 100 : 1;
  return { label, isUnit, grams, defaultQuantity, nutrients };
}

/** True for a label such as `250 ml glass`. */
export function isVolumeLabel(label: string): boolean {
  return label.includes(' ml ');
}

/** Offers `item` in the amount in which it was entered, and by weight if its weight is known. */
export function listItemServings(item: FoodItem): ServingChoices {
  const { quantity, label, grams } = item.amount ?? SINGLE_SERVING;
  const serving = createServing(label, grams, scaleNutrients(item, 1 / quantity));
  if (grams === null) return { servings: [serving], serving, quantity };

  const perGram = scaleNutrients(serving.nutrients, 1 / grams);
  const weightServings = [
    createServing(UNIT_LABELS.gram, 1, perGram),
    createServing(UNIT_LABELS.ounce, GRAMS_PER_OUNCE, scaleNutrients(perGram, GRAMS_PER_OUNCE)),
  ];
  const servings = [serving, ...weightServings.filter((other) => other.label !== label)];
  return { servings, serving, quantity };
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
  return grams === null || isVolumeLabel(label) ? `× ${label}` : `× ${formatNumber(grams, 1)} g`;
}
