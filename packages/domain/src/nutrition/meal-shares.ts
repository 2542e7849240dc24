import type { MealCode, MealSlot } from './schema.ts';

export interface MealShare {
  code: MealCode;
  slot: MealSlot;
  /** The meal's share of the day's targets, relative to the other meals. */
  weight: number;
  /** The lowest daily target that includes the meal. Extra snacks keep large days in portion. */
  minKcalTarget: number;
  /** The most recipes that the meal rotates through. */
  rotationLength: number;
}

/**
 * In planning order. Dinner is first, so its candidates are the same every day and their rotation
 * cannot repeat. Breakfasts and snacks are last, because they best make up missing protein.
 */
const MEAL_SHARES: readonly MealShare[] = [
  { code: 'dinner', slot: 'dinner', weight: 33, minKcalTarget: 0, rotationLength: 13 },
  { code: 'lunch', slot: 'lunch', weight: 30, minKcalTarget: 0, rotationLength: 11 },
  { code: 'breakfast', slot: 'breakfast', weight: 24, minKcalTarget: 0, rotationLength: 8 },
  { code: 'eveningSnack', slot: 'snack', weight: 13, minKcalTarget: 3500, rotationLength: 6 },
  { code: 'morningSnack', slot: 'snack', weight: 13, minKcalTarget: 2700, rotationLength: 6 },
  { code: 'afternoonSnack', slot: 'snack', weight: 13, minKcalTarget: 0, rotationLength: 6 },
];

export function listMealShares(kcalTarget: number): MealShare[] {
  return MEAL_SHARES.filter((share) => kcalTarget >= share.minKcalTarget);
}
