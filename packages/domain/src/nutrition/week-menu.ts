import { clampToRange } from '../common/index.ts';
import { findAllowedRecipe } from './exclusions.ts';
import { countDailySnacks } from './meal-shares.ts';
import { completeMenu, type MenuRecipes, type SelectionRequest } from './menu-selection.ts';
import type { MealCode, MealSlot, WeekMenu } from './schema.ts';

/** A stored menu keeps its number of snacks while the target changes by less than this. */
const SNACK_THRESHOLD_MARGIN = 0.1;

/** For Monday to Sunday, the index of each meal's recipe in its slot's list. */
const RECIPE_INDEXES: Record<MealCode, (number | 'leftover')[]> = {
  breakfast: [0, 0, 1, 0, 0, 1, 1],
  morningSnack: [2, 0, 2, 0, 2, 2, 1],
  lunch: [0, 'leftover', 'leftover', 'leftover', 'leftover', 0, 'leftover'],
  afternoonSnack: [0, 1, 0, 1, 0, 1, 0],
  dinner: [0, 1, 2, 3, 4, 5, 4],
  eveningSnack: [1, 2, 1, 2, 1, 0, 2],
};

type MenuRequest = Omit<SelectionRequest, 'dailySnackCount'>;

/** `dayIndex` is 0 for Monday. Returns `undefined` if the member's exclusions leave no recipe. */
export function findMenuRecipeCode(
  menu: WeekMenu,
  dayIndex: number,
  { code, slot }: { code: MealCode; slot: MealSlot },
): string | undefined {
  const isLeftover = RECIPE_INDEXES[code][dayIndex] === 'leftover';
  const index = isLeftover ? RECIPE_INDEXES.dinner[dayIndex - 1] : RECIPE_INDEXES[code][dayIndex];
  return menu.recipeCodes[isLeftover ? 'dinner' : slot][Number(index)];
}

function resolveSnackCount({ pattern, targets }: MenuRequest, storedMenu?: WeekMenu): number {
  if (!storedMenu) return countDailySnacks(pattern, targets.kcal);
  return clampToRange(storedMenu.dailySnackCount, {
    min: countDailySnacks(pattern, targets.kcal * (1 - SNACK_THRESHOLD_MARGIN)),
    max: countDailySnacks(pattern, targets.kcal * (1 + SNACK_THRESHOLD_MARGIN)),
  });
}

function listRecipeCodes(recipes: MenuRecipes[MealSlot]): string[] {
  return recipes.flatMap((recipe) => recipe?.code ?? []);
}

/** Keeps each recipe of `storedMenu` that is still allowed, unless the diet has changed. */
export function planWeekMenu(request: MenuRequest, storedMenu?: WeekMenu): WeekMenu {
  const { weekStart, preferences } = request;
  const { dietPref } = preferences;
  const dailySnackCount = resolveSnackCount(request, storedMenu);

  function listKeptRecipes(slot: MealSlot, length: number): MenuRecipes[MealSlot] {
    const codes = storedMenu?.dietPref === dietPref ? storedMenu.recipeCodes[slot] : [];
    return Array.from({ length }, (_, index) => {
      const code = codes[index];
      // A recipe is listed twice only while the exclusions leave too few others.
      const isFirstUse = code !== undefined && codes.indexOf(code) === index;
      return isFirstUse ? findAllowedRecipe(code, preferences) : undefined;
    });
  }

  const keptMenu = {
    breakfast: listKeptRecipes('breakfast', 2),
    lunch: listKeptRecipes('lunch', 1),
    snack: listKeptRecipes('snack', dailySnackCount === 1 ? 2 : 3),
    dinner: listKeptRecipes('dinner', 6),
  };
  const isComplete = !Object.values(keptMenu).flat().includes(undefined);
  const menu = isComplete ? keptMenu : completeMenu(keptMenu, { ...request, dailySnackCount });
  const recipeCodes = {
    breakfast: listRecipeCodes(menu.breakfast),
    lunch: listRecipeCodes(menu.lunch),
    snack: listRecipeCodes(menu.snack),
    dinner: listRecipeCodes(menu.dinner),
  };
  return { weekStart, dietPref, dailySnackCount, recipeCodes };
}

function buildMenuKey({ dietPref, dailySnackCount, recipeCodes }: WeekMenu): string {
  const { breakfast, lunch, snack, dinner } = recipeCodes;
  return [dietPref, dailySnackCount, breakfast, lunch, snack, dinner].join(';');
}

export function areWeekMenusEqual(left: WeekMenu, right: WeekMenu): boolean {
  return buildMenuKey(left) === buildMenuKey(right);
}
