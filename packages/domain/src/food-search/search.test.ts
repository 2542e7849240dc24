import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAX_FOOD_NAME_LENGTH, validateFoodEnergy } from '../nutrition/index.ts';
import { scaleNutrients } from '../nutrition/nutrients.ts';
import { decodeFoodRow } from './food.ts';
import { searchFoods } from './search.ts';
import { FOOD_ROWS } from './tables.ts';

const EXPECTED_FIRST_RESULTS = {
  'an everyday name': {
    egg: 'Egg, boiled',
    chicken: 'Chicken breast, cooked',
    RICE: 'White rice, cooked',
    '2% milk': 'Milk, semi-skimmed (2%)',
  },
  'a British or American name': {
    courgette: 'Courgette (zucchini)',
    eggplant: 'Aubergine (eggplant)',
    shrimp: 'Prawns, cooked',
    crisps: 'Crisps (potato chips)',
    'greek yogurt': 'Greek yoghurt',
  },
  'a singular or a plural': {
    strawberry: 'Strawberries',
    tomatoes: 'Tomato',
    cookies: 'Chocolate chip cookie',
    peaches: 'Peach',
  },
  'a misspelling': {
    brocoli: 'Broccoli',
    avacado: 'Avocado',
    piza: 'Pizza, cheese',
    'oragne juice': 'Orange juice',
  },
  'word order and spacing': {
    'eggs scrambled': 'Scrambled eggs',
    'milk chocolate': 'Milk chocolate',
    'chocolate milk': 'Chocolate milk',
    peanutbutter: 'Peanut butter',
    'water melon': 'Watermelon',
  },
  accents: { 'creme fraiche': 'Crème fraîche', 'café latte': 'Latte' },
  'a leading amount': {
    '200g salmon': 'Salmon, cooked',
    '150gr rice': 'White rice, cooked',
    '8 fl oz milk': 'Milk, semi-skimmed (2%)',
    '½ banana': 'Banana',
    'a can of coke': 'Cola',
    '2 slices of toast': 'Toast, white',
  },
  'an amount word in a name': { 'pound cake': 'Pound cake', 'quarter pounder': 'Cheeseburger' },
  'a variant': {
    'Vegan sausage': 'Vegetarian sausage',
    'plant-based bacon': 'Bacon, meatless',
    'sugar free red bull': 'Energy drink, sugar-free',
    'alcohol free beer': 'Beer, alcohol-free',
    'decaf coffee': 'Coffee, decaf',
    'oat milk latte': 'Oat latte',
    'red bull zero': 'Energy drink, sugar-free',
    'fat free cottage cheese': 'Cottage cheese, fat-free',
    'low fat cheddar': 'Cheese, cheddar, reduced fat',
  },
  'a preparation': {
    'cayenne, ground': 'Spices, pepper, red or cayenne',
    'ground chicken': 'Chicken, ground, raw',
    'Lentils, raw': 'Lentils, raw',
  },
  'a brand': {
    'Kirkland, Protein Bar, Chocolate Chip Cookie Dough': 'Protein bar',
    'Fage 0% greek yogurt': 'Greek yoghurt, fat-free',
    'Tesco chicken breast fillets': 'Chicken breast, cooked',
  },
  'a noun that is a modifier elsewhere': {
    'Ceylon cinnamon': 'Spices, cinnamon, ground',
    'egg w/ salt': 'Egg, boiled',
  },
  'the start of a dish': { 'chicken tikka': 'Chicken curry' },
  'a prefix': { bana: 'Banana', can: 'Melon, cantaloupe' },
  'a less common food': { 'black pepper': 'Spices, pepper, black', quince: 'Quinces, raw' },
};

describe.each(Object.entries(EXPECTED_FIRST_RESULTS))('%s', (_category, expectedNames) => {
  test.each(Object.entries(expectedNames))('%s finds %s first', (query, expectedName) => {
    expect(searchFoods(query)[0]?.name).toBe(expectedName);
  });
});

test('both foods of a combination are in the first three results', () => {
  const names = searchFoods('sardines and rice')
    .slice(0, 3)
    .map((food) => food.name);

  expect(names).toEqual(expect.arrayContaining(['White rice, cooked', 'Sardines, tinned in oil']));
});

test('nutrients are per 100 g', () => {
  expect(searchFoods('banana')[0]).toMatchObject({
    kcal: 89,
    proteinG: 1.1,
    carbsG: 22.8,
    fatG: 0.3,
  });
});

test.each(['', '  ', '200', 'xqzv', '🍌'])('the query "%s" has no results', (query) => {
  expect(searchFoods(query)).toEqual([]);
});

test('any text returns at most 30 foods', async () => {
  await fc.assert(fc.property(fc.string(), (query) => searchFoods(query).length <= 30));
});

test('food names are unique', () => {
  expect(new Set(FOOD_ROWS.map(([name]) => name)).size).toBe(FOOD_ROWS.length);
});

test('no portion label ends with a comma', () => {
  const labels = FOOD_ROWS.map(decodeFoodRow).flatMap((food) =>
    food.portions.map(({ label }) => label),
  );

  expect(labels.filter((label) => label.endsWith(','))).toEqual([]);
});

test('each food name fits in a food log', () => {
  expect(FOOD_ROWS.filter(([name]) => name.length > MAX_FOOD_NAME_LENGTH)).toEqual([]);
});

test('the food form accepts 500 g of each food that has energy', () => {
  const foods = FOOD_ROWS.map(decodeFoodRow).filter((food) => food.kcal > 0);

  expect(foods.filter((food) => validateFoodEnergy(scaleNutrients(food, 5)))).toEqual([]);
});
