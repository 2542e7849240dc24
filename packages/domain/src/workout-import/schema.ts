import { z } from 'zod';
import { codeSchema, listKeys, localDateSchema, recordFields } from '../common/index.ts';

export const IMPORT_SOURCE_LABELS = { strong: 'Strong', hevy: 'Hevy' };
export type ImportSource = keyof typeof IMPORT_SOURCE_LABELS;

export const MAX_IMPORTED_EXERCISE_COUNT = 1000;

/** One imported file. Its sessions have its id as `importId`. */
export const workoutImportSchema = z.object({
  ...recordFields,
  source: z.enum(listKeys(IMPORT_SOURCE_LABELS)),
  /** The period of the workouts that this import stored, which can be shorter than the file's. */
  firstDate: localDateSchema,
  lastDate: localDateSchema,
  workoutCount: z.int32().min(0),
  /** The own exercises that the import created. */
  ownExerciseCodes: z.array(codeSchema).max(MAX_IMPORTED_EXERCISE_COUNT),
  /** False until the last workout is stored, and from the start of an undo. */
  isComplete: z.boolean(),
});
export type WorkoutImport = z.infer<typeof workoutImportSchema>;
