import { MEAL_CODES, type MealCode, type MealSlot } from './schema.ts';

export interface MealShare {
  code: MealCode;
  slot: MealSlot;
  /** The meal's share of the day's energy, relative to the other meals. */
  weight: number;
}

/** A day has a meal if it has at least `minSnackCount` snacks. */
const MEALS: Record<MealCode, { slot: MealSlot; minSnackCount: number }> = {
  breakfast: { slot: 'breakfast', minSnackCount: 0 },
  morningSnack: { slot: 'snack', minSnackCount: 2 },
  lunch: { slot: 'lunch', minSnackCount: 0 },
  afternoonSnack: { slot: 'snack', minSnackCount: 1 },
  dinner: { slot: 'dinner', minSnackCount: 0 },
  eveningSnack: { slot: 'snack', minSnackCount: 3 },
};

export interface MealPattern {
  weights: Record<MealSlot, number>;
  /** The daily targets from which a day has a first, second and third snack. */
  snackThresholdsKcal: number[];
  /** The share of its energy that each recipe should be able to supply as protein. */
  minProteinFraction: number;
}

export const REGULAR_MEALS: MealPattern = {
  weights: { breakfast: 24, lunch: 30, snack: 13, dinner: 33 },
  snackThresholdsKcal: [0, 2700, 3500],
  minProteinFraction: 0,
};

/** For GLP-1 therapy, on which a large meal causes nausea. */
export const SMALL_MEALS: MealPattern = {
  weights: { breakfast: 21, lunch: 24, snack: 15, dinner: 25 },
  snackThresholdsKcal: [0, 0, 1700],
  minProteinFraction: 0.27,
};

export function countDailySnacks(pattern: MealPattern, kcalTarget: number): number {
  return pattern.snackThresholdsKcal.filter((threshold) => kcalTarget >= threshold).length;
}

/** Returns a day's meals in eating order. */
export function listMealShares(pattern: MealPattern, dailySnackCount: number): MealShare[] {
  return MEAL_CODES.filter((code) => MEALS[code].minSnackCount <= dailySnackCount).map((code) => {
    const { slot } = MEALS[code];
    return { code, slot, weight: pattern.weights[slot] };
  });
}
