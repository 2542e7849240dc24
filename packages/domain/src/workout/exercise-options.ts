import { type Exercise, EXERCISES } from '../exercises/index.ts';
import { withSessionEquipment } from '../loads/index.ts';
import { isExerciseAllowed, listAlternatives } from '../planning/index.ts';
import type { Profile } from '../profile/index.ts';
import type { TrainingSession } from './schema.ts';

/** Returns the exercises that `profile` allows in `session` and that it does not have yet. */
export function listAddableExercises(session: TrainingSession, profile: Profile): Exercise[] {
  const limits = withSessionEquipment(profile, session.adjustments);
  const usedCodes = new Set(session.exercises.map(({ code }) => code));
  return EXERCISES.filter(
    (exercise) => !usedCodes.has(exercise.code) && isExerciseAllowed(exercise, limits),
  );
}

/** Returns the addable exercises, with the alternatives to `replaced` first. */
export function listSwapOptions(
  session: TrainingSession,
  replaced: Exercise,
  profile: Profile,
): Exercise[] {
  const addable = listAddableExercises(session, profile);
  const alternatives = listAlternatives(
    replaced,
    withSessionEquipment(profile, session.adjustments),
  );
  return [
    ...new Set([...alternatives.filter((exercise) => addable.includes(exercise)), ...addable]),
  ];
}
