import { sortByKey, sumValues } from '../common/index.ts';
import { BUILT_IN_CATALOG, type ExerciseCatalog, type LoadType } from '../exercises/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { isSteadyCardio } from './movements.ts';

const SECONDS_PER_REP = 3;
export const MIN_STEADY_CARDIO_SECONDS = 180;

/** The time to set up an exercise. For a barbell it includes the warm-up sets. */
function getSetupSeconds(loadType: LoadType): number {
  if (loadType === 'barbell') return 120;
  return loadType === 'none' ? 15 : 45;
}

export function estimateExerciseSeconds(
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

/** Removes a minute of steady cardio, or else a set of the last exercise with the most sets. */
function shortenWorkout<Item extends PlannedExercise>(
  exercises: readonly Item[],
  catalog: ExerciseCatalog,
): Item[] {
  const cardio = exercises.find((item) => isSteadyCardio(catalog.getExercise(item.code)));
  if (cardio && cardio.targetReps <= MIN_STEADY_CARDIO_SECONDS) {
    return exercises.filter((item) => item !== cardio);
  }
  if (cardio) {
    return exercises.map((item) =>
      item === cardio ? { ...item, targetReps: item.targetReps - 60 } : item,
    );
  }

  const longest = sortByKey(exercises, (item) => item.targetSets).at(-1);
  if (longest?.targetSets === 1) return exercises.slice(0, -1);
  return exercises.map((item) =>
    item === longest ? { ...item, targetSets: item.targetSets - 1 } : item,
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
