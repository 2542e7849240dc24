import {
  createCursor,
  createUndoStep,
  getAnchorId,
  listUndoSteps,
  type LoggedWorkout,
  pushUndoStep,
  type UndoStep,
  type WorkoutAction,
  type WorkoutChange,
  type WorkoutCursor,
} from '@fettle/domain/workout';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import type { LocalValue } from '../../storage/local-value-store.ts';
import { useLocalValue } from '../useLocalValue.ts';
import { saveSetChange, type SessionUpdate, updateSession } from './session-store.ts';

const WORKOUT_CURSOR: LocalValue<WorkoutCursor | null> = {
  key: 'workout-cursor',
  defaultValue: null,
};
const UNDO_STEPS: LocalValue<UndoStep[]> = { key: 'workout-undo-steps', defaultValue: [] };

export interface WorkoutChanges {
  cursor: WorkoutCursor;
  /** Oldest first. */
  undoSteps: UndoStep[];
  /** Writes `change` without an undo step. */
  applyChange: (change: WorkoutChange) => Promise<void>;
  commitChange: (action: WorkoutAction, change: WorkoutChange) => Promise<void>;
  /** Like `commitChange`, for an update of the stored session that can also select an exercise. */
  editSession: (
    action: WorkoutAction,
    update: SessionUpdate,
    selectedCode?: string | null,
  ) => Promise<void>;
  undoLastAction: () => Promise<void>;
}

/** The writes of a workout in progress, and the steps that undo them. */
export function useWorkoutChanges(workout: LoggedWorkout): WorkoutChanges {
  const { session, setLogs } = workout;
  const { generateId } = useServices();
  const { store, localValues } = useUserSession();
  const [storedCursor, saveCursor] = useLocalValue(WORKOUT_CURSOR);
  const [storedSteps, saveSteps] = useLocalValue(UNDO_STEPS);

  const anchorId = getAnchorId(workout);
  const cursor = storedCursor?.anchorId === anchorId ? storedCursor : createCursor(anchorId);
  const undoSteps = listUndoSteps(storedSteps, workout);

  async function applyChange(change: WorkoutChange): Promise<void> {
    await saveSetChange(store, change);
    if (change.session)
      await updateSession(store, session, (stored) => ({ ...stored, ...change.session }));
    if (change.cursor) await saveCursor(change.cursor);
  }

  // A toast can call this after later renders, so the steps are read again.
  async function recordStep(
    action: WorkoutAction,
    change: WorkoutChange,
    previousSession = session,
  ): Promise<void> {
    const step = createUndoStep(
      action,
      change,
      { session: previousSession, setLogs, cursor },
      generateId(),
    );
    if (step) await saveSteps(pushUndoStep(localValues.getValue(UNDO_STEPS), step));
  }

  return {
    cursor,
    undoSteps,
    applyChange,
    async commitChange(action, change) {
      await applyChange(change);
      await recordStep(action, change);
    },
    async editSession(action, update, selectedCode) {
      let previousSession = session;
      let editedSession = session;
      await updateSession(store, session, (stored, storedSets) => {
        previousSession = stored;
        editedSession = update(stored, storedSets);
        return editedSession;
      });
      if (selectedCode !== undefined)
        await saveCursor({ ...cursor, selectedCode, acceptedSet: undefined });
      await recordStep(action, { session: editedSession, cursor }, previousSession);
    },
    async undoLastAction() {
      const step = undoSteps.at(-1);
      if (!step) return;
      await applyChange(step.change);
      await saveSteps(storedSteps.filter(({ id }) => id !== step.id));
    },
  };
}
