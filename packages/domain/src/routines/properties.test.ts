import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyBlock, anyMember } from '../../../../test/support/generated-members.ts';
import { buildLoadContext } from '../../../../test/support/load-context.ts';
import {
  buildChosenLift,
  buildOwnExercise,
  buildRoutine,
  buildStoredEdit,
} from '../../../../test/support/records/own-training.ts';
import { buildWeekPlanInput, listPlanWorkouts } from '../../../../test/support/records/planning.ts';
import { prescribeWorkout } from '../loads/index.ts';
import { createMemberCatalog } from '../own-exercises/index.ts';
import { planSchema, planWeek } from '../planning/index.ts';
import { WEEKDAYS } from '../profile/index.ts';
import { findExerciseRestriction } from '../screening/index.ts';
import { CHECK_INS } from '../training-records/index.ts';
import { buildWorkoutEdit } from './index.ts';

const catalog = createMemberCatalog([buildOwnExercise()]);
const CODES = catalog.exercises.map(({ code }) => code);

const anyChosenEntries = fc
  .shuffledSubarray(CODES, { minLength: 1, maxLength: 6 })
  .map((codes) => codes.map((code) => buildChosenLift(code)));

/** An edit that was made under other preferences and health answers. */
const anyEdit = fc.tuple(anyMember, anyChosenEntries).map(([member, added]) => {
  const workout = listPlanWorkouts(planWeek(buildWeekPlanInput(member)))[0]!;
  const retainedExercises = workout.exercises
    .slice(0, -1)
    .filter((entry) => !added.some(({ code }) => code === entry.code));
  return buildStoredEdit(
    buildWorkoutEdit(workout, { ...workout, exercises: [...retainedExercises, ...added] }, []),
  );
});

const anyOwnTraining = fc.record({
  dislikedExercises: fc.oneof(fc.subarray(CODES), fc.constant(CODES)),
  workoutEdits: fc.uniqueArray(anyEdit, { maxLength: 2, selector: ({ id }) => id }),
  routines: fc.array(
    fc
      .record({ exercises: anyChosenEntries, weekdays: fc.subarray(WEEKDAYS, { maxLength: 2 }) })
      .map(buildRoutine),
    { maxLength: 2 },
  ),
});

const anyWeek = fc
  .tuple(anyMember, anyOwnTraining, anyBlock, fc.subarray([...CHECK_INS]))
  .map(([answers, ownTraining, block, checkIns]) => {
    const member = { ...answers, ...ownTraining };
    const plan = planWeek(buildWeekPlanInput(member, { block }));
    const context = { ...buildLoadContext({ catalog, checkIns }), member };
    const sessions = listPlanWorkouts(plan).map((workout) =>
      prescribeWorkout(workout, 'high', context),
    );
    return {
      member,
      plan,
      sessionCodes: sessions.map((entries) => entries.map(({ code }) => code)),
    };
  });

test('a plan with edits, routines and dislikes can be stored', async () => {
  await fc.assert(
    fc.property(anyWeek, ({ plan }) => {
      expect(
        planSchema.safeParse({ ...plan, updatedAt: plan.createdAt }).error?.issues,
      ).toBeUndefined();
    }),
  );
});

test('no session of an edited plan has an exercise twice', async () => {
  await fc.assert(
    fc.property(anyWeek, ({ sessionCodes }) => {
      expect(sessionCodes.map((codes) => [...new Set(codes)])).toEqual(sessionCodes);
    }),
  );
});

test('no session of an edited plan has a restricted exercise that was not accepted', async () => {
  await fc.assert(
    fc.property(anyWeek, ({ member, sessionCodes }) => {
      const restrictedCodes = sessionCodes
        .flat()
        .filter((code) => findExerciseRestriction(member.limits, catalog.getExercise(code)));

      expect(restrictedCodes).toEqual([]);
    }),
  );
});
