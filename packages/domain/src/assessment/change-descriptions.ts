import { formatDate, type UnitSystem } from '../common/index.ts';
import { getFitnessTest } from './catalog/index.ts';
import type { DomainChange } from './check-up-report.ts';
import {
  formatResultValue,
  formatTestAmount,
  formatTestDifference,
  toDisplayedTestValue,
} from './format.ts';
import {
  findMeasuredQuantity,
  findMeasuredValue,
  formatMeasuredAmount,
  formatMeasuredDifference,
} from './measured-quantity.ts';
import { compareResults, computeUnchangedRange } from './real-change.ts';
import type { AssessmentResult } from './schema.ts';
import { countSteps, getDisplayStep } from './step-search.ts';
import type { TestProgress } from './test-progress.ts';

/** Returns `7 more push-ups` or `320 m further` for two results of one test, or `null` if equal. */
function describeResultDifference(
  previous: AssessmentResult,
  current: AssessmentResult,
  unitSystem: UnitSystem,
): string | null {
  const previousQuantity = findMeasuredQuantity(previous);
  const quantity = findMeasuredQuantity(current);
  if (
    previousQuantity &&
    quantity?.isOnlyMeasurement &&
    quantity.value !== previousQuantity.value
  ) {
    return formatMeasuredDifference(previousQuantity, quantity.value, unitSystem);
  }
  const rawDifference = current.rawValue - previous.rawValue;
  if (toDisplayedTestValue(current.testCode, rawDifference, unitSystem) === 0) return null;
  return formatTestDifference(current.testCode, rawDifference, unitSystem);
}

/** Formats the smallest real increase or decrease from `result`, in the terms that were measured. */
function formatMinRealChange(
  result: AssessmentResult,
  isIncrease: boolean,
  unitSystem: UnitSystem,
): string {
  const { testCode, rawValue } = result;
  const { min, max } = computeUnchangedRange(testCode, rawValue);
  const limit = isIncrease ? max : min;
  const quantity = findMeasuredQuantity(result);
  const measuredLimit = quantity && findMeasuredValue(quantity, limit, unitSystem);
  if (quantity?.isOnlyMeasurement && measuredLimit !== null) {
    return formatMeasuredAmount(quantity, Math.abs(measuredLimit - quantity.value), unitSystem);
  }
  const step = getDisplayStep(getFitnessTest(testCode).displayUnits[unitSystem]);
  const stepCount = Math.ceil(countSteps(Math.abs(limit - rawValue), step));
  return formatTestAmount(testCode, stepCount * step, unitSystem);
}

function describeMinRealChange(
  result: AssessmentResult,
  isIncrease: boolean,
  unitSystem: UnitSystem,
): string {
  const amount = formatMinRealChange(result, isIncrease, unitSystem);
  return `A real change is ${amount} or more, beyond the shaded band.`;
}

/** Differences that are each too small to be real can add up to a real change. */
function describeTrend(
  { result, history: [first] }: TestProgress,
  unitSystem: UnitSystem,
): string | null {
  if (!first || compareResults(first, result) === 'unchanged') return null;
  const difference = describeResultDifference(first, result, unitSystem);
  return `Since ${formatDate(first.takenOn, 'MMMM yyyy')} the change is real: ${difference}.`;
}

/** Returns the sentences that say how large a difference was, and how large a real one is. */
export function describeTestProgress(progress: TestProgress, unitSystem: UnitSystem): string {
  const { result, previous, comparison } = progress;
  const { higherIsBetter } = getFitnessTest(result.testCode);
  if (!previous) {
    return `Retest after 8 weeks. ${describeMinRealChange(result, higherIsBetter, unitSystem)}`;
  }
  const difference = describeResultDifference(previous, result, unitSystem);
  const isIncrease = difference === null ? higherIsBetter : result.rawValue > previous.rawValue;
  const sentences = [
    difference === null ? 'The same as last time.' : `${difference} than last time.`,
    describeMinRealChange(previous, isIncrease, unitSystem),
    comparison === 'unchanged' ? describeTrend(progress, unitSystem) : null,
  ];
  return sentences.filter((sentence) => sentence !== null).join(' ');
}

/** Returns the difference from the previous result, or the value if there is no real one. */
export function describeDomainChange(
  { result, previous, comparison }: DomainChange,
  unitSystem: UnitSystem,
): string {
  const value = formatResultValue(result, unitSystem);
  if (!previous || comparison === 'differentTest' || comparison === 'unchanged') return value;
  return describeResultDifference(previous, result, unitSystem) ?? value;
}
