import type { Exercise } from '@fettle/domain/exercises';
import {
  type CheckIn,
  MAX_SESSION_EXERCISE_COUNT,
  MAX_SET_NO,
} from '@fettle/domain/training-records';
import {
  addSessionExercise,
  applySessionCheckIns,
  setExerciseSkipped,
  swapSessionExercise,
} from '@fettle/domain/workout';
import { useUserSession } from '../../providers/auth-context.ts';
import { type Toast, useToasts } from '../../providers/toast-context.ts';
import { updateSession } from './session-store.ts';
import type { ActiveWorkout } from './useActiveWorkout.ts';
import { useLoadContext } from './useLoadContext.ts';

const EXERCISE_LIMIT_TOAST: Toast = {
  message: `A workout holds at most ${MAX_SESSION_EXERCISE_COUNT} exercises.`,
  isError: true,
};
const SET_LIMIT_TOAST: Toast = {
  message: `An exercise holds at most ${MAX_SET_NO} sets.`,
  isError: true,
};

interface SessionEdits {
  addExercise: (exercise: Exercise) => Promise<void>;
  swapExercise: (replacedCode: string, exercise: Exercise) => Promise<void>;
  skipExercise: (code: string) => Promise<void>;
  /** Makes `code` the current exercise, and restores it if it was skipped. */
  openExercise: (code: string) => Promise<void>;
  applyCheckIns: (checkIns: readonly CheckIn[]) => Promise<void>;
}

export function useSessionEdits({
  session,
  exerciseLogs,
  selectExercise,
}: ActiveWorkout): SessionEdits {
  const { store } = useUserSession();
  const context = useLoadContext(session.adjustments);
  const { showToast } = useToasts();
  const isFull = session.exercises.length >= MAX_SESSION_EXERCISE_COUNT;

  return {
    async addExercise(exercise) {
      if (isFull) return showToast(EXERCISE_LIMIT_TOAST);
      await updateSession(store, session, (stored, setLogs) =>
        addSessionExercise(stored, exercise, { ...context, setLogs }),
      );
    },
    async swapExercise(replacedCode, exercise) {
      if (isFull) return showToast(EXERCISE_LIMIT_TOAST);
      await updateSession(store, session, (stored, setLogs) =>
        swapSessionExercise(stored, replacedCode, exercise, { ...context, setLogs }),
      );
      await selectExercise(exercise.code);
    },
    async skipExercise(code) {
      await updateSession(store, session, (stored) => setExerciseSkipped(stored, code, true));
      await selectExercise(null);
    },
    async openExercise(code) {
      const log = exerciseLogs.find(({ exercise }) => exercise.code === code);
      if (log && log.sets.length >= MAX_SET_NO) return showToast(SET_LIMIT_TOAST);
      if (log?.prescription.isSkipped) {
        await updateSession(store, session, (stored) => setExerciseSkipped(stored, code, false));
      }
      await selectExercise(code);
    },
    async applyCheckIns(checkIns) {
      await updateSession(store, session, (stored, setLogs) =>
        applySessionCheckIns(stored, { ...context, checkIns, setLogs }),
      );
      await selectExercise(null);
    },
  };
}
