import type { FoodLog } from '@fettle/domain/nutrition';
import { buildRecordFields, TEST_DATE } from './common.ts';

export function buildFoodLog(overrides: Partial<FoodLog> = {}): FoodLog {
  return {
    ...buildRecordFields(),
    date: TEST_DATE,
    slot: 'snack',
    name: 'Croissant',
    kcal: 230,
    proteinG: 5,
    carbsG: 26,
    fatG: 12,
    offPlan: true,
    mealCode: null,
    ...overrides,
  };
}
