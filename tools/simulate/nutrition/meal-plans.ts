import { addCalendarDays, groupByKey } from '@fettle/domain/common';
import {
  describeMealPlanShortfall,
  type MealPlan,
  resolveWeekMealPlans,
  resolveWeekMenu,
  sumNutrients,
  type WeekMenu,
} from '@fettle/domain/nutrition';
import type { Profile } from '@fettle/domain/profile';
import { buildShoppingList } from '@fettle/domain/shopping';
import type { Figure } from '../figure.ts';
import {
  BIRTH_DATE,
  MEAL_PLAN_PROFILES,
  SOY_FREE_VEGAN,
  START_DATE,
  VEGAN,
  WEEK_COUNT,
} from './members.ts';

function planWeeks(profile: Profile): MealPlan[][] {
  const storedMenus: WeekMenu[] = [];
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) => {
    const today = addCalendarDays(START_DATE, weekIndex * 7);
    const context = { profile, birthDate: BIRTH_DATE, today, storedPlans: [], storedMenus };
    storedMenus.push(resolveWeekMenu(today, context));
    return resolveWeekMealPlans(today, context);
  });
}

function countRecipes(plans: MealPlan[]): number {
  return new Set(plans.flatMap((plan) => plan.meals.map((meal) => meal.recipeCode))).size;
}

function countIngredients(weekPlans: MealPlan[]): number {
  const aisles = buildShoppingList({
    weekPlans,
    firstDate: START_DATE,
    ticks: [],
    unitSystem: 'metric',
  });
  return aisles.flatMap((aisle) => aisle.items).length;
}

function countMostFrequentMain(plans: MealPlan[]): number {
  const mains = plans
    .flatMap((plan) => plan.meals)
    .filter(({ slot }) => slot === 'lunch' || slot === 'dinner');
  return Math.max(
    ...groupByKey(mains, (meal) => meal.recipeCode)
      .values()
      .map((meals) => meals.length),
  );
}

function computeMaxErrorPercent(plans: MealPlan[], field: 'carbsG' | 'fatG'): number {
  return (
    100 *
    Math.max(...plans.map((plan) => Math.abs(sumNutrients(plan.meals)[field] / plan[field] - 1)))
  );
}

function buildLimitFigure(label: string, value: number, maxValue: number, unit = ''): Figure {
  return {
    label,
    value: `${Math.round(value * 10) / 10}${unit}`,
    target: `at most ${maxValue}${unit}`,
    isMet: value <= maxValue,
  };
}

export function measureMealPlans(): Figure[] {
  const weeks = MEAL_PLAN_PROFILES.flatMap(planWeeks);
  const days = weeks.flat();
  const veganDays = planWeeks(VEGAN).flat();
  const missedDayCount = days.filter(describeMealPlanShortfall).length;
  return [
    buildLimitFigure('Most recipes in a week', Math.max(...weeks.map(countRecipes)), 12),
    buildLimitFigure('Most ingredients in a week', Math.max(...weeks.map(countIngredients)), 40),
    buildLimitFigure(
      'Most servings of one lunch or dinner in a week',
      Math.max(...weeks.map(countMostFrequentMain)),
      3,
    ),
    buildLimitFigure(
      'Soy-free vegan: most servings of one lunch or dinner in 84 days',
      countMostFrequentMain(planWeeks(SOY_FREE_VEGAN).flat()),
      3 * WEEK_COUNT,
    ),
    buildLimitFigure(
      'Vegan fat loss: carb error on the worst day',
      computeMaxErrorPercent(veganDays, 'carbsG'),
      15,
      '%',
    ),
    buildLimitFigure(
      'Vegan fat loss: fat error on the worst day',
      computeMaxErrorPercent(veganDays, 'fatG'),
      15,
      '%',
    ),
    buildLimitFigure(
      'Days that miss a nutrient target',
      (100 * missedDayCount) / days.length,
      5,
      '%',
    ),
  ];
}
