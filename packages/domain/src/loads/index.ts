export * from './available/calibration.ts';
export {
  findSetting,
  getLoadLimits,
  getStepRange,
  getTargetRange,
  type LoadLimits,
} from './available/limits.ts';
export * from './available/next-load.ts';
export * from './available/plates.ts';
export * from './available/warm-ups.ts';
export { REP_STEPS } from './next-target/next-reps.ts';
export * from './next-target/outcome.ts';
export * from './prescription/context.ts';
export * from './prescription/key-lifts.ts';
export * from './prescription/next-options.ts';
export * from './prescription/prescription.ts';
export * from './prescription/target-change.ts';
export * from './prescription/workout-targets.ts';
