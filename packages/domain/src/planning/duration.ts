import { sortByKey, sumValues } from '../common/index.ts';
import { BUILT_IN_CATALOG, type ExerciseCatalog, type LoadType } from '../exercises/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { isSteadyCardio } from './movements.ts';

const SECONDS_PER_REP = 3;

/** The time to set up an exercise. For a barbell it includes the warm-up sets. */
function getSetupSeconds(loadType: LoadType): number {
  if (loadType === 'barbell') return 120;
  return loadType === 'none' ? 15 : 45;
}

function estimateExerciseSeconds(
  planned: PlannedExercise,
  catalog: ExerciseCatalog = BUILT_IN_CATALOG,
): number {
  const { measure, isPerSide, loadType } = catalog.getExercise(planned.code);
  const secondsPerSide = planned.targetReps * (measure === 'reps' ? SECONDS_PER_REP : 1);
  const setSeconds = secondsPerSide * (isPerSide ? 2 : 1) + planned.restSeconds;
  return getSetupSeconds(loadType) + planned.targetSets * setSeconds;
}

export function estimateWorkoutSeconds(
  exercises: readonly PlannedExercise[],
  catalog: ExerciseCatalog = BUILT_IN_CATALOG,
): number {
  return sumValues(exercises, (planned) => estimateExerciseSeconds(planned, catalog));
}

/** A bodyweight target grows from week to week, so the middle of its range is budgeted. */
export function estimateBudgetSeconds(planned: PlannedExercise): number {
  const { targetRange, pattern } = BUILT_IN_CATALOG.getExercise(planned.code);
  const isFixed = planned.role === 'conditioning' || pattern === 'mobility';
  if (!targetRange || isFixed) return estimateExerciseSeconds(planned);
  return estimateExerciseSeconds({
    ...planned,
    targetReps: (targetRange.min + targetRange.max) / 2,
  });
}

/** Removes the cool-down, else a set, else an exercise, and only then a minute of steady cardio. */
function shortenWorkout<Item extends PlannedExercise>(
  exercises: readonly Item[],
  catalog: ExerciseCatalog,
): Item[] {
  const candidates = exercises.filter((item) => !isSteadyCardio(catalog.getExercise(item.code)));
  if (candidates.length === 0) {
    const longest = sortByKey(exercises, (item) => item.targetReps).at(-1);
    return exercises.flatMap((item) => {
      if (item !== longest) return [item];
      return item.targetReps > 60 ? [{ ...item, targetReps: item.targetReps - 60 }] : [];
    });
  }

  const coolDown = candidates.findLast(({ role }) => role === 'conditioning');
  const hasLifting = candidates.some(({ role }) => role === 'main');
  if (coolDown && hasLifting) return exercises.filter((item) => item !== coolDown);

  // Sets after the second go first from accessories, then from main lifts, then from a focus.
  const bySetCount = sortByKey(candidates, (item) => item.targetSets);
  const reducible =
    candidates.findLast(({ role, targetSets }) => role === 'accessory' && targetSets > 2) ??
    bySetCount.findLast(({ role, targetSets }) => role === 'main' && targetSets > 2) ??
    bySetCount.at(-1);
  if (reducible?.targetSets === 1) {
    const removed = candidates.findLast(({ role }) => role !== 'focus') ?? candidates.at(-1);
    return exercises.filter((item) => item !== removed);
  }
  return exercises.map((item) =>
    item === reducible ? { ...item, targetSets: item.targetSets - 1 } : item,
  );
}

/** Shortens a workout that progression or a check-in has made longer than `sessionMin`. */
export function fitToSessionLength<Item extends PlannedExercise>(
  exercises: readonly Item[],
  sessionMin: number,
  catalog: ExerciseCatalog = BUILT_IN_CATALOG,
): Item[] {
  let fitted = [...exercises];
  while (estimateWorkoutSeconds(fitted, catalog) > sessionMin * 60) {
    fitted = shortenWorkout(fitted, catalog);
  }
  return fitted;
}
