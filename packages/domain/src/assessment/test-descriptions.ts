import {
  formatDate,
  formatList,
  formatQuantity,
  getMassUnit,
  groupByKey,
  type UnitSystem,
} from '../common/index.ts';
import { type AssessedMember, findScreeningReason, type TestOffer } from './availability.ts';
import type { BenchPressSet } from './bench-press.ts';
import { findLatestResult } from './domain-scores.ts';
import type { TestEntryContext } from './entry.ts';
import type { FitnessTest, TestProtocol } from './fitness-test.ts';
import { formatTestNumber, formatTestValue } from './format.ts';
import { findMeasuredQuantity, formatMeasuredAmount } from './measured-quantity.ts';
import { EVIDENCE_GRADE_LABELS, isRoughEstimate } from './norm-sources.ts';
import type { AssessmentResult } from './schema.ts';

/** Returns the equipment of `protocol`, and on a second line any limit of its score. */
export function describeTestOffer(
  test: FitnessTest,
  protocol: TestProtocol,
  { age, flags }: AssessedMember,
): string {
  const { equipment } = protocol;
  const requirement = equipment.length === 0 ? 'No equipment' : `Needs ${formatList(equipment)}`;
  if (findScreeningReason(test, protocol, flags) !== null)
    return `${requirement}\nSaved without a score`;
  return isRoughEstimate(test.code, age)
    ? `${requirement}\n${EVIDENCE_GRADE_LABELS.C}`
    : requirement;
}

/** Returns what distinguishes `protocol` from the other variants of its test. */
export function describeProtocolChoice({ normSex, summary }: TestProtocol): string {
  if (normSex === undefined) return summary;
  return `Scored on the ${normSex === 'female' ? 'women’s' : 'men’s'} table`;
}

/** Returns the protocol's summary and its latest value: `One set, no time limit. Last time: 17`. */
export function describeTestAttempt(
  { test, protocol, unitSystem }: TestEntryContext,
  results: readonly AssessmentResult[],
): string {
  const previous = findLatestResult(
    results.filter(
      ({ testCode, variant }) => testCode === test.code && variant === protocol.variant,
    ),
  );
  if (!previous) return protocol.summary;
  const quantity = findMeasuredQuantity(previous);
  if (quantity) {
    return `${protocol.summary}. Last time: ${formatMeasuredAmount(quantity, quantity.value, unitSystem)}`;
  }
  const formatValue = test.plausibleRange.isInteger ? formatTestNumber : formatTestValue;
  return `${protocol.summary}. Last time: ${formatValue(test.code, previous.rawValue, unitSystem)}`;
}

/** Returns each reason why some of `offers` are left out, after the names of those tests. */
export function listExclusionNotes(offers: readonly TestOffer[]): string[] {
  const excludedOffers = offers.filter(({ exclusion }) => exclusion !== null);
  return [...groupByKey(excludedOffers, ({ exclusion }) => exclusion)].map(
    ([exclusion, group]) => `${formatList(group.map(({ test }) => test.name))}: ${exclusion}`,
  );
}

/** Formats `80 kg × 5 from your workout on 3 January`. */
export function describeBenchPressSet(
  { kg, reps, source, date }: BenchPressSet,
  unitSystem: UnitSystem,
): string {
  const load = formatQuantity(kg, getMassUnit(unitSystem));
  return `${load} × ${reps} from your ${source} on ${formatDate(date, 'd MMMM')}`;
}
