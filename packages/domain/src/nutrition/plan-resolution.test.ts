import { afterEach, expect, test, vi } from 'vitest';
import { buildProfile } from '../../../../test/support/users.ts';
import { listWeekDates } from '../common/index.ts';
import type { Profile } from '../profile/index.ts';
import { resolveMealPlan } from './plan-resolution.ts';
import type { MealPlan } from './schema.ts';
import { listMealAlternatives } from './swaps.ts';

const YESTERDAY = '2027-01-06';
const TODAY = '2027-01-07';
const TOMORROW = '2027-01-08';

function buildContext(storedPlans: MealPlan[] = [], overrides: Partial<Profile> = {}) {
  return { profile: buildProfile(overrides), birthDate: '1987-01-01', today: TODAY, storedPlans };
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

test('a swapped meal has the portion that its alternative displayed', () => {
  const plan = resolveMealPlan(TODAY, buildContext());
  const { recipe, portion } = listMealAlternatives(plan, findDinner(plan)!, buildProfile())[0]!;

  expect(findDinner(swapDinner(TODAY, recipe.code))).toMatchObject(portion);
});

test('a dinner swapped in for today is not repeated tomorrow', () => {
  const { recipeCode } = findDinner(resolveMealPlan(TOMORROW, buildContext()))!;
  const context = buildContext([swapDinner(TODAY, recipeCode)]);

  expect(findDinner(resolveMealPlan(TOMORROW, context))!.recipeCode).not.toBe(recipeCode);
});

afterEach(() => vi.unstubAllEnvs());

test('the week in which daylight saving time ends has seven different dinners', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');

  const plans = listWeekDates('2025-10-23').map((date) => resolveMealPlan(date, buildContext()));

  expect(new Set(plans.map((plan) => findDinner(plan)?.name)).size).toBe(7);
});
