import MiniSearch from 'minisearch';
import { type Exercise, EXERCISES, MUSCLE_LABELS } from '../exercises/index.ts';
import {
  EXERCISE_CATEGORY_LABELS,
  formatExerciseEquipment,
  getExerciseCategory,
} from './filters.ts';

export const MAX_EXERCISE_QUERY_LENGTH = 60;

/** Maps slang, abbreviations and split compounds, in the singular, to the words of the catalog. */
const SYNONYMS = {
  ab: 'core',
  'bar bell': 'barbell',
  bb: 'barbell',
  'body weight': 'bodyweight',
  db: 'dumbbell',
  'dead lift': 'deadlift',
  delt: 'shoulder',
  'dumb bell': 'dumbbell',
  kb: 'kettlebell',
  'kettle bell': 'kettlebell',
  'kick back': 'kickback',
  ohp: 'overhead press',
  'over head': 'overhead',
  pec: 'chest',
  'press up': 'push up',
  pressup: 'push up',
  'pull down': 'pulldown',
  'pull over': 'pullover',
  'push down': 'pushdown',
  rdl: 'romanian deadlift',
};

let cachedIndex: MiniSearch | undefined;

/** Splits `text` into lowercase words without a plural "s". */
function splitWords(text: string): string[] {
  const words = text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => word.replace(/([^s])s$/, '$1'));
}

function replaceSynonyms(words: string[]): string {
  // The surrounding spaces restrict a match to whole words.
  let text = ` ${words.join(' ')} `;
  for (const [phrase, replacement] of Object.entries(SYNONYMS)) {
    text = text.replace(` ${phrase} `, ` ${replacement} `);
  }
  return text;
}

function listKeywords(exercise: Exercise): string[] {
  return [
    EXERCISE_CATEGORY_LABELS[getExerciseCategory(exercise)],
    formatExerciseEquipment(exercise),
    ...exercise.muscles.map((muscle) => MUSCLE_LABELS[muscle]),
  ];
}

function buildIndex(): MiniSearch {
  const searchIndex = new MiniSearch({
    fields: ['name', 'compounds', 'keywords'],
    tokenize: splitWords,
    searchOptions: { combineWith: 'AND', prefix: true, boost: { name: 4 } },
  });
  for (const exercise of EXERCISES) {
    const nameWords = splitWords(exercise.name);
    searchIndex.add({
      id: exercise.code,
      name: exercise.name,
      // Adjacent words are also indexed as one, so that "pushup" matches "Push-up".
      compounds: nameWords.map((word, index) => word + (nameWords[index + 1] ?? '')).join(' '),
      keywords: listKeywords(exercise).join(' '),
    });
  }
  return searchIndex;
}

/**
 * Returns the members of `exercises` whose name, category, muscles or equipment match every word
 * of `query`, best match first. A query without words returns `exercises` in their order.
 */
export function searchExercises(
  exercises: readonly Exercise[],
  query: string,
): readonly Exercise[] {
  const words = splitWords(query);
  if (words.length === 0) return exercises;

  const searchIndex = (cachedIndex ??= buildIndex());
  const expandedQuery = replaceSynonyms(words);
  const exactResults = searchIndex.search(expandedQuery);
  const results =
    exactResults.length > 0 ? exactResults : searchIndex.search(expandedQuery, { fuzzy: 0.3 });
  return results.flatMap((result) => exercises.find(({ code }) => code === result.id) ?? []);
}
