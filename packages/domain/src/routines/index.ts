export * from './entries.ts';
export * from './session-routine.ts';
export * from './supersets.ts';
