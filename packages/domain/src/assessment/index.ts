export * from './catalog/index.ts';
export * from './domain-scores.ts';
export * from './fitness-test.ts';
export * from './format.ts';
export * from './schema.ts';
