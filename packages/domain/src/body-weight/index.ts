export * from './schema.ts';
export * from './units.ts';
export * from './weigh-ins.ts';
