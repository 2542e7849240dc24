import { groupByKey, sumValues } from '../common/index.ts';
import {
  BUILT_IN_CATALOG,
  type Exercise,
  type ExerciseCatalog,
  type LoadType,
} from '../exercises/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';

const SECONDS_PER_REP = 3;
/** The time to return to an exercise of a superset that is already set up. */
const TRANSITION_SECONDS = 15;

/** The time to set up an exercise. For a barbell it includes the warm-up sets. */
function getSetupSeconds(loadType: LoadType): number {
  if (loadType === 'barbell') return 120;
  return loadType === 'none' ? 15 : 45;
}

/** Returns the time of one set, for both sides. */
export function estimateSetSeconds({ measure, isPerSide }: Exercise, targetReps: number): number {
  return targetReps * (measure === 'reps' ? SECONDS_PER_REP : 1) * (isPerSide ? 2 : 1);
}

/** Counts the set-up and the sets, without rests. */
function estimateWorkSeconds(
  { code, targetSets, targetReps }: PlannedExercise,
  catalog: ExerciseCatalog,
): number {
  const exercise = catalog.getExercise(code);
  return getSetupSeconds(exercise.loadType) + targetSets * estimateSetSeconds(exercise, targetReps);
}

/** `group` is one exercise or a superset, whose longest rest follows each round. */
function estimateRestSeconds(group: readonly PlannedExercise[]): number {
  const roundCount = Math.max(...group.map(({ targetSets }) => targetSets));
  const restSeconds = Math.max(...group.map((planned) => planned.restSeconds));
  const transitionCount = sumValues(group, ({ targetSets }) => targetSets - 1) - (roundCount - 1);
  return roundCount * restSeconds + transitionCount * TRANSITION_SECONDS;
}

export function estimateWorkoutSeconds(
  exercises: readonly PlannedExercise[],
  catalog: ExerciseCatalog = BUILT_IN_CATALOG,
): number {
  const groups = groupByKey(exercises, (planned) => planned.supersetNo ?? planned);
  return (
    sumValues(exercises, (planned) => estimateWorkSeconds(planned, catalog)) +
    sumValues([...groups.values()], estimateRestSeconds)
  );
}

/** A bodyweight target grows from week to week, so the middle of its range is budgeted. */
export function estimateBudgetSeconds(planned: PlannedExercise): number {
  const { targetRange, pattern } = BUILT_IN_CATALOG.getExercise(planned.code);
  const isFixed = !targetRange || planned.role === 'conditioning' || pattern === 'mobility';
  const targetReps = isFixed ? planned.targetReps : (targetRange.min + targetRange.max) / 2;
  return (
    estimateWorkSeconds({ ...planned, targetReps }, BUILT_IN_CATALOG) +
    planned.targetSets * planned.restSeconds
  );
}
