import { roundToDecimals } from '../common/index.ts';

export interface Nutrients {
  kcal: number;
  proteinG: number;
  carbsG: number;
  fatG: number;
}

export const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };

export function sumNutrients(items: readonly Nutrients[]): Nutrients {
  const total = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };
  for (const item of items) {
    total.kcal += item.kcal;
    total.proteinG += item.proteinG;
    total.carbsG += item.carbsG;
    total.fatG += item.fatG;
  }
  return total;
}

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  return {
    kcal: nutrients.kcal * factor,
    proteinG: nutrients.proteinG * factor,
    carbsG: nutrients.carbsG * factor,
    fatG: nutrients.fatG * factor,
  };
}

export function subtractNutrients(total: Nutrients, items: readonly Nutrients[]): Nutrients {
  return sumNutrients([total, scaleNutrients(sumNutrients(items), -1)]);
}

/** Rounds energy to whole kilocalories and macronutrients to 0.1 g. */
export function roundNutrients(nutrients: Nutrients): Nutrients {
  return {
    kcal: Math.round(nutrients.kcal),
    proteinG: roundToDecimals(nutrients.proteinG, 1),
    carbsG: roundToDecimals(nutrients.carbsG, 1),
    fatG: roundToDecimals(nutrients.fatG, 1),
  };
}
