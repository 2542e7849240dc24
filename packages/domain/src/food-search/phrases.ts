import { foldText } from '../common/index.ts';
import { isQualifierTerm, splitTerms } from '../nutrition/food-terms.ts';

/** Each variant becomes one term, so that `sugar free` does not match sugar. Applied in order. */
const PHRASE_SPELLINGS: [pattern: RegExp, term: string][] = [
  [/\b((no|zero)( added)? sugar( added)?|sugarless|unsweetened|diet|zero)\b/g, 'sugarfree'],
  [/\b(non ?fat\b|no fat\b|skim(med)?\b(?<!(semi|part) skim(med)?)|0%( fat)?)/g, 'fatfree'],
  [/\b((low|lower|reduced|half) fat|light|lite)\b/g, 'lowfat'],
  [/\b(vegan|vegetarian|veggie(?= \w)|meatless|plant based)\b/g, 'meatfree'],
  [/\bdecaf\w*/g, 'caffeinefree'],
  [/\b(unsalted|(no|without)( added)? salt( added)?)\b/g, 'saltfree'],
  [/\bfresh\b/g, 'raw'],
  [/\b(free range|cage free)\b/g, ''],
  [/\b([a-z]+) free\b/g, '$1free'],
];

const OTHER_VARIANT_TERMS = new Set(['lowfat', 'ground', 'fried']);
const SEGMENT_SEPARATOR_PATTERN = /[,(/]| with | in | on /;

/** True for a term that changes a food's nutrients but names no food: `sugarfree`, `fried`. */
export function isVariantTerm(term: string): boolean {
  return term.endsWith('free') || OTHER_VARIANT_TERMS.has(term);
}

/** False for a variant, an amount and a preparation. */
export function isFoodTerm(term: string): boolean {
  return !isVariantTerm(term) && !isQualifierTerm(term);
}

/** Returns the terms of each part of `text`: `Tuna, tinned in oil` has three parts. */
export function splitSegments(text: string): string[][] {
  let phrase = foldText(text).replace(/[\s-]+/g, ' ');
  for (const [pattern, term] of PHRASE_SPELLINGS) phrase = phrase.replace(pattern, term);
  return phrase.split(SEGMENT_SEPARATOR_PATTERN).map(splitTerms);
}
