import { afterEach, expect, test, vi } from 'vitest';
import {
  buildMealPlanContext,
  buildNutritionPlan,
} from '../../../../test/support/records/nutrition.ts';
import type { Profile } from '../profile/index.ts';
import { createEatenEntry } from './diary.ts';
import { DISLIKE_OPTIONS } from './dislikes.ts';
import { sumNutrients } from './nutrients.ts';
import type { MealPlanContext } from './plan-context.ts';
import { resolveMealPlan, resolveWeekMealPlans, resolveWeekMenu } from './plan-resolution.ts';
import type { MealPlan } from './schema.ts';

const MONDAY = '2027-01-04';
const YESTERDAY = '2027-01-06';
const TODAY = '2027-01-07';
const TOMORROW = '2027-01-08';

function buildContext(storedPlans: MealPlan[] = [], overrides: Partial<Profile> = {}) {
  return buildMealPlanContext(overrides, { storedPlans });
}

function buildContextAfterMeals(eatenCount: number, overrides: Partial<Profile> = {}) {
  const plan = buildNutritionPlan();
  const todayLogs = plan.meals.slice(0, eatenCount).map((meal) => createEatenEntry(meal, TODAY));
  return buildMealPlanContext(overrides, { storedPlans: [plan], todayLogs });
}

function listWeekRecipes(context: MealPlanContext) {
  return resolveWeekMealPlans(MONDAY, context).flatMap((plan) =>
    plan.meals.map((meal) => meal.recipeCode),
  );
}

function swapDinner(date: string, recipeCode: string, context = buildContext()) {
  return resolveMealPlan(date, context, { code: 'dinner', recipeCode });
}

function findDinner(plan: MealPlan) {
  return plan.meals.find((meal) => meal.code === 'dinner');
}

test.each([TODAY, TOMORROW])('a new goal changes the stored target of %s', (date) => {
  const context = buildContext([resolveMealPlan(date, buildContext())], { goalPath: 'fatLoss' });

  expect(resolveMealPlan(date, context).kcalTarget).toBe(1903);
});

test('a past day keeps its stored plan after a new goal', () => {
  const stored = resolveMealPlan(YESTERDAY, buildContext());

  expect(resolveMealPlan(YESTERDAY, buildContext([stored], { goalPath: 'fatLoss' }))).toEqual(
    stored,
  );
});

test('a past day without a plan has the targets last stored before it', () => {
  const storedPlans = [
    resolveMealPlan('2027-01-02', buildContext([], { goalPath: 'general' })),
    resolveMealPlan('2027-01-03', buildContext([], { goalPath: 'muscleGain' })),
    resolveMealPlan(TODAY, buildContext([], { goalPath: 'fatLoss' })),
  ];

  expect(resolveMealPlan(YESTERDAY, buildContext(storedPlans)).kcalTarget).toBe(2617);
});

test('a past day without a plan has the targets of a profile that was saved before it', () => {
  const oldPlan = resolveMealPlan('2027-01-02', buildContext());
  const context = {
    ...buildContext([oldPlan], { goalPath: 'fatLoss' }),
    profileUpdatedOn: '2027-01-04',
  };

  expect(resolveMealPlan(YESTERDAY, context).kcalTarget).toBe(1903);
});

test('a past day omits a meal that a new allergy excludes', () => {
  const context = buildContext([swapDinner(YESTERDAY, 'salmonPotatoes')], { allergies: ['fish'] });

  expect(findDinner(resolveMealPlan(YESTERDAY, context))).toBeUndefined();
});

test('a swap is kept after a change of weight', () => {
  const context = buildContext([swapDinner(TODAY, 'salmonPotatoes')], { weightKg: 70 });

  expect(findDinner(resolveMealPlan(TODAY, context))?.recipeCode).toBe('salmonPotatoes');
});

test('a swap is replaced when a new allergy excludes it', () => {
  const context = buildContext([swapDinner(TODAY, 'salmonPotatoes')], { allergies: ['fish'] });

  expect(findDinner(resolveMealPlan(TODAY, context))!.recipeCode).not.toBe('salmonPotatoes');
});

test('a second swap of one meal replaces the first', () => {
  const context = buildContext([swapDinner(TODAY, 'salmonPotatoes')]);

  expect(findDinner(swapDinner(TODAY, 'lentilDal', context))?.recipeCode).toBe('lentilDal');
});

