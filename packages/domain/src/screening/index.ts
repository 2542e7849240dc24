export * from './advice.ts';
export * from './exercise-limits.ts';
export * from './limits.ts';
export * from './pregnancy.ts';
export * from './test-limits.ts';
