import { addCalendarDays } from '@fettle/domain/common';
import { indexSessions } from '@fettle/domain/exercise-history';
import { BUILT_IN_CATALOG } from '@fettle/domain/exercises';
import { createDefaultInventory, type LoadContext, prescribeExercises } from '@fettle/domain/loads';
import type { WeightInventory } from '@fettle/domain/profile';
import { buildMemberProfile } from '@fettle/domain/screening';
import type {
  Calibration,
  ExerciseSetting,
  Intensity,
  PlannedExercise,
  SessionExercise,
  SetLog,
} from '@fettle/domain/training-records';
import type { SessionContext } from '@fettle/domain/workout';
import { buildRecordFields, TEST_DATE, TEST_INSTANT } from './records/common.ts';
import {
  buildFinishedWorkout,
  buildSessionExercise,
  type Workout,
  type WorkoutOptions,
} from './records/workout.ts';
import { buildProfile } from './users.ts';

export interface ContextOptions extends Partial<Omit<LoadContext, 'member' | 'history'>> {
  member?: Partial<LoadContext['member']>;
  workouts?: Workout[];
}

export function buildHistory(workouts: Workout[]) {
  return indexSessions(
    workouts.map(({ session }) => session),
    workouts.flatMap(({ setLogs }) => setLogs),
  );
}

export function buildLoadContext({
  member,
  workouts = [],
  ...overrides
}: ContextOptions = {}): SessionContext {
  return {
    member: buildMemberProfile(
      buildProfile(member),
      member?.age ?? 40,
      overrides.today ?? TEST_DATE,
    ),
    today: TEST_DATE,
    checkIns: [],
    catalog: BUILT_IN_CATALOG,
    history: buildHistory(workouts),
    setLogs: workouts.flatMap(({ setLogs }) => setLogs),
    calibrations: [],
    settings: [],
    ...overrides,
  };
}

export function buildCalibration(overrides: Partial<Calibration> = {}): Calibration {
  return {
    ...buildRecordFields(),
    exerciseCode: 'backSquat',
    weightKg: 80,
    reps: 5,
    at: TEST_INSTANT,
    ...overrides,
  };
}

export function buildExerciseSetting(overrides: Partial<ExerciseSetting> = {}): ExerciseSetting {
  return {
    id: 'backSquat',
    updatedAt: TEST_INSTANT,
    stepKg: null,
    maxLoadKg: null,
    override: null,
    ...overrides,
  };
}

export function buildInventory(overrides: Partial<WeightInventory> = {}): WeightInventory {
  return { ...createDefaultInventory(overrides.units ?? 'metric'), ...overrides };
}

export function buildDumbbellInventory(loadKgs: number[]) {
  return buildInventory({ dumbbells: { type: 'list', loadKgs } });
}

/** Builds three equal sets. */
export function repeatSet(set: Partial<SetLog> = {}) {
  return [set, set, set];
}

export function buildPlannedLift(overrides: Partial<PlannedExercise> = {}): PlannedExercise {
  const { code, role, targetSets, targetReps, restSeconds } = buildSessionExercise(overrides);
  return { code, role, targetSets, targetReps, restSeconds };
}

/** Builds a finished workout of one exercise. */
export function buildPerformance(exercise: Partial<SessionExercise>, options: WorkoutOptions = {}) {
  return buildFinishedWorkout({ exercises: [buildSessionExercise(exercise)], ...options });
}

export function prescribeLift(
  planned: Partial<PlannedExercise>,
  { intensity = 'high', ...options }: ContextOptions & { intensity?: Intensity } = {},
) {
  return prescribeExercises([buildPlannedLift(planned)], intensity, buildLoadContext(options))[0]!;
}

/** Performs each prescription of `planned` with the next of `setsByWorkout`, a week apart. */
export function trainLift(
  planned: Partial<PlannedExercise>,
  setsByWorkout: Partial<SetLog>[][],
  options: ContextOptions = {},
) {
  const workouts = [...(options.workouts ?? [])];
  const prescriptions: SessionExercise[] = [];
  let today = options.today ?? addCalendarDays(TEST_DATE, 1);
  for (const sets of setsByWorkout) {
    const prescription = prescribeLift(planned, { ...options, workouts, today });
    const adjustments = [...(options.checkIns ?? [])];
    workouts.push(buildPerformance(prescription, { date: today, sets, adjustments }));
    prescriptions.push(prescription);
    today = addCalendarDays(today, 7);
  }
  const next = prescribeLift(planned, { ...options, workouts, today });
  return { workouts, today, next, prescriptions: [...prescriptions, next] };
}
