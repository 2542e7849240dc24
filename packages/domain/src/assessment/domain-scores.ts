import { sortByKey } from '../common/index.ts';
import { FITNESS_DOMAINS, type FitnessDomain } from './fitness-test.ts';
import { type AssessmentResult, isScoredResult, type ScoredResult } from './schema.ts';

/** Returns `results` oldest first. The id breaks ties, so that every phone gets the same order. */
export function sortResultsByTime<Result extends AssessmentResult>(
  results: readonly Result[],
): Result[] {
  return [...results].sort((left, right) => {
    if (left.takenAt !== right.takenAt) return left.takenAt < right.takenAt ? -1 : 1;
    return left.id < right.id ? -1 : 1;
  });
}

/** Returns the latest scored result of each domain that has one, in domain order. */
export function listDomainScores(results: readonly AssessmentResult[]): ScoredResult[] {
  const scoredResults = sortResultsByTime(results.filter(isScoredResult));
  const latestByDomain = new Map(scoredResults.map((result) => [result.domain, result]));
  return FITNESS_DOMAINS.flatMap((domain) => latestByDomain.get(domain) ?? []);
}

/** Returns the domain with the lowest score, or `null` if no result is scored. */
export function findWeakestDomain(results: readonly AssessmentResult[]): FitnessDomain | null {
  const [weakest] = sortByKey(listDomainScores(results), (result) => result.score);
  return weakest?.domain ?? null;
}
