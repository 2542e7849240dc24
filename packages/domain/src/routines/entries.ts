import type { Instant } from '../common/index.ts';
import type { Exercise, ExerciseCatalog } from '../exercises/index.ts';
import type { LoadContext } from '../loads/index.ts';
import { isMainLift, isSupportWork } from '../planning/index.ts';
import { hasEffortCeiling } from '../screening/index.ts';
import {
  normalizeSupersets,
  type PlannedExercise,
  type SetTarget,
} from '../training-records/index.ts';
import { planReplacement } from '../workout/index.ts';

/** Applies `fields` to the entry of `code`, which makes it the member's choice. */
export function updateEntry(
  entries: readonly PlannedExercise[],
  code: string,
  fields: Partial<PlannedExercise>,
): PlannedExercise[] {
  return entries.map((entry) =>
    entry.code === code ? { ...entry, ...fields, isChosen: true } : entry,
  );
}

/** Returns the `chosenLoad` of an entry of `exercise`. */
export function buildChosenLoad(
  exercise: Exercise,
  target: SetTarget,
  at: Instant,
  { member }: LoadContext,
): PlannedExercise['chosenLoad'] {
  return { ...target, at, hasEffortCeiling: hasEffortCeiling(member.limits, exercise) };
}

export function swapEntry(
  entries: readonly PlannedExercise[],
  code: string,
  exercise: Exercise,
  context: LoadContext,
): PlannedExercise[] {
  return entries.map((entry) =>
    entry.code === code ? planReplacement(exercise, entry, context) : entry,
  );
}

export function removeEntry(entries: readonly PlannedExercise[], code: string): PlannedExercise[] {
  return normalizeSupersets(entries.filter((entry) => entry.code !== code));
}

/** An entry that moves away from its superset leaves it. */
export function moveEntry(
  entries: readonly PlannedExercise[],
  fromIndex: number,
  toIndex: number,
): PlannedExercise[] {
  const reordered = [...entries];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return normalizeSupersets(reordered);
}

/** Marks the first lift, and the first of each movement group, as main lifts, which get warm-ups. */
export function assignLiftRoles(
  entries: readonly PlannedExercise[],
  catalog: ExerciseCatalog,
): PlannedExercise[] {
  const liftEntries = entries.filter((entry) => !isSupportWork(entry));
  const lifts = liftEntries.map(({ code }) => catalog.getExercise(code));
  return entries.map((entry) => {
    if (!entry.isChosen || !liftEntries.includes(entry)) return entry;
    const isMain = entry === liftEntries[0] || isMainLift(catalog.getExercise(entry.code), lifts);
    return { ...entry, role: isMain ? 'main' : 'accessory' };
  });
}
