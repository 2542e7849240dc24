import { listWeekDates } from '@fettle/domain/common';
import type { Plan } from '@fettle/domain/planning';
import { TEST_INSTANT } from './common.ts';

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  const weekStart = overrides.weekStart ?? '2027-01-04';
  return {
    id: weekStart,
    updatedAt: TEST_INSTANT,
    weekStart,
    days: listWeekDates(weekStart).map((date) => ({ date, workout: null, checkIns: [] })),
    source: 'rules',
    inputKey: '[]',
    isAutomatic: true,
    createdAt: TEST_INSTANT,
    ...overrides,
  };
}
