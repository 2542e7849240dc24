export * from './descriptions.ts';
export { validateExportSize, WorkoutExportError } from './file/errors.ts';
export { type ExportFile, readExportFile } from './file/export-file.ts';
export type { SkippedRow } from './file/rows.ts';
export * from './identity.ts';
export { deriveUndeletedId } from './ids.ts';
export {
  type ChosenCodes,
  type ExerciseMatch,
  filterCompatibleExercises,
  matchExercises,
} from './matches.ts';
export * from './questions.ts';
export * from './records.ts';
export * from './repeated-workouts.ts';
export * from './schema.ts';
export * from './workout-export.ts';
