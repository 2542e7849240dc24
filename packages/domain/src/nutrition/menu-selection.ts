import { countDaysBetween, listKeys, type LocalDate, sumValues } from '../common/index.ts';
import { type FoodPreferences, isRecipeAllowed, listIngredientCodes } from './exclusions.ts';
import type { IngredientCode } from './ingredients/index.ts';
import { listMealShares, type MealPattern } from './meal-shares.ts';
import { KCAL_PER_GRAM, type Nutrients, scaleNutrients } from './nutrients.ts';
import { computeRotationPhase, estimateMisfit } from './recipe-ranking.ts';
import { listSlotRecipes, RECIPES_BY_SLOT } from './recipes/index.ts';
import type { Recipe } from './recipes/recipe.ts';
import type { MealSlot, WeekMenu } from './schema.ts';

const MAX_WEEKLY_INGREDIENT_COUNT = 40;

/** A Monday, and the earliest date that a record can have. */
const ROTATION_START_DATE = '1900-01-01';

// The lowest cost is selected. Costs are relative to the rotation phase, which is from 0 to 1.
const SQUARED_MISFIT_COST = 25;
const OTHER_SLOT_COST = 0.2;
const PREVIOUS_WEEK_COST = 0.8;
const SUBSTITUTE_COST = 1.2;
const SAME_PROTEIN_COST = 0.35;
const SAME_RECIPE_COST = 100;
/** Tried in order, until the week is within `MAX_WEEKLY_INGREDIENT_COUNT`. */
const NEW_INGREDIENT_COSTS = [0.1, 0.2, 0.4, 1, 3];

/** Only a vegan is expected to want these, unless other recipes cannot meet the targets. */
const SUBSTITUTES = new Set<IngredientCode>([
  'gramFlour',
  'lentilPasta',
  'peaMince',
  'peaProtein',
  'seitan',
  'soyYogurt',
  'tempeh',
]);

/** A slot's recipes for one week. `undefined` marks one that is still to be selected. */
export type MenuRecipes = Record<MealSlot, (Recipe | undefined)[]>;

export interface SelectionRequest {
  weekStart: LocalDate;
  targets: Nutrients;
  preferences: FoodPreferences;
  pattern: MealPattern;
  dailySnackCount: number;
  previousMenu?: WeekMenu;
}

interface Candidate {
  recipe: Recipe;
  /** The first is the main protein source. */
  ingredientCodes: readonly IngredientCode[];
  baseCost: number;
}

/** What the recipes selected so far contain. */
interface Selection {
  ingredientCodes: Set<IngredientCode>;
  recipeCounts: Map<Recipe, number>;
  proteinCounts: Map<IngredientCode | undefined, number>;
}

function computeMealTarget(slot: MealSlot, request: SelectionRequest): Nutrients {
  const { targets, pattern, dailySnackCount } = request;
  const totalWeight = sumValues(listMealShares(pattern, dailySnackCount), ({ weight }) => weight);
  const target = scaleNutrients(targets, pattern.weights[slot] / totalWeight);
  const minProteinG = (target.kcal * pattern.minProteinFraction) / KCAL_PER_GRAM.protein;
  return { ...target, proteinG: Math.max(target.proteinG, minProteinG) };
}

function listCandidates(slot: MealSlot, request: SelectionRequest): Candidate[] {
  const { weekStart, preferences, previousMenu } = request;
  const weekIndex = countDaysBetween(ROTATION_START_DATE, weekStart) / 7;
  const target = computeMealTarget(slot, request);
  const previousCodes = previousMenu?.recipeCodes.dinner.concat(previousMenu.recipeCodes.lunch);

  function createCandidate(recipe: Recipe): Candidate {
    const ingredientCodes = listIngredientCodes(recipe);
    const hasSubstitute = ingredientCodes.some((code) => SUBSTITUTES.has(code));
    let baseCost = computeRotationPhase(recipe, weekIndex);
    baseCost += SQUARED_MISFIT_COST * estimateMisfit(recipe, target) ** 2;
    if (!RECIPES_BY_SLOT[slot].includes(recipe)) baseCost += OTHER_SLOT_COST;
    if (previousCodes?.includes(recipe.code)) baseCost += PREVIOUS_WEEK_COST;
    if (hasSubstitute && preferences.dietPref !== 'vegan') baseCost += SUBSTITUTE_COST;
    return { recipe, ingredientCodes, baseCost };
  }

  return listSlotRecipes(slot)
    .filter((recipe) => isRecipeAllowed(recipe, preferences))
    .map(createCandidate);
}

function addToSelection(selection: Selection, recipe: Recipe): void {
  const { ingredientCodes, recipeCounts, proteinCounts } = selection;
  const codes = listIngredientCodes(recipe);
  for (const code of codes) ingredientCodes.add(code);
  recipeCounts.set(recipe, (recipeCounts.get(recipe) ?? 0) + 1);
  proteinCounts.set(codes[0], (proteinCounts.get(codes[0]) ?? 0) + 1);
}

function createSelection(menu: MenuRecipes): Selection {
  const selection: Selection = {
    ingredientCodes: new Set(),
    recipeCounts: new Map(),
    proteinCounts: new Map(),
  };
  for (const recipe of Object.values(menu).flat()) {
    if (recipe) addToSelection(selection, recipe);
  }
  return selection;
}

function findMinCostRecipe(
  candidates: readonly Candidate[],
  selection: Selection,
  newIngredientCost: number,
): Recipe | undefined {
  let minCostRecipe: Recipe | undefined;
  let minCost = Infinity;
  for (const { recipe, ingredientCodes, baseCost } of candidates) {
    if (baseCost >= minCost) continue;
    let cost =
      baseCost +
      SAME_RECIPE_COST * (selection.recipeCounts.get(recipe) ?? 0) +
      SAME_PROTEIN_COST * (selection.proteinCounts.get(ingredientCodes[0]) ?? 0);
    for (const code of ingredientCodes) {
      if (!selection.ingredientCodes.has(code)) cost += newIngredientCost;
    }
    if (cost < minCost) {
      minCostRecipe = recipe;
      minCost = cost;
    }
  }
  return minCostRecipe;
}

/** Selects the missing recipes of `partialMenu`. They stay missing if none is allowed. */
export function completeMenu(partialMenu: MenuRecipes, request: SelectionRequest): MenuRecipes {
  const candidatesBySlot = {
    dinner: listCandidates('dinner', request),
    breakfast: listCandidates('breakfast', request),
    lunch: listCandidates('lunch', request),
    snack: listCandidates('snack', request),
  };
  const menu = { ...partialMenu };
  for (const newIngredientCost of NEW_INGREDIENT_COSTS) {
    const selection = createSelection(partialMenu);
    for (const slot of listKeys(candidatesBySlot)) {
      menu[slot] = partialMenu[slot].map((keptRecipe) => {
        if (keptRecipe) return keptRecipe;
        const recipe = findMinCostRecipe(candidatesBySlot[slot], selection, newIngredientCost);
        if (recipe) addToSelection(selection, recipe);
        return recipe;
      });
    }
    if (selection.ingredientCodes.size <= MAX_WEEKLY_INGREDIENT_COUNT) break;
  }
  return menu;
}
