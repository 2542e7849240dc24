import { sortByKey } from '../common/index.ts';
import { getExerciseHistory, type TrainingHistory } from '../exercise-history/index.ts';
import type { Exercise, ExerciseCatalog } from '../exercises/index.ts';
import {
  applyCheckInsToEquipment,
  isExerciseAllowed,
  listAlternatives,
  type Member,
} from '../planning/index.ts';
import { isExerciseExcluded } from '../screening/index.ts';
import type { TrainingSession } from '../training-records/index.ts';

/** Returns the exercises that `member` allows in `session` and that it does not have yet. */
export function listAddableExercises(
  session: TrainingSession,
  member: Member,
  catalog: ExerciseCatalog,
): Exercise[] {
  const limits = applyCheckInsToEquipment(member, session.adjustments);
  const usedCodes = new Set(session.exercises.map(({ code }) => code));
  // The member created an own exercise for equipment that they have, whatever their profile lists.
  return catalog.exercises
    .filter((exercise) => !usedCodes.has(exercise.code))
    .filter((exercise) =>
      exercise.isOwn
        ? !isExerciseExcluded(member.limits, exercise)
        : isExerciseAllowed(exercise, limits),
    );
}

export function sortAlternativesFirst(
  exercises: readonly Exercise[],
  replaced: Exercise,
  member: Member,
  catalog: ExerciseCatalog,
): Exercise[] {
  const alternatives = listAlternatives(replaced, member, catalog);
  return [...new Set([...alternatives.filter((item) => exercises.includes(item)), ...exercises])];
}

/** Sorts by the number of workouts with each exercise. Creating one counts as a workout. */
export function sortFamiliarFirst(
  exercises: readonly Exercise[],
  history: TrainingHistory,
): Exercise[] {
  return sortByKey(
    exercises,
    ({ code, isOwn }) => -(getExerciseHistory(history, code).entryCount + (isOwn ? 1 : 0)),
  );
}

/** Returns the addable exercises, with the alternatives to `replaced` first. */
export function listSwapOptions(
  session: TrainingSession,
  replaced: Exercise,
  member: Member,
  catalog: ExerciseCatalog,
): Exercise[] {
  const addable = listAddableExercises(session, member, catalog);
  const equippedMember = applyCheckInsToEquipment(member, session.adjustments);
  return sortAlternativesFirst(addable, replaced, equippedMember, catalog);
}
