import { expect, test } from 'vitest';
import { buildMealPlanContext } from '../../../../test/support/records/nutrition.ts';
import { resolveMealPlan, resolveWeekMealPlans } from './plan-resolution.ts';
import { listMealAlternatives, listSwapRecords } from './swaps.ts';

const THURSDAY = '2027-01-07';
const context = buildMealPlanContext();
const weekPlans = resolveWeekMealPlans('2027-01-04', context);

test('a swapped meal has the portion that its alternative displayed', () => {
  const { recipe, portion } = listMealAlternatives(THURSDAY, 'dinner', context)[0]!;

  const plan = resolveMealPlan(THURSDAY, context, { code: 'dinner', recipeCode: recipe.code });

  expect(plan.meals.at(-1)?.kcal).toBe(portion.kcal);
});

test('a swapped dinner takes its leftover lunch with it', () => {
  expect(listSwapRecords(THURSDAY, { code: 'dinner', recipeCode: 'lentilDal' }, weekPlans)).toEqual(
    [
      { date: THURSDAY, mealCode: 'dinner', recipeCode: 'lentilDal' },
      { date: '2027-01-08', mealCode: 'lunch', recipeCode: 'lentilDal' },
    ],
  );
});

test('no alternative would appear a fourth time in the week', () => {
  const mondayDinner = weekPlans[0]!.meals.at(-1)!;

  const alternatives = listMealAlternatives(THURSDAY, 'dinner', context);

  expect(alternatives.map(({ recipe }) => recipe.code)).not.toContain(mondayDinner.recipeCode);
});
