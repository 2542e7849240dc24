import { expect, test } from 'vitest';
import { buildLoadContext, buildPerformance } from '../../../../test/support/load-context.ts';
import {
  buildSessionExercise,
  buildSetLog,
  buildTrainingSession,
} from '../../../../test/support/records/workout.ts';
import { buildEntries, isCounted } from '../exercise-history/index.ts';
import { getExercise } from '../exercises/index.ts';
import { type CheckIn, getPrescribedIntensity } from '../training-records/index.ts';
import { applySessionCheckIns, setSessionTargets, swapSessionExercise } from './session-edits.ts';

const session = buildTrainingSession({
  intensity: 'low',
  exercises: [
    buildSessionExercise({ code: 'backSquat', targetSets: 2, targetKg: 100, isTapered: true }),
    buildSessionExercise({ code: 'benchPress', targetSets: 2, targetKg: 75, isTapered: true }),
  ],
});
const squatSets = [1, 2].map((setNo) => buildSetLog({ sessionId: session.id, setNo, kg: 100 }));

function applyCheckIn(checkIn: CheckIn) {
  const context = buildLoadContext({ checkIns: [checkIn] });
  return applySessionCheckIns(session, { ...context, setLogs: squatSets });
}

test('a tired check-in lowers the remaining loads of a taper', () => {
  expect(applyCheckIn('tired').exercises.map(({ targetKg }) => targetKg)).toEqual([100, 60]);
});

test('a tired check-in ends a taper', () => {
  expect(getPrescribedIntensity(applyCheckIn('tired'))).toBe('low');
});

test('tapered sets before a tired check-in stay outside progression', () => {
  const finished = { ...applyCheckIn('tired'), status: 'done' } as const;

  expect(buildEntries([finished], squatSets).map(isCounted)).toEqual([false]);
});

test('a replacement in a taper has its usual load', () => {
  const workouts = [buildPerformance({ code: 'dumbbellBenchPress', targetReps: 10, targetKg: 25 })];

  const { exercises } = swapSessionExercise(
    session,
    'benchPress',
    getExercise('dumbbellBenchPress'),
    buildLoadContext({ workouts }),
  );

  expect(exercises[1]).toMatchObject({ targetKg: 25, targetReps: 8 });
});

test('a taper keeps the sets and reps that the member types', () => {
  const targets = { targetSets: 3, targetReps: 10, restSeconds: 60 };

  const { exercises } = setSessionTargets(session, 'benchPress', targets, buildLoadContext());

  expect(exercises[1]).toMatchObject(targets);
});
