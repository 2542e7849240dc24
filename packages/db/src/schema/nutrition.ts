import type {
  FoodAmount,
  FoodItem,
  MealCode,
  MealSlot,
  NutritionPlan,
  WeekMenu,
} from '@fettle/domain/nutrition';
import { boolean, date, doublePrecision, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { buildRecordIndexes, recordColumns } from './columns.ts';

const macroColumns = {
  proteinG: doublePrecision().notNull(),
  carbsG: doublePrecision().notNull(),
  fatG: doublePrecision().notNull(),
};

const dayColumns = { ...recordColumns, id: date().notNull(), date: date().notNull() };

export const nutritionPlans = pgTable(
  'nutrition_plans',
  {
    ...dayColumns,
    isAutomatic: boolean().notNull(),
    kcalTarget: integer().notNull(),
    ...macroColumns,
    meals: jsonb().$type<NutritionPlan['meals']>().notNull(),
  },
  (table) => buildRecordIndexes('nutrition_plans', table),
);

export const foodLogs = pgTable(
  'food_logs',
  {
    ...recordColumns,
    date: date().notNull(),
    slot: text().$type<MealSlot>().notNull(),
    name: text().notNull(),
    kcal: integer().notNull(),
    ...macroColumns,
    offPlan: boolean().notNull(),
    mealCode: text().$type<MealCode>(),
    amount: jsonb().$type<FoodAmount>(),
  },
  (table) => buildRecordIndexes('food_logs', table),
);

export const weekMenus = pgTable(
  'week_menus',
  {
    ...recordColumns,
    id: date().notNull(),
    weekStart: date().notNull(),
    isAutomatic: boolean().notNull(),
    dietPref: text().$type<WeekMenu['dietPref']>().notNull(),
    dailySnackCount: integer().notNull(),
    recipeCodes: jsonb().$type<WeekMenu['recipeCodes']>().notNull(),
  },
  (table) => buildRecordIndexes('week_menus', table),
);

export const mealSwaps = pgTable(
  'meal_swaps',
  {
    ...recordColumns,
    id: text().notNull(),
    date: date().notNull(),
    mealCode: text().$type<MealCode>().notNull(),
    recipeCode: text().notNull(),
  },
  (table) => buildRecordIndexes('meal_swaps', table),
);

export const diaryDays = pgTable(
  'diary_days',
  { ...dayColumns, isFullyLogged: boolean().notNull() },
  (table) => buildRecordIndexes('diary_days', table),
);

export const savedFoods = pgTable(
  'saved_foods',
  { ...recordColumns, name: text().notNull(), items: jsonb().$type<FoodItem[]>().notNull() },
  (table) => buildRecordIndexes('saved_foods', table),
);

export const shoppingTicks = pgTable(
  'shopping_ticks',
  {
    ...recordColumns,
    id: text().notNull(),
    weekStart: date().notNull(),
    ingredientCode: text().notNull(),
    boughtGrams: doublePrecision().notNull(),
  },
  (table) => buildRecordIndexes('shopping_ticks', table),
);

export const bodyWeights = pgTable(
  'body_weights',
  { ...dayColumns, weightKg: doublePrecision() },
  (table) => buildRecordIndexes('body_weights', table),
);

export const targetCheckIns = pgTable(
  'target_check_ins',
  { ...dayColumns, correctionKcal: integer().notNull() },
  (table) => buildRecordIndexes('target_check_ins', table),
);
