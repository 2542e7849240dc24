import {
  addCalendarDays,
  getWeekStart,
  type Instant,
  type LocalDate,
  roundToDecimals,
} from '@fettle/domain/common';
import {
  buildDatedId,
  buildFoodEntry,
  createEatenEntry,
  type FoodEntry,
  type MealPlan,
  resolveMealPlan,
  resolveWeekMenu,
} from '@fettle/domain/nutrition';
import { type Change, createUpsert } from '@fettle/domain/sync';
import type { DemoMember } from './member.ts';

const OFF_PLAN_FOODS = [
  { name: 'Croissant', kcal: 231, proteinG: 4.7, carbsG: 26.1, fatG: 12 },
  { name: 'Latte', kcal: 151, proteinG: 9.8, carbsG: 15.1, fatG: 6 },
  { name: 'Banana', kcal: 105, proteinG: 1.3, carbsG: 26.9, fatG: 0.4 },
  { name: 'Dark chocolate', kcal: 120, proteinG: 1.6, carbsG: 9.2, fatG: 8.5 },
];
/** Longer than `OFF_PLAN_FOODS`, so that some days have no off-plan food. */
const OFF_PLAN_PERIOD_DAYS = 6;
const SKIPPED_SNACK_PERIOD_DAYS = 3;
const MISSED_WEIGH_IN_PERIOD_DAYS = 5;
/** Slower than the goal's gain, so that the weekly check-in has a change to offer. */
const DAILY_GAIN_KG = 0.01;

const OWN_FOOD = {
  name: 'Homemade granola',
  kcal: 230,
  proteinG: 6,
  carbsG: 27,
  fatG: 11,
  amount: { quantity: 1, label: 'serving', grams: 50 },
};

function getMidnight(date: LocalDate): Instant {
  return new Date(`${date}T00:00`).toISOString();
}

function listEntries(plan: MealPlan, daysAgo: number): FoodEntry[] {
  const { date } = plan;
  let meals = plan.meals;
  if (daysAgo === 0) meals = meals.slice(0, Math.ceil(meals.length / 2));
  else if (daysAgo % SKIPPED_SNACK_PERIOD_DAYS === 0) {
    meals = meals.filter((meal) => meal.code !== 'afternoonSnack');
  }
  const entries = meals.map((meal) => createEatenEntry(meal, date));
  const food = OFF_PLAN_FOODS[daysAgo % OFF_PLAN_PERIOD_DAYS];
  return food ? [...entries, buildFoodEntry({ ...food, date, slot: 'snack' })] : entries;
}

function buildDay(member: DemoMember, daysAgo: number): Change[] {
  const date = addCalendarDays(member.today, -daysAgo);
  const updatedAt = getMidnight(date);
  const plan = resolveMealPlan(date, { ...member, storedPlans: [] });
  return [
    createUpsert('nutritionPlans', { ...plan, id: date, updatedAt, isAutomatic: true }),
    ...listEntries(plan, daysAgo).map((entry) =>
      createUpsert('foodLogs', { ...entry, id: crypto.randomUUID(), updatedAt }),
    ),
  ];
}

function buildWeighIn({ profile, today }: DemoMember, daysAgo: number): Change[] {
  if (daysAgo % MISSED_WEIGH_IN_PERIOD_DAYS === 3) return [];
  const date = addCalendarDays(today, -daysAgo);
  const noiseKg = 0.4 * Math.sin(daysAgo ** 2);
  const weightKg = roundToDecimals(profile.weightKg - daysAgo * DAILY_GAIN_KG + noiseKg, 1);
  return [createUpsert('bodyWeights', { id: date, date, updatedAt: getMidnight(date), weightKg })];
}

function buildCurrentRecords(member: DemoMember): Change[] {
  const updatedAt = getMidnight(member.today);
  const weekStart = getWeekStart(member.today);
  const menu = resolveWeekMenu(weekStart, { ...member, storedPlans: [] });
  const savedFoods = [
    { name: OWN_FOOD.name, items: [OWN_FOOD] },
    { name: 'Café breakfast', items: OFF_PLAN_FOODS.slice(0, 2) },
  ];
  const tick = { weekStart, ingredientCode: 'oliveOil', boughtGrams: 460 };
  const checkIn = { date: addCalendarDays(weekStart, -7), correctionKcal: 0 };
  return [
    createUpsert('targetCheckIns', { ...checkIn, id: checkIn.date, updatedAt }),
    createUpsert('weekMenus', { ...menu, id: weekStart, updatedAt, isAutomatic: true }),
    createUpsert('shoppingTicks', {
      ...tick,
      id: buildDatedId(weekStart, tick.ingredientCode),
      updatedAt,
    }),
    ...savedFoods.map((food) =>
      createUpsert('savedFoods', { ...food, id: crypto.randomUUID(), updatedAt }),
    ),
  ];
}

export function buildNutritionHistory(member: DemoMember): Change[] {
  const changes: Change[] = [];
  for (let daysAgo = member.weekCount * 7 - 1; daysAgo >= 0; daysAgo--) {
    changes.push(...buildDay(member, daysAgo), ...buildWeighIn(member, daysAgo));
  }
  return [...changes, ...buildCurrentRecords(member)];
}
