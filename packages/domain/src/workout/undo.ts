import {
  type CheckIn,
  findLastSet,
  type SetLog,
  type TrainingSession,
} from '../training-records/index.ts';
import { createUndoCursor, type WorkoutCursor } from './cursor.ts';
import { canRestoreSet } from './set-edits.ts';
import type { LoggedWorkout } from './start.ts';

const MAX_UNDO_STEP_COUNT = 20;

/** Each label completes "Undo …". */
export const WORKOUT_ACTION_LABELS = {
  logSet: 'last set',
  editSet: 'correction',
  rateSet: 'effort rating',
  deleteSet: 'deletion',
  acceptOffer: 'load change',
  changeRest: 'rest change',
  changeTimer: 'timer change',
  skipExercise: 'skip',
  changeExercises: 'exercise change',
  checkIn: 'check-in',
};
export type WorkoutAction = keyof typeof WORKOUT_ACTION_LABELS;

/** What one action writes, whether it came from touch or from voice. */
export interface WorkoutChange {
  addedSet?: SetLog;
  editedSet?: SetLog;
  deletedSet?: SetLog;
  session?: Pick<TrainingSession, 'intensity' | 'adjustments' | 'exercises'>;
  cursor?: WorkoutCursor;
}

export interface UndoStep {
  id: string;
  /** The anchor after `action`. A later set hides the step until that set is undone. */
  anchorId: string;
  action: WorkoutAction;
  /** Reverses `action`. */
  change: WorkoutChange;
}

/** Returns the id of the last set, or of the session if it has none. */
export function getAnchorId({ session, setLogs }: LoggedWorkout): string {
  return findLastSet(setLogs)?.id ?? session.id;
}

/**
 * Returns the step that reverses `change`, or `null` for a new last set, whose step is derived.
 * A restored set takes `id`, because a deletion is final.
 */
export function createUndoStep(
  action: WorkoutAction,
  change: WorkoutChange,
  { session, setLogs, cursor }: LoggedWorkout & { cursor: WorkoutCursor },
  id: string,
): UndoStep | null {
  const { addedSet, editedSet, deletedSet } = change;
  if (addedSet && findLastSet([...setLogs, addedSet]) === addedSet) return null;

  const { intensity, adjustments, exercises } = session;
  const inverse = {
    addedSet: deletedSet && { ...deletedSet, id },
    editedSet: setLogs.find((set) => set.id === editedSet?.id),
    deletedSet: addedSet,
    session: change.session && { intensity, adjustments, exercises },
    cursor: change.cursor && cursor,
  };
  const remainingSets = setLogs.filter((set) => set.id !== deletedSet?.id);
  return {
    id,
    anchorId: getAnchorId({ session, setLogs: remainingSets }),
    action,
    change: inverse,
  };
}

export function pushUndoStep(steps: readonly UndoStep[], step: UndoStep): UndoStep[] {
  return [...steps, step].slice(-MAX_UNDO_STEP_COUNT);
}

/** False if an edit without a step, such as one on another phone, has made `change` obsolete. */
function isApplicable(change: WorkoutChange, setLogs: readonly SetLog[]): boolean {
  if (change.addedSet) return canRestoreSet(change.addedSet, setLogs);
  const requiredSet = change.editedSet ?? change.deletedSet;
  return !requiredSet || setLogs.some((set) => set.id === requiredSet.id);
}

/** Returns the step of the last set, then those of `storedSteps` that followed it. */
export function listUndoSteps(
  storedSteps: readonly UndoStep[],
  workout: LoggedWorkout,
): UndoStep[] {
  const { setLogs } = workout;
  const anchorId = getAnchorId(workout);
  const steps = storedSteps.filter(
    (step) => step.anchorId === anchorId && isApplicable(step.change, setLogs),
  );
  const lastSet = findLastSet(setLogs);
  if (!lastSet) return steps;
  const change = { deletedSet: lastSet, cursor: createUndoCursor(lastSet, setLogs) };
  return [{ id: lastSet.id, anchorId, action: 'logSet', change }, ...steps];
}

/** Returns the session as it was before `checkIn`, unless an exercise change has followed it. */
export function findSessionBeforeCheckIn(
  steps: readonly UndoStep[],
  checkIn: CheckIn,
): WorkoutChange['session'] {
  for (const { action, change } of [...steps].reverse()) {
    if (!change.session) continue;
    if (action !== 'checkIn') return undefined;
    if (!change.session.adjustments.includes(checkIn)) return change.session;
  }
  return undefined;
}
