import type { PlannedWorkout } from './schema.ts';

/**
 * Returns the identifier that a planned workout keeps in every week, block and AI plan, such as
 * `full-body-a`. A workout that was stored without a key has the key of its name.
 */
export function getWorkoutKey({ key, name }: Pick<PlannedWorkout, 'key' | 'name'>): string {
  return key ?? name.toLowerCase().replaceAll(' ', '-');
}
