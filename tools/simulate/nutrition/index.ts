import type { Figure } from '../figure.ts';
import { measureCheckIns } from './check-ins.ts';
import { measureMealPlans } from './meal-plans.ts';

export function measureNutrition(): Figure[] {
  return [...measureMealPlans(), ...measureCheckIns()];
}
