import { createUnit, type DisplayUnit, type LocalDate } from '@fettle/domain/common';
import {
  computeServingNutrients,
  type FoodItem,
  type MealSlot,
  type Nutrients,
  type Serving,
  type ServingChoices,
} from '@fettle/domain/nutrition';

const KILOCALORIE = createUnit('kcal');
const KILOJOULE: DisplayUnit = { symbol: 'kJ', metricFactor: 1 / 4.184, decimalCount: 0 };
export const ENERGY_UNITS = [KILOCALORIE, KILOJOULE];

export interface FoodFormValues {
  name: string;
  slot: MealSlot;
  /** `null` is the day on which the form is submitted. */
  date: LocalDate | null;
  /** Empty for a food whose nutrients the member types. */
  servings: Serving[];
  serving: Serving | null;
  quantity: number | null;
  /** The weight of one serving of an own food. */
  servingGrams: number | null;
  energyUnit: DisplayUnit;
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
  servingGrams: null,
  energyUnit: KILOCALORIE,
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
export function readFormNutrients(values: FoodFormValues): Nutrients {
  return {
    kcal: Math.round(values.kcal ?? 0),
    proteinG: values.proteinG ?? 0,
    carbsG: values.carbsG ?? 0,
    fatG: values.fatG ?? 0,
  };
}

export function readFormItem(values: FoodFormValues): FoodItem {
  const { name, serving, quantity } = values;
  const amount =
    serving && quantity ? { quantity, label: serving.label, grams: serving.grams } : null;
  return { name, amount, ...readFormNutrients(values) };
}
