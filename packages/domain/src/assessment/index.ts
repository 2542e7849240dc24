export * from './availability.ts';
export { type BenchPressSet, findBenchPressSet } from './bench-press.ts';
export * from './catalog/index.ts';
export * from './change-descriptions.ts';
export * from './check-up.ts';
export * from './check-up-report.ts';
export {
  findLatestResult,
  hasKnownDomain,
  listDomainScores,
  sortResultsByTime,
} from './domain-scores.ts';
export * from './entry.ts';
export * from './explanations.ts';
export * from './fitness-test.ts';
export * from './format.ts';
export * from './history.ts';
export * from './measurement-descriptions.ts';
export { describeScoreTarget } from './next-target.ts';
export * from './norm-sources.ts';
export * from './overview.ts';
export { computePercentile } from './percentile.ts';
export * from './priorities.ts';
export {
  classifyResultChange,
  RESULT_COMPARISON_LABELS,
  type ResultChange,
  type ResultComparison,
} from './real-change.ts';
export * from './push-up-variants.ts';
export * from './result.ts';
export * from './risk-prompts.ts';
export * from './schema.ts';
export * from './test-descriptions.ts';
export * from './test-progress.ts';
export * from './test-timer.ts';
export * from './training-advice.ts';
export * from './wellness-age.ts';
export * from './wellness-effect.ts';
export * from './wellness-format.ts';
