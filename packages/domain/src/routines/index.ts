export * from './entries.ts';
export * from './entry-options.ts';
export * from './schedule.ts';
export * from './session-routine.ts';
export * from './workout-edit.ts';
