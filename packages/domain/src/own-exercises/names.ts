import type { Exercise } from '../exercises/index.ts';

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s-]/g, '');
}

/** Ignores case, spaces and hyphens, so that `push up` finds `Push-up`. */
export function findExerciseByName(
  exercises: readonly Exercise[],
  name: string,
): Exercise | undefined {
  const normalizedName = normalizeName(name);
  return exercises.find((exercise) => normalizeName(exercise.name) === normalizedName);
}
