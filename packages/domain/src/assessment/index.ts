export * from './availability.ts';
export * from './catalog/index.ts';
export * from './check-up.ts';
export {
  findLatestResult,
  findWeakestDomain,
  listDomainScores,
  sortResultsByTime,
} from './domain-scores.ts';
export * from './entry.ts';
export * from './explanations.ts';
export * from './fitness-test.ts';
export * from './format.ts';
export * from './history.ts';
export { describeScoreTarget } from './next-target.ts';
export * from './norm-sources.ts';
export * from './overview.ts';
export { computePercentile } from './percentile.ts';
export * from './result.ts';
export * from './schema.ts';
export * from './test-descriptions.ts';
export * from './test-progress.ts';
export * from './test-timer.ts';
export * from './wellness-age.ts';
export * from './wellness-format.ts';
