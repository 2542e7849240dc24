import { sortByKey } from '../common/index.ts';
import { type Exercise, type ExerciseCatalog, hasLoad } from '../exercises/index.ts';
import {
  buildOwnExerciseCode,
  convertOwnExercise,
  findExerciseByName,
  MAX_EXERCISE_NAME_LENGTH,
  type OwnExercise,
  type OwnExerciseKind,
} from '../own-exercises/index.ts';
import { isAssistedName } from './exercise-names.ts';
import { sanitizeText } from './file/export-file.ts';
import { deriveId } from './ids.ts';
import { inferEquipment, inferMuscle } from './own-exercise-fields.ts';
import type { ExportedExercise, ExportedSet, ExportedWorkout } from './workout-export.ts';

/** A timed exercise with a longer set is cardio rather than a hold. */
const MAX_HOLD_SECONDS = 300;

/** The sets of one name in all workouts. Its timed sets are apart from its sets of reps. */
interface FileExercise extends Omit<ExportedExercise, 'supersetId'> {
  key: string;
  isTimed: boolean;
}

export interface ExerciseMatch extends FileExercise {
  /** The exercise under which the sets are stored. */
  exercise: Exercise;
  /** The record of `exercise`, if the import has to create it. */
  newExercise: OwnExercise | null;
}

/** By match key: the code that the member chose, or `null` for an own exercise. */
export type ChosenCodes = ReadonlyMap<string, string | null>;

export function isTimedSet({ reps, seconds }: ExportedSet): boolean {
  return reps === 0 || (reps === 1 && seconds > 0);
}

export function buildMatchKey(name: string, set: ExportedSet): string {
  return `${isTimedSet(set) ? 'seconds' : 'reps'} ${name.toLowerCase()}`;
}

function listFileExercises(workouts: readonly ExportedWorkout[]): FileExercise[] {
  const exercisesByKey = new Map<string, FileExercise>();
  for (const { name, code, sets } of workouts.flatMap(({ exercises }) => exercises)) {
    for (const set of sets) {
      const key = buildMatchKey(name, set);
      const exercise = exercisesByKey.get(key);
      if (exercise) exercise.sets.push(set);
      else exercisesByKey.set(key, { key, name, code, isTimed: isTimedSet(set), sets: [set] });
    }
  }
  return sortByKey([...exercisesByKey.values()], ({ sets }) => -sets.length);
}

function isMostlyLoaded({ sets }: FileExercise): boolean {
  return 2 * sets.filter(({ kg }) => kg > 0).length > sets.length;
}

/** Returns the `exercises` that can store the sets of `fileExercise`. */
export function filterCompatibleExercises(
  exercises: readonly Exercise[],
  fileExercise: FileExercise,
): Exercise[] {
  const { name, isTimed } = fileExercise;
  const needsLoad = !isTimed && isMostlyLoaded(fileExercise);
  return exercises.filter(
    (exercise) =>
      (exercise.measure === 'seconds') === isTimed &&
      (!needsLoad || hasLoad(exercise) || exercise.acceptsAddedLoad) &&
      (isTimed || !isAssistedName(name) || exercise.acceptsAssistance),
  );
}

function findBuiltInMatch(
  fileExercise: FileExercise,
  catalog: ExerciseCatalog,
): Exercise | undefined {
  const { name, code } = fileExercise;
  if (code === null) return undefined;
  const exercise = catalog.getExercise(code);
  // A "Squat" without equipment or weights is not the barbell lift.
  const isBodyweight = inferEquipment(name) === 'other' && !isMostlyLoaded(fileExercise);
  if (isBodyweight && hasLoad(exercise)) return undefined;
  return filterCompatibleExercises([exercise], fileExercise)[0];
}

function inferKind(fileExercise: FileExercise): OwnExerciseKind {
  const { isTimed, sets } = fileExercise;
  if (!isTimed) return isMostlyLoaded(fileExercise) ? 'weighted' : 'bodyweight';
  const isCardio = sets.some((set) => set.distanceM > 0 || set.seconds > MAX_HOLD_SECONDS);
  return isCardio ? 'cardio' : 'timed';
}

function buildUniqueName({ name }: FileExercise, catalog: ExerciseCatalog): string {
  if (!findExerciseByName(catalog.exercises, name)) return name;
  const suffix = ' (imported)';
  return sanitizeText(name, MAX_EXERCISE_NAME_LENGTH - suffix.length) + suffix;
}

/** Prefers the exercise of an earlier import, then one of the member's with the same name. */
function matchOwnExercise(fileExercise: FileExercise, catalog: ExerciseCatalog): ExerciseMatch {
  const { key, name } = fileExercise;
  const id = buildOwnExerciseCode(deriveId(key));
  const ownExercises = catalog.exercises.filter(({ isOwn }) => isOwn);
  const existing =
    ownExercises.find(({ code }) => code === id) ??
    findExerciseByName(filterCompatibleExercises(ownExercises, fileExercise), name);
  if (existing) return { ...fileExercise, exercise: existing, newExercise: null };

  const newExercise: OwnExercise = {
    id,
    updatedAt: new Date(0).toISOString(),
    name: buildUniqueName(fileExercise, catalog),
    muscles: [inferMuscle(name)],
    equipment: inferEquipment(name),
    kind: inferKind(fileExercise),
    isArchived: false,
  };
  return { ...fileExercise, exercise: convertOwnExercise(newExercise), newExercise };
}

/** Returns a match for each exercise of `workouts`, in descending order of set count. */
export function matchExercises(
  workouts: readonly ExportedWorkout[],
  catalog: ExerciseCatalog,
  chosenCodes: ChosenCodes = new Map(),
): ExerciseMatch[] {
  return listFileExercises(workouts).map((fileExercise) => {
    const chosenCode = chosenCodes.get(fileExercise.key);
    if (chosenCode === null) return matchOwnExercise(fileExercise, catalog);
    const exercise = chosenCode
      ? filterCompatibleExercises([catalog.getExercise(chosenCode)], fileExercise)[0]
      : findBuiltInMatch(fileExercise, catalog);
    return exercise
      ? { ...fileExercise, exercise, newExercise: null }
      : matchOwnExercise(fileExercise, catalog);
  });
}
