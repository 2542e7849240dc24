export * from './entries.ts';
export * from './history.ts';
export * from './queries.ts';
export * from './scores.ts';
export * from './summary.ts';
