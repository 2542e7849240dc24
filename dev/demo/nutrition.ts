import { addCalendarDays } from '@fettle/domain/common';
import {
  buildFoodEntry,
  createEatenEntry,
  type FoodEntry,
  type MealPlan,
  resolveMealPlan,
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
  const updatedAt = new Date(`${date}T00:00`).toISOString();
  const plan = resolveMealPlan(date, { ...member, storedPlans: [] });
  return [
    createUpsert('nutritionPlans', { ...plan, id: date, updatedAt, isAutomatic: true }),
    ...listEntries(plan, daysAgo).map((entry) =>
      createUpsert('foodLogs', { ...entry, id: crypto.randomUUID(), updatedAt }),
    ),
  ];
}

export function buildNutritionHistory(member: DemoMember): Change[] {
  const dayCount = member.weekCount * 7;
  return Array.from({ length: dayCount }, (_, index) =>
    buildDay(member, dayCount - 1 - index),
  ).flat();
}
