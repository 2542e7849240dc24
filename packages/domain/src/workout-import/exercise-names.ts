import { foldText } from '../common/index.ts';
import { EXERCISES, getExercise } from '../exercises/index.ts';
import { AMBIGUOUS_NAMES, EXPORTED_NAMES } from './name-table.ts';

const COMPOUND_PATTERN = /\b(pull|push|press|chin|step|face|skull)(up|down|apart|pull|crusher)/g;
const SYNONYMS = new Map([
  ['db', 'dumbbell'],
  ['dumbell', 'dumbbell'],
  ['bb', 'barbell'],
  ['one', 'single'],
  ['flye', 'fly'],
]);

/** Ignores case, accents, punctuation, plurals and word order. Every word must match. */
function buildNameKey(name: string): string {
  const words = foldText(name)
    .replace(COMPOUND_PATTERN, '$1 $2')
    .split(/[\s()'’,–—-]+/)
    .map((word) => word.replace(/s$/, ''))
    .map((word) => SYNONYMS.get(word) ?? word);
  return [...new Set(words)].sort().join(' ').trim();
}

function buildNameIndex(): Map<string, string> {
  const codes = new Map(EXERCISES.map(({ name, code }) => [buildNameKey(name), code]));
  for (const name of AMBIGUOUS_NAMES) codes.delete(buildNameKey(name));
  for (const [code, names] of Object.entries(EXPORTED_NAMES)) {
    for (const name of names) codes.set(buildNameKey(name), code);
  }
  return codes;
}

let nameIndex: Map<string, string> | undefined;

export function isAssistedName(name: string): boolean {
  return /\bassisted\b/i.test(name);
}

/** Returns the code of the built-in exercise that Strong or Hevy calls `name`, if there is one. */
export function findCatalogCode(name: string): string | null {
  nameIndex ??= buildNameIndex();
  const baseName = name.replace(/\b(assisted|weighted)\b/i, '');
  const code = nameIndex.get(buildNameKey(baseName));
  if (code === undefined) return null;
  if (baseName === name) return code;

  const { acceptsAssistance, acceptsAddedLoad } = getExercise(code);
  const isAccepted = isAssistedName(name) ? acceptsAssistance : acceptsAddedLoad;
  return isAccepted ? code : null;
}
