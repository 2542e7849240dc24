import { expect, test } from 'vitest';
import {
  computeAmountNutrients,
  describeIngredients,
  getRecipeParts,
  scalePart,
} from '../amounts.ts';
import { INGREDIENTS } from '../ingredients/index.ts';
import nutrientTable from '../ingredients/nutrients.table.json' with { type: 'json' };
import { findRecipe, RECIPES } from './index.ts';

test('recipe codes are unique', () => {
  expect(new Set(RECIPES.map((recipe) => recipe.code)).size).toBe(RECIPES.length);
});

test('the nutrient table has a row for each ingredient', () => {
  expect(nutrientTable.map((row) => row.code)).toEqual(Object.keys(INGREDIENTS));
});

test('each ingredient is used by a recipe', () => {
  const usedCodes = RECIPES.flatMap(({ protein, energy, fixed }) =>
    Object.keys({ ...protein, ...energy, ...fixed }),
  );

  expect(new Set(usedCodes)).toEqual(new Set(Object.keys(INGREDIENTS)));
});

test.each(['oil', 'butter', 'egg', 'milk', 'yoghurt', 'flour', 'stock', 'honey', 'mustard'])(
  'a method mentions %s only if the ingredient list does',
  (word) => {
    const pattern = new RegExp(`\\b${word}`, 'i');
    const inconsistentRecipes = RECIPES.filter((recipe) => {
      const rows = describeIngredients(recipe, [{ proteinScale: 1, energyScale: 1 }], 'metric');
      return pattern.test(recipe.steps.join(' ')) && !rows.some(({ name }) => pattern.test(name));
    });

    expect(inconsistentRecipes).toEqual([]);
  },
);

test('nutrients follow the rounded amount, so 2.8 eggs count as 3', () => {
  const twoEggs = getRecipeParts(findRecipe('avocadoEggs')!).protein;

  expect(computeAmountNutrients(scalePart(twoEggs, 1.4)).kcal).toBe(214.5);
});
