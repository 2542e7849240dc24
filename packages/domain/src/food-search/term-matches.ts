import SearchableMap from 'minisearch/SearchableMap';
import { sortByKey } from '../common/index.ts';
import { FOOD_INDEX } from './tables.ts';

export interface TermMatch {
  nameIndexes: readonly number[];
  /** The names that have the term as their noun. */
  nounNameIndexes: readonly number[];
  /** 1 for an exact match, less for a prefix or a misspelling. */
  quality: number;
}

const MIN_PREFIX_LENGTH = 2;
const MIN_FUZZY_LENGTH = 4;
const MAX_EDIT_DISTANCE = 2;
const MIN_TWO_EDIT_LENGTH = 6;
const PREFIX_QUALITY = 0.8;
const QUALITY_LOSS_PER_EDIT = 0.22;
/** Transposed and doubled letters are the most likely errors: `piza` is pizza before it is pita. */
const SAME_LETTERS_EDIT_COUNT = 0.95;

const NAME_INDEXES_BY_TERM = new Map(FOOD_INDEX.postings);
const NAME_INDEXES_BY_NOUN = new Map(FOOD_INDEX.nounPostings);
const INDEXED_TERMS = [...NAME_INDEXES_BY_TERM.keys()];

function createMatch(indexedTerm: string, quality: number): TermMatch {
  return {
    nameIndexes: NAME_INDEXES_BY_TERM.get(indexedTerm) ?? [],
    nounNameIndexes: NAME_INDEXES_BY_NOUN.get(indexedTerm) ?? [],
    quality,
  };
}

export function isKnownNoun(term: string): boolean {
  return NAME_INDEXES_BY_NOUN.has(term);
}

export function isKnownTerm(term: string): boolean {
  return NAME_INDEXES_BY_TERM.has(term);
}

function getDistinctLetters(term: string): string {
  return [...new Set(term)].sort().join('');
}

/** Indexing every term for edit distance exceeds a frame, so only similar terms are compared. */
function indexSimilarTerms(term: string): SearchableMap<null> {
  const suffix = term.slice(-3);
  const similarTerms = INDEXED_TERMS.filter(
    (candidate) =>
      (candidate[0] === term[0] || candidate.endsWith(suffix)) &&
      Math.abs(candidate.length - term.length) <= MAX_EDIT_DISTANCE,
  );
  return SearchableMap.from(similarTerms.map((candidate): [string, null] => [candidate, null]));
}

function findFuzzyMatches(term: string): TermMatch[] {
  if (term.length < MIN_FUZZY_LENGTH) return [];
  const maxEditCount = term.length < MIN_TWO_EDIT_LENGTH ? 1 : MAX_EDIT_DISTANCE;
  const letters = getDistinctLetters(term);
  const results = indexSimilarTerms(term).fuzzyGet(term, MAX_EDIT_DISTANCE);
  return [...results].flatMap(([candidate, [, distance]]) => {
    const editCount =
      getDistinctLetters(candidate) === letters ? SAME_LETTERS_EDIT_COUNT : distance;
    if (editCount > maxEditCount) return [];
    return createMatch(candidate, 1 - editCount * QUALITY_LOSS_PER_EDIT);
  });
}

function findPrefixMatches(term: string): TermMatch[] {
  if (term.length < MIN_PREFIX_LENGTH) return [];
  const completions = INDEXED_TERMS.filter((candidate) => candidate.startsWith(term));
  return completions.map((candidate) => createMatch(candidate, PREFIX_QUALITY));
}

export function findExactMatches(term: string): TermMatch[] {
  return NAME_INDEXES_BY_TERM.has(term) ? [createMatch(term, 1)] : [];
}

/** Returns matches in descending quality. An indexed `term` is not treated as a misspelling. */
export function findTermMatches(term: string): TermMatch[] {
  const exactMatches = findExactMatches(term);
  const matches = exactMatches.length > 0 ? exactMatches : findFuzzyMatches(term);
  return sortByKey([...matches, ...findPrefixMatches(term)], (match) => -match.quality);
}
