import { sortByKey } from '../common/index.ts';
import { type AssessedMember, isPregnant } from './availability.ts';
import { listLatestResults } from './domain-scores.ts';
import type { FitnessDomain } from './fitness-test.ts';
import { findScoreTarget } from './next-target.ts';
import { findResultPrompt } from './risk-prompts.ts';
import { type AssessmentResult, hasNorms, isScoredResult, type ScoredResult } from './schema.ts';
import { getTrainingAdvice, MAX_PRIORITY_SCORE, type TrainingAdvice } from './training-advice.ts';

const MAX_PRIORITY_COUNT = 2;

export interface TrainingPriority extends TrainingAdvice {
  domain: FitnessDomain;
  result: ScoredResult;
}

/**
 * Returns up to two domains to work on: those in a high-risk band, then the lowest scores. A domain
 * without a target is never one, so there are none in pregnancy.
 */
export function listTrainingPriorities(
  results: readonly AssessmentResult[],
  member: AssessedMember,
): TrainingPriority[] {
  if (isPregnant(member)) return [];
  const candidates = listLatestResults(results.filter(hasNorms))
    .filter(isScoredResult)
    .filter((result) => result.score <= MAX_PRIORITY_SCORE)
    .filter((result) => findScoreTarget(result, 'metric') !== null);
  const lowestFirst = sortByKey(candidates, (result) => result.score);
  return sortByKey(lowestFirst, (result) => (findResultPrompt(result)?.level === 'high' ? 0 : 1))
    .slice(0, MAX_PRIORITY_COUNT)
    .map((result) => ({ ...getTrainingAdvice(result), domain: result.domain, result }));
}
