import type { FoodQuery } from './query.ts';
import { FOOD_INDEX, FOOD_ROWS } from './tables.ts';
import { findExactMatches, findTermMatches, type TermMatch } from './term-matches.ts';

const NOUN_WEIGHT = 14;
// A modifier or a variant outweighs the last two bonuses, so "goat milk" ranks goat milk above
// everyday milk. A qualifier does not, so "raw apple" ranks the everyday apple first.
const MODIFIER_WEIGHT = 7;
const VARIANT_WEIGHT = 7;
const QUALIFIER_WEIGHT = 1.5;
/** For a name whose own noun is in the query, so that "cinnamon" is not a cinnamon roll. */
const NAME_NOUN_BONUS = 8;
/** Cooking can triple the weight of a food, so raw and cooked values are not interchangeable. */
const OPPOSITE_STATE_PENALTY = 6;
/** For an everyday name of several terms that are all in the query: "Kirkland protein bar". */
const COMPOUND_NAME_BONUS = 8;
const EVERYDAY_BONUS = 4;
const FULL_NAME_BONUS = 3;

export interface Candidate {
  foodIndex: number;
  score: number;
}

/** Totals for each name, at its index in `FOOD_INDEX.names`. */
interface NameTotals {
  scores: Float32Array;
  matchCounts: Uint8Array;
  /** The quality with which the query matches the name's noun. */
  nounQualities: Float32Array;
}

/** Adds the best of one term's `matches` to the totals of each name. */
function addTermScores(totals: NameTotals, matches: TermMatch[], weight: number): void {
  const isCounted = new Uint8Array(totals.scores.length);
  for (const { nameIndexes, quality } of matches) {
    for (const nameIndex of nameIndexes) {
      if (isCounted[nameIndex]) continue;
      isCounted[nameIndex] = 1;
      totals.scores[nameIndex] = (totals.scores[nameIndex] ?? 0) + weight * quality;
      totals.matchCounts[nameIndex] = (totals.matchCounts[nameIndex] ?? 0) + 1;
    }
  }
}

function markNounMatches(totals: NameTotals, matches: TermMatch[]): void {
  for (const { nounNameIndexes, quality } of matches) {
    for (const nameIndex of nounNameIndexes) totals.nounQualities[nameIndex] ||= quality;
  }
}

/** Scores each name that has one of the query's food terms. */
export function listCandidates(query: FoodQuery): Candidate[] {
  const { names, everydayFoodCount } = FOOD_INDEX;
  const totals: NameTotals = {
    scores: new Float32Array(names.length),
    matchCounts: new Uint8Array(names.length),
    nounQualities: new Float32Array(names.length),
  };
  for (const term of query.foodTerms) {
    const matches = findTermMatches(term);
    addTermScores(totals, matches, term === query.noun ? NOUN_WEIGHT : MODIFIER_WEIGHT);
    markNounMatches(totals, matches);
  }
  const foodTermCounts = totals.matchCounts.slice();
  for (const term of query.variants) addTermScores(totals, findExactMatches(term), VARIANT_WEIGHT);
  for (const term of query.qualifiers) {
    addTermScores(totals, findExactMatches(term), QUALIFIER_WEIGHT);
  }

  const hasVariant = query.variants.length > 0;
  const phraseLength = query.foodTerms.length;
  const candidates: Candidate[] = [];
  names.forEach((name, nameIndex) => {
    if (foodTermCounts[nameIndex] === 0) return;
    const [foodIndex, termCount] = name;
    const coverage = Math.min(1, (totals.matchCounts[nameIndex] ?? 0) / termCount);
    let score = (totals.scores[nameIndex] ?? 0) + coverage * FULL_NAME_BONUS;
    const isEveryday = foodIndex < everydayFoodCount;
    // "chicken tikka" means chicken tikka masala, although it lacks that name's noun.
    const hasWholePhrase =
      isEveryday && phraseLength > 1 && foodTermCounts[nameIndex] === phraseLength;
    score += NAME_NOUN_BONUS * (hasWholePhrase ? 1 : (totals.nounQualities[nameIndex] ?? 0));
    if (isEveryday) score += EVERYDAY_BONUS;
    if (isEveryday && termCount > 1 && coverage === 1 && !hasVariant) score += COMPOUND_NAME_BONUS;
    if (query.oppositeStatePattern?.test(FOOD_ROWS[foodIndex]?.[0] ?? '')) {
      score -= OPPOSITE_STATE_PENALTY;
    }
    candidates.push({ foodIndex, score });
  });
  return candidates;
}
