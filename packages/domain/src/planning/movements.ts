import { sortByKey } from '../common/index.ts';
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

/** The first of `lifts` in each movement group is a main lift. */
export function isMainLift(lift: Exercise, lifts: readonly Exercise[]): boolean {
  const group = getMovementGroup(lift);
  return group !== undefined && lifts.find((other) => getMovementGroup(other) === group) === lift;
}

/** True for resistance work, with or without an external load. */
export function isLift(exercise: Exercise): boolean {
  return !CONDITIONING_PATTERNS.has(exercise.pattern);
}

/** True for one continuous bout of cardio, which is planned in minutes. */
export function isSteadyCardio(exercise: Exercise): boolean {
  return exercise.pattern === 'cardio' && (exercise.targetRange?.min ?? 0) > 60;
}

/** Isolation lifts are the same movement only if they have the same primary muscle. */
export function isSameMovement(left: Exercise, right: Exercise): boolean {
  if (left.pattern !== right.pattern) return false;
  return left.pattern !== 'isolation' || left.muscles[0] === right.muscles[0];
}

/** Returns the `candidates` that can replace `exercise`, those of the same pattern first. */
export function filterSimilarExercises(
  candidates: readonly Exercise[],
  exercise: Exercise,
): Exercise[] {
  const group = getMovementGroup(exercise);
  const similarExercises = candidates
    .filter((candidate) => candidate.code !== exercise.code)
    .filter((candidate) =>
      group ? getMovementGroup(candidate) === group : isSameMovement(candidate, exercise),
    );
  return sortByKey(similarExercises, (candidate) =>
    candidate.pattern === exercise.pattern ? 0 : 1,
  );
}
