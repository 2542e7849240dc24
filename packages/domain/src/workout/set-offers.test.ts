import { expect, test } from 'vitest';
import { buildLoadContext } from '../../../../test/support/load-context.ts';
import {
  buildSessionExercise,
  buildWorkoutInProgress,
} from '../../../../test/support/records/workout.ts';
import type { Intensity, SessionExercise, SetLog } from '../training-records/index.ts';
import { createCursor, findCurrentSet } from './cursor.ts';
import { listExerciseLogs } from './progress.ts';
import { findSetOffer } from './set-offers.ts';

function findOfferedKg(
  set: Partial<SetLog>,
  exercise: Partial<SessionExercise> = {},
  intensity: Intensity = 'high',
) {
  const { session, setLogs } = buildWorkoutInProgress({
    exercises: [buildSessionExercise(exercise)],
    sets: [set],
  });
  const context = buildLoadContext();
  const logs = listExerciseLogs(session, setLogs, context.catalog);
  const nextSet = findCurrentSet(logs, setLogs[0], createCursor(session.id), intensity, context);
  return findSetOffer(nextSet!, setLogs[0]!, intensity)?.kg;
}

test.each([
  [{ rpe: 5 }, 65],
  [{ reps: 12, rpe: null }, 65],
  [{ reps: 11, rpe: 6 }, undefined],
  [{ reps: 7 }, 57.5],
  [{ reps: 3 }, 50],
])('after %j of 8 reps at 60 kg, offers %s kg', (set, expected) => {
  expect(findOfferedKg(set)).toBe(expected);
});

test('offers one step when that exceeds 10%', () => {
  expect(findOfferedKg({ rpe: 4 }, { code: 'kettlebellSquat', targetKg: 12 })).toBe(16);
});

test('offers nothing heavier in a light session', () => {
  expect(findOfferedKg({ rpe: 3 }, {}, 'low')).toBeUndefined();
});

test.each([
  [3, 62.5],
  [5, undefined],
  [8, 57.5],
])('under the effort ceiling, RPE %d at 60 kg offers %s kg', (rpe, expected) => {
  expect(findOfferedKg({ rpe }, { targetReps: 12, hasEffortCeiling: true })).toBe(expected);
});
