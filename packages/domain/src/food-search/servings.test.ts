import { expect, test } from 'vitest';
import { computeServingNutrients, formatServingAmount } from '../nutrition/index.ts';
import { searchFoods } from './search.ts';
import { listFoodServings } from './servings.ts';

test.each([
  ['banana', '1 medium banana', 105],
  ['large banana', '1 large banana', 121],
  ['2 eggs', '2 × large egg', 155],
  ['1,5 slices of bread', '1.5 × slice', 144],
  ['150g rice', '150 grams', 195],
  ['6 oz chicken breast', '6 ounces', 281],
  ['milk', '250 ml glass', 129],
  ['300 ml milk', '300 ml', 155],
  ['100 ml olive oil', '100 ml', 806],
  ['almonds', '1 handful', 162],
  ['10 cashews', '1 handful', 155],
])('"%s" preselects %s, which has %i kcal', (query, expectedAmount, expectedKcal) => {
  const { serving, quantity } = listFoodServings(searchFoods(query)[0]!, query);

  expect(formatServingAmount(serving, quantity)).toBe(expectedAmount);
  expect(computeServingNutrients(serving, quantity).kcal).toBe(expectedKcal);
});

test.each([
  ['rice 150g', '150 grams'],
  ['150gr rice', '150 grams'],
  ['2 chicken breasts 300g', '300 grams'],
  ['0.5kg potatoes', '500 grams'],
  ['0,250 kg potatoes', '250 grams'],
  ['half a kilo of potatoes', '500 grams'],
  ['1 lb beef mince', '16 ounces'],
  ['1,000 ml milk', '1000 ml'],
  ['10 fl oz milk', '295.7 ml'],
  ['Two eggs', '2 × large egg'],
  ['eggs x2', '2 × large egg'],
  ['1/2 banana', '0.5 × medium banana'],
  ['1½ bananas', '1.5 × medium banana'],
  ['half a pint of beer', '0.5 × 568 ml pint'],
  ['2 beers', '2 × 568 ml pint'],
  ['two lattes', '2 × 350 ml cup'],
  ['3 oreos', '3 × biscuit'],
  ['200 ml cream', '200 ml'],
  ['2 tbsp milk', '2 × tablespoon'],
  ['7up', '330 ml can'],
  ['4 cheese pizza', '1 slice'],
  ['2% milk', '250 ml glass'],
])('the amount in "%s" is %s', (query, expectedAmount) => {
  const { serving, quantity } = listFoodServings(searchFoods(query)[0]!, query);

  expect(formatServingAmount(serving, quantity)).toBe(expectedAmount);
});

test('a typed count does not multiply a fractional portion', () => {
  const food = { ...searchFoods('peas')[0]!, portions: [{ label: '0.5 cup', grams: 80 }] };

  expect(listFoodServings(food, '2 cups of peas').quantity).toBe(1);
});

test('a millilitre of ice cream weighs 0.56 g', () => {
  const query = '200 ml ice cream';

  expect(listFoodServings(searchFoods(query)[0]!, query).serving.grams).toBeCloseTo(0.56, 2);
});
