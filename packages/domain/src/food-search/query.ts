import { isVariantTerm, isFoodTerm, splitSegments } from './phrases.ts';
import { isKnownNoun, isKnownTerm } from './term-matches.ts';

const MAX_TERM_COUNT = 10;

/** These name a shape that many foods have, so they are a query's noun only if it has no other. */
const SHAPE_TERMS = new Set(['loaf', 'stick', 'puff', 'flake', 'bite', 'mix', 'meal', 'fillet']);

const UNCOOKED_PATTERN = /\b(raw|dry(?! heat| roasted)|uncooked)\b/i;
const COOKED_PATTERN = /\b(cooked|boiled|fried|baked|grilled|roasted|poached|scrambled)\b/i;

/** The terms of a query, by their role. */
export interface FoodQuery {
  /** What the food is: `jam` in `raspberry jam`. It is one of `foodTerms`. */
  noun: string | undefined;
  foodTerms: string[];
  variants: string[];
  qualifiers: string[];
  /** Matches the name of a cooked food if the query asks for a raw one, and the reverse. */
  oppositeStatePattern: RegExp | undefined;
}

/**
 * Returns the last noun of the first segment that has one. That passes over the brand in
 * `Great Value, Greek yoghurt`, and stops before the side dish in `fish with rice`.
 */
function findNoun(segments: string[][]): string | undefined {
  const terms = segments.flatMap((segment) => segment.filter(isFoodTerm).reverse());
  const nouns = terms.filter(isKnownNoun);
  return nouns.find((noun) => !SHAPE_TERMS.has(noun)) ?? terms.find(isKnownTerm) ?? terms[0];
}

function findOppositeStatePattern(text: string): RegExp | undefined {
  if (COOKED_PATTERN.test(text)) return UNCOOKED_PATTERN;
  return UNCOOKED_PATTERN.test(text) ? COOKED_PATTERN : undefined;
}

export function parseFoodQuery(text: string): FoodQuery {
  const segments = splitSegments(text);
  const terms = [...new Set(segments.flat())].slice(0, MAX_TERM_COUNT);
  // Without any food term, `can` is the start of `cantaloupe`.
  const foodTerms = terms.some(isFoodTerm) ? terms.filter(isFoodTerm) : terms;
  const otherTerms = terms.filter((term) => !foodTerms.includes(term));
  return {
    noun: findNoun(segments),
    foodTerms,
    variants: otherTerms.filter(isVariantTerm),
    qualifiers: otherTerms.filter((term) => !isVariantTerm(term)),
    oppositeStatePattern: findOppositeStatePattern(text),
  };
}
