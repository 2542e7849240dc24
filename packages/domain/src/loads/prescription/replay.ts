import { type ExerciseEntry, getExerciseHistory } from '../../exercise-history/index.ts';
import { getSetTarget, isSameLoad } from '../../training-records/index.ts';
import { findPreviousWorkout, type RepTarget } from './chosen-targets.ts';
import { type EquippedExercise, isAtHome, type LoadContext } from './context.ts';
import { getFirstSource } from './first-load.ts';
import { computeNextTarget } from './optional-load.ts';
import { hashPerformance, type PerformedTarget, type Progression } from './progression.ts';
import { createTarget, type Target, type TargetSource } from './target.ts';
import { adaptTarget } from './targets.ts';

/** Returns the target that `entry` stores. Without a derivation, `previous` supplies its state. */
function readStoredTarget(
  { exercise, limits }: EquippedExercise,
  { prescription }: ExerciseEntry,
  previous: PerformedTarget | undefined,
): Target {
  const { code, targetKg: kg, targetReps: reps, planned, reason, derivation } = prescription;
  const target = {
    ...createTarget(
      getSetTarget(prescription),
      reason,
      code === planned.code ? planned.targetReps : reps,
    ),
    repRange: prescription.repRange ?? null,
    hasEffortCeiling: prescription.hasEffortCeiling ?? false,
  };
  if (derivation) return { ...target, state: derivation.state };
  if (!previous || !isSameLoad(previous.target.kg, kg)) return target;

  const state = { ...target.state, best: previous.target.state.best };
  const progression = computeNextTarget(
    exercise,
    { entry: previous.entry, target: { ...target, state } },
    limits,
  );
  const { followsUnrated, best } = progression.target.state;
  return { ...target, state: { ...target.state, followsUnrated, best } };
}

/** Returns the source of the target of `entry` if it has changed since that target was stored. */
function findChangedSource(
  equipped: EquippedExercise,
  { prescription: { derivation }, session }: ExerciseEntry,
  previous: PerformedTarget | undefined,
  context: LoadContext,
): TargetSource | undefined {
  if (!derivation || derivation.sourceHash === null) return undefined;
  if (session.isAtHome !== isAtHome(context)) return undefined;
  if (previous) {
    if (hashPerformance(previous) === derivation.sourceHash) return undefined;
    return computeNextTarget(equipped.exercise, previous, equipped.limits);
  }

  const { entryCount, recentEntries } = getExerciseHistory(context.history, equipped.exercise.code);
  if (entryCount > recentEntries.length) return undefined;
  const source = getFirstSource(equipped, derivation.state.plannedReps, session.startedAt, context);
  return source.hash === derivation.sourceHash ? undefined : source;
}

/**
 * Returns what follows from the last of `entries`, which are oldest first. A stored target whose
 * source was edited or deleted afterwards is derived again, and so are the targets after it.
 */
export function replayEntries(
  equipped: EquippedExercise,
  entries: readonly ExerciseEntry[],
  context: LoadContext,
  nextRepTarget?: RepTarget,
): Progression | undefined {
  const performed: PerformedTarget[] = [];
  for (const entry of entries) {
    const { planned, role, isChosen } = entry.prescription;
    const previous = findPreviousWorkout(performed, { targetReps: planned.targetReps, isChosen });
    const stored = readStoredTarget(equipped, entry, previous);
    const source = findChangedSource(equipped, entry, previous, context);
    const conditions = {
      role,
      isChosen,
      date: entry.session.date,
      plannedReps: stored.state.plannedReps,
      hasEffortCeiling: stored.hasEffortCeiling,
    };
    const target = source ? adaptTarget(equipped, source, conditions, context) : stored;
    performed.push({ entry, target });
  }
  const previous = findPreviousWorkout(performed, nextRepTarget);
  return previous && computeNextTarget(equipped.exercise, previous, equipped.limits);
}
