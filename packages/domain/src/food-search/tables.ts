import foodIndexTable from './food-index.table.json' with { type: 'json' };
import type { FoodIndexTable, FoodRow } from './food.ts';
import foodTable from './foods.table.json' with { type: 'json' };

// tools/food-table/build.ts generates both files. TypeScript does not infer tuples from JSON.
export const FOOD_ROWS = foodTable as FoodRow[];
export const FOOD_INDEX = foodIndexTable as FoodIndexTable;
