export * from './check-in.ts';
export * from './expenditure.ts';
export * from './schema.ts';
export * from './trend.ts';
export * from './units.ts';
export * from './weigh-ins.ts';
