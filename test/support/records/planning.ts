import type { AssessmentResult } from '@fettle/domain/assessment';
import { addCalendarDays, listWeekDates, sumValues } from '@fettle/domain/common';
import { indexSessions } from '@fettle/domain/exercise-history';
import { getExercise, type MovementPattern } from '@fettle/domain/exercises';
import {
  buildPlanningMember,
  getBlock,
  type Member,
  type Plan,
  type PlanDraft,
  type PlannedWorkout,
  planWeek,
  type TrainingBlock,
  type WeekPlanInput,
} from '@fettle/domain/planning';
import { buildMemberProfile, type MemberProfile } from '@fettle/domain/screening';
import { buildProfile } from '../users.ts';
import { TEST_INSTANT } from './common.ts';
import { buildFinishedWorkout, type Workout } from './workout.ts';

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

/** Builds a member whose planning inputs follow from `results` and `workouts`. */
export function buildMemberFromRecords(
  { results = [], workouts = [] }: { results?: AssessmentResult[]; workouts?: Workout[] },
  overrides: Partial<TestMember> = {},
  today = '2027-01-04',
): TestMember {
  const history = indexSessions(
    workouts.map(({ session }) => session),
    workouts.flatMap(({ setLogs }) => setLogs),
  );
  const member = buildMember(overrides, today);
  return buildPlanningMember({ member, today, history, results, calibrations: [] });
}

export function buildBlock(overrides: Partial<TrainingBlock> = {}): TrainingBlock {
  return { ...getBlock({}), ...overrides };
}

export function listPlanExercises(plan: PlanDraft) {
  return listPlanWorkouts(plan).flatMap(({ exercises }) =>
    exercises.map((planned) => ({ ...getExercise(planned.code), ...planned })),
  );
}

export function sumPlannedMinutes(plan: PlanDraft, pattern: MovementPattern): number {
  const exercises = listPlanExercises(plan).filter((exercise) => exercise.pattern === pattern);
  return sumValues(exercises, ({ targetSets, targetReps }) => (targetSets * targetReps) / 60);
}

/** Plans the week after `latestPlan`, all of whose workouts the member did. */
export function planNextWeek(latestPlan: PlanDraft, member: Partial<TestMember> = {}): PlanDraft {
  const sessions = latestPlan.days
    .filter(({ workout }) => workout)
    .map(({ date }) => buildFinishedWorkout({ date }).session);
  const today = addCalendarDays(latestPlan.weekStart, 7);
  return planWeek(buildWeekPlanInput(member, { today, latestPlan, sessions }));
}

/** Plans `weekCount` consecutive weeks from 4 January 2027. */
export function planWeeks(weekCount: number, member: Partial<TestMember> = {}): PlanDraft[] {
  const plans = [planWeek(buildWeekPlanInput(member))];
  while (plans.length < weekCount) plans.push(planNextWeek(plans.at(-1)!, member));
  return plans;
}

export function listChangeReasons(plan: PlanDraft): string[] {
  return (plan.changes ?? []).map(({ reason }) => reason);
}
