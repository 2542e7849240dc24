import { z } from 'zod';
import { buildTextSchema, instantSchema, listKeys } from '../common/index.ts';
import { MUSCLE_LABELS } from '../exercises/exercise.ts';

export const MAX_EXERCISE_NAME_LENGTH = 60;

export const OWN_EXERCISE_KIND_LABELS = {
  weighted: 'Weight and reps',
  bodyweight: 'Reps',
  timed: 'Timed hold',
  cardio: 'Cardio',
};
export type OwnExerciseKind = keyof typeof OWN_EXERCISE_KIND_LABELS;

export const OWN_EQUIPMENT_LABELS = {
  machine: 'Machine',
  cable: 'Cable',
  barbell: 'Barbell',
  twoDumbbells: 'Two dumbbells',
  oneDumbbell: 'One dumbbell',
  kettlebell: 'Kettlebell',
  curlBar: 'EZ bar',
  smithMachine: 'Smith machine',
  bands: 'Bands',
  other: 'Other or none',
};
export type OwnEquipment = keyof typeof OWN_EQUIPMENT_LABELS;

const MUSCLES = listKeys(MUSCLE_LABELS);

export const ownExerciseInputSchema = z.object({
  name: buildTextSchema(MAX_EXERCISE_NAME_LENGTH, 'Give it a name'),
  /** The primary muscle first. */
  muscles: z.array(z.enum(MUSCLES)).min(1, 'Choose at least one muscle').max(MUSCLES.length),
  equipment: z.enum(listKeys(OWN_EQUIPMENT_LABELS)),
  kind: z.enum(listKeys(OWN_EXERCISE_KIND_LABELS)),
});
export type OwnExerciseInput = z.infer<typeof ownExerciseInputSchema>;

/** Sessions refer to it by its code, so it is archived and never deleted. */
export const ownExerciseSchema = ownExerciseInputSchema.extend({
  /** The exercise code, from `buildOwnExerciseCode`. */
  id: z.string().regex(/^own[0-9a-f]{32}$/),
  updatedAt: instantSchema,
  isArchived: z.boolean(),
});
export type OwnExercise = z.infer<typeof ownExerciseSchema>;

/** The result is a valid exercise code that no built-in exercise has. */
export function buildOwnExerciseCode(uuid: string): string {
  return `own${uuid.replaceAll('-', '')}`;
}
