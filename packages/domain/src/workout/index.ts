export {
  getActiveSeconds,
  getDurationMin,
  measureActivity,
  type SessionActivity,
} from './active-time.ts';
export * from './chosen-exercise.ts';
export * from './check-in-effect.ts';
export * from './cursor.ts';
export * from './descriptions.ts';
export * from './draft-set.ts';
export * from './drop-sets.ts';
export * from './effort.ts';
export * from './exercise-options.ts';
export * from './finish.ts';
export * from './inputs.ts';
export * from './optional-inputs.ts';
export * from './personal-records.ts';
export * from './prefill.ts';
export * from './progress.ts';
export * from './session-edits.ts';
export * from './set-edits.ts';
export * from './set-offers.ts';
export * from './start.ts';
export * from './summary.ts';
export { isMidRound, listSupersetLogs } from './supersets.ts';
export * from './target-inputs.ts';
export * from './timer-alert.ts';
export * from './undo.ts';
export * from './weekly-volume.ts';
