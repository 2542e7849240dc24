export * from './calibration.ts';
export * from './context.ts';
export * from './format.ts';
export * from './history.ts';
export {
  findSetting,
  getLoadLimits,
  getStepRange,
  isUnderEmptyBar,
  type LoadLimits,
} from './limits.ts';
export * from './key-lifts.ts';
export * from './next-load.ts';
export * from './next-options.ts';
export * from './plates.ts';
export * from './prescription.ts';
export { toPlannedExercise } from './progression.ts';
export * from './schema.ts';
export * from './target-change.ts';
export * from './warm-ups.ts';
