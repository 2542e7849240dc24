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
import type { MealPlan } from '../nutrition/schema.ts';
import { computePurchase, type Purchase } from './packs.ts';
import { AISLE_LABELS, PRODUCTS } from './products.ts';
import type { ShoppingTick } from './schema.ts';

/** A tick stays while it covers this much of the need, so that resized portions do not clear it. */
const MIN_BOUGHT_FRACTION = 0.8;

export interface ShoppingItem {
  ingredientCode: string;
  name: string;
  purchase: Purchase;
  /** What the recipes use: `430 g`, `5 cloves`. */
  neededAmount: string;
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
  ticks: readonly Pick<ShoppingTick, 'ingredientCode' | 'boughtGrams'>[];
  unitSystem: UnitSystem;
}

function listNeededAmounts({ weekPlans, firstDate }: ShoppingListRequest): IngredientAmount[] {
  const amounts: IngredientAmount[] = [];
  for (const { date, meals } of weekPlans) {
    for (const meal of meals) {
      const recipe = findRecipe(meal.recipeCode);
      const cookedOn = isLeftoverMeal(weekPlans, date, meal.code)
        ? addCalendarDays(date, -1)
        : date;
      if (recipe && cookedOn >= firstDate) amounts.push(...listPortionAmounts(recipe, meal));
    }
  }
  return sumAmounts(amounts);
}

function createItem({ code, grams }: IngredientAmount, request: ShoppingListRequest): ShoppingItem {
  const { name, measure } = INGREDIENTS[code];
  const [, pack] = PRODUCTS[code];
  const boughtGrams = request.ticks.find((tick) => tick.ingredientCode === code)?.boughtGrams ?? 0;
  return {
    ingredientCode: code,
    // The text after a comma is a preparation: `Rice, dry`.
    name: name.replace(/,.*/, ''),
    purchase: computePurchase(grams, pack, request.unitSystem),
    neededAmount: formatMeasure(grams, measure, request.unitSystem),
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
