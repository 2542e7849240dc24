import { computeAge, type LocalDate, sortByKey } from '../common/index.ts';
import type { Profile } from '../profile/index.ts';
import type { Nutrients } from './nutrients.ts';
import type { FoodEntry, MealPlan, StoredMealSwap, TargetCheckIn, WeekMenu } from './schema.ts';
import { computeNutritionTargets, type TargetCalculation } from './targets.ts';

export type DatedMealSwap = Pick<StoredMealSwap, 'date' | 'mealCode' | 'recipeCode'>;
export type CheckInAnswer = Pick<TargetCheckIn, 'date' | 'correctionKcal'>;

export interface TargetContext {
  profile: Profile;
  birthDate: LocalDate;
  checkIns?: readonly CheckInAnswer[];
}

export interface MealPlanContext extends TargetContext {
  /** The day of the last change to `profile`. The default is `today`. */
  profileUpdatedOn?: LocalDate;
  today: LocalDate;
  storedPlans: readonly MealPlan[];
  storedMenus?: readonly WeekMenu[];
  swaps?: readonly DatedMealSwap[];
  todayLogs?: readonly FoodEntry[];
}

export function findStoredMealPlan(
  date: LocalDate,
  context: MealPlanContext,
): MealPlan | undefined {
  return context.storedPlans.find((plan) => plan.date === date);
}

export function findStoredWeekMenu(
  weekStart: LocalDate,
  context: MealPlanContext,
): WeekMenu | undefined {
  return context.storedMenus?.find((menu) => menu.weekStart === weekStart);
}

/** Returns the last check-in that was answered on or before `date`. */
export function findLatestCheckIn(
  date: LocalDate,
  { checkIns = [] }: TargetContext,
): CheckInAnswer | undefined {
  let latest: CheckInAnswer | undefined;
  for (const checkIn of checkIns) {
    if (checkIn.date <= date && (!latest || checkIn.date > latest.date)) latest = checkIn;
  }
  return latest;
}

/** Computes the targets of the current profile on `date`, with the accepted check-ins. */
export function computeTargetsOnDate(date: LocalDate, context: TargetContext): TargetCalculation {
  const { profile, birthDate } = context;
  const correctionKcal = findLatestCheckIn(date, context)?.correctionKcal;
  return computeNutritionTargets(profile, computeAge(birthDate, date), date, correctionKcal);
}

/**
 * A past day before the last profile change takes the targets last stored before it, or else those
 * first stored after it. Any other day takes those of the current profile.
 */
export function resolveTargets(date: LocalDate, context: MealPlanContext): Nutrients {
  const { today, profileUpdatedOn = today } = context;
  if (date < today && date < profileUpdatedOn) {
    const plans = sortByKey(context.storedPlans, (plan) => plan.date);
    const source = plans.filter((plan) => plan.date < date).at(-1) ?? plans[0];
    if (source) return { ...source, kcal: source.kcalTarget };
  }
  return computeTargetsOnDate(date, context).targets;
}
