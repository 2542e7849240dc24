import { groupByKey } from '../common/index.ts';
import { FITNESS_DOMAINS } from './fitness-test.ts';
import { type AssessmentResult, isScoredResult, type ScoredResult } from './schema.ts';

/** The id breaks ties, so that every phone gets the same order. */
function isEarlier(left: AssessmentResult, right: AssessmentResult): boolean {
  return left.takenAt === right.takenAt ? left.id < right.id : left.takenAt < right.takenAt;
}

/** Returns a copy of `results`, oldest first. */
export function sortResultsByTime<Result extends AssessmentResult>(
  results: readonly Result[],
): Result[] {
  return [...results].sort((left, right) => (isEarlier(left, right) ? -1 : 1));
}

/** Returns those of `results` that precede `reference`, in their given order. */
export function listResultsBefore(
  reference: AssessmentResult,
  results: readonly AssessmentResult[],
): AssessmentResult[] {
  return results.filter((result) => isEarlier(result, reference));
}

export function findLatestResult<Result extends AssessmentResult>(
  results: readonly Result[],
): Result | undefined {
  let latest: Result | undefined;
  for (const result of results) {
    if (!latest || isEarlier(latest, result)) latest = result;
  }
  return latest;
}

/** Returns the latest result of each domain that has one, in domain order. */
export function listLatestResults<Result extends AssessmentResult>(
  results: readonly Result[],
): Result[] {
  const resultsByDomain = groupByKey(results, (result) => result.domain);
  return FITNESS_DOMAINS.flatMap(
    (domain) => findLatestResult(resultsByDomain.get(domain) ?? []) ?? [],
  );
}

/** Returns the latest scored result of each domain that has one, in domain order. */
export function listDomainScores(results: readonly AssessmentResult[]): ScoredResult[] {
  return listLatestResults(results.filter(isScoredResult));
}

/** False for a result in a domain that only a newer version of the app has. */
export function hasKnownDomain(result: AssessmentResult): boolean {
  return FITNESS_DOMAINS.includes(result.domain);
}
