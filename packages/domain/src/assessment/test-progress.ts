import { roundToDecimals, sortByKey, toDisplayValue, type UnitSystem } from '../common/index.ts';
import { getFitnessTest } from './catalog/index.ts';
import { listResultsBefore, sortResultsByTime } from './domain-scores.ts';
import { type AssessmentResult, isScoredResult } from './schema.ts';

interface TestProgress {
  /** The results of the same test and variant up to and including this one, oldest first. */
  history: AssessmentResult[];
  /** `null` for the first result. `amount` is in the display unit. */
  change: { previous: AssessmentResult; amount: number; isImprovement: boolean } | null;
  /** The best scored result at any time. Always `null` for body composition. */
  personalBest: AssessmentResult | null;
}

/** Of equal values, the earliest is the best. */
function findPersonalBest(
  results: readonly AssessmentResult[],
  direction: number,
): AssessmentResult | null {
  const scoredResults = sortResultsByTime(results.filter(isScoredResult));
  return sortByKey(scoredResults, (result) => -direction * result.rawValue)[0] ?? null;
}

/** Compares `result` with those of `allResults` that have its test and variant. */
export function computeTestProgress(
  result: AssessmentResult,
  allResults: readonly AssessmentResult[],
  unitSystem: UnitSystem,
): TestProgress {
  const { higherIsBetter, displayUnits, domain } = getFitnessTest(result.testCode);
  const direction = higherIsBetter ? 1 : -1;
  const isNeutral = domain === 'bodyComposition';
  const comparableResults = allResults.filter(
    ({ testCode, variant }) => testCode === result.testCode && variant === result.variant,
  );
  const earlierResults = sortResultsByTime(listResultsBefore(result, comparableResults));
  const history = [...earlierResults, result];
  const personalBest = isNeutral ? null : findPersonalBest(comparableResults, direction);

  const previous = earlierResults.at(-1);
  if (!previous) return { history, change: null, personalBest };
  const unit = displayUnits[unitSystem];
  const amount = roundToDecimals(
    toDisplayValue(result.rawValue, unit) - toDisplayValue(previous.rawValue, unit),
    unit.decimalCount,
  );
  const isImprovement = !isNeutral && isScoredResult(result) && amount * direction > 0;
  return { history, change: { previous, amount, isImprovement }, personalBest };
}
