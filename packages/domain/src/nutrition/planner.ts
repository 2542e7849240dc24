import { sortByKey, sumValues } from '../common/index.ts';
import type { MealShare } from './meal-shares.ts';
import { type Nutrients, scaleNutrients, subtractNutrients } from './nutrients.ts';
import { fitPortions } from './portions.ts';
import type { Recipe } from './recipes/recipe.ts';
import { MEAL_CODES, type PlannedMeal } from './schema.ts';

/** A meal whose recipe is decided and whose portion is not. */
export interface MealChoice extends MealShare {
  recipe: Recipe;
  isSwapped: boolean;
}

/** The inputs from which a day's portions follow. */
export interface DayChoices {
  targets: Nutrients;
  eatenMeals: PlannedMeal[];
  choices: MealChoice[];
}

function sizeMeals(choices: readonly MealChoice[], targets: Nutrients): PlannedMeal[] {
  const portions = fitPortions(choices, targets);
  return choices.flatMap(({ code, slot, recipe, isSwapped }, index) => {
    const portion = portions[index];
    if (!portion) return [];
    return { code, slot, name: recipe.name, recipeCode: recipe.code, isSwapped, ...portion };
  });
}

/** A swapped meal is sized alone, so that it has the portion that the list of swaps displayed. */
export function sizeSwappedMeals(swaps: readonly MealChoice[], day: DayChoices): PlannedMeal[] {
  const remainder = subtractNutrients(day.targets, day.eatenMeals);
  const totalWeight = sumValues(day.choices, ({ weight }) => weight);
  return swaps.flatMap((swap) =>
    sizeMeals([swap], scaleNutrients(remainder, swap.weight / totalWeight)),
  );
}

/** Returns the day's meals in eating order. The uneaten ones share what the eaten ones leave. */
export function planDayMeals(day: DayChoices): PlannedMeal[] {
  const swaps = day.choices.filter((choice) => choice.isSwapped);
  const otherChoices = day.choices.filter((choice) => !choice.isSwapped);
  const fixedMeals = [...day.eatenMeals, ...sizeSwappedMeals(swaps, day)];
  const otherMeals = sizeMeals(otherChoices, subtractNutrients(day.targets, fixedMeals));
  return sortByKey([...fixedMeals, ...otherMeals], (meal) => MEAL_CODES.indexOf(meal.code));
}
