import { clampToRange } from '../common/index.ts';
import { getRecipeParts } from './amounts.ts';
import type { Nutrients } from './nutrients.ts';
import { SCALE_RANGES } from './portions.ts';
import type { Recipe } from './recipes/recipe.ts';

/** The starches and fats of a high-protein portion, relative to those of a uniform one. */
const LEAN_PORTION_RATIO = 0.55;
/** The scale above which a portion is too large to plan for regularly. */
const LARGE_PORTION_SCALE = 1.9;
/** The fractional part of the golden ratio. Its multiples spread evenly from 0 to 1. */
const GOLDEN_FRACTION = 0.618034;

function computeShortfall(amount: number, target: number): number {
  return Math.max(0, 1 - amount / target);
}

/** Estimates by what fraction the best portion of `recipe` misses the `target` of one meal. */
export function estimateMisfit(recipe: Recipe, target: Nutrients): number {
  const parts = getRecipeParts(recipe);
  const protein = parts.protein.nutrients;
  const starch = parts.starch.nutrients;
  const fat = parts.fat.nutrients;
  const fixed = parts.fixed.nutrients;

  const scalableKcal = target.kcal - fixed.kcal;
  const uniformScale = scalableKcal / (protein.kcal + starch.kcal + fat.kcal);
  const sideScale = Math.max(SCALE_RANGES.fat.min, uniformScale * LEAN_PORTION_RATIO);
  const proteinScale = clampToRange(
    (scalableKcal - sideScale * (starch.kcal + fat.kcal)) / protein.kcal,
    SCALE_RANGES.protein,
  );
  const maxProteinG =
    proteinScale * protein.proteinG + sideScale * (starch.proteinG + fat.proteinG) + fixed.proteinG;
  const minFatG = uniformScale * protein.fatG + sideScale * fat.fatG + fixed.fatG;
  const minCarbsG = uniformScale * protein.carbsG + sideScale * starch.carbsG + fixed.carbsG;
  return (
    computeShortfall(maxProteinG, target.proteinG) +
    computeShortfall(target.fatG, minFatG) / 2 +
    computeShortfall(target.carbsG, minCarbsG) / 2 +
    computeShortfall(LARGE_PORTION_SCALE, uniformScale)
  );
}

/** Returns a number from 0 to 1 that differs widely between consecutive weeks, on every phone. */
export function computeRotationPhase(recipe: Recipe, weekIndex: number): number {
  let hash = 0;
  for (const character of recipe.code) hash = (hash * 31 + character.charCodeAt(0)) % 1009;
  // A step of its own keeps a recipe from always appearing with the same others.
  const step = GOLDEN_FRACTION - (hash % 23) / 100;
  return (hash / 1009 + weekIndex * step) % 1;
}
