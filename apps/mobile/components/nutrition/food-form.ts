import type { LocalDate } from '@fettle/domain/common';
import {
  computeServingNutrients,
  type FoodEntryFields,
  type MealSlot,
  type Serving,
  type ServingChoices,
} from '@fettle/domain/nutrition';

export interface FoodFormValues {
  name: string;
  slot: MealSlot;
  /** `null` is the day on which the form is submitted. */
  date: LocalDate | null;
  /** Empty for a food whose nutrients the user types. */
  servings: Serving[];
  serving: Serving | null;
  quantity: number | null;
  kcal: number | null;
  proteinG: number | null;
  carbsG: number | null;
  fatG: number | null;
}

export const EMPTY_FOOD_FORM: FoodFormValues = {
  name: '',
  slot: 'snack',
  date: null,
  servings: [],
  serving: null,
  quantity: null,
  kcal: null,
  proteinG: null,
  carbsG: null,
  fatG: null,
};

export function prefillFoodForm(name: string, choices: ServingChoices): FoodFormValues {
  const nutrients = computeServingNutrients(choices.serving, choices.quantity);
  return { ...EMPTY_FOOD_FORM, name, ...choices, ...nutrients };
}

/** A blank macronutrient counts as zero. */
export function toFoodEntryFields(values: FoodFormValues, date: LocalDate): FoodEntryFields {
  return {
    date,
    name: values.name,
    slot: values.slot,
    kcal: values.kcal ?? 0,
    proteinG: values.proteinG ?? 0,
    carbsG: values.carbsG ?? 0,
    fatG: values.fatG ?? 0,
  };
}
