import {
  countDaysBetween,
  formatDate,
  type LocalDate,
  MAX_DAYS_WITHOUT_YEAR,
  sortByKey,
  sumValues,
} from '../common/index.ts';
import { isCheckUpExpired } from './check-up.ts';
import {
  findLatestResult,
  listDomainScores,
  listLatestResults,
  sortResultsByTime,
} from './domain-scores.ts';
import { compareResults, countRealPoints, type ResultComparison } from './real-change.ts';
import {
  type AssessmentResult,
  type CheckUpRecord,
  hasNorms,
  type ScoredResult,
} from './schema.ts';
import { convertPointsToYears, deriveWellnessAge } from './wellness-age.ts';
import {
  describeWellnessComparison,
  describeWellnessDifference,
  type WellnessProgress,
} from './wellness-format.ts';

export interface CheckUpSummary {
  record: CheckUpRecord;
  /** The check-up's latest result in each domain that it tested, in domain order. */
  results: AssessmentResult[];
  /** The latest of `results`. It gives the report its date and the member's age. */
  lastResult: AssessmentResult;
}

export interface DomainChange {
  result: AssessmentResult;
  previous: AssessmentResult | undefined;
  comparison: ResultComparison;
}

export interface CheckUpReport extends CheckUpSummary {
  changes: DomainChange[];
  /** The latest result and the latest score of each domain at the end, tested or skipped. */
  latestResults: AssessmentResult[];
  domainScores: ScoredResult[];
  wellnessAge: number | null;
  /** What the report compares with. `null` without an earlier wellness age. */
  baseline: { date: LocalDate; domainScores: ScoredResult[]; wellnessAge: number } | null;
}

function hasStartedBy(record: CheckUpRecord | undefined, result: AssessmentResult): boolean {
  return record !== undefined && record.startedAt <= result.takenAt;
}

function hasEndedBefore(record: CheckUpRecord, result: AssessmentResult): boolean {
  if (record.endedAt === null) return isCheckUpExpired(record, result.takenOn);
  return record.endedAt < result.takenAt;
}

/** Returns the check-ups that have a result, oldest first. */
export function listCheckUpSummaries(
  records: readonly CheckUpRecord[],
  allResults: readonly AssessmentResult[],
): CheckUpSummary[] {
  const sortedRecords = sortByKey(records, (record) => record.startedAt);
  const resultsByIndex = sortedRecords.map((): AssessmentResult[] => []);
  let recordIndex = -1;
  for (const result of sortResultsByTime(allResults.filter(hasNorms))) {
    while (hasStartedBy(sortedRecords[recordIndex + 1], result)) recordIndex++;
    const record = sortedRecords[recordIndex];
    if (record && !hasEndedBefore(record, result)) resultsByIndex[recordIndex]?.push(result);
  }
  return sortedRecords.flatMap((record, index) => {
    const results = listLatestResults(resultsByIndex[index] ?? []);
    const lastResult = findLatestResult(results);
    return lastResult ? { record, results, lastResult } : [];
  });
}

function buildBaseline(results: readonly AssessmentResult[]): CheckUpReport['baseline'] {
  const lastResult = findLatestResult(results);
  if (!lastResult) return null;
  const domainScores = listDomainScores(results);
  const wellnessAge = deriveWellnessAge(domainScores, lastResult.age);
  return wellnessAge === null ? null : { date: lastResult.takenOn, domainScores, wellnessAge };
}

/** Compares `summary` with the results as of `previousSummary`, or else as of its own start. */
export function buildCheckUpReport(
  summary: CheckUpSummary,
  previousSummary: CheckUpSummary | undefined,
  allResults: readonly AssessmentResult[],
): CheckUpReport {
  const { record, lastResult } = summary;
  const resultsToEnd = allResults
    .filter(hasNorms)
    .filter(({ takenAt }) => takenAt <= lastResult.takenAt);
  const resultsToStart = resultsToEnd.filter(({ takenAt }) => takenAt < record.startedAt);
  const baselineTime = previousSummary?.lastResult.takenAt ?? record.startedAt;
  const baselineResults = resultsToStart.filter(({ takenAt }) => takenAt <= baselineTime);
  // The second list covers a domain that was first tested between the two check-ups.
  const previousResults = [
    ...listLatestResults(baselineResults),
    ...listLatestResults(resultsToStart),
  ];
  const domainScores = listDomainScores(resultsToEnd);
  return {
    ...summary,
    changes: summary.results.map((result) => {
      const previous = previousResults.find(({ domain }) => domain === result.domain);
      return { result, previous, comparison: compareResults(previous, result) };
    }),
    latestResults: listLatestResults(resultsToEnd),
    domainScores,
    wellnessAge: deriveWellnessAge(domainScores, lastResult.age),
    baseline: buildBaseline(baselineResults),
  };
}

function isNewTest({ comparison }: DomainChange): boolean {
  return comparison === 'first' || comparison === 'differentTest';
}

/**
 * Compares the report's wellness age with its baseline, counting only real changes. Without a
 * comparable baseline, compares it with the member's age. Returns `undefined` without an estimate.
 */
export function describeWellnessProgress(report: CheckUpReport): WellnessProgress | undefined {
  const { changes, domainScores, wellnessAge, baseline, lastResult } = report;
  if (wellnessAge === null) return undefined;

  const pointCount = sumValues(changes, ({ previous, result }) =>
    countRealPoints(previous, result),
  );
  const isComparable = !lastResult.isPregnant && (pointCount !== 0 || !changes.some(isNewTest));
  if (!baseline || !isComparable) {
    return describeWellnessComparison(wellnessAge, lastResult.age, `age ${lastResult.age}`);
  }
  const needsYear = countDaysBetween(baseline.date, lastResult.takenOn) > MAX_DAYS_WITHOUT_YEAR;
  const date = formatDate(baseline.date, needsYear ? 'd MMMM yyyy' : 'd MMMM');
  const realYears = convertPointsToYears(pointCount, domainScores.length);
  const realDifference = describeWellnessDifference(wellnessAge, wellnessAge + realYears);
  if (realDifference.direction === 'same') {
    return { direction: 'same', text: 'About the same', detail: `fitness as on ${date}` };
  }
  const wholeDifference = describeWellnessComparison(
    wellnessAge,
    baseline.wellnessAge,
    `on ${date}`,
  );
  if (wholeDifference.text === realDifference.text) return wholeDifference;
  return { ...realDifference, detail: `from real changes since ${date}` };
}
