import { isSameSuperset, type PlannedExercise } from './sessions.ts';

/** Numbers the supersets from 1. `links[index]` joins the entries at `index` and `index + 1`. */
function numberSupersets(
  entries: readonly PlannedExercise[],
  links: readonly boolean[],
): PlannedExercise[] {
  let supersetNo = 0;
  return entries.map((entry, index) => {
    if (links[index - 1]) return { ...entry, supersetNo };
    if (!links[index]) return { ...entry, supersetNo: null };
    supersetNo += 1;
    return { ...entry, supersetNo };
  });
}

function listLinks(entries: readonly PlannedExercise[]): boolean[] {
  return entries.map((entry, index) => isSameSuperset(entry, entries[index + 1]));
}

/** Keeps only the supersets of at least two adjacent entries. */
export function normalizeSupersets(entries: readonly PlannedExercise[]): PlannedExercise[] {
  return numberSupersets(entries, listLinks(entries));
}

/** Joins the entry at `index` and the next one in a superset, or separates them. */
export function setSupersetLink(
  entries: readonly PlannedExercise[],
  index: number,
  isLinked: boolean,
): PlannedExercise[] {
  const links = listLinks(entries);
  links[index] = isLinked && index < entries.length - 1;
  return numberSupersets(entries, links);
}
