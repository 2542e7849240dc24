import MiniSearch from 'minisearch';
import { foldText, listKeys, removeInvisibleCharacters } from '../common/index.ts';
import type { Medication, MedicationClass } from '../profile/index.ts';
import { INTERNATIONAL_NAMES } from './international-names.ts';
import medicationTable from './medications.table.json' with { type: 'json' };

const MAX_RESULT_COUNT = 6;

/** The maximum edit distance of a misspelling, as a fraction of the word's length. */
const MAX_EDIT_RATIO = 0.2;

/** A shorter word is often one edit from an unrelated brand name, as `core` is from `Coreg`. */
const MIN_CORRECTED_WORD_LENGTH = 6;

const CLASS_NAME_PATTERNS: Record<MedicationClass, RegExp> = {
  glp1: /glp\W?1/i,
  betaBlocker: /beta\W?block/i,
};

/** One entry per generic, international and brand name. `name` is the text that is displayed. */
interface NameEntry extends Medication {
  id: number;
  searchName: string;
}

interface MedicationIndex {
  entries: NameEntry[];
  searchIndex: MiniSearch<NameEntry>;
}

let cachedIndex: MedicationIndex | undefined;

function buildIndex(): MedicationIndex {
  const entries: NameEntry[] = [];
  for (const row of medicationTable) {
    const shared = { rxcui: row.rxcui, classes: row.classes as MedicationClass[] };
    entries.push({ ...shared, id: entries.length, searchName: row.name, name: row.name });
    for (const searchName of [...(INTERNATIONAL_NAMES[row.name] ?? []), ...row.brandNames]) {
      const name = `${searchName} (${row.name})`;
      entries.push({ ...shared, id: entries.length, searchName, name });
    }
  }
  const searchIndex = new MiniSearch<NameEntry>({ fields: ['searchName'], tokenize: splitWords });
  searchIndex.addAll(entries);
  return { entries, searchIndex };
}

function splitWords(text: string): string[] {
  return foldText(removeInvisibleCharacters(text)).match(/[a-z]+/g) ?? [];
}

function getIndex(): MedicationIndex {
  cachedIndex ??= buildIndex();
  return cachedIndex;
}

/** Returns the words of known names that `word` can stand for. An exact match excludes others. */
function listKnownSpellings(word: string): string[] {
  const fuzzy = word.length >= MIN_CORRECTED_WORD_LENGTH && MAX_EDIT_RATIO;
  const spellings = getIndex()
    .searchIndex.search(word, { fuzzy })
    .flatMap((result) => result.terms);
  return spellings.includes(word) ? [word] : spellings;
}

/** Searches the names by prefix. A misspelling of `query` ranks below every prefix match. */
export function searchMedications(query: string): Medication[] {
  const { entries, searchIndex } = getIndex();
  const matches = [
    ...searchIndex.search(query, { prefix: true, combineWith: 'AND' }),
    ...searchIndex.search(query, { prefix: true, fuzzy: MAX_EDIT_RATIO }),
  ].flatMap((result) => entries[result.id] ?? []);
  return [...new Set(matches)]
    .slice(0, MAX_RESULT_COUNT)
    .map(({ rxcui, name, classes }) => ({ rxcui, name, classes }));
}

/** Creates a free-text entry with each class that `text` names, directly or by a medication. */
export function createTypedMedication(text: string): Medication {
  const typedWords = new Set(splitWords(text).flatMap(listKnownSpellings));
  const medicationClasses = getIndex()
    .entries.filter((entry) => splitWords(entry.searchName).every((word) => typedWords.has(word)))
    .flatMap((entry) => entry.classes);
  const namedClasses = listKeys(CLASS_NAME_PATTERNS).filter((className) =>
    CLASS_NAME_PATTERNS[className].test(text),
  );
  const classes = [...new Set([...medicationClasses, ...namedClasses])];
  return { rxcui: null, name: text.trim(), classes };
}

/**
 * Returns whether one word of `text` is a generic or brand name. Names of several words are
 * ignored, because some are everyday phrases, such as `My Way`.
 */
export function namesMedication(text: string): boolean {
  const words = new Set(splitWords(text));
  return medicationTable
    .flatMap((row) => [row.name, ...(INTERNATIONAL_NAMES[row.name] ?? []), ...row.brandNames])
    .some((name) => words.has(name.toLowerCase()));
}
