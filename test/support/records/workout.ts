import type { SetLog, TrainingSession } from '@fettle/domain/workout';
import { buildRecordFields, TEST_DATE, TEST_INSTANT } from './common.ts';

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
    exercises: [
      {
        code: 'backSquat',
        role: 'main',
        targetSets: 3,
        targetReps: 8,
        targetKg: 60,
        restSeconds: 90,
      },
    ],
    startedAt: TEST_INSTANT,
    finishedAt: null,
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
