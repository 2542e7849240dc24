import { type Exercise, EXERCISES } from '../exercises/index.ts';
import {
  isExerciseAllowed,
  listAlternatives,
  type Trainee,
  applyCheckInsToEquipment,
} from '../planning/index.ts';
import type { TrainingSession } from './schema.ts';

/** Returns the exercises that `trainee` allows in `session` and that it does not have yet. */
export function listAddableExercises(session: TrainingSession, trainee: Trainee): Exercise[] {
  const limits = applyCheckInsToEquipment(trainee, session.adjustments);
  const usedCodes = new Set(session.exercises.map(({ code }) => code));
  return EXERCISES.filter(
    (exercise) => !usedCodes.has(exercise.code) && isExerciseAllowed(exercise, limits),
  );
}

/** Returns the addable exercises, with the alternatives to `replaced` first. */
export function listSwapOptions(
  session: TrainingSession,
  replaced: Exercise,
  trainee: Trainee,
): Exercise[] {
  const addable = listAddableExercises(session, trainee);
  const alternatives = listAlternatives(
    replaced,
    applyCheckInsToEquipment(trainee, session.adjustments),
  );
  return [
    ...new Set([...alternatives.filter((exercise) => addable.includes(exercise)), ...addable]),
  ];
}
