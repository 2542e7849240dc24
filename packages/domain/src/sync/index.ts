export * from './changes.ts';
export * from './collections.ts';
export * from './merge.ts';
export * from './validation.ts';
