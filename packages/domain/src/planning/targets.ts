import type { Exercise } from '../exercises/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { GOAL_RULES } from './goals.ts';
import type { Member } from './member.ts';
import { isLift, isSteadyCardio } from './movements.ts';

const ISOLATION_REPS = 15;
const SCREENED_REPS = 12;

const LIFT_REST_SECONDS = 60;
const SPRINT_REST_SECONDS = 75;
const INTERVAL_REST_SECONDS = 30;
const HOLD_REST_SECONDS = 15;

const SPRINT_SET_COUNT = 6;
const INTERVAL_SET_COUNT = 4;
const BALANCE_SET_COUNT = 2;

function isSingleJoint({ pattern }: Exercise): boolean {
  return pattern === 'isolation' || pattern === 'core';
}

/** Independent of the role, because each change of a lift's rep target converts its load. */
export function getTargetReps(exercise: Exercise, member: Member): number {
  if (exercise.targetRange) return exercise.targetRange.min;
  if (isSingleJoint(exercise)) return ISOLATION_REPS;
  if (member.limits.flags.length > 0 || member.limits.impactCause !== null) return SCREENED_REPS;

  const rules = GOAL_RULES[member.goalPath];
  return exercise.loadType === 'barbell' ? rules.barbellReps : rules.otherLoadedReps;
}

function getDefaultRestSeconds(exercise: Exercise): number {
  if (isLift(exercise)) return LIFT_REST_SECONDS;
  if (isSteadyCardio(exercise)) return 0;
  if (exercise.code === 'sprint') return SPRINT_REST_SECONDS;
  return exercise.pattern === 'cardio' ? INTERVAL_REST_SECONDS : HOLD_REST_SECONDS;
}

/** Adds the rep target and the default rest that `exercise` has for `member`. */
export function planExercise(
  exercise: Exercise,
  { role, targetSets }: Pick<PlannedExercise, 'role' | 'targetSets'>,
  member: Member,
): PlannedExercise {
  return {
    code: exercise.code,
    role,
    targetSets,
    targetReps: getTargetReps(exercise, member),
    restSeconds: getDefaultRestSeconds(exercise),
  };
}

function getConditioningSetCount(exercise: Exercise): number {
  if (exercise.pattern === 'mobility' || isSteadyCardio(exercise)) return 1;
  if (exercise.code === 'sprint') return SPRINT_SET_COUNT;
  return exercise.pattern === 'cardio' ? INTERVAL_SET_COUNT : BALANCE_SET_COUNT;
}

export function planConditioningExercise(exercise: Exercise, member: Member): PlannedExercise {
  const targetSets = getConditioningSetCount(exercise);
  return planExercise(exercise, { role: 'conditioning', targetSets }, member);
}
