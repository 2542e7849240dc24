export * from './schema.ts';
export * from './shopping-list.ts';
