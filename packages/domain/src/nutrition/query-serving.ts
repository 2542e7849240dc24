import { roundToDecimals } from '../common/index.ts';
import { isMeasureTerm, isQualifierTerm, splitTerms } from './food-terms.ts';
import { findQueryCount, findQueryMeasure, normalizeQueryNumbers } from './query-amount.ts';
import { isVolumeLabel, type Serving, type ServingChoices, UNIT_LABELS } from './servings.ts';

/** A portion of many pieces, which a count of pieces must not multiply: `10 cashews`. */
const BULK_LABEL_PATTERN = /handful|portion|box|bag|cup|spoon/;
/** A number that is part of a name: `7up`, `4 cheese pizza`. */
const NAME_NUMBER_PATTERN = /^\d+ ?(up\b|(cheese|bean|grain|spice) \w*[^s]$)/;

type TypedAmount = Omit<ServingChoices, 'servings'>;

/** False for a unit, and for a label such as `0.5 cup`, which `2 cups` must not multiply. */
function isSinglePortion({ label, isUnit }: Serving): boolean {
  return isVolumeLabel(label) || (!isUnit && !/^\d/.test(label));
}

function isCountable(serving: Serving): boolean {
  const { label } = serving;
  return isVolumeLabel(label) || (isSinglePortion(serving) && !BULK_LABEL_PATTERN.test(label));
}

/** Returns the portion whose label has the most of `terms`, if any label has one. */
function findNamedPortion(servings: Serving[], terms: string[]): Serving | undefined {
  const portions = servings.filter(isSinglePortion);
  const matchCounts = portions.map(
    ({ label }) => splitTerms(label).filter((term) => terms.includes(term)).length,
  );
  return portions[matchCounts.indexOf(Math.max(1, ...matchCounts))];
}

/** Returns the portion that `terms` name, or else the default one: `2 beers` is two pints. */
function findCountedPortion(choices: ServingChoices, terms: string[]): Serving | undefined {
  const namedPortion = findNamedPortion(choices.servings, terms);
  if (namedPortion) return namedPortion;
  return isCountable(choices.serving) && !terms.some(isMeasureTerm) ? choices.serving : undefined;
}

function findTypedAmount(choices: ServingChoices, query: string): TypedAmount | undefined {
  const normalizedQuery = normalizeQueryNumbers(query);
  const measure = findQueryMeasure(normalizedQuery);
  if (measure) {
    const serving = choices.servings.find(({ label }) => label === UNIT_LABELS[measure.unit]);
    return serving && { serving, quantity: measure.quantity };
  }
  const terms = splitTerms(normalizedQuery);
  const count = findQueryCount(normalizedQuery);
  if (count && !NAME_NUMBER_PATTERN.test(normalizedQuery)) {
    const serving = findCountedPortion(choices, terms);
    return serving && { serving, quantity: count };
  }
  const namedSize = findNamedPortion(choices.servings, terms.filter(isQualifierTerm));
  return namedSize && { serving: namedSize, quantity: 1 };
}

/** Preselects the amount or the size that `query` names, if `choices` has its serving. */
export function applyQueryAmount(choices: ServingChoices, query: string): ServingChoices {
  const { serving, quantity } = findTypedAmount(choices, query) ?? choices;
  // The selection and grams come first, so that both are visible without scrolling.
  const grams = choices.servings.filter(({ label }) => label === UNIT_LABELS.gram);
  const servings = [...new Set([serving, ...grams, ...choices.servings])];
  return { servings, serving, quantity: roundToDecimals(quantity, 2) };
}
