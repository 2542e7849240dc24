import { expect, test } from 'vitest';
import { TEST_DATE } from '../../../../test/support/records/common.ts';
import {
  buildMealPlanContext,
  buildNutritionPlan,
} from '../../../../test/support/records/nutrition.ts';
import { isLeftoverMeal, listCookablePlans } from './leftovers.ts';
import { resolveWeekMealPlans } from './plan-resolution.ts';

test.each([
  { period: 'today', date: TEST_DATE, isLeftover: false },
  { period: 'a month ago', date: '2026-12-07', isLeftover: false },
  { period: 'last week', date: '2027-01-02', isLeftover: true },
])(
  'with the only stored plan from $period, Thursday’s lunch is a leftover: $isLeftover',
  ({ date, isLeftover }) => {
    const context = buildMealPlanContext({}, { storedPlans: [{ ...buildNutritionPlan(), date }] });

    const plans = listCookablePlans(resolveWeekMealPlans('2027-01-04', context), context);

    expect(isLeftoverMeal(plans, TEST_DATE, 'lunch')).toBe(isLeftover);
  },
);
