import { formatNumber, groupByKey, type LocalDate, listKeys, sortByKey } from '../common/index.ts';
import { filterByFoodName } from './food-terms.ts';
import { KCAL_PER_GRAM, type Nutrients, scaleNutrients, sumNutrients } from './nutrients.ts';
import {
  type FoodEntry,
  type FoodItem,
  type FoodLog,
  MEAL_CODES,
  MEAL_SLOT_LABELS,
  type MealPlan,
  type MealSlot,
  type PlannedMeal,
} from './schema.ts';

const MAX_RECENT_FOOD_COUNT = 15;
/** Carbs can include fibre and sugar alcohols, which have about half the energy. */
const MIN_KCAL_PER_CARB_GRAM = 2;
/** This much can be a sweetener without energy, such as erythritol. */
const MAX_SWEETENER_GRAMS = 50;
/** Allows for rounded labels, and for foods as poorly digested as cocoa powder. */
const MACRO_ENERGY_TOLERANCE = { factor: 1.5, kcal: 20 };
const SLOT_ORDER = listKeys(MEAL_SLOT_LABELS);

/** The part of an entry that the user fills in. */
export type FoodEntryFields = Omit<FoodEntry, 'offPlan' | 'mealCode'>;

/** A planned meal with its log if it was eaten, or a log that matches no planned meal. */
export type DiaryRow = { meal: PlannedMeal; log: FoodLog | null } | { meal: null; log: FoodLog };

function sortLogs(logs: readonly FoodLog[]): FoodLog[] {
  return sortByKey(logs, (log) => `${SLOT_ORDER.indexOf(log.slot)} ${log.updatedAt}`);
}

/**
 * Returns the planned meals in eating order, then the other `logs` of the day. Every log is in one
 * row. A meal that was eaten and then replanned or renamed is replaced by its log.
 */
export function listDiaryRows(plan: MealPlan, logs: readonly FoodLog[]): DiaryRow[] {
  const sortedLogs = sortLogs(logs);
  const rows: DiaryRow[] = [];
  for (const mealCode of MEAL_CODES) {
    const meal = plan.meals.find(({ code }) => code === mealCode);
    const log = sortedLogs.find((candidate) => candidate.mealCode === mealCode) ?? null;
    if (log && log.name !== meal?.name) rows.push({ meal: null, log });
    else if (meal) rows.push({ meal, log });
  }
  const otherLogs = sortedLogs.filter((log) => !rows.some((row) => row.log === log));
  return [...rows, ...otherLogs.map((log) => ({ meal: null, log }))];
}

export function createEatenEntry(meal: PlannedMeal, date: LocalDate): FoodEntry {
  const { code, slot, name, kcal, proteinG, carbsG, fatG } = meal;
  return { date, slot, name, kcal, proteinG, carbsG, fatG, offPlan: false, mealCode: code };
}

/** The entry is off-plan unless it edits a planned meal's log and keeps its day. */
export function buildFoodEntry(fields: FoodEntryFields, editedLog?: FoodLog): FoodEntry {
  const mealCode = editedLog?.date === fields.date ? editedLog.mealCode : null;
  return { ...fields, mealCode, offPlan: mealCode === null };
}

/** Returns the inline message if the macronutrients hold more energy than `kcal` allows. */
export function validateFoodEnergy({
  kcal,
  proteinG,
  carbsG,
  fatG,
}: Nutrients): string | undefined {
  const proteinAndFatKcal = proteinG * KCAL_PER_GRAM.protein + fatG * KCAL_PER_GRAM.fat;
  const maxKcal = kcal * MACRO_ENERGY_TOLERANCE.factor + MACRO_ENERGY_TOLERANCE.kcal;
  const minCarbsKcal = Math.max(0, carbsG - MAX_SWEETENER_GRAMS) * MIN_KCAL_PER_CARB_GRAM;
  const isImpossible = proteinAndFatKcal + minCarbsKcal > maxKcal;
  if (!isImpossible) return undefined;
  const macroKcal = formatNumber(proteinAndFatKcal + carbsG * KCAL_PER_GRAM.carbs);
  return `This much protein, carbs and fat is about ${macroKcal} kcal. Check the numbers.`;
}

/** Returns the latest off-plan log of each name that matches `query`, newest first. */
export function listRecentFoods(logs: readonly FoodLog[], query: string): FoodLog[] {
  const offPlanLogs = logs.filter((log) => log.offPlan);
  const newestFirst = sortByKey(offPlanLogs, (log) => log.updatedAt).reverse();
  const groups = [...groupByKey(newestFirst, (log) => log.name.toLowerCase()).values()];
  const latestLogs = groups.flatMap((group) => group.slice(0, 1));
  return filterByFoodName(latestLogs, query).slice(0, MAX_RECENT_FOOD_COUNT);
}

function toFoodItem({ name, kcal, proteinG, carbsG, fatG, amount }: FoodItem): FoodItem {
  return { name, kcal, proteinG, carbsG, fatG, amount };
}

export interface LoggedMeal {
  slot: MealSlot;
  items: FoodItem[];
}

/** Groups one day's `logs` by slot, in eating order. */
export function listLoggedMeals(logs: readonly FoodLog[]): LoggedMeal[] {
  return [...groupByKey(sortLogs(logs), (log) => log.slot)].map(([slot, slotLogs]) => ({
    slot,
    items: slotLogs.map(toFoodItem),
  }));
}

/** Returns the meal that is typically eaten at `hour`, from 0 to 23 in local time. */
export function suggestMealSlot(hour: number): MealSlot {
  if (hour >= 5 && hour < 11) return 'breakfast';
  if (hour >= 12 && hour < 15) return 'lunch';
  return hour >= 18 && hour < 22 ? 'dinner' : 'snack';
}

interface IntakeSummary {
  days: { date: LocalDate; kcal: number }[];
  /** The mean of the logged days before `today`, or `null` if there are none. */
  dailyMean: Nutrients | null;
  loggedDayCount: number;
}

/** An unlogged day is not a day without food, and today is incomplete, so the mean omits both. */
export function summarizeIntake(
  dates: readonly LocalDate[],
  logs: readonly FoodLog[],
  today: LocalDate,
): IntakeSummary {
  const logsByDate = groupByKey(logs, (log) => log.date);
  const days = dates.map((date) => ({ date, ...sumNutrients(logsByDate.get(date) ?? []) }));
  const loggedDays = days.filter(({ date }) => logsByDate.has(date));
  const pastDays = loggedDays.filter(({ date }) => date < today);
  const dailyMean =
    pastDays.length > 0 ? scaleNutrients(sumNutrients(pastDays), 1 / pastDays.length) : null;
  return { days, dailyMean, loggedDayCount: loggedDays.length };
}
