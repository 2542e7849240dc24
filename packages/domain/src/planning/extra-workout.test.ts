import { expect, test } from 'vitest';
import { buildHistory } from '../../../../test/support/load-context.ts';
import { buildMember } from '../../../../test/support/records/planning.ts';
import {
  buildFinishedWorkout,
  buildSessionExercise,
} from '../../../../test/support/records/workout.ts';
import { BUILT_IN_CATALOG } from '../exercises/index.ts';
import { type OfferedWorkout, planExtraWorkout } from './index.ts';

const overdueSquats: OfferedWorkout = {
  name: 'Lower body A',
  plannedDate: '2027-01-05',
  exercises: [buildSessionExercise()],
};

function planAfter(
  yesterdayCodes: string[],
  overrides: Partial<Parameters<typeof planExtraWorkout>[0]> = {},
) {
  const exercises = yesterdayCodes.map((code) => buildSessionExercise({ code }));
  const workout = buildFinishedWorkout({ date: '2027-01-06', exercises });
  return planExtraWorkout({
    member: buildMember(),
    today: '2027-01-07',
    catalog: BUILT_IN_CATALOG,
    history: buildHistory([workout]),
    movableWorkout: null,
    ...overrides,
  });
}

test.each([
  [['briskWalk'], 'Full body'],
  [['benchPress', 'barbellRow'], 'Lower body'],
  [['backSquat', 'romanianDeadlift'], 'Upper body'],
  [['backSquat', 'benchPress', 'barbellRow', 'romanianDeadlift'], 'Walk and stretch'],
])('after %j yesterday it offers %s', (codes, expected) => {
  expect(planAfter(codes).name).toBe(expected);
});

test('ignores the exercises that were skipped yesterday', () => {
  const workout = buildFinishedWorkout({ date: '2027-01-06', sets: [] });

  expect(planAfter([], { history: buildHistory([workout]) }).name).toBe('Full body');
});

test('omits the jumps of the sport goal after leg work', () => {
  const { exercises } = planAfter(['backSquat'], { member: buildMember({ goalPath: 'sport' }) });

  expect(exercises.map(({ code }) => code)).not.toContain('jumpSquat');
});

test('offers an overdue workout whose muscles have recovered', () => {
  expect(planAfter(['benchPress'], { movableWorkout: overdueSquats })).toBe(overdueSquats);
});

test('leaves an overdue workout for later if its muscles were trained yesterday', () => {
  expect(planAfter(['gobletSquat'], { movableWorkout: overdueSquats }).plannedDate).toBeNull();
});
