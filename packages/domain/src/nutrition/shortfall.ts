import { formatList, formatNumber } from '../common/index.ts';
import { listMealShares } from './meal-shares.ts';
import { sumNutrients } from './nutrients.ts';
import type { MealPlan } from './schema.ts';

const KCAL_TOLERANCE = 0.05;
const MIN_PROTEIN_FRACTION = 0.9;

/** Tells the user where the meals of `plan` miss its targets. Returns `null` if they meet them. */
export function describeMealPlanShortfall(plan: MealPlan): string | null {
  const { kcal, proteinG } = sumNutrients(plan.meals);
  const sentences: string[] = [];

  const missingSlots = listMealShares(plan.kcalTarget)
    .filter((share) => !plan.meals.some((meal) => meal.code === share.code))
    .map((share) => share.slot);
  if (missingSlots.length > 0) {
    const slotList = formatList([...new Set(missingSlots)]);
    sentences.push(`No recipe fits your diet and allergies for ${slotList}.`);
  }

  const kcalError = Math.abs(kcal - plan.kcalTarget);
  if (kcalError > plan.kcalTarget * KCAL_TOLERANCE) {
    const direction = kcal < plan.kcalTarget ? 'under' : 'over';
    sentences.push(`These meals are ${formatNumber(kcalError)} kcal ${direction} your target.`);
  }

  if (proteinG < plan.proteinG * MIN_PROTEIN_FRACTION) {
    sentences.push(`Protein is ${formatNumber(plan.proteinG - proteinG)} g short.`);
  }
  return sentences.length > 0 ? sentences.join(' ') : null;
}
