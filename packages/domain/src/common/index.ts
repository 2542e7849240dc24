export * from './calendar.ts';
export * from './collections.ts';
export * from './format.ts';
export * from './hash.ts';
export * from './number-input.ts';
export * from './schemas.ts';
export * from './text.ts';
export * from './units.ts';