test('a swap changes no other recipe of the day', () => {
  const context = buildContext([], { goalPath: 'fatLoss' });
  const namesBefore = resolveMealPlan(TODAY, context).meals.map((meal) => meal.name);

  const namesAfter = swapDinner(TODAY, 'chickpeaTahiniBowl', context).meals.map(
    (meal) => meal.name,
  );

  expect(namesAfter).toEqual([...namesBefore.slice(0, -1), 'Roast chickpea and tahini bowl']);
});

test('a change of weight keeps the recipes of a week that was shown', () => {
  const shown = buildMealPlanContext({ goalPath: 'fatLoss' });
  const storedMenus = [resolveWeekMenu(MONDAY, shown)];

  const changed = buildMealPlanContext({ goalPath: 'fatLoss', weightKg: 79.5 }, { storedMenus });

  expect(listWeekRecipes(changed)).toEqual(listWeekRecipes(shown));
});

test('a new goal keeps the recipes of a week that was shown', () => {
  const shown = buildMealPlanContext({ goalPath: 'health', dietPref: 'vegan' });
  const storedMenus = [resolveWeekMenu(MONDAY, shown)];

  const changed = buildMealPlanContext({ goalPath: 'fatLoss', dietPref: 'vegan' }, { storedMenus });

  expect(listWeekRecipes(changed)).toEqual(listWeekRecipes(shown));
});

test('a target that just passes 2,700 kcal adds no snack to a week that was shown', () => {
  const storedMenus = [resolveWeekMenu(MONDAY, buildMealPlanContext({ weightKg: 103 }))];

  const plan = resolveMealPlan(TODAY, buildMealPlanContext({ weightKg: 104 }, { storedMenus }));

  expect([plan.kcalTarget, plan.meals.length]).toEqual([2709, 4]);
});

test('a dislike replaces only the recipes that contain it', () => {
  const menu = resolveWeekMenu(MONDAY, buildMealPlanContext({ dislikedFoods: ['pork'] }));
  const [, ...otherDinners] = menu.recipeCodes.dinner;
  const storedMenus = [
    { ...menu, recipeCodes: { ...menu.recipeCodes, dinner: ['mustardPork', ...otherDinners] } },
  ];

  const { recipeCodes } = resolveWeekMenu(
    MONDAY,
    buildMealPlanContext({ dislikedFoods: ['pork'] }, { storedMenus }),
  );

  expect(recipeCodes).toEqual({
    ...menu.recipeCodes,
    dinner: [expect.not.stringMatching('mustardPork'), ...otherDinners],
  });
});

test('a less restrictive diet replans the week', () => {
  const storedMenus = [resolveWeekMenu(MONDAY, buildMealPlanContext({ dietPref: 'vegan' }))];

  expect(listWeekRecipes(buildMealPlanContext({}, { storedMenus }))).toEqual(
    listWeekRecipes(buildMealPlanContext()),
  );
});

test('a meal is omitted if every recipe for it is disliked', () => {
  const dislikedFoods = DISLIKE_OPTIONS.map((option) => option.value);

  expect(
    findDinner(resolveMealPlan(TODAY, buildMealPlanContext({ dislikedFoods }))),
  ).toBeUndefined();
});

test('eaten meals keep their portions when dinner is swapped', () => {
  const plan = swapDinner(TODAY, 'chickpeaTahiniBowl', buildContextAfterMeals(3));

  expect(plan.meals.slice(0, 3)).toEqual(buildNutritionPlan().meals.slice(0, 3));
});

test('eaten meals keep their portions after a new goal', () => {
  const plan = resolveMealPlan(TODAY, buildContextAfterMeals(1, { goalPath: 'fatLoss' }));

  expect(plan.meals[0]).toEqual(buildNutritionPlan().meals[0]);
});

test('the uneaten meals make up a new target', () => {
  const plan = resolveMealPlan(TODAY, buildContextAfterMeals(1, { goalPath: 'fatLoss' }));

  expect(sumNutrients(plan.meals).kcal).toBeCloseTo(1903, -2);
});

test('eating a meal resizes no other', () => {
  expect(resolveMealPlan(TODAY, buildContextAfterMeals(1)).meals).toEqual(
    buildNutritionPlan().meals,
  );
});

afterEach(() => vi.unstubAllEnvs());

test('the week in which daylight saving time ends has the same recipes in every time zone', () => {
  const expectedPlans = resolveWeekMealPlans('2025-10-20', buildContext());
  vi.stubEnv('TZ', 'Europe/Berlin');

  expect(resolveWeekMealPlans('2025-10-20', buildContext())).toEqual(expectedPlans);
});
