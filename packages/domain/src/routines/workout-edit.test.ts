import { expect, test } from 'vitest';
import {
  buildLoadContext,
  buildPerformance,
  buildPlannedLift,
} from '../../../../test/support/load-context.ts';
import { buildChosenLift, buildStoredEdit } from '../../../../test/support/records/own-training.ts';
import {
  buildWeekPlanInput,
  listPlanCodes,
  listPlanWorkouts,
  planWeeks,
  type TestMember,
} from '../../../../test/support/records/planning.ts';
import { planWeekWithAi } from '../ai/index.ts';
import { getExercise } from '../exercises/index.ts';
import { isSteadyCardio, isSupportWork, type PlanDraft, planWeek } from '../planning/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { buildWorkoutEdit, resolveVariants, revertWorkoutEdit } from './index.ts';

const AI_WORKOUT = { exerciseCodes: ['backSquat', 'dumbbellBenchPress', 'dumbbellRow'] };
const AI_PLAN = { workouts: [AI_WORKOUT, AI_WORKOUT, AI_WORKOUT] };
const HIP_THRUST = buildChosenLift('hipThrust', { targetSets: 5 });

/** Edits the first workout of the plan of `member`. */
function editWorkout(
  update: (entries: PlannedExercise[]) => PlannedExercise[],
  member: Partial<TestMember> = {},
) {
  const workout = listPlanWorkouts(planWeek(buildWeekPlanInput(member)))[0]!;
  const edited = { name: workout.name, exercises: update(workout.exercises) };
  return buildStoredEdit(buildWorkoutEdit(workout, edited, []));
}

function listEditedEntries(plan: PlanDraft) {
  return listPlanWorkouts(plan).find(({ editId }) => editId)!.exercises;
}

function planEditedCodes(member: Partial<TestMember>) {
  return listEditedEntries(planWeek(buildWeekPlanInput(member))).map(({ code }) => code);
}

function listLiftCodes(entries: PlannedExercise[]) {
  return entries.filter((entry) => !isSupportWork(entry)).map(({ code }) => code);
}

function isCardio({ code }: PlannedExercise) {
  return isSteadyCardio(getExercise(code));
}

const EDIT = editWorkout((entries) => [HIP_THRUST, ...[...entries].reverse()]);
const workoutEdits = [EDIT];

test('a chosen lift keeps its targets in every week of two blocks', () => {
  const firstEntries = planWeeks(16, { workoutEdits }).map((plan) => listEditedEntries(plan)[0]);

  expect([...new Set(firstEntries)]).toEqual([HIP_THRUST]);
});

test('a new block keeps the lifts of an edited workout and their order', () => {
  const plan = planWeeks(9, { workoutEdits }).at(-1)!;

  expect(listLiftCodes(listEditedEntries(plan))).toEqual(listLiftCodes(EDIT.exercises));
});

test('an AI plan keeps the lifts of an edited workout', () => {
  const plan = planWeekWithAi(buildWeekPlanInput({ workoutEdits }), AI_PLAN);

  expect(listLiftCodes(listEditedEntries(plan))).toEqual(listLiftCodes(EDIT.exercises));
});

test('an edit survives new training days that rename the workouts', () => {
  const codes = planEditedCodes({
    workoutEdits,
    trainingWeekdays: ['monday', 'tuesday', 'thursday', 'friday'],
  });

  expect(codes[0]).toBe('hipThrust');
});

test('the cardio of an edited workout follows the plan', () => {
  const [edited, unedited] = [{ workoutEdits }, {}].map((member) =>
    listPlanWorkouts(planWeeks(7, member).at(-1)!)[0]!.exercises.find(isCardio),
  );

  expect(edited).toMatchObject(unedited!);
});

test('removed cardio stays out at its later stages', () => {
  const edit = editWorkout((entries) => entries.filter((entry) => !isCardio(entry)));

  const entries = planWeeks(16, { workoutEdits: [edit] }).flatMap(listEditedEntries);

  expect(entries.filter(isCardio)).toEqual([]);
});

test('a second edit keeps the removals of the first', () => {
  const stored = buildStoredEdit({ removedCodes: ['briskWalk'] });

  const edit = buildWorkoutEdit({ ...stored, editId: stored.id }, stored, [stored]);

  expect(edit.removedCodes).toEqual(['briskWalk']);
});

test('pregnancy adds pelvic-floor work to an edited workout', () => {
  const codes = planEditedCodes({
    workoutEdits,
    screeningFlags: ['pregnancy'],
    pregnancyTrimester: 2,
  });

  expect(codes).toContain('pelvicFloorSqueeze');
});

test('an unchanged lift leaves an edited workout when its equipment is gone', () => {
  const edit = buildStoredEdit({ exercises: [buildPlannedLift({ code: 'backSquat' })] });

  expect(planEditedCodes({ workoutEdits: [edit], equipment: ['dumbbells'] })[0]).toBe(
    'gobletSquat',
  );
});

test('reverting an edit restores the planned workouts', () => {
  const plan = planWeek(buildWeekPlanInput({ workoutEdits: [revertWorkoutEdit(EDIT)] }));

  expect(plan.days).toEqual(planWeek(buildWeekPlanInput()).days);
});

test('disliked exercises are in no week of two blocks', () => {
  const dislikedExercises = listPlanCodes(planWeek(buildWeekPlanInput()));

  const codes = planWeeks(16, { dislikedExercises }).flatMap(listPlanCodes);

  expect(codes.filter((code) => dislikedExercises.includes(code))).toEqual([]);
});

test('an AI plan replaces a disliked exercise', () => {
  const plan = planWeekWithAi(buildWeekPlanInput({ dislikedExercises: ['backSquat'] }), AI_PLAN);

  expect(listPlanCodes(plan)).not.toContain('backSquat');
});

test('the editor receives the variant that the member has reached', () => {
  const planned = { code: 'kneePushUp', targetReps: 8 };
  const workouts = [buildPerformance({ code: 'pushUp', targetKg: 0, planned })];
  const workout = { name: 'Home', exercises: [buildPlannedLift(planned)] };

  expect(resolveVariants(workout, buildLoadContext({ workouts })).exercises[0]?.code).toBe(
    'pushUp',
  );
});

test('an edited workout keeps an accessory after the focus on it ends', () => {
  const member = { goalPath: 'muscleGain', sessionMin: 75 } as const;
  const area = {
    domain: 'strength',
    score: 10,
    exerciseCodes: ['lateralRaise'],
    weeklyCount: 3,
  } as const;
  const edit = editWorkout((entries) => entries, { ...member, priorityAreas: [area] });

  expect(planEditedCodes({ ...member, workoutEdits: [edit] })).toContain('lateralRaise');
});

test('the untouched lifts of an edited workout follow the superset of a peak week', () => {
  const member = { equipment: [], sessionMin: 20 };
  const edit = editWorkout((entries) => entries, member);

  const plan = planWeeks(4, { ...member, workoutEdits: [edit] }).at(-1)!;

  expect(listEditedEntries(plan)[0]?.supersetNo).toBe(1);
});
