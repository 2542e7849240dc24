import MiniSearch from 'minisearch';
import type { Medication, MedicationClass } from '../profile/index.ts';
import medicationTable from './medications.table.json' with { type: 'json' };

const MAX_RESULT_COUNT = 6;

/** One entry per generic name and per brand name. `name` is the text that is displayed. */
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
    for (const brandName of row.brandNames) {
      const name = `${brandName} (${row.name})`;
      entries.push({ ...shared, id: entries.length, searchName: brandName, name });
    }
  }
  const searchIndex = new MiniSearch<NameEntry>({ fields: ['searchName'], tokenize: splitWords });
  searchIndex.addAll(entries);
  return { entries, searchIndex };
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z]+/g) ?? [];
}

/** Searches generic and brand names by prefix, tolerating misspellings. Best match first. */
export function searchMedications(query: string): Medication[] {
  const { entries, searchIndex } = (cachedIndex ??= buildIndex());
  return searchIndex
    .search(query, { prefix: true, fuzzy: 0.2 })
    .slice(0, MAX_RESULT_COUNT)
    .flatMap((result) => entries[result.id] ?? [])
    .map(({ rxcui, name, classes }) => ({ rxcui, name, classes }));
}

/** Creates a free-text entry with the classes of every known name that `text` contains. */
export function createTypedMedication(text: string): Medication {
  const { entries } = (cachedIndex ??= buildIndex());
  const typedWords = new Set(splitWords(text));
  const classes = entries
    .filter((entry) => splitWords(entry.searchName).every((word) => typedWords.has(word)))
    .flatMap((entry) => entry.classes);
  return { rxcui: null, name: text.trim(), classes: [...new Set(classes)] };
}
