import type { Exercise } from '../exercises/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { GOAL_RULES } from './goals.ts';
import type { Member } from './member.ts';
import { isLift, isSteadyCardio } from './movements.ts';

const ISOLATION_REPS = 15;
const SCREENED_REPS = 12;
const LIFT_REST_SECONDS = 60;
const INTERVAL_REST_SECONDS = 30;
const HOLD_REST_SECONDS = 15;

/** Independent of the role, because each change of a lift's rep target converts its load. */
function getTargetReps(exercise: Exercise, member: Member): number {
  if (exercise.targetRange) return exercise.targetRange.min;
  if (exercise.pattern === 'isolation') return ISOLATION_REPS;
  if (member.limits.flags.length > 0) return SCREENED_REPS;
  const rules = GOAL_RULES[member.goalPath];
  return exercise.loadType === 'barbell' ? rules.barbellReps : rules.otherLoadedReps;
}

function getDefaultRestSeconds(exercise: Exercise): number {
  if (isLift(exercise)) return LIFT_REST_SECONDS;
  if (isSteadyCardio(exercise)) return 0;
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
