import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildProfile } from '../../../../test/support/users.ts';
import { addCalendarDays, getWeekStart, groupByKey } from '../common/index.ts';
import {
  ALLERGENS,
  BODY_WEIGHT_KG_RANGE,
  DIETS,
  GOAL_PATHS,
  HEIGHT_CM_RANGE,
  type Profile,
  SCREENING_QUESTIONS,
  SEXES,
  WEEKDAYS,
} from '../profile/index.ts';
import { describeIngredients } from './amounts.ts';
import { listIngredientCodes } from './exclusions.ts';
import { INGREDIENTS } from './ingredients/index.ts';
import { sumNutrients } from './nutrients.ts';
import { resolveMealPlan, resolveWeekMealPlans } from './plan-resolution.ts';
import { findRecipe } from './recipes/index.ts';
import type { Recipe } from './recipes/recipe.ts';
import { type MealPlan, nutritionPlanSchema } from './schema.ts';
import { describeMealPlanShortfall } from './shortfall.ts';
import { listMealAlternatives } from './swaps.ts';

const EXCLUDED_ORIGINS = {
  none: [],
  pescatarian: ['meat'],
  vegetarian: ['meat', 'seafood'],
  vegan: ['meat', 'seafood', 'animalProduct'],
};

const anyBody = fc.record({
  heightCm: fc.integer(HEIGHT_CM_RANGE),
  weightKg: fc.integer(BODY_WEIGHT_KG_RANGE),
});

const typicalBody = fc
  .tuple(fc.integer({ min: 145, max: 205 }), fc.integer({ min: 17, max: 45 }))
  .map(([heightCm, bmi]) => ({ heightCm, weightKg: bmi * (heightCm / 100) ** 2 }));

function buildScenarioArbitrary(body: typeof typicalBody, maxAllergyCount: number) {
  const answers = fc.record({
    sex: fc.constantFrom(...SEXES),
    goalPath: fc.constantFrom(...GOAL_PATHS),
    trainingWeekdays: fc.subarray(WEEKDAYS, { minLength: 1 }),
    dietPref: fc.constantFrom(...DIETS),
    allergies: fc.subarray(ALLERGENS, { maxLength: maxAllergyCount }),
    screeningFlags: fc.subarray([...SCREENING_QUESTIONS], { maxLength: 1 }),
  });
  return fc.record({
    profile: fc.tuple(body, answers).map(([size, fields]) => buildProfile({ ...size, ...fields })),
    age: fc.integer({ min: 18, max: 90 }),
    date: fc.nat(1000).map((dayCount) => addCalendarDays('2027-01-01', dayCount)),
  });
}

const anyScenario = buildScenarioArbitrary(anyBody, ALLERGENS.length);
const typicalScenario = buildScenarioArbitrary(typicalBody, 2);

interface Scenario {
  profile: Profile;
  age: number;
  date: string;
}

function buildContext({ profile, age, date }: Scenario) {
  return { profile, birthDate: `${2027 - age}-01-01`, today: date, storedPlans: [] };
}

function planDay(scenario: Scenario) {
  return resolveMealPlan(scenario.date, buildContext(scenario));
}

function listWeekMeals(scenario: Scenario) {
  return resolveWeekMealPlans(getWeekStart(scenario.date), buildContext(scenario)).flatMap(
    (plan) => plan.meals,
  );
}

function isOnTarget(plan: MealPlan) {
  const { kcal, proteinG, carbsG, fatG } = sumNutrients(plan.meals);
  return (
    Math.abs(kcal - plan.kcalTarget) <= 0.05 * plan.kcalTarget &&
    proteinG >= 0.9 * plan.proteinG &&
    Math.abs(carbsG - plan.carbsG) <= 0.15 * plan.carbsG &&
    Math.abs(fatG - plan.fatG) <= 0.15 * plan.fatG
  );
}

function listDisplayedIngredients(recipes: Recipe[]) {
  const rows = recipes.flatMap((recipe) =>
    describeIngredients(recipe, [{ proteinScale: 1, energyScale: 1 }], 'metric'),
  );
  const names = new Set(rows.map((row) => row.name));
  return Object.values(INGREDIENTS).filter(({ name }) => names.has(name));
}

