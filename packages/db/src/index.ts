export * from './connection.ts';
export * from './record-tables.ts';
export * from './schema/index.ts';
