import SearchableMap from 'minisearch/SearchableMap';
import { sortByKey } from '../common/index.ts';
import { FOOD_INDEX } from './tables.ts';

export interface TermMatch {
  nameIndexes: readonly number[];
  /** 1 for an exact match, less for a prefix or a misspelling. */
  quality: number;
}

const MIN_PREFIX_LENGTH = 2;
const MIN_FUZZY_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 6;
const PREFIX_QUALITY = 0.8;
const QUALITY_LOSS_PER_EDIT = 0.22;
/** Transposed and doubled letters are the most likely errors: `piza` is pizza before it is pita. */
const SAME_LETTERS_EDIT_COUNT = 0.95;

let cachedPostings: SearchableMap<number[]> | undefined;

function getPostings(): SearchableMap<number[]> {
  return (cachedPostings ??= SearchableMap.from(FOOD_INDEX.postings));
}

function getDistinctLetters(term: string): string {
  return [...new Set(term)].sort().join('');
}

function findFuzzyMatches(term: string): TermMatch[] {
  if (term.length < MIN_FUZZY_LENGTH) return [];
  const maxEditCount = term.length < MIN_TWO_EDIT_LENGTH ? 1 : 2;
  const letters = getDistinctLetters(term);
  return [...getPostings().fuzzyGet(term, 2)].flatMap(([candidate, [nameIndexes, distance]]) => {
    const editCount =
      getDistinctLetters(candidate) === letters ? SAME_LETTERS_EDIT_COUNT : distance;
    if (editCount > maxEditCount) return [];
    return { nameIndexes, quality: 1 - editCount * QUALITY_LOSS_PER_EDIT };
  });
}

function findPrefixMatches(term: string): TermMatch[] {
  if (term.length < MIN_PREFIX_LENGTH) return [];
  const postings = [...getPostings().atPrefix(term).values()];
  return postings.map((nameIndexes) => ({ nameIndexes, quality: PREFIX_QUALITY }));
}

export function findExactMatches(term: string): TermMatch[] {
  const nameIndexes = getPostings().get(term);
  return nameIndexes ? [{ nameIndexes, quality: 1 }] : [];
}

/** Returns matches in descending quality. An indexed `term` is not treated as a misspelling. */
export function findTermMatches(term: string): TermMatch[] {
  const matches = getPostings().has(term) ? findExactMatches(term) : findFuzzyMatches(term);
  return sortByKey([...matches, ...findPrefixMatches(term)], (match) => -match.quality);
}
