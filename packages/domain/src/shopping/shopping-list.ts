import {
  addCalendarDays,
  groupByKey,
  listKeys,
  type LocalDate,
  sortByKey,
  type UnitSystem,
} from '../common/index.ts';
import { type IngredientAmount, listPortionAmounts, sumAmounts } from '../nutrition/amounts.ts';
import { INGREDIENTS } from '../nutrition/ingredients/index.ts';
import { isLeftoverMeal } from '../nutrition/leftovers.ts';
import { formatMeasure } from '../nutrition/measures.ts';
import { findRecipe } from '../nutrition/recipes/index.ts';
import type { FoodEntry, MealPlan } from '../nutrition/schema.ts';
import { computePurchase, type Purchase } from './packs.ts';
import { AISLE_LABELS, PRODUCTS } from './products.ts';
import type { ShoppingTick } from './schema.ts';

/** A tick stays while it covers this much of the need, so that resized portions do not clear it. */
const MIN_BOUGHT_FRACTION = 0.8;

export interface ShoppingItem {
  ingredientCode: string;
  name: string;
  purchase: Purchase;
  /** What the recipes use: `430 g`, `5 cloves`. `null` if that is the whole purchase. */
  neededAmount: string | null;
  isTicked: boolean;
}

export interface ShoppingAisle {
  label: string;
  items: ShoppingItem[];
}

interface ShoppingListRequest {
  weekPlans: readonly MealPlan[];
  /** Meals that are cooked before this day are omitted. */
  firstDate: LocalDate;
  /** The meals that these mark as eaten are omitted, with their leftovers. */
  logs?: readonly Pick<FoodEntry, 'date' | 'mealCode'>[];
  ticks: readonly Pick<ShoppingTick, 'ingredientCode' | 'boughtGrams'>[];
  unitSystem: UnitSystem;
}

function listNeededAmounts({
  weekPlans,
  firstDate,
  logs = [],
}: ShoppingListRequest): IngredientAmount[] {
  const amounts: IngredientAmount[] = [];
  for (const { date, meals } of weekPlans) {
    for (const meal of meals) {
      const recipe = findRecipe(meal.recipeCode);
      const isLeftover = isLeftoverMeal(weekPlans, date, meal.code);
      const cookedOn = isLeftover ? addCalendarDays(date, -1) : date;
      const cookedFor = isLeftover ? 'dinner' : meal.code;
      const isCooked =
        cookedOn < firstDate ||
        logs.some((log) => log.date === cookedOn && log.mealCode === cookedFor);
      if (recipe && !isCooked) amounts.push(...listPortionAmounts(recipe, meal));
    }
  }
  return sumAmounts(amounts);
}

function createItem({ code, grams }: IngredientAmount, request: ShoppingListRequest): ShoppingItem {
  const { name, measure } = INGREDIENTS[code];
  const [, pack] = PRODUCTS[code];
  const boughtGrams = request.ticks.find((tick) => tick.ingredientCode === code)?.boughtGrams ?? 0;
  const purchase = computePurchase(grams, pack, request.unitSystem);
  const neededAmount = formatMeasure(grams, measure, request.unitSystem);
  const isAllUsed = grams >= purchase.grams || neededAmount === purchase.label;
  return {
    ingredientCode: code,
    // The text after a comma is a preparation: `Rice, dry`.
    name: name.replace(/,.*/, ''),
    purchase,
    neededAmount: isAllUsed ? null : neededAmount,
    isTicked: boughtGrams >= grams * MIN_BOUGHT_FRACTION,
  };
}

/** Returns the aisles that have an item. */
export function buildShoppingList(request: ShoppingListRequest): ShoppingAisle[] {
  const amountsByAisle = groupByKey(listNeededAmounts(request), ({ code }) => PRODUCTS[code][0]);
  return listKeys(AISLE_LABELS).flatMap((aisle) => {
    const items = amountsByAisle.get(aisle)?.map((amount) => createItem(amount, request));
    return items ? { label: AISLE_LABELS[aisle], items: sortByKey(items, ({ name }) => name) } : [];
  });
}

/** Formats the unticked items as plain text for a message. */
export function formatShoppingList(title: string, aisles: readonly ShoppingAisle[]): string {
  const sections = aisles.flatMap(({ label, items }) => {
    const lines = items
      .filter((item) => !item.isTicked)
      .map(({ name, purchase }) => `• ${name}: ${purchase.label}`);
    return lines.length > 0 ? [label, ...lines].join('\n') : [];
  });
  return [title, ...sections].join('\n\n');
}
