import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Food, FoodPortion } from '../../packages/domain/src/food-search/food.ts';

export interface UsdaFood extends Food {
  /** False for branded, baby and regional foods. */
  isGeneric: boolean;
}

const MAX_PORTION_LABEL_LENGTH = 28;
const BABY_FOOD_GROUP = '0300';
const REGIONAL_FOOD_GROUP = '3500';
/** SR28 writes brand names in capitals. */
const BRAND_PATTERN = /\b(?!USDA|BBQ)(Mc)?[A-Z]{3,}/;

/** Reads a Windows-1252 file whose fields are separated by `^` and quoted with `~`. */
function readRows(path: string): string[][] {
  return new TextDecoder('windows-1252')
    .decode(readFileSync(path))
    .split(/\r?\n/)
    .filter((line) => line.includes('^'))
    .map((line) => line.replaceAll('~', '').split('^'));
}

/** Shortens `1 steak (yield from 134 g raw meat)` to `steak`, and `.5 cup` becomes `0.5 cup`. */
function formatPortionLabel(description: string): string {
  return description
    .replace(/,? *\(.*/, '')
    .replace(/^1 /, '')
    .replace(/^\./, '0.')
    .trim();
}

/** The app offers ounces for every food, so that portion is omitted. */
function parsePortions(nutrientRow: string[]): FoodPortion[] {
  const portions = [nutrientRow.slice(48, 50), nutrientRow.slice(50, 52)]
    .map(([grams, text = '']) => ({ label: formatPortionLabel(text), grams: Number(grams) }))
    .filter(({ label, grams }) => grams > 0 && label !== '' && label !== 'oz')
    .filter(({ label }) => label.length <= MAX_PORTION_LABEL_LENGTH);
  return portions[0]?.label === portions[1]?.label ? portions.slice(0, 1) : portions;
}

/** Reads `FOOD_DES.txt` and `ABBREV.txt`. The result is keyed by five-digit NDB number. */
export function readUsdaFoods(usdaDirectory: string): Map<string, UsdaFood> {
  const nutrientRows = new Map(
    readRows(join(usdaDirectory, 'ABBREV.txt')).map((row) => [row[0], row]),
  );
  const foods = new Map<string, UsdaFood>();
  for (const row of readRows(join(usdaDirectory, 'FOOD_DES.txt'))) {
    const [ndbNumber = '', group, description = '', , , manufacturer] = row;
    const nutrientRow = nutrientRows.get(ndbNumber);
    if (!nutrientRow) throw new Error(`ABBREV.txt has no row for NDB number ${ndbNumber}`);
    const isBranded = manufacturer !== '' || BRAND_PATTERN.test(description);
    foods.set(ndbNumber, {
      name: description.replace(/\s+/g, ' ').trim(),
      kcal: Number(nutrientRow[3]),
      proteinG: Number(nutrientRow[4]),
      fatG: Number(nutrientRow[5]),
      carbsG: Number(nutrientRow[7]),
      portions: parsePortions(nutrientRow),
      isGeneric: !isBranded && group !== BABY_FOOD_GROUP && group !== REGIONAL_FOOD_GROUP,
    });
  }
  return foods;
}

export function getUsdaFood(usdaFoods: Map<string, UsdaFood>, ndbNumber: string): UsdaFood {
  const food = usdaFoods.get(ndbNumber);
  if (!food) throw new Error(`SR28 has no food with NDB number ${ndbNumber}`);
  return food;
}
