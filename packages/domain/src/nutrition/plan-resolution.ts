import { addCalendarDays, computeAge, type LocalDate, sortByKey } from '../common/index.ts';
import type { Profile } from '../profile/index.ts';
import { findAllowedRecipe } from './exclusions.ts';
import type { Nutrients } from './nutrients.ts';
import { generateMealPlan } from './planner.ts';
import type { MealPlan, PlannedMeal } from './schema.ts';
import { applyMealSwaps, type MealSwap } from './swaps.ts';
import { computeNutritionTargets } from './targets.ts';

export interface MealPlanContext {
  profile: Profile;
  /** The day of the last change to `profile`. The default is `today`. */
  profileUpdatedOn?: LocalDate;
  birthDate: LocalDate;
  today: LocalDate;
  storedPlans: readonly MealPlan[];
}

/** Returns the last day of the week ahead, which begins `today`. */
export function getLastMealPlanDate(today: LocalDate): LocalDate {
  return addCalendarDays(today, 6);
}

export function findStoredMealPlan(
  date: LocalDate,
  context: MealPlanContext,
): MealPlan | undefined {
  return context.storedPlans.find((plan) => plan.date === date);
}

/**
 * A past day before the last profile change takes the targets last stored before it, or else those
 * first stored after it. Any other day takes those of the current profile.
 */
function resolveTargets(date: LocalDate, context: MealPlanContext): Nutrients {
  const { today, profileUpdatedOn = today } = context;
  if (date < today && date < profileUpdatedOn) {
    const plans = sortByKey(context.storedPlans, (plan) => plan.date);
    const source = plans.filter((plan) => plan.date < date).at(-1) ?? plans[0];
    if (source) return { ...source, kcal: source.kcalTarget };
  }
  return computeNutritionTargets(context.profile, computeAge(context.birthDate, date)).targets;
}

/** Returns the previous day's dinner if it is past or swapped, and so outside the rotation. */
function findPreviousDinner(date: LocalDate, context: MealPlanContext): PlannedMeal | undefined {
  const previousDate = addCalendarDays(date, -1);
  return findStoredMealPlan(previousDate, context)?.meals.find(
    (meal) => meal.code === 'dinner' && (meal.isSwapped || previousDate < context.today),
  );
}

/**
 * Returns the plan to display for `date`. A stored past day is kept, less the meals that are now
 * excluded. Any other day is generated from the current profile, its stored swaps and `newSwap`.
 */
export function resolveMealPlan(
  date: LocalDate,
  context: MealPlanContext,
  newSwap?: MealSwap,
): MealPlan {
  const { profile, today } = context;
  const stored = findStoredMealPlan(date, context);
  if (stored && date < today) {
    const meals = stored.meals.filter((meal) => findAllowedRecipe(meal.recipeCode, profile));
    return { ...stored, meals };
  }
  const previousDinner = findPreviousDinner(date, context);
  const plan = generateMealPlan({
    date,
    targets: resolveTargets(date, context),
    preferences: profile,
    avoidedRecipeCodes: previousDinner ? [previousDinner.recipeCode] : [],
  });
  const storedSwaps = stored?.meals.filter((meal) => meal.isSwapped) ?? [];
  return applyMealSwaps(plan, newSwap ? [newSwap, ...storedSwaps] : storedSwaps, profile);
}

function buildPlanKey({ kcalTarget, proteinG, meals }: MealPlan): string {
  return [kcalTarget, proteinG, ...meals.map((meal) => meal.recipeCode)].join();
}

/** Compares the targets and the recipes, from which the rest of a plan derives. */
export function areMealPlansEqual(left: MealPlan, right: MealPlan): boolean {
  return buildPlanKey(left) === buildPlanKey(right);
}
