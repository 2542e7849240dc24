import { expect, test } from 'vitest';
import { buildMeasuredResult } from '../../../../test/support/records/assessment.ts';
import { buildCalibration } from '../../../../test/support/load-context.ts';
import {
  buildFinishedWorkout,
  buildSessionExercise,
} from '../../../../test/support/records/workout.ts';
import { indexSessions } from '../exercise-history/index.ts';
import { findBenchPressSet } from './bench-press.ts';

const TODAY = '2027-01-07';

test('a barbell maximum is converted to the machine of the norms', () => {
  // 61 kg is 70.3 kg on the machine, and 0.88 × 80 kg is the 60th percentile at 40.
  const measurements = { liftedKg: 61, repCount: 1, weightKg: 80 };

  expect(buildMeasuredResult({ testCode: 'benchPressRatio', measurements }).score).toBe(60);
});

test.each([
  ['2027-01-03T12:00:00.000Z', { kg: 80, reps: 5, date: '2027-01-03', source: 'calibration' }],
  ['2026-10-01T12:00:00.000Z', undefined],
])('a calibration at %s is offered as %j', (at, expected) => {
  const calibration = buildCalibration({ exerciseCode: 'benchPress', weightKg: 80, reps: 5, at });

  expect(findBenchPressSet(new Map(), [calibration], TODAY)).toEqual(expected);
});

test('the best logged set of at most 10 reps is offered', () => {
  const { session, setLogs } = buildFinishedWorkout({
    exercises: [buildSessionExercise({ code: 'benchPress' })],
    sets: [
      { kg: 80, reps: 2 },
      { kg: 75, reps: 8 },
      { kg: 70, reps: 15 },
    ],
  });

  expect(findBenchPressSet(indexSessions([session], setLogs), [], TODAY)).toMatchObject({
    kg: 75,
    reps: 8,
    source: 'workout',
  });
});
