import { listCountedEntries } from '../exercise-history/index.ts';
import { type Exercise, type ExerciseCatalog, hasLoad } from '../exercises/index.ts';
import { type LoadContext, prescribeChosenExercise } from '../loads/index.ts';
import {
  isLift,
  isMainLift,
  isSteadyCardio,
  planConditioningExercise,
  planExercise,
} from '../planning/index.ts';
import { findExerciseRestriction } from '../screening/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { normalizeSupersets } from './supersets.ts';

const DEFAULT_LIFT = { role: 'accessory', targetSets: 3 } as const;
const BARBELL_REST_SECONDS = 120;

function planDefaultTargets(exercise: Exercise, context: LoadContext): PlannedExercise {
  if (!isLift(exercise)) return planConditioningExercise(exercise, context.member);
  const planned = planExercise(exercise, DEFAULT_LIFT, context.member);
  if (exercise.loadType === 'barbell') return { ...planned, restSeconds: BARBELL_REST_SECONDS };
  if (hasLoad(exercise)) return planned;
  return { ...planned, targetReps: prescribeChosenExercise(planned, 'high', context).targetReps };
}

/** Plans an exercise that the member picked, with the sets, reps and rest that they last chose. */
export function planChosenExercise(exercise: Exercise, context: LoadContext): PlannedExercise {
  const chosen = {
    ...planDefaultTargets(exercise, context),
    isChosen: true,
    acceptedRestriction: findExerciseRestriction(context.member.limits, exercise),
  };
  const last = listCountedEntries(context.history, exercise.code, context.today)[0]?.prescription;
  if (!last?.isChosen) return chosen;
  const { targetSets, restSeconds, planned } = last;
  return { ...chosen, targetSets, targetReps: planned.targetReps, restSeconds };
}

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

function pickInheritedTargets(
  { targetSets, targetReps, restSeconds }: PlannedExercise,
  replaced: Exercise,
  replacement: Exercise,
): Partial<PlannedExercise> {
  const exercises = [replaced, replacement];
  if (exercises.every(hasLoad) || exercises.every(isSteadyCardio)) {
    return { targetSets, targetReps, restSeconds };
  }
  return exercises.every(isLift) ? { targetSets, restSeconds } : {};
}

/** Gives `exercise` the position and the superset of `replaced`, and its targets where they apply. */
export function swapEntry(
  entries: readonly PlannedExercise[],
  replaced: PlannedExercise,
  exercise: Exercise,
  context: LoadContext,
): PlannedExercise[] {
  return updateEntry(entries, replaced.code, {
    ...planChosenExercise(exercise, context),
    ...pickInheritedTargets(replaced, context.catalog.getExercise(replaced.code), exercise),
  });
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
  const liftEntries = entries.filter(({ role }) => role === 'main' || role === 'accessory');
  const lifts = liftEntries.map(({ code }) => catalog.getExercise(code));
  return entries.map((entry) => {
    if (!entry.isChosen || !liftEntries.includes(entry)) return entry;
    const isMain = entry === liftEntries[0] || isMainLift(catalog.getExercise(entry.code), lifts);
    return { ...entry, role: isMain ? 'main' : 'accessory' };
  });
}
