import { groupByKey, sortByKey } from '../common/index.ts';
import { decodeFoodRow, type Food } from './food.ts';
import { FOOD_INDEX, FOOD_ROWS } from './tables.ts';
import { findExactMatches, findTermMatches, type TermMatch } from './term-matches.ts';
import { isQualifierTerm, splitTerms } from './terms.ts';

const MAX_RESULT_COUNT = 30;
const MAX_TERM_COUNT = 8;

// A matched food term outweighs both bonuses, so "goat milk" ranks goat milk above everyday milk.
// A qualifier does not, so "raw apple" ranks the everyday apple above "Apples, raw, with skin".
const FOOD_TERM_WEIGHT = 10;
const QUALIFIER_WEIGHT = 1.5;
const EVERYDAY_BONUS = 4;
const FULL_NAME_BONUS = 3;
/** The last word of a phrase is usually the food: "raspberry jam" is jam. */
const LAST_TERM_BONUS = 0.5;

const FOOD_INDEXES_BY_EXACT_NAME = new Map(FOOD_INDEX.exactNames);

interface Candidate {
  foodIndex: number;
  score: number;
}

/** Totals for each name, at its index in `FOOD_INDEX.names`. */
interface NameTotals {
  scores: Float32Array;
  matchCounts: Uint8Array;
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

function listCandidates(terms: string[]): Candidate[] {
  const { names, everydayFoodCount } = FOOD_INDEX;
  const qualifiers = terms.every(isQualifierTerm) ? [] : terms.filter(isQualifierTerm);
  const foodTerms = terms.filter((term) => !qualifiers.includes(term));
  const totals = {
    scores: new Float32Array(names.length),
    matchCounts: new Uint8Array(names.length),
  };
  for (const term of foodTerms) {
    const weight = FOOD_TERM_WEIGHT + (term === foodTerms.at(-1) ? LAST_TERM_BONUS : 0);
    addTermScores(totals, findTermMatches(term), weight);
  }
  const foodTermCounts = totals.matchCounts.slice();
  for (const term of qualifiers) addTermScores(totals, findExactMatches(term), QUALIFIER_WEIGHT);

  const candidates: Candidate[] = [];
  names.forEach((name, nameIndex) => {
    if (foodTermCounts[nameIndex] === 0) return;
    const [foodIndex, termCount] = name;
    const coverage = Math.min(1, (totals.matchCounts[nameIndex] ?? 0) / termCount);
    const bonus = coverage * FULL_NAME_BONUS + (foodIndex < everydayFoodCount ? EVERYDAY_BONUS : 0);
    candidates.push({ foodIndex, score: (totals.scores[nameIndex] ?? 0) + bonus });
  });
  return candidates;
}

/** Sorts the few distinct scores instead of thousands of candidates. Ties keep table order. */
function rankCandidates(candidates: Candidate[]): Candidate[] {
  const groups = [...groupByKey(candidates, (candidate) => candidate.score)];
  return sortByKey(groups, ([score]) => -score).flatMap(([, group]) => group);
}

/** Returns up to 30 foods with their nutrients per 100 g, best match first. */
export function searchFoods(query: string): Food[] {
  const terms = splitTerms(query).slice(0, MAX_TERM_COUNT);
  const exactFoodIndex = FOOD_INDEXES_BY_EXACT_NAME.get(terms.join(''));
  const foodIndexes = new Set(exactFoodIndex === undefined ? [] : [exactFoodIndex]);
  for (const { foodIndex } of rankCandidates(listCandidates([...new Set(terms)]))) {
    if (foodIndexes.size === MAX_RESULT_COUNT) break;
    foodIndexes.add(foodIndex);
  }
  return [...foodIndexes]
    .map((foodIndex) => FOOD_ROWS[foodIndex])
    .filter((row) => row !== undefined)
    .map(decodeFoodRow);
}
