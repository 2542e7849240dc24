export * from './changed-fields.ts';
export * from './inventory.ts';
export * from './options.ts';
export * from './schema.ts';
export * from './screening.ts';
export * from './training-experience.ts';
export * from './weekdays.ts';
