import { type LocalDate, sortByKey, sumValues } from '../common/index.ts';
import { isCounted, listEntriesSince, type TrainingHistory } from '../exercise-history/index.ts';
import { findExercise, getExercise, hasLoad } from '../exercises/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { estimateSetSeconds } from './duration.ts';
import { getPlanningHistoryStart } from './history.ts';
import type { Member } from './member.ts';
import { fitToSessionLength } from './session-length.ts';

/** Returns the time of a set at the last recent target of each unloaded exercise, by planned code. */
export function indexReachedSetSeconds(
  history: TrainingHistory,
  today: LocalDate,
): Map<string, number> {
  const from = getPlanningHistoryStart(today);
  const entries = listEntriesSince(history, from, today).filter(isCounted);
  const secondsByCode = new Map<string, number>();
  for (const { prescription } of sortByKey(entries, ({ session }) => session.startedAt)) {
    const { code, planned, targetReps } = prescription;
    const exercise = findExercise(code);
    if (!exercise || hasLoad(exercise)) secondsByCode.delete(planned.code);
    else secondsByCode.set(planned.code, estimateSetSeconds(exercise, targetReps));
  }
  return secondsByCode;
}

/** Returns the reps of `planned` that take as long as the variant and target that it has reached. */
function getEquivalentReps({ code, role, targetReps }: PlannedExercise, member: Member): number {
  const setSeconds = role === 'conditioning' ? undefined : member.reachedSetSeconds?.get(code);
  return setSeconds === undefined
    ? targetReps
    : setSeconds / estimateSetSeconds(getExercise(code), 1);
}

function fitSets(exercises: readonly PlannedExercise[], member: Member): PlannedExercise[] {
  const equivalents = exercises.map((planned) => ({
    ...planned,
    targetReps: getEquivalentReps(planned, member),
    planned,
  }));
  return fitToSessionLength(equivalents, member.sessionMin).map(({ planned, targetSets }) => ({
    ...planned,
    targetSets,
  }));
}

function countEssentialSets(exercises: readonly PlannedExercise[]): number {
  const essentialWork = exercises.filter(({ role }) => role === 'main' || role === 'focus');
  return sumValues(essentialWork, ({ targetSets }) => targetSets);
}

/** Loaded lifts would need several weights at once, and a flagged member keeps every rest. */
function canAlternateMainLifts(exercises: readonly PlannedExercise[], member: Member): boolean {
  const mainLifts = exercises
    .filter(({ role }) => role === 'main')
    .map(({ code }) => getExercise(code));
  return mainLifts.length > 1 && !mainLifts.some(hasLoad) && member.limits.flags.length === 0;
}

/**
 * Fits `exercises` to the session at the targets that progression has reached. Before main lifts or
 * a focus lose a set, the main lifts become a superset if they can.
 */
export function fitAtReachedTargets(
  exercises: readonly PlannedExercise[],
  member: Member,
): PlannedExercise[] {
  const fitted = fitSets(exercises, member);
  const isComplete = countEssentialSets(fitted) === countEssentialSets(exercises);
  if (isComplete || !canAlternateMainLifts(exercises, member)) return fitted;

  const alternating = exercises.map((planned) =>
    planned.role === 'main' ? { ...planned, supersetNo: 1 } : planned,
  );
  return fitSets(alternating, member);
}
