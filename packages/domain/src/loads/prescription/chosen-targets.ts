import type { Instant } from '../../common/index.ts';
import type { ExerciseEntry } from '../../exercise-history/index.ts';
import type { PlannedExercise, TargetOverride } from '../../training-records/index.ts';
import type { PerformedTarget } from './progression.ts';

/** The number of an exercise's recent workouts that are searched for one with the same rep target. */
const LOOKBACK_COUNT = 3;

export type RepTarget = Pick<PlannedExercise, 'targetReps' | 'isChosen' | 'chosenLoad'>;

/**
 * Returns the workout from which one with `repTarget` follows. A member's heavy and light day of
 * one lift progress separately, because each conversion between them would round the load down.
 */
export function findPreviousWorkout(
  performed: readonly PerformedTarget[],
  repTarget: RepTarget | undefined,
): PerformedTarget | undefined {
  const last = performed.at(-1);
  if (!last || !repTarget || last.target.hasEffortCeiling) return last;
  if (!repTarget.isChosen && !last.entry.prescription.isChosen) return last;
  const recent = performed.slice(-LOOKBACK_COUNT);
  return recent.findLast(({ target }) => target.state.plannedReps === repTarget.targetReps) ?? last;
}

/** True when `override` was chosen after a workout that is newer than the one at `previousAt`. */
export function isForOtherRepTarget(
  override: TargetOverride,
  previousAt: Instant,
  entries: readonly ExerciseEntry[],
): boolean {
  return entries.some(
    ({ session }) => session.startedAt > previousAt && session.startedAt < override.at,
  );
}

/** Returns the load that the member set in the workout editor, until a workout has superseded it. */
export function findPendingLoad(
  repTarget: RepTarget | undefined,
  entries: readonly ExerciseEntry[],
): TargetOverride | undefined {
  if (!repTarget?.chosenLoad) return undefined;
  const { chosenLoad, targetReps } = repTarget;
  // A workout that stores the load has used it, even if a wrong clock dated the load later.
  const laterEntries = entries.filter(
    ({ session, prescription }) =>
      session.startedAt > chosenLoad.at || prescription.chosenLoad?.at === chosenLoad.at,
  );
  const isSuperseded =
    laterEntries.length >= LOOKBACK_COUNT ||
    laterEntries.some(({ prescription }) =>
      [targetReps, chosenLoad.reps].includes(prescription.planned.targetReps),
    );
  return isSuperseded ? undefined : { type: 'target', ...chosenLoad };
}
