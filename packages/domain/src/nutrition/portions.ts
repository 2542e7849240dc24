import { clampToRange, type NumberRange, roundToDecimals, sumValues } from '../common/index.ts';
import {
  computeAmountNutrients,
  getRecipeParts,
  type PortionScales,
  type RecipePart,
  scalePart,
} from './amounts.ts';
import {
  type Nutrients,
  roundNutrients,
  scaleNutrients,
  subtractNutrients,
  sumNutrients,
} from './nutrients.ts';
import type { Recipe } from './recipes/recipe.ts';

export type Portion = PortionScales & Nutrients;

export const SCALE_RANGES = {
  protein: { min: 0.35, max: 2.2 },
  starch: { min: 0.25, max: 2.5 },
  fat: { min: 0.3, max: 3 },
};

// The fit minimizes the sum of (error / tolerance)². The first two are fractions of the targets.
const TARGET_TOLERANCES: Nutrients = { kcal: 0.02, proteinG: 0.1, carbsG: 0.12, fatG: 0.12 };
const MEAL_KCAL_TOLERANCE = 0.06;
/** A fraction of a meal's uniform scale. It keeps a dish close to its recipe's proportions. */
const SCALE_TOLERANCE = 2.5;
/** A dish keeps this fraction of its protein sources, even if the day then exceeds its target. */
const MIN_PROTEIN_SOURCE_FRACTION = 0.55;

/** Replaces a lower target, which can be negative after the eaten meals are subtracted. */
const MIN_TARGETS: Nutrients = { kcal: 100, proteinG: 10, carbsG: 15, fatG: 5 };
const FIRST_PASS_COUNT = 8;
const LATER_PASS_COUNT = 2;

export interface PortionRequest {
  recipe: Recipe;
  /** The meal's share of the energy, relative to the other requests. */
  weight: number;
}

interface ScaledPart {
  standard: RecipePart;
  range: NumberRange;
  scale: number;
  nutrients: Nutrients;
}

type PartName = keyof typeof SCALE_RANGES;

interface MealFit {
  parts: Record<PartName, ScaledPart>;
  fixedNutrients: Nutrients;
  /** The scale at which the unchanged recipe has the meal's energy. */
  uniformScale: number;
  kcalError: number;
}

interface DayFit {
  meals: MealFit[];
  /** The planned nutrients minus the targets. */
  error: Nutrients;
  errorWeights: Nutrients;
  mealErrorWeight: number;
}

function createMealFit(recipe: Recipe, kcal: number): MealFit {
  const { protein, starch, fat, fixed } = getRecipeParts(recipe);
  const scalableKcal = protein.nutrients.kcal + starch.nutrients.kcal + fat.nutrients.kcal;
  const scale = clampToRange((kcal - fixed.nutrients.kcal) / scalableKcal, SCALE_RANGES.protein);
  const minProteinScale = Math.max(SCALE_RANGES.protein.min, scale * MIN_PROTEIN_SOURCE_FRACTION);

  function createPart(standard: RecipePart, range: NumberRange): ScaledPart {
    return { standard, range, scale, nutrients: scaleNutrients(standard.nutrients, scale) };
  }

  return {
    parts: {
      protein: createPart(protein, { ...SCALE_RANGES.protein, min: minProteinScale }),
      starch: createPart(starch, SCALE_RANGES.starch),
      fat: createPart(fat, SCALE_RANGES.fat),
    },
    fixedNutrients: fixed.nutrients,
    uniformScale: scale,
    kcalError: scale * scalableKcal + fixed.nutrients.kcal - kcal,
  };
}

function sumMealNutrients({ parts, fixedNutrients }: MealFit): Nutrients {
  const { protein, starch, fat } = parts;
  return sumNutrients([protein.nutrients, starch.nutrients, fat.nutrients, fixedNutrients]);
}

