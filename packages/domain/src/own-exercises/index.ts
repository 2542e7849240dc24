export * from './conversion.ts';
export * from './names.ts';
export * from './schema.ts';
