import type { MealCode, MealSlot, NutritionPlan } from '@fettle/domain/nutrition';
import { boolean, date, doublePrecision, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { buildRecordIndexes, recordColumns } from './columns.ts';

const macroColumns = {
  proteinG: doublePrecision().notNull(),
  carbsG: doublePrecision().notNull(),
  fatG: doublePrecision().notNull(),
};

export const nutritionPlans = pgTable(
  'nutrition_plans',
  {
    ...recordColumns,
    id: date().notNull(),
    date: date().notNull(),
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
  },
  (table) => buildRecordIndexes('food_logs', table),
);
