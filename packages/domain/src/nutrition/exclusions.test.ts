import { expect, test } from 'vitest';
import { findAllowedRecipe, getRecipeDiet, listRecipeAllergens } from './exclusions.ts';
import { findRecipe } from './recipes/index.ts';

test.each([
  ['oats', 'cocoaPorridge', ['gluten']],
  ['dried fruit', 'almondsApricots', ['peanuts', 'treeNuts', 'sulphites']],
  ['hummus', 'hummusPita', ['gluten', 'sesame', 'sulphites']],
  ['stock', 'minestrone', ['gluten', 'soy', 'celery', 'sulphites']],
  ['pesto', 'chickenPestoPasta', ['milk', 'eggs', 'gluten', 'peanuts', 'treeNuts']],
  ['curry powder', 'chickenCurry', ['gluten', 'celery', 'mustard', 'sulphites']],
  ['mayonnaise', 'tunaJacketPotato', ['eggs', 'soy', 'fish', 'mustard']],
  ['oyster sauce', 'beefNoodles', ['eggs', 'gluten', 'soy', 'fish', 'molluscs', 'sesame']],
])('includes the allergens of %s in recipe %s', (_ingredient, code, expectedAllergens) => {
  expect(listRecipeAllergens(findRecipe(code)!)).toEqual(expectedAllergens);
});

test.each([
  ['lentilDal', 'vegan'],
  ['shakshuka', 'vegetarian'],
  ['fishTacos', 'pescatarian'],
  ['bolognese', 'none'],
])('the most restrictive diet of %s is %s', (code, expectedDiet) => {
  expect(getRecipeDiet(findRecipe(code)!)).toBe(expectedDiet);
});

test('excludes smoked salmon in pregnancy', () => {
  expect(
    findAllowedRecipe('salmonBagel', {
      dietPref: 'none',
      allergies: [],
      screeningFlags: ['pregnancy'],
    }),
  ).toBeUndefined();
});
