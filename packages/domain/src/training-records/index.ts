export * from './exercise-settings.ts';
export * from './format.ts';
export * from './one-rep-max.ts';
export * from './ordering.ts';
export * from './own-workouts.ts';
export * from './sessions.ts';
export * from './set-load.ts';
export * from './steps.ts';
