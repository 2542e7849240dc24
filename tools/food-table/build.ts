import { writeFileSync } from 'node:fs';
import { sortByKey } from '@fettle/domain/common';
import { encodeFoodRow } from '../../packages/domain/src/food-search/food.ts';
import { INGREDIENTS } from '../../packages/domain/src/nutrition/ingredients/index.ts';
import { roundNutrients } from '../../packages/domain/src/nutrition/nutrients.ts';
import { readEverydayFoods } from './everyday-foods.ts';
import { buildSearchIndex } from './search-index.ts';
import { getUsdaFood, readUsdaFoods, type UsdaFood } from './usda.ts';

// This tool imports domain files by path, because the package's entry points load its output.
const OUTPUT_DIRECTORY = new URL('../../packages/domain/src/', import.meta.url);

function writeRows(path: string, rows: unknown[]): void {
  const lines = rows.map((row) => JSON.stringify(row));
  writeFileSync(new URL(path, OUTPUT_DIRECTORY), `[\n${lines.join(',\n')}\n]\n`);
  console.log(`${path}: ${rows.length} rows`);
}

function writeFoodTables(usdaFoods: Map<string, UsdaFood>): void {
  const everydayFoods = readEverydayFoods(usdaFoods);
  const everydayNames = new Set(everydayFoods.map((food) => food.name));
  // Of two equal matches the earlier row ranks first, and a shorter name is a plainer food.
  const genericFoods = sortByKey(
    [...usdaFoods.values()].filter((food) => food.isGeneric && !everydayNames.has(food.name)),
    (food) => food.name.length,
  );
  writeRows('food-search/foods.table.json', [...everydayFoods, ...genericFoods].map(encodeFoodRow));

  const searchIndex = buildSearchIndex(
    everydayFoods.map((food) => [food.name, ...food.aliases]),
    genericFoods.map((food) => food.name),
  );
  writeFileSync(
    new URL('food-search/food-index.table.json', OUTPUT_DIRECTORY),
    `${JSON.stringify(searchIndex).replaceAll('],["', '],\n["')}\n`,
  );
}

function writeIngredientTable(usdaFoods: Map<string, UsdaFood>): void {
  const rows = Object.entries(INGREDIENTS).map(([code, { source }]) => ({
    code,
    ...roundNutrients(typeof source === 'string' ? getUsdaFood(usdaFoods, source) : source),
  }));
  writeRows('nutrition/ingredients/nutrients.table.json', rows);
}

const [usdaDirectory] = process.argv.slice(2);
if (usdaDirectory === undefined) {
  console.error('Usage: node tools/food-table/build.ts <directory of FOOD_DES.txt and ABBREV.txt>');
  process.exit(1);
}
const foodsByNdbNumber = readUsdaFoods(usdaDirectory);
writeFoodTables(foodsByNdbNumber);
writeIngredientTable(foodsByNdbNumber);
