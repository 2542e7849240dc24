import { getWeekStart } from '@fettle/domain/common';
import { type Change, createUpsert } from '@fettle/domain/sync';
import type { SessionExercise, SetLog, TrainingSession } from '@fettle/domain/training-records';
import { buildRecordFields, TEST_DATE, TEST_INSTANT } from './common.ts';

export function buildSessionExercise(overrides: Partial<SessionExercise> = {}): SessionExercise {
  const { code = 'backSquat', targetSets = 3, targetReps = 8 } = overrides;
  return {
    code,
    role: 'main',
    targetSets,
    targetReps,
    targetKg: 60,
    restSeconds: 90,
    planned: { code, targetReps },
    previous: null,
    reason: 'You chose this target',
    isSkipped: false,
    ...overrides,
  };
}

export function buildTrainingSession(overrides: Partial<TrainingSession> = {}): TrainingSession {
  return {
    ...buildRecordFields(),
    planId: '2027-01-04',
    plannedDate: TEST_DATE,
    date: TEST_DATE,
    name: 'Full body A',
    status: 'inProgress',
    intensity: 'high',
    adjustments: [],
    exercises: [buildSessionExercise()],
    startedAt: TEST_INSTANT,
    finishedAt: null,
    idleMin: 0,
    ...overrides,
  };
}

export function buildSetLog(overrides: Partial<SetLog> = {}): SetLog {
  return {
    ...buildRecordFields(),
    sessionId: crypto.randomUUID(),
    date: TEST_DATE,
    exerciseCode: 'backSquat',
    setNo: 1,
    kind: 'working',
    reps: 8,
    kg: 60,
    rpe: 7,
    loggedVia: 'touch',
    at: TEST_INSTANT,
    ...overrides,
  };
}

export interface Workout {
  session: TrainingSession;
  setLogs: SetLog[];
  /** The upserts of `session` and `setLogs`. */
  changes: Change[];
}

export interface WorkoutOptions extends Partial<TrainingSession> {
  /** The sets of each exercise, as overrides of a set on target at RPE 7. */
  sets?: Partial<SetLog>[];
}

function buildWorkout(session: TrainingSession, sets: WorkoutOptions['sets']): Workout {
  const setLogs = session.exercises.flatMap(
    ({ code, targetSets, targetReps, targetKg, targetAssistanceKg }) =>
      Array.from({ length: sets?.length ?? targetSets }, (_, index) =>
        buildSetLog({
          sessionId: session.id,
          date: session.date,
          exerciseCode: code,
          setNo: index + 1,
          reps: targetReps,
          kg: targetKg,
          ...(targetAssistanceKg && { assistanceKg: targetAssistanceKg }),
          at: new Date(Date.parse(session.startedAt) + (index + 1) * 60_000).toISOString(),
          ...sets?.[index],
        }),
      ),
  );
  const changes = [
    createUpsert('trainingSessions', session),
    ...setLogs.map((set) => createUpsert('setLogs', set)),
  ];
  return { session, setLogs, changes };
}

/** Builds a session in progress. By default it has no sets. */
export function buildWorkoutInProgress({ sets = [], ...overrides }: WorkoutOptions = {}): Workout {
  return buildWorkout(buildTrainingSession(overrides), sets);
}

/** Builds a finished session of 30 minutes. By default every planned set is on target at RPE 7. */
export function buildFinishedWorkout({
  date = '2027-01-05',
  exercises = [buildSessionExercise()],
  sets,
  ...overrides
}: WorkoutOptions = {}): Workout {
  const session = buildTrainingSession({
    date,
    planId: getWeekStart(date),
    plannedDate: date,
    status: 'done',
    startedAt: `${date}T08:00:00.000Z`,
    finishedAt: `${date}T08:30:00.000Z`,
    exercises,
    ...overrides,
  });
  return buildWorkout(session, sets);
}
