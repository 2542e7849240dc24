import MiniSearch from 'minisearch';
import { type Exercise, EXERCISES, MUSCLE_LABELS } from '../exercises/index.ts';
import { EQUIPMENT_LABELS } from '../profile/index.ts';

export const MAX_EXERCISE_QUERY_LENGTH = 60;

/** Maps gym slang and abbreviations, in the singular, to the words of the catalog. */
const SYNONYMS = new Map([
  ['ab', 'core'],
  ['bb', 'barbell'],
  ['db', 'dumbbell'],
  ['delt', 'shoulder'],
  ['kb', 'kettlebell'],
  ['ohp', 'overhead press'],
  ['pec', 'chest'],
  ['pressup', 'push up'],
  ['rdl', 'romanian deadlift'],
]);

let cachedIndex: MiniSearch | undefined;

/** Splits `text` into lowercase words without a plural "s". */
function splitWords(text: string): string[] {
  const words = text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => word.replace(/([^s])s$/, '$1'));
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
      keywords: `${formatMuscles(exercise)} ${formatEquipment(exercise)}`,
    });
  }
  return searchIndex;
}

export function formatMuscles(exercise: Exercise): string {
  return exercise.muscles.map((muscle) => MUSCLE_LABELS[muscle]).join(', ');
}

export function formatEquipment(exercise: Exercise): string {
  return exercise.equipment.map((item) => EQUIPMENT_LABELS[item]).join(', ') || 'Bodyweight';
}

/**
 * Returns the members of `exercises` whose name, muscles or equipment match every word of `query`,
 * best match first. A query without words returns `exercises` in their order.
 */
export function searchExercises(
  exercises: readonly Exercise[],
  query: string,
): readonly Exercise[] {
  const words = splitWords(query.replace(/press[\s-]+up/i, 'pressup'));
  if (words.length === 0) return exercises;

  const searchIndex = (cachedIndex ??= buildIndex());
  const expandedQuery = words.map((word) => SYNONYMS.get(word) ?? word).join(' ');
  const exactResults = searchIndex.search(expandedQuery);
  const results =
    exactResults.length > 0 ? exactResults : searchIndex.search(expandedQuery, { fuzzy: 0.3 });
  return results.flatMap((result) => exercises.find(({ code }) => code === result.id) ?? []);
}
