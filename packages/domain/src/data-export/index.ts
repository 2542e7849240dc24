export * from './csv.ts';
export * from './sets-csv.ts';
