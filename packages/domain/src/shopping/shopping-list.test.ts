import { expect, test } from 'vitest';
import { buildFoodLog, buildNutritionPlan } from '../../../../test/support/records/nutrition.ts';
import type { FoodLog } from '../nutrition/index.ts';
import { computePurchase } from './packs.ts';
import { PRODUCTS } from './products.ts';
import { buildShoppingList, formatShoppingList } from './shopping-list.ts';

/** One standard portion, which has 160 g of salmon. */
function buildSalmonDay(date: string, code: 'lunch' | 'dinner') {
  const plan = buildNutritionPlan();
  const scales = { proteinScale: 1, energyScale: 1, fatScale: 1 };
  return {
    ...plan,
    date,
    meals: [{ ...plan.meals[0]!, ...scales, code, recipeCode: 'salmonPotatoes' }],
  };
}

function buildList({ firstDate = '2027-01-07', boughtGrams = 0, logs = [] as FoodLog[] } = {}) {
  return buildShoppingList({
    weekPlans: [buildSalmonDay('2027-01-07', 'dinner'), buildSalmonDay('2027-01-08', 'lunch')],
    firstDate,
    logs,
    ticks: [{ ingredientCode: 'salmon', boughtGrams }],
    unitSystem: 'metric',
  });
}

test('an ingredient is added up over the week, under its aisle', () => {
  expect(buildList()[1]).toMatchObject({
    label: 'Meat and fish',
    items: [{ name: 'Salmon fillet', neededAmount: '320 g', purchase: { label: '480 g' } }],
  });
});

test('leftovers that are already cooked need no shopping', () => {
  expect(buildList({ firstDate: '2027-01-08' })).toEqual([]);
});

test('an eaten dinner and its leftovers need no shopping', () => {
  expect(buildList({ logs: [buildFoodLog({ mealCode: 'dinner' })] })).toEqual([]);
});

test('an item never names a greater need than its purchase', () => {
  const day = buildSalmonDay('2027-01-07', 'dinner');
  const weekPlans = [{ ...day, meals: [{ ...day.meals[0]!, proteinScale: 250 / 160 }] }];

  const aisles = buildShoppingList({
    weekPlans,
    firstDate: day.date,
    ticks: [],
    unitSystem: 'metric',
  });

  expect(aisles[1]?.items).toMatchObject([{ neededAmount: null, purchase: { label: '240 g' } }]);
});

test.each([
  [300, true],
  [240, false],
])('with %i g bought of 320 g, the item is ticked: %s', (boughtGrams, isTicked) => {
  expect(buildList({ boughtGrams })[1]?.items[0]?.isTicked).toBe(isTicked);
});

test('the shared text omits ticked items', () => {
  expect(formatShoppingList('Shopping', buildList({ boughtGrams: 480 })).split('\n\n')).toEqual([
    'Shopping',
    'Fruit and vegetables\n• Green beans: 400 g\n• Lemon: 1\n• Potatoes: 1 kg',
    'Oils, sauces and spices\n• Olive oil: 1 bottle',
  ]);
});

test.each([
  [350, 'eggs', 'metric', '12'],
  [300, 'chickpeas', 'metric', '2 tins'],
  [250, 'chickpeas', 'metric', '1 tin'],
  [1200, 'milk', 'metric', '2 litres'],
  [400, 'beefMince', 'imperial', '1 lb'],
  [400, 'milk', 'imperial', '32 fl oz'],
] as const)('%i g of %s in %s units is bought as %s', (grams, code, unitSystem, expectedLabel) => {
  expect(computePurchase(grams, PRODUCTS[code][1], unitSystem).label).toBe(expectedLabel);
});
