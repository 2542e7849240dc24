import { clampToRange, roundToDecimals } from '../common/index.ts';
import { computeIngredientNutrients, type PortionScales } from './amounts.ts';
import { type Nutrients, roundNutrients, sumNutrients } from './nutrients.ts';
import type { Recipe } from './recipes/recipe.ts';

export type MealTarget = Pick<Nutrients, 'kcal' | 'proteinG'>;
export type Portion = PortionScales & Nutrients;

const PROTEIN_SCALE_RANGE = { min: 0.5, max: 2 };
const ENERGY_SCALE_RANGE = { min: 0.35, max: 2 };

/** The values of `proteinScale / energyScale` at which a dish is still recognizable, ascending. */
const SCALE_RATIOS = [0.6, 0.8, 1, 1.25, 1.5, 2, 2.5, 3];

/** Returns the scale at the lowest ratio that meets the protein target, or at the highest ratio. */
function chooseProteinScale(protein: Nutrients, energy: Nutrients, target: MealTarget): number {
  let proteinScale = 1;
  for (const ratio of SCALE_RATIOS) {
    const energyScale = target.kcal / (ratio * protein.kcal + energy.kcal);
    // Where the energy scale is at a limit, the protein sources make up the difference.
    const limitedEnergyScale = clampToRange(energyScale, ENERGY_SCALE_RANGE);
    proteinScale = (target.kcal - limitedEnergyScale * energy.kcal) / protein.kcal;
    const proteinG = proteinScale * protein.proteinG + limitedEnergyScale * energy.proteinG;
    if (proteinG >= target.proteinG) break;
  }
  return roundToDecimals(clampToRange(proteinScale, PROTEIN_SCALE_RANGE), 2);
}

/** Scales `recipe` as close to `target` as measurable amounts and the scale limits allow. */
export function fitPortion(recipe: Recipe, target: MealTarget): Portion {
  const fixed = computeIngredientNutrients(recipe.fixed);
  const standardEnergy = computeIngredientNutrients(recipe.energy);
  const remaining = { kcal: target.kcal - fixed.kcal, proteinG: target.proteinG - fixed.proteinG };

  const standardProtein = computeIngredientNutrients(recipe.protein);
  const proteinScale = chooseProteinScale(standardProtein, standardEnergy, remaining);
  const protein = computeIngredientNutrients(recipe.protein, proteinScale);

  // Computed from the rounded protein amounts, so that it compensates for a whole egg.
  const exactEnergyScale = (remaining.kcal - protein.kcal) / standardEnergy.kcal;
  const energyScale = roundToDecimals(clampToRange(exactEnergyScale, ENERGY_SCALE_RANGE), 2);
  const energy = computeIngredientNutrients(recipe.energy, energyScale);

  return { proteinScale, energyScale, ...roundNutrients(sumNutrients([protein, energy, fixed])) };
}