test('no planned meal or alternative has an excluded ingredient', async () => {
  await fc.assert(
    fc.property(anyScenario, (scenario) => {
      const { profile } = scenario;
      const plan = planDay(scenario);
      const recipes = plan.meals.flatMap((meal) => [
        findRecipe(meal.recipeCode)!,
        ...listMealAlternatives(plan.date, meal.code, buildContext(scenario)).map(
          ({ recipe }) => recipe,
        ),
      ]);

      const exclusions = [...EXCLUDED_ORIGINS[profile.dietPref], ...profile.allergies];
      const contents = listDisplayedIngredients(recipes).flatMap(({ origin, allergens }) => [
        origin,
        ...allergens,
      ]);
      expect(contents.filter((content) => exclusions.includes(content))).toEqual([]);
    }),
    { numRuns: 200 },
  );
});

test('every valid profile has a plan that can be stored', async () => {
  await fc.assert(
    fc.property(anyScenario, (scenario) => {
      const record = {
        ...planDay(scenario),
        id: scenario.date,
        updatedAt: '2027-01-01T00:00:00.000Z',
        isAutomatic: true,
      };

      expect(nutritionPlanSchema.safeParse(record).error).toBeUndefined();
    }),
    { numRuns: 200 },
  );
});

test('a week has at most 12 recipes', async () => {
  await fc.assert(
    fc.property(anyScenario, (scenario) => {
      expect(
        new Set(listWeekMeals(scenario).map((meal) => meal.recipeCode)).size,
      ).toBeLessThanOrEqual(12);
    }),
  );
});

test('a week has at most 40 ingredients', async () => {
  await fc.assert(
    fc.property(typicalScenario, (scenario) => {
      const codes = listWeekMeals(scenario).flatMap((meal) =>
        listIngredientCodes(findRecipe(meal.recipeCode)!),
      );

      expect(new Set(codes).size).toBeLessThanOrEqual(40);
    }),
  );
});

test('no lunch or dinner appears more than three times a week', async () => {
  await fc.assert(
    fc.property(anyScenario, (scenario) => {
      const mains = listWeekMeals(scenario).filter(
        ({ slot }) => slot === 'lunch' || slot === 'dinner',
      );

      const groups = [...groupByKey(mains, (meal) => meal.recipeCode).values()];
      expect(groups.filter((group) => group.length > 3)).toEqual([]);
    }),
  );
});

test('a day on GLP-1 therapy has five or six meals', async () => {
  await fc.assert(
    fc.property(typicalScenario, (scenario) => {
      const plan = planDay({
        ...scenario,
        profile: { ...scenario.profile, screeningFlags: ['glp1'] },
      });

      expect([5, 6]).toContain(plan.meals.length);
    }),
  );
});

test('a day reports a shortfall exactly when it misses its targets', async () => {
  await fc.assert(
    fc.property(anyScenario, (scenario) => {
      const plan = planDay(scenario);

      expect(describeMealPlanShortfall(plan) === null).toBe(isOnTarget(plan));
    }),
    { numRuns: 200 },
  );
});

test.each<[string, Partial<Profile>]>([
  ['any diet with up to two allergies', {}],
  ['vegan fat loss', { dietPref: 'vegan', goalPath: 'fatLoss' }],
  ['a vegan diet without soy or gluten', { dietPref: 'vegan', allergies: ['soy', 'gluten'] }],
])('at least 950 of 1,000 days are on target for %s', async (_description, overrides) => {
  const scenarios = await fc.sample(typicalScenario, { numRuns: 1000 });

  const plans = scenarios.map((scenario) =>
    planDay({ ...scenario, profile: { ...scenario.profile, ...overrides } }),
  );

  expect(plans.filter(isOnTarget).length).toBeGreaterThanOrEqual(950);
});

test('a shortfall names the missing meals and the amounts', () => {
  const plan = {
    date: '2027-01-07',
    kcalTarget: 2000,
    proteinG: 100,
    carbsG: 250,
    fatG: 67,
    meals: [],
  };

  expect(describeMealPlanShortfall(plan)).toBe(
    'No recipe fits your diet, allergies and dislikes for breakfast, lunch, snack and dinner. These meals are 2,000 kcal under your target. Protein is 100 g short. Carbs are 250 g under. Fat is 67 g under.',
  );
});
