export * from './catalog.ts';
export * from './exercise.ts';
