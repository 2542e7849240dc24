export * from './body-areas.ts';
export * from './catalog.ts';
export { defineExercise } from './define-exercises.ts';
export * from './exercise.ts';
export * from './full-gym.ts';