function createDayFit(requests: readonly PortionRequest[], targets: Nutrients): DayFit {
  function computeWeight(name: keyof Nutrients, tolerance = TARGET_TOLERANCES[name]): number {
    return 1 / (tolerance * Math.max(targets[name], MIN_TARGETS[name])) ** 2;
  }

  const kcalPerWeight = targets.kcal / sumValues(requests, ({ weight }) => weight);
  const meals = requests.map(({ recipe, weight }) => createMealFit(recipe, weight * kcalPerWeight));
  return {
    meals,
    error: subtractNutrients(sumNutrients(meals.map(sumMealNutrients)), [targets]),
    errorWeights: {
      kcal: computeWeight('kcal'),
      proteinG: computeWeight('proteinG'),
      carbsG: computeWeight('carbsG'),
      fatG: computeWeight('fatG'),
    },
    mealErrorWeight: computeWeight('kcal', MEAL_KCAL_TOLERANCE),
  };
}

function setPartNutrients(day: DayFit, meal: MealFit, part: ScaledPart, next: Nutrients): void {
  const previous = part.nutrients;
  day.error.kcal += next.kcal - previous.kcal;
  day.error.proteinG += next.proteinG - previous.proteinG;
  day.error.carbsG += next.carbsG - previous.carbsG;
  day.error.fatG += next.fatG - previous.fatG;
  meal.kcalError += next.kcal - previous.kcal;
  part.nutrients = next;
}

function computeDotProduct(left: Nutrients, right: Nutrients, weights: Nutrients): number {
  return (
    left.kcal * right.kcal * weights.kcal +
    left.proteinG * right.proteinG * weights.proteinG +
    left.carbsG * right.carbsG * weights.carbsG +
    left.fatG * right.fatG * weights.fatG
  );
}

/** One step of coordinate descent: sets the best scale of `part`, given all the other parts. */
function optimizePart(day: DayFit, meal: MealFit, part: ScaledPart): void {
  const unit = part.standard.nutrients;
  const scaleWeight = 1 / (SCALE_TOLERANCE * meal.uniformScale) ** 2;
  const gradient =
    computeDotProduct(day.error, unit, day.errorWeights) +
    meal.kcalError * unit.kcal * day.mealErrorWeight +
    (part.scale - meal.uniformScale) * scaleWeight;
  const curvature =
    computeDotProduct(unit, unit, day.errorWeights) +
    unit.kcal ** 2 * day.mealErrorWeight +
    scaleWeight;
  part.scale = clampToRange(part.scale - gradient / curvature, part.range);
  setPartNutrients(day, meal, part, scaleNutrients(unit, part.scale));
}

function optimizeParts(day: DayFit, partNames: PartName[], passCount: number): void {
  for (let passIndex = 0; passIndex < passCount; passIndex++) {
    for (const meal of day.meals) {
      for (const name of partNames) optimizePart(day, meal, meal.parts[name]);
    }
  }
}

/** Each part is optimized again first, so that it compensates for those rounded before it. */
function roundParts(day: DayFit, name: PartName): void {
  for (const meal of day.meals) {
    const part = meal.parts[name];
    optimizePart(day, meal, part);
    part.scale = roundToDecimals(part.scale, 2);
    setPartNutrients(day, meal, part, computeAmountNutrients(scalePart(part.standard, part.scale)));
  }
}

/** Returns a portion for each request. Together they are a least-squares fit to `targets`. */
export function fitPortions(requests: readonly PortionRequest[], targets: Nutrients): Portion[] {
  const day = createDayFit(requests, targets);
  optimizeParts(day, ['protein', 'starch', 'fat'], FIRST_PASS_COUNT);
  roundParts(day, 'protein');
  optimizeParts(day, ['starch', 'fat'], LATER_PASS_COUNT);
  roundParts(day, 'starch');
  roundParts(day, 'fat');

  return day.meals.map((meal) => ({
    proteinScale: meal.parts.protein.scale,
    energyScale: meal.parts.starch.scale,
    fatScale: meal.parts.fat.scale,
    ...roundNutrients(sumMealNutrients(meal)),
  }));
}
