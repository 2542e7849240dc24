import { assessmentResultSchema } from '@fettle/domain/assessment';
import {
  addCalendarDays,
  computeAge,
  countDaysBetween,
  getWeekStart,
  type Instant,
  type LocalDate,
} from '@fettle/domain/common';
import { indexSessions, type TrainingHistory } from '@fettle/domain/exercise-history';
import { BUILT_IN_CATALOG } from '@fettle/domain/exercises';
import { prescribeWorkout } from '@fettle/domain/loads';
import {
  buildPlanningMember,
  decideIntensity,
  estimateWorkoutSeconds,
  type Member,
  type Plan,
  type PlanDraft,
  type PlannedWorkout,
  planWeek,
} from '@fettle/domain/planning';
import type { Profile } from '@fettle/domain/profile';
import { buildMemberProfile } from '@fettle/domain/screening';
import { type Change, createUpsert } from '@fettle/domain/sync';
import type { Calibration, SetLog, TrainingSession } from '@fettle/domain/training-records';
import { finishSession } from '@fettle/domain/workout';
import { buildAssessmentHistory } from './assessments.ts';
import { CALIBRATION_WEIGHTS_KG, simulateSets } from './lifter.ts';
import type { DemoMember } from './member.ts';

/** Enough sessions to hold the last counted one of every planned exercise. */
const RECENT_SESSION_COUNT = 21;
const LOW_INTENSITY_INTERVAL = 17;

interface Simulation {
  member: Profile & Member;
  startDate: LocalDate;
  calibrations: Calibration[];
  workouts: { session: TrainingSession; setLogs: SetLog[] }[];
}

function toInstant(date: LocalDate, localTime: string): Instant {
  return new Date(`${date}T${localTime}`).toISOString();
}

function createSimulation(demoMember: DemoMember): Simulation {
  const { profile, birthDate, today, weekCount } = demoMember;
  const startDate = addCalendarDays(today, -7 * weekCount);
  const at = toInstant(startDate, '08:00');
  const calibrations = Object.entries(CALIBRATION_WEIGHTS_KG).map(([exerciseCode, weightKg]) => ({
    id: crypto.randomUUID(),
    updatedAt: at,
    exerciseCode,
    weightKg,
    reps: 5,
    at,
  }));
  const results = buildAssessmentHistory(demoMember).flatMap((change) =>
    change.type === 'upsert' ? [assessmentResultSchema.parse(change.record)] : [],
  );
  const member = buildPlanningMember({
    member: buildMemberProfile(profile, computeAge(birthDate, today), today),
    today,
    history: new Map(),
    results,
    calibrations,
  });
  return { member, startDate, calibrations, workouts: [] };
}

function getRecentHistory({ workouts }: Simulation): TrainingHistory {
  const recentWorkouts = workouts.slice(-RECENT_SESSION_COUNT);
  return indexSessions(
    recentWorkouts.map(({ session }) => session),
    recentWorkouts.flatMap(({ setLogs }) => setLogs),
  );
}

function startSession(
  simulation: Simulation,
  plan: PlanDraft,
  workout: PlannedWorkout,
  date: LocalDate,
): TrainingSession {
  const { member, calibrations, workouts } = simulation;
  const history = getRecentHistory(simulation);
  const context = {
    member,
    today: date,
    checkIns: [],
    catalog: BUILT_IN_CATALOG,
    history,
    calibrations,
    settings: [],
  };
  const isTired = (workouts.length + 1) % LOW_INTENSITY_INTERVAL === 0;
  const { intensity, prescribedIntensity } = decideIntensity({
    recoveryIntensity: isTired ? 'low' : 'high',
    lastEffort: null,
    screening: member,
    plan,
    checkIns: [],
  });
  const startedAt = toInstant(date, '18:00');
  return {
    id: crypto.randomUUID(),
    updatedAt: startedAt,
    planId: getWeekStart(date),
    plannedDate: date,
    date,
    name: workout.name,
    status: 'inProgress',
    intensity,
    adjustments: isTired ? ['tired'] : [],
    exercises: prescribeWorkout(workout, prescribedIntensity, context),
    startedAt,
    finishedAt: null,
    idleMin: 0,
  };
}

function buildSetLogs(session: TrainingSession, dayIndex: number): SetLog[] {
  const setLogs: SetLog[] = [];
  let timeMs = Date.parse(session.startedAt);
  for (const prescription of session.exercises) {
    const setDurationMs = (1000 * estimateWorkoutSeconds([prescription])) / prescription.targetSets;
    for (const [setIndex, values] of simulateSets(prescription, dayIndex).entries()) {
      timeMs += setDurationMs;
      const at = new Date(timeMs).toISOString();
      setLogs.push({
        ...values,
        id: crypto.randomUUID(),
        updatedAt: at,
        sessionId: session.id,
        date: session.date,
        exerciseCode: prescription.code,
        setNo: setIndex + 1,
        kind: 'working',
        loggedVia: 'touch',
        at,
      });
    }
  }
  return setLogs;
}

function performWorkout(
  simulation: Simulation,
  plan: PlanDraft,
  workout: PlannedWorkout,
  date: LocalDate,
): void {
  const started = startSession(simulation, plan, workout, date);
  const setLogs = buildSetLogs(started, countDaysBetween(simulation.startDate, date));
  const finishTime = new Date(setLogs.at(-1)?.at ?? started.startedAt);
  simulation.workouts.push({ session: finishSession(started, setLogs, finishTime), setLogs });
}

/** Follows the real planner and progression up to yesterday. Today's workout is not started. */
export function buildTrainingHistory(demoMember: DemoMember): Change[] {
  const { today } = demoMember;
  const simulation = createSimulation(demoMember);
  const plans: Plan[] = [];
  for (
    let date = simulation.startDate;
    date <= today;
    date = addCalendarDays(getWeekStart(date), 7)
  ) {
    const createdAt = toInstant(date, '00:00');
    const plan = planWeek({
      member: simulation.member,
      today: date,
      createdAt,
      latestPlan: plans.at(-1) ?? null,
      sessions: simulation.workouts.slice(-RECENT_SESSION_COUNT).map(({ session }) => session),
    });
    plans.push({ ...plan, updatedAt: createdAt });
    for (const day of plan.days) {
      if (day.workout && day.date < today) performWorkout(simulation, plan, day.workout, day.date);
    }
  }

  return [
    ...simulation.calibrations.map((calibration) => createUpsert('calibrations', calibration)),
    ...plans.map((plan) => createUpsert('plans', plan)),
    ...simulation.workouts.flatMap(({ session, setLogs }) => [
      ...setLogs.map((set) => createUpsert('setLogs', set)),
      createUpsert('trainingSessions', session),
    ]),
  ];
}
