export type { Food } from './food.ts';
export { searchFoods } from './search.ts';
export { listFoodServings } from './servings.ts';
