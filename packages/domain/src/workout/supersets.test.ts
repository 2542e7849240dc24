import { expect, test } from 'vitest';
import { buildLoadContext } from '../../../../test/support/load-context.ts';
import {
  buildSessionExercise,
  buildSetLog,
  buildTrainingSession,
} from '../../../../test/support/records/workout.ts';
import { getExercise } from '../exercises/index.ts';
import type { SessionExercise, SetLog } from '../training-records/index.ts';
import {
  createCursor,
  findCurrentSet,
  findRest,
  listExerciseLogs,
  swapSessionExercise,
} from './index.ts';

const context = buildLoadContext();
const PRESS = buildSessionExercise({
  code: 'benchPress',
  targetSets: 2,
  restSeconds: 120,
  supersetNo: 1,
});
const ROW = buildSessionExercise({
  code: 'barbellRow',
  targetSets: 2,
  restSeconds: 60,
  supersetNo: 1,
});
const SQUAT = buildSessionExercise({ code: 'backSquat', targetSets: 1 });

/** Logs each current set in turn, and returns its exercise and the rest after it. */
function logAllSets(exercises: SessionExercise[]) {
  const session = buildTrainingSession({ exercises });
  const cursor = createCursor(session.id);
  const setLogs: SetLog[] = [];
  const steps: string[] = [];
  const listLogs = () => listExerciseLogs(session, setLogs, context.catalog);
  const findSet = () => findCurrentSet(listLogs(), setLogs.at(-1), cursor, 'high', context);
  for (let set = findSet(); set; set = findSet()) {
    const exerciseCode = set.log.exercise.code;
    setLogs.push(buildSetLog({ sessionId: session.id, exerciseCode, setNo: set.setNo }));
    steps.push(
      `${exerciseCode} ${findRest(listLogs(), setLogs.at(-1), cursor)?.durationSeconds ?? 0}`,
    );
  }
  return steps;
}

test('a superset alternates, and rests after each round', () => {
  expect(logAllSets([PRESS, ROW, SQUAT])).toEqual([
    'benchPress 0',
    'barbellRow 120',
    'benchPress 0',
    'barbellRow 120',
    'backSquat 90',
  ]);
});

test('the exercise with more sets finishes the superset alone', () => {
  expect(logAllSets([PRESS, { ...ROW, targetSets: 1 }])).toEqual([
    'benchPress 0',
    'barbellRow 120',
    'benchPress 120',
  ]);
});

test('a skipped exercise leaves its partner a rest after each set', () => {
  expect(logAllSets([PRESS, { ...ROW, isSkipped: true }])).toEqual([
    'benchPress 120',
    'benchPress 120',
  ]);
});

test('a swapped exercise stays in the superset', () => {
  const session = buildTrainingSession({ exercises: [PRESS, ROW] });

  const { exercises } = swapSessionExercise(
    session,
    'barbellRow',
    getExercise('dumbbellRow'),
    context,
  );

  expect(exercises[1]).toMatchObject({ code: 'dumbbellRow', supersetNo: 1 });
});
