import { type Nutrients, roundNutrients } from '../nutrition/nutrients.ts';

export interface FoodPortion {
  label: string;
  grams: number;
}

/** The nutrients are per 100 g. */
export interface Food extends Nutrients {
  name: string;
  portions: FoodPortion[];
}

/** A row of `foods.table.json`. */
export type FoodRow = [
  name: string,
  kcal: number,
  proteinG: number,
  carbsG: number,
  fatG: number,
  portions: [label: string, grams: number][],
];

/** The content of `food-index.table.json`. An everyday food has one name per alias. */
export interface FoodIndexTable {
  /** The everyday foods are the first rows of the food table. */
  everydayFoodCount: number;
  /** The key is the concatenated terms of an everyday name. */
  exactNames: [key: string, foodIndex: number][];
  names: [foodIndex: number, termCount: number][];
  postings: [term: string, nameIndexes: number[]][];
  /** For each term, the names that have it as their noun: `bread` in `Banana bread`. */
  nounPostings: [term: string, nameIndexes: number[]][];
}

export function encodeFoodRow(food: Food): FoodRow {
  const { kcal, proteinG, carbsG, fatG } = roundNutrients(food);
  const portions = food.portions.map(({ label, grams }): [string, number] => [label, grams]);
  return [food.name, kcal, proteinG, carbsG, fatG, portions];
}

export function decodeFoodRow([name, kcal, proteinG, carbsG, fatG, portionRows]: FoodRow): Food {
  const portions = portionRows.map(([label, grams]) => ({ label, grams }));
  return { name, kcal, proteinG, carbsG, fatG, portions };
}
