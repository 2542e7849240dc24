import { expect, test } from 'vitest';
import { buildPerformance } from '../../../../test/support/load-context.ts';
import { buildMemberFromRecords } from '../../../../test/support/records/planning.ts';
import { getExercise } from '../exercises/index.ts';
import { isWithinAbility } from './ability.ts';

test.each([
  [19, false],
  [20, true],
])(
  'after %i bodyweight squats, a beginner of 68 may start on goblet squats: %s',
  (targetReps, expected) => {
    const workouts = [
      buildPerformance(
        { code: 'bodyweightSquat', targetReps, targetKg: 0 },
        { date: '2027-01-01' },
      ),
    ];
    const member = buildMemberFromRecords(
      { workouts },
      { age: 68, trainingExperience: 'beginner' },
    );

    expect(isWithinAbility(getExercise('gobletSquat'), member)).toBe(expected);
  },
);
