import MiniSearch from 'minisearch';
import { sortByKey } from '../common/index.ts';
import { type Exercise, MUSCLE_LABELS } from '../exercises/index.ts';
import { ALIASES_BY_CODE } from './aliases.ts';
import { formatExerciseSubtitle } from './filters.ts';
import { replaceSynonyms, splitWords } from './words.ts';

export const MAX_EXERCISE_QUERY_LENGTH = 60;

const searchIndex = new MiniSearch({
  fields: ['name', 'aliases', 'primaryMuscle', 'keywords'],
  // `listTerms` and `searchExercises` have already normalized the text.
  tokenize: (text) => text.split(' '),
  searchOptions: {
    combineWith: 'AND',
    prefix: true,
    boost: { name: 4, aliases: 2, primaryMuscle: 2 },
  },
});
const indexedExercises = new Map<string, Exercise>();

/** Keeps the words as written beside their synonyms, so that a prefix of either matches. */
function listTerms(text: string): string[] {
  const words = splitWords(text);
  return [...new Set([...words, ...replaceSynonyms(words)])];
}

/** Joins adjacent words, so that "pushup" matches "Push-up". */
function listCompounds(name: string): string[] {
  const words = splitWords(name);
  return words.slice(1).map((word, index) => words[index] + word);
}

/** Adds `exercise` to the index, or replaces an earlier version of it. */
function indexExercise(exercise: Exercise): void {
  const { code, name, muscles } = exercise;
  if (indexedExercises.get(code) === exercise) return;
  if (indexedExercises.has(code)) searchIndex.discard(code);
  indexedExercises.set(code, exercise);

  const keywords = listTerms(`${formatExerciseSubtitle(exercise)} ${muscles.join(' ')}`);
  searchIndex.add({
    id: code,
    name: listTerms(name).join(' '),
    aliases: ALIASES_BY_CODE[code]?.flatMap(listTerms).join(' '),
    primaryMuscle: listTerms(MUSCLE_LABELS[muscles[0]]).join(' '),
    keywords: [...keywords, ...listCompounds(name)].join(' '),
  });
}

/** Returns 0 if `terms` are the whole name, 1 for a whole alias, or else 2. Spaces are ignored. */
function rankWholeMatch({ code, name }: Exercise, terms: string): number {
  const joinedTerms = terms.replaceAll(' ', '');
  const equalsTerms = (text: string): boolean => splitWords(text).join('') === joinedTerms;
  if (equalsTerms(name)) return 0;
  return ALIASES_BY_CODE[code]?.some(equalsTerms) ? 1 : 2;
}

/**
 * Returns the members of `exercises` whose names, category, muscles or equipment match every word
 * of `query`, best match first. A query without words returns `exercises` in their order.
 */
export function searchExercises(
  exercises: readonly Exercise[],
  query: string,
): readonly Exercise[] {
  const terms = replaceSynonyms(splitWords(query)).join(' ');
  if (terms === '') return exercises;

  exercises.forEach(indexExercise);
  const exactResults = searchIndex.search(terms);
  const results =
    exactResults.length > 0 ? exactResults : searchIndex.search(terms, { fuzzy: 0.3 });
  const exercisesByCode = new Map(exercises.map((exercise) => [exercise.code, exercise]));
  const matches = results.flatMap((result) => exercisesByCode.get(result.id) ?? []);
  return sortByKey(matches, (exercise) => rankWholeMatch(exercise, terms));
}
