import { listWeekDates } from '@fettle/domain/common';
import type {
  Member,
  Plan,
  PlanDraft,
  PlannedWorkout,
  WeekPlanInput,
} from '@fettle/domain/planning';
import { buildMemberProfile, type MemberProfile } from '@fettle/domain/screening';
import { buildProfile } from '../users.ts';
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

export type TestMember = Member & MemberProfile;

/** Builds a 40-year-old with all equipment who trains for 45 minutes on three days. */
export function buildMember(overrides: Partial<TestMember> = {}, today = '2027-01-04'): TestMember {
  const profile = buildProfile({ goalPath: 'general', ...overrides });
  return buildMemberProfile(profile, overrides.age ?? 40, today);
}

/** Builds the input of a first plan on Monday 4 January 2027. */
export function buildWeekPlanInput(
  member: Partial<TestMember> = {},
  overrides: Partial<WeekPlanInput> = {},
): WeekPlanInput {
  return {
    member: buildMember(member, overrides.today),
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
