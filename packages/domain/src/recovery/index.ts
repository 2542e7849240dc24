export * from './apple-health.ts';
export * from './daily-health.ts';
export * from './health-connect.ts';
export * from './missing-data.ts';
export * from './report.ts';
export * from './samples.ts';
export { computeRecovery } from './score.ts';
