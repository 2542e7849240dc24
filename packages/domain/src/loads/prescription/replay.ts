import { type ExerciseEntry, getExerciseHistory } from '../../exercise-history/index.ts';
import { getSetTarget, isSameLoad, type PlannedExercise } from '../../training-records/index.ts';
import { type EquippedExercise, isAtHome, type LoadContext } from './context.ts';
import { getFirstSource } from './first-load.ts';
import { computeNextTarget } from './optional-load.ts';
import { hashPerformance, type PerformedTarget, type Progression } from './progression.ts';
import { createTarget, type Target, type TargetSource } from './target.ts';
import { adaptTarget } from './targets.ts';

/** The number of recent workouts that are searched for one with the same rep target. */
const REP_TARGET_LOOKBACK_COUNT = 3;

export type RepTarget = Pick<PlannedExercise, 'targetReps' | 'isChosen'>;

/**
 * Returns the workout from which one with `repTarget` follows. A member's heavy and light day of
 * one lift progress separately, because each conversion between them would round the load down.
 */
function findPrevious(
  performed: readonly PerformedTarget[],
  repTarget: RepTarget | undefined,
): PerformedTarget | undefined {
  const last = performed.at(-1);
  if (!last || !repTarget || last.target.hasEffortCeiling) return last;
  if (!repTarget.isChosen && !last.entry.prescription.isChosen) return last;
  const recent = performed.slice(-REP_TARGET_LOOKBACK_COUNT);
  return recent.findLast(({ target }) => target.state.plannedReps === repTarget.targetReps) ?? last;
}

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

  const progression = computeNextTarget(exercise, { entry: previous.entry, target }, limits);
  const { followsUnrated } = progression.target.state;
  return { ...target, state: { ...target.state, followsUnrated } };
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
    const { planned, isChosen } = entry.prescription;
    const previous = findPrevious(performed, { targetReps: planned.targetReps, isChosen });
    const stored = readStoredTarget(equipped, entry, previous);
    const source = findChangedSource(equipped, entry, previous, context);
    const conditions = {
      date: entry.session.date,
      plannedReps: stored.state.plannedReps,
      hasEffortCeiling: stored.hasEffortCeiling,
    };
    const target = source ? adaptTarget(equipped, source, conditions, context) : stored;
    performed.push({ entry, target });
  }
  const previous = findPrevious(performed, nextRepTarget);
  return previous && computeNextTarget(equipped.exercise, previous, equipped.limits);
}
