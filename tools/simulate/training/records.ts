import {
  type AssessmentResult,
  buildAssessedMember,
  createAssessmentResult,
} from '@fettle/domain/assessment';
import type { LocalDate } from '@fettle/domain/common';
import type { TrainingHistory } from '@fettle/domain/exercise-history';
import type { Exercise } from '@fettle/domain/exercises';
import { listKeyLifts } from '@fettle/domain/loads';
import { buildPlanningMember, type Member, type PlanDraft } from '@fettle/domain/planning';
import { buildMemberProfile, type MemberProfile } from '@fettle/domain/screening';
import type {
  Calibration,
  ExerciseSetting,
  SessionExercise,
  SetLog,
  TrainingSession,
} from '@fettle/domain/training-records';
import { type Body, computeOneRepMaxKg, createBody, type SimulatedSet } from './body.ts';
import type { Location, SimulatedMember } from './members.ts';

export const START_DATE = '2027-01-04';
const START_TIME = new Date(`${START_DATE}T06:00`);
const CALIBRATION_REPS = 5;

export interface PerformedExercise extends SessionExercise {
  exercise: Exercise;
  sets: SimulatedSet[];
  weekNumber: number;
  location: Location;
  isLight: boolean;
}

export interface PerformedWorkout {
  weekNumber: number;
  session: TrainingSession;
  setLogs: SetLog[];
  exercises: PerformedExercise[];
}

/** A body, and the records that the app holds for it. */
export interface Run {
  body: Body;
  results: AssessmentResult[];
  calibrations: Calibration[];
  settings: ExerciseSetting[];
  history: TrainingHistory;
  plans: PlanDraft[];
  workouts: PerformedWorkout[];
}

function takeTests({ profile, age, testValues }: SimulatedMember): AssessmentResult[] {
  const member = buildAssessedMember(profile, age, START_DATE);
  return testValues.map(({ testCode, rawValue, variant = null }) => {
    const outcome = { rawValue, variant, measurements: {}, cameraVerified: false };
    return createAssessmentResult({ id: testCode, testCode, outcome, member, time: START_TIME });
  });
}

/** Does what `usePlanningMember` does. */
export function buildRunMember(run: Run, today: LocalDate): Member & MemberProfile {
  const { profile, age } = run.body.member;
  return buildPlanningMember({ ...run, member: buildMemberProfile(profile, age, today), today });
}

function calibrateKeyLifts(run: Run): Calibration[] {
  const at = START_TIME.toISOString();
  return listKeyLifts(buildRunMember(run, START_DATE)).map((exercise) => {
    const maxKg = computeOneRepMaxKg(run.body, exercise) / (1 + CALIBRATION_REPS / 30);
    const weightKg = Math.round(maxKg / 2.5) * 2.5;
    return {
      id: exercise.code,
      updatedAt: at,
      at,
      exerciseCode: exercise.code,
      reps: CALIBRATION_REPS,
      weightKg,
    };
  });
}

export function startRun(member: SimulatedMember, seed: number): Run {
  const run: Run = {
    body: createBody(member, seed),
    results: takeTests(member),
    calibrations: [],
    settings: [],
    history: new Map(),
    plans: [],
    workouts: [],
  };
  return member.calibrates ? { ...run, calibrations: calibrateKeyLifts(run) } : run;
}
