import { type Exercise, hasLoad } from '../exercises/index.ts';
import {
  applyIntensity,
  getExerciseLimits,
  isAvailableLoad,
  type LoadContext,
  prescribeChosenExercise,
  prescribeExercises,
} from '../loads/index.ts';
import { applyCheckInsToExercises, applyCheckInsToIntensity } from '../planning/index.ts';
import {
  type CheckIn,
  getPrescribedIntensity,
  type PlannedExercise,
  type PrescribedIntensity,
  type SessionExercise,
  type SetLog,
  type TrainingSession,
} from '../training-records/index.ts';
import { planChosenExercise, planReplacement } from './chosen-exercise.ts';
import { type ExerciseLog, listExerciseLogs } from './progress.ts';

export interface SessionContext extends LoadContext {
  /** Includes the set logs of the edited session. */
  setLogs: readonly SetLog[];
}

/** A moderate session differs from a high one only in set counts, which edits choose themselves. */
function getLoadIntensity(session: TrainingSession): PrescribedIntensity {
  return session.intensity === 'moderate' ? 'high' : getPrescribedIntensity(session);
}

/** Returns what stays of a replaced exercise: nothing, unless it has set logs. */
function closeExercise({ prescription, warmUps, sets }: ExerciseLog): SessionExercise[] {
  return warmUps.length + sets.length > 0
    ? [{ ...prescription, isSkipped: true, isReplaced: true }]
    : [];
}

export function setExerciseSkipped(
  session: TrainingSession,
  code: string,
  isSkipped: boolean,
): TrainingSession {
  const exercises = session.exercises.map((exercise) =>
    exercise.code === code ? { ...exercise, isSkipped } : exercise,
  );
  return { ...session, exercises };
}

/** `exercise` must not be in `session`. */
export function addSessionExercise(
  session: TrainingSession,
  exercise: Exercise,
  context: SessionContext,
): TrainingSession {
  const planned = planChosenExercise(exercise, context);
  const added = prescribeChosenExercise(planned, getLoadIntensity(session), context);
  return { ...session, exercises: [...session.exercises, added] };
}

/** Gives the remaining sets of `replacedCode` to `exercise`, which must not be in `session`. */
export function swapSessionExercise(
  session: TrainingSession,
  replacedCode: string,
  exercise: Exercise,
  context: SessionContext,
): TrainingSession {
  const exercises = listExerciseLogs(session, context.setLogs, context.catalog).flatMap((log) => {
    if (log.exercise.code !== replacedCode) return [log.prescription];
    const { targetReps } = log.prescription.planned;
    const targetSets = Math.max(1, log.remainingSetCount);
    const remaining = { ...log.prescription, targetSets, targetReps };
    const planned = planReplacement(exercise, remaining, context);
    return [
      ...closeExercise(log),
      prescribeChosenExercise(planned, getLoadIntensity(session), context),
    ];
  });
  return { ...session, exercises };
}

export type ExerciseTargets = Pick<PlannedExercise, 'targetSets' | 'targetReps' | 'restSeconds'>;

/** Prescribes `code` again with the member's `targets`. It must have no logged working set. */
export function setSessionTargets(
  session: TrainingSession,
  code: string,
  targets: ExerciseTargets,
  context: SessionContext,
): TrainingSession {
  const exercises = session.exercises.map((prescription) => {
    if (prescription.code !== code) return prescription;
    const chosen = { ...prescription, ...targets, isChosen: true };
    const prescribed = prescribeChosenExercise(chosen, getLoadIntensity(session), context);
    // A light session lowers only the load of what the member has just typed.
    const { targetReps } = hasLoad(context.catalog.getExercise(code))
      ? prescribeChosenExercise(chosen, 'high', context)
      : targets;
    return { ...prescribed, targetSets: targets.targetSets, targetReps };
  });
  return { ...session, exercises };
}

/** Records the targets of the sets logged so far, which count although the session becomes light. */
function preserveLoggedSets({ prescription, sets }: ExerciseLog): SessionExercise {
  const lastSetNo = sets.at(-1)?.setNo;
  if (lastSetNo === undefined) return prescription;
  const { targetSets, targetReps, targetKg, targetAssistanceKg } = prescription;
  return {
    ...prescription,
    beforeLowIntensity: { targetSets, targetReps, targetKg, targetAssistanceKg, lastSetNo },
  };
}

function lowerIntensity(
  session: TrainingSession,
  checkIns: readonly CheckIn[],
  context: SessionContext,
): TrainingSession {
  const previous = getPrescribedIntensity(session);
  if (applyCheckInsToIntensity(previous, checkIns) === previous) return session;

  const intensity = applyCheckInsToIntensity(session.intensity, checkIns);
  const endsCountedSets = intensity === 'low' && session.intensity !== 'low';
  const exercises = listExerciseLogs(session, context.setLogs, context.catalog).map((log) => {
    const prescription = endsCountedSets
      ? preserveLoggedSets(log)
      : { ...log.prescription, isTapered: undefined };
    return log.remainingSetCount > 0
      ? applyIntensity(prescription, intensity, context)
      : prescription;
  });
  return { ...session, intensity, exercises };
}

/** Prescribes an exercise without sets again if the member has moved to where its load is not. */
function adaptToWeights(
  { exercise, prescription, sets }: ExerciseLog,
  intensity: PrescribedIntensity,
  context: SessionContext,
): SessionExercise {
  const limits = getExerciseLimits(exercise, context);
  const { targetKg, targetReps, planned, derivation } = prescription;
  if (sets.length > 0 || limits.isAssumed || isAvailableLoad(targetKg, limits)) return prescription;
  const chosen = { ...prescription, targetReps: derivation?.state.plannedReps ?? targetReps };
  return { ...prescribeChosenExercise(chosen, intensity, context), planned };
}

function replaceUnsuitedExercises(
  session: TrainingSession,
  context: SessionContext,
): TrainingSession {
  const logs = listExerciseLogs(session, context.setLogs, context.catalog);
  const openLogs = logs.filter((log) => log.remainingSetCount > 0);
  if (openLogs.length === 0) return session;

  const closed = logs.filter((log) => log.remainingSetCount === 0).map((log) => log.prescription);
  const adapted = applyCheckInsToExercises(
    openLogs.map((log) => ({ ...log.prescription, targetSets: log.remainingSetCount })),
    context.checkIns,
    context.member,
    closed.map(({ code }) => code),
    context.catalog,
  );
  const replacedLogs = openLogs.filter(
    (log) => !adapted.some(({ code }) => code === log.exercise.code),
  );

  const exercises = [...closed, ...replacedLogs.flatMap(closeExercise)];
  const intensity = getLoadIntensity(session);
  for (const planned of adapted) {
    const existingLog = openLogs.find((log) => log.exercise.code === planned.code);
    const reservedCodes = [...exercises, ...adapted].map(({ code }) => code);
    if (existingLog) exercises.push(adaptToWeights(existingLog, intensity, context));
    else exercises.push(...prescribeExercises([planned], intensity, context, reservedCodes));
  }
  return { ...session, exercises };
}

/** Applies those of `context.checkIns` that `session` lacks to its sets that are not yet logged. */
export function applySessionCheckIns(
  session: TrainingSession,
  context: SessionContext,
): TrainingSession {
  const adjustments = [...new Set([...session.adjustments, ...context.checkIns])];
  const newCheckIns = adjustments.slice(session.adjustments.length);
  if (newCheckIns.length === 0) return session;

  const lowered = lowerIntensity({ ...session, adjustments }, newCheckIns, context);
  return replaceUnsuitedExercises(lowered, { ...context, checkIns: adjustments });
}
