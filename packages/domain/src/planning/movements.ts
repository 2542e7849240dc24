import type { Exercise, MovementPattern } from '../exercises/index.ts';

export type MovementGroup = 'knee' | 'hip' | 'push' | 'pull';

const MOVEMENT_GROUPS: Partial<Record<MovementPattern, MovementGroup>> = {
  squat: 'knee',
  lunge: 'knee',
  hinge: 'hip',
  horizontalPush: 'push',
  verticalPush: 'push',
  horizontalPull: 'pull',
  verticalPull: 'pull',
};

const CONDITIONING_PATTERNS = new Set<MovementPattern>(['cardio', 'balance', 'mobility']);

/** Returns `undefined` unless `exercise` is a multi-joint lift. */
export function getMovementGroup(exercise: Exercise): MovementGroup | undefined {
  return MOVEMENT_GROUPS[exercise.pattern];
}

/** True for resistance work, with or without an external load. */
export function isLift(exercise: Exercise): boolean {
  return !CONDITIONING_PATTERNS.has(exercise.pattern);
}

/** True for one continuous bout of cardio, which is planned in minutes. */
export function isSteadyCardio(exercise: Exercise): boolean {
  return exercise.pattern === 'cardio' && (exercise.targetRange?.min ?? 0) > 60;
}

/** True when either exercise can replace the other in a workout. */
export function isSameMovement(left: Exercise, right: Exercise): boolean {
  if (left.pattern !== right.pattern) return false;
  return left.pattern !== 'isolation' || left.muscles[0] === right.muscles[0];
}
