import { readFileSync } from 'node:fs';
import { sumValues } from '@fettle/domain/common';
import type { Food, FoodPortion } from '../../packages/domain/src/food-search/food.ts';
import {
  type Nutrients,
  scaleNutrients,
  sumNutrients,
} from '../../packages/domain/src/nutrition/nutrients.ts';
import { getUsdaFood, type UsdaFood } from './usda.ts';

export interface EverydayFood extends Food {
  aliases: string[];
}

/** Returns the nutrients per 100 g of `01079`, or of a mixture such as `14210:60+01079:290`. */
function computeSourceNutrients(source: string, usdaFoods: Map<string, UsdaFood>): Nutrients {
  const parts = source.split('+').map((part) => {
    const [ndbNumber = '', grams = '100'] = part.split(':');
    return { food: getUsdaFood(usdaFoods, ndbNumber), grams: Number(grams) };
  });
  const totalGrams = sumValues(parts, (part) => part.grams);
  return sumNutrients(parts.map(({ food, grams }) => scaleNutrients(food, grams / totalGrams)));
}

function parsePortion(text: string): FoodPortion {
  const [label, grams] = text.split('=');
  if (!label || !(Number(grams) > 0)) throw new Error(`Expected label=grams, got "${text}"`);
  return { label, grams: Number(grams) };
}

export function readEverydayFoods(usdaFoods: Map<string, UsdaFood>): EverydayFood[] {
  return readFileSync(new URL('everyday-foods.txt', import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line) => {
      const [name = '', aliases = '', source = '', portions = ''] = line.split('|');
      return {
        ...computeSourceNutrients(source, usdaFoods),
        name,
        aliases: aliases === '' ? [] : aliases.split(';'),
        portions: portions.split(';').map(parsePortion),
      };
    });
}
