import { formatList, formatNumber, listKeys } from '../common/index.ts';
import { sumNutrients } from './nutrients.ts';
import { MEAL_SLOT_LABELS, type MealPlan } from './schema.ts';

export const KCAL_TOLERANCE = 0.05;
const MIN_PROTEIN_FRACTION = 0.9;
const CARBS_AND_FAT_TOLERANCE = 0.15;

/** Formats `120 kcal under` or `15 g over`. */
function describeDifference(amount: number, target: number, unit: string): string {
  return `${formatNumber(Math.abs(amount - target))} ${unit} ${amount < target ? 'under' : 'over'}`;
}

function exceedsTolerance(amount: number, target: number, tolerance: number): boolean {
  return Math.abs(amount - target) > target * tolerance;
}

/** Says where the meals of `plan` miss its targets. Returns `null` if they meet them. */
export function describeMealPlanShortfall(plan: MealPlan): string | null {
  const { kcal, proteinG, carbsG, fatG } = sumNutrients(plan.meals);
  const sentences: string[] = [];

  const missingSlots = listKeys(MEAL_SLOT_LABELS).filter(
    (slot) => !plan.meals.some((meal) => meal.slot === slot),
  );
  if (missingSlots.length > 0) {
    sentences.push(
      `No recipe fits your diet, allergies and dislikes for ${formatList(missingSlots)}.`,
    );
  }
  if (exceedsTolerance(kcal, plan.kcalTarget, KCAL_TOLERANCE)) {
    sentences.push(
      `These meals are ${describeDifference(kcal, plan.kcalTarget, 'kcal')} your target.`,
    );
  }
  if (proteinG < plan.proteinG * MIN_PROTEIN_FRACTION) {
    sentences.push(`Protein is ${formatNumber(plan.proteinG - proteinG)} g short.`);
  }
  if (exceedsTolerance(carbsG, plan.carbsG, CARBS_AND_FAT_TOLERANCE)) {
    sentences.push(`Carbs are ${describeDifference(carbsG, plan.carbsG, 'g')}.`);
  }
  if (exceedsTolerance(fatG, plan.fatG, CARBS_AND_FAT_TOLERANCE)) {
    sentences.push(`Fat is ${describeDifference(fatG, plan.fatG, 'g')}.`);
  }
  return sentences.length > 0 ? sentences.join(' ') : null;
}
