export * from './calendar.ts';
export * from './lift-trends.ts';
export * from './muscle-sets.ts';
