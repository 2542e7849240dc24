import { addCalendarDays, groupByKey, type LocalDate, sortByKey } from '../common/index.ts';
import { type AssessedMember, isPregnant, listScorableTests } from './availability.ts';
import { isKnownTest } from './catalog/index.ts';
import { findLatestResult } from './domain-scores.ts';
import { FITNESS_DOMAINS, type FitnessDomain, type FitnessTest } from './fitness-test.ts';
import { findScoreTarget } from './next-target.ts';
import { type AssessmentResult, hasNorms, isScoredResult, type ScoredResult } from './schema.ts';
import { convertPointsToYears, deriveWellnessAge } from './wellness-age.ts';

const RETEST_INTERVAL_DAYS = 8 * 7;

export interface DomainStatus {
  domain: FitnessDomain;
  latestResult: AssessmentResult | undefined;
  /** The result that gives the domain its score. */
  scoredResult: ScoredResult | undefined;
  /** `undefined` if screening leaves every test of the domain unscored. */
  preferredTest: FitnessTest | undefined;
  /** `null` if the domain is untested or has no `preferredTest`. */
  retestOn: LocalDate | null;
  isRetestDue: boolean;
  /** False if screening or a later unscored result could make a target from the score unsafe. */
  allowsTarget: boolean;
}

export interface AssessmentOverview {
  statuses: DomainStatus[];
  domainScores: ScoredResult[];
  wellnessAge: number | null;
  /** The number of domains with a result, scored or not. */
  testedCount: number;
  /** The number of domains that have a score, or a test that screening lets give one. */
  scorableCount: number;
  /** The first untested domain that can be scored, or else the most overdue retest. */
  suggestion: DomainStatus | undefined;
  nextRetestOn: LocalDate | undefined;
}

/** `domainResults` are the results of `domain`, in any order. */
export function computeDomainStatus(
  domain: FitnessDomain,
  domainResults: readonly AssessmentResult[],
  member: AssessedMember,
  today: LocalDate,
): DomainStatus {
  const latestResult = findLatestResult(domainResults.filter(hasNorms));
  const scoredResult = findLatestResult(domainResults.filter(isScoredResult));
  const tests = listScorableTests(domain, member);
  // Repeating the last test keeps the domain's scores comparable over time.
  const preferredTest = tests.find((test) => test.code === latestResult?.testCode) ?? tests[0];
  const retestOn =
    latestResult && preferredTest
      ? addCalendarDays(latestResult.takenOn, RETEST_INTERVAL_DAYS)
      : null;
  const isRetestDue = retestOn !== null && retestOn <= today;
  const isRepeatable =
    latestResult !== undefined &&
    latestResult.testCode === preferredTest?.code &&
    isKnownTest(latestResult.testCode, latestResult.variant);
  const allowsTarget = isRepeatable && latestResult === scoredResult && !isPregnant(member);
  return { domain, latestResult, scoredResult, preferredTest, retestOn, isRetestDue, allowsTarget };
}

function suggestDomain(statuses: readonly DomainStatus[]): DomainStatus | undefined {
  const untested = statuses.find((status) => !status.latestResult && status.preferredTest);
  const dueStatuses = statuses.filter((status) => status.isRetestDue);
  const [mostOverdue] = sortByKey(dueStatuses, (status) => status.retestOn ?? '');
  return untested ?? mostOverdue;
}

export function computeAssessmentOverview(
  results: readonly AssessmentResult[],
  member: AssessedMember,
  today: LocalDate,
): AssessmentOverview {
  const resultsByDomain = groupByKey(results, (result) => result.domain);
  const statuses = FITNESS_DOMAINS.map((domain) =>
    computeDomainStatus(domain, resultsByDomain.get(domain) ?? [], member, today),
  );
  const domainScores = statuses.flatMap((status) => status.scoredResult ?? []);
  return {
    statuses,
    domainScores,
    wellnessAge: deriveWellnessAge(domainScores, member.age),
    testedCount: statuses.filter((status) => status.latestResult).length,
    scorableCount: statuses.filter((status) => status.scoredResult ?? status.preferredTest).length,
    suggestion: suggestDomain(statuses),
    nextRetestOn: statuses.flatMap((status) => status.retestOn ?? []).sort()[0],
  };
}

/** Returns the lowest domain score that has a target, or `null` if none has. */
export function findLargestGain({
  statuses,
  domainScores,
}: AssessmentOverview): { result: ScoredResult; yearsPerTenPoints: number } | null {
  const candidates = statuses
    .filter((status) => status.allowsTarget)
    .flatMap((status) => status.scoredResult ?? []);
  const result = sortByKey(candidates, ({ score }) => score).find(
    (candidate) => findScoreTarget(candidate, 'metric') !== null,
  );
  if (!result) return null;
  return { result, yearsPerTenPoints: convertPointsToYears(10, domainScores.length) };
}
