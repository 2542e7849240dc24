import { listWeekDates } from '@fettle/domain/common';
import type {
  Member,
  Plan,
  PlanDraft,
  PlannedWorkout,
  WeekPlanInput,
} from '@fettle/domain/planning';
import { EQUIPMENT, PROFILE_DEFAULTS } from '@fettle/domain/profile';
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

/** Builds a 40-year-old with all equipment who trains for 45 minutes on three days. */
export function buildMember(overrides: Partial<Member> = {}): Member {
  return { ...PROFILE_DEFAULTS, goalPath: 'general', equipment: EQUIPMENT, age: 40, ...overrides };
}

/** Builds the input of a first plan on Monday 4 January 2027. */
export function buildWeekPlanInput(
  member: Partial<Member> = {},
  overrides: Partial<WeekPlanInput> = {},
): WeekPlanInput {
  return {
    member: buildMember(member),
    today: '2027-01-04',
    createdAt: '2027-01-04T08:00:00.000Z',
    latestPlan: null,
    sessions: [],
    ...overrides,
  };
}

export function listPlanWorkouts(plan: PlanDraft): PlannedWorkout[] {
  return plan.days.flatMap((day) => day.workout ?? []);
}

export function listPlanCodes(plan: PlanDraft): string[] {
  return listPlanWorkouts(plan).flatMap(({ exercises }) => exercises.map(({ code }) => code));
}
