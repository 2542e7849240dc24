export { describeIngredients } from './amounts.ts';
export * from './diary.ts';
export { DISLIKE_OPTIONS } from './dislikes.ts';
export * from './duplicate-logs.ts';
export { getRecipeDiet, listRecipeAllergens } from './exclusions.ts';
export { filterByFoodName } from './food-terms.ts';
export * from './leftovers.ts';
export * from './logged-days.ts';
export { type Nutrients, sumNutrients } from './nutrients.ts';
export {
  type CheckInAnswer,
  computeTargetsOnDate,
  type DatedMealSwap,
  findLatestCheckIn,
  findStoredMealPlan,
  findStoredWeekMenu,
  type MealPlanContext,
  type TargetContext,
} from './plan-context.ts';
export {
  getLastMealPlanDate,
  type MealSwap,
  resolveMealPlan,
  resolveWeekMealPlans,
  resolveWeekMenu,
} from './plan-resolution.ts';
export { applyQueryAmount } from './query-serving.ts';
export { findRecipe } from './recipes/index.ts';
export type { Recipe } from './recipes/recipe.ts';
export * from './schema.ts';
export * from './servings.ts';
export { describeMealPlanShortfall } from './shortfall.ts';
export * from './swaps.ts';
export * from './targets.ts';
export { areWeekMenusEqual } from './week-menu.ts';
