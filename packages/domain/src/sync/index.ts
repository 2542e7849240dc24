export * from './changes.ts';
export * from './collections.ts';
export * from './merge.ts';
export * from './records.ts';
export * from './unknown-fields.ts';
export * from './validation.ts';
