import type { LogSetCommand } from './command.ts';
import { buildPattern, hasMatch, LOG_VERBS } from './patterns.ts';
import { parseQuantities, type Quantity } from './quantities.ts';

const MAX_REPS = 100;
const MAX_UNLABELED_REPS = 30;
const MAX_SECONDS = 7200;
const MAX_WEIGHT = { kg: 500, lb: 1100 };
/** Without reps, a larger number can be the reps and the weight joined: "three eighty kilos". */
const MAX_KG_WITHOUT_REPS = 200;
/** A number up to this can count sets: "3 x 8". */
const MAX_SET_COUNT = 5;
/** A second number from this up is a weight rather than a rep count. */
const MIN_EVIDENT_WEIGHT = 20;

const REQUEST_PATTERN = buildPattern(LOG_VERBS);
const REPORT_VERB_PATTERN = buildPattern(
  LOG_VERBS,
  'did|done|finished|completed?|managed|held|that was|got \\d+(?! (kg|lb|min|sec))',
);
/** "Set 2" names a set. "Set the weight" and "add 2 reps" change a target. */
const NON_REPORT_PATTERN = /^set \d+$|\bset [1-3]$|^set (the )?(weight|load|reps)\b|^add \d+\D*$/;
/** The recognizer stopped inside a number: "a hundred and". */
const TRUNCATED_PATTERN = /\band( a)?$/;

type QuantityRoles = Partial<Record<'amount' | 'weight' | 'rpe', Quantity>>;

/** An amount is a number of reps or seconds. */
function canBeAmount({ value, connector, label }: Quantity): boolean {
  if (label) return label === 'reps' || label === 'seconds';
  return connector !== 'at' && Number.isInteger(value) && value > 0 && value <= MAX_UNLABELED_REPS;
}

function canBeWeight({ label }: Quantity): boolean {
  return label !== 'reps' && label !== 'seconds';
}

function isAmountThenWeight(first: Quantity, second: Quantity): boolean {
  if (!canBeAmount(first) || !canBeWeight(second)) return false;
  if (second.label || second.connector === 'at') return true;
  if (first.label) return second.connector !== 'x' || second.value > MAX_SET_COUNT;
  if (second.connector === 'for' || first.value > second.value) return false;
  if (first.value <= MAX_SET_COUNT) return second.value > MIN_EVIDENT_WEIGHT;
  return second.connector !== 'x' || second.value >= MIN_EVIDENT_WEIGHT;
}

function isWeightThenAmount(first: Quantity, second: Quantity): boolean {
  if (!canBeWeight(first) || !canBeAmount(second)) return false;
  if (!canBeAmount(first) || second.connector === 'for') return true;
  return second.label !== undefined && first.value > second.value;
}

function assignSingleRole(quantity: Quantity, hasReportVerb: boolean): QuantityRoles | null {
  if (quantity.label === 'reps') return { amount: quantity };
  if (!hasReportVerb) return null;
  if (canBeAmount(quantity)) return { amount: quantity };

  // In "log for 60 kilos", `for` can be a misrecognized `four`.
  const isWeight = quantity.label ? quantity.connector !== 'for' : quantity.connector === 'at';
  const canIncludeReps = quantity.label === 'kg' && quantity.value > MAX_KG_WITHOUT_REPS;
  return isWeight && !canIncludeReps ? { weight: quantity } : null;
}

function assignPairRoles(first: Quantity, second: Quantity): QuantityRoles | null {
  if (isAmountThenWeight(first, second)) return { amount: first, weight: second };
  return isWeightThenAmount(first, second) ? { weight: first, amount: second } : null;
}

/** In "100 for 5 at 8", the third number is the RPE. */
function isRpe({ connector, label }: Quantity, index: number): boolean {
  return label ? label === 'rpe' : index === 2 && connector === 'at';
}

function assignRoles(quantities: Quantity[], hasReportVerb: boolean): QuantityRoles | null {
  const rpe = quantities.find(isRpe);
  const [first, second, third] = quantities.filter((quantity) => quantity !== rpe);
  if (third) return null;
  if (!first) return { rpe };
  const roles = second ? assignPairRoles(first, second) : assignSingleRole(first, hasReportVerb);
  return roles && { ...roles, rpe };
}

function isIntegerInRange(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

/** Returns `null` if a value is out of range. */
function buildCommand({ amount, weight, rpe }: QuantityRoles): LogSetCommand | null {
  const command: LogSetCommand = { type: 'logSet' };
  if (amount) {
    const isTimed = amount.label === 'seconds';
    if (!isIntegerInRange(amount.value, 0, isTimed ? MAX_SECONDS : MAX_REPS)) return null;
    command[isTimed ? 'seconds' : 'reps'] = amount.value;
  }
  if (weight) {
    command.weight = weight.value;
    if (weight.label === 'kg' || weight.label === 'lb') command.unit = weight.label;
    if (weight.value > MAX_WEIGHT[command.unit ?? 'lb']) return null;
  }
  if (rpe) {
    if (!isIntegerInRange(rpe.value, 1, 10)) return null;
    command.rpe = rpe.value;
  }
  return command;
}

/** Parses normalized text that contains numbers. Returns `null` unless it has one reading. */
export function parseSetReport(text: string, hasQuestionMark: boolean): LogSetCommand | null {
  if (hasQuestionMark && !hasMatch(text, REQUEST_PATTERN)) return null;
  if (NON_REPORT_PATTERN.test(text) || TRUNCATED_PATTERN.test(text)) return null;
  const quantities = parseQuantities(text);
  const roles = quantities && assignRoles(quantities, hasMatch(text, REPORT_VERB_PATTERN));
  return roles && buildCommand(roles);
}
