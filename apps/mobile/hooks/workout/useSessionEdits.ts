import type { Exercise } from '@fettle/domain/exercises';
import {
  type CheckIn,
  MAX_SESSION_EXERCISE_COUNT,
  MAX_SET_NO,
} from '@fettle/domain/training-records';
import {
  addSessionExercise,
  applySessionCheckIns,
  type ExerciseTargets,
  findSessionBeforeCheckIn,
  setExerciseSkipped,
  setSessionTargets,
  swapSessionExercise,
} from '@fettle/domain/workout';
import { type Toast, useToasts } from '../../providers/toast-context.ts';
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
const FIXED_CHECK_IN_TOAST: Toast = {
  message: 'This workout already builds on that. You can still swap or add exercises.',
};

interface SessionEdits {
  addExercise: (exercise: Exercise) => Promise<void>;
  swapExercise: (replacedCode: string, exercise: Exercise) => Promise<void>;
  setTargets: (code: string, targets: ExerciseTargets) => Promise<void>;
  skipExercise: (code: string) => Promise<void>;
  restoreExercise: (code: string) => Promise<void>;
  /** Makes `code` the current exercise, and restores it if it was skipped. */
  openExercise: (code: string) => Promise<void>;
  applyCheckIns: (checkIns: readonly CheckIn[]) => Promise<void>;
  removeCheckIn: (checkIn: CheckIn) => Promise<void>;
}

export function useSessionEdits({
  session,
  exerciseLogs,
  undoSteps,
  editSession,
  selectExercise,
}: ActiveWorkout): SessionEdits {
  const context = useLoadContext(session.adjustments);
  const { showToast } = useToasts();
  const isFull = session.exercises.length >= MAX_SESSION_EXERCISE_COUNT;

  function restoreExercise(code: string): Promise<void> {
    return editSession(
      'changeExercises',
      (stored) => setExerciseSkipped(stored, code, false),
      code,
    );
  }

  return {
    restoreExercise,
    async addExercise(exercise) {
      if (isFull) return showToast(EXERCISE_LIMIT_TOAST);
      await editSession('changeExercises', (stored, setLogs) =>
        addSessionExercise(stored, exercise, { ...context, setLogs }),
      );
    },
    async swapExercise(replacedCode, exercise) {
      if (isFull) return showToast(EXERCISE_LIMIT_TOAST);
      await editSession(
        'changeExercises',
        (stored, setLogs) =>
          swapSessionExercise(stored, replacedCode, exercise, { ...context, setLogs }),
        exercise.code,
      );
    },
    setTargets: (code, targets) =>
      editSession('changeExercises', (stored, setLogs) =>
        setSessionTargets(stored, code, targets, { ...context, setLogs }),
      ),
    skipExercise: (code) =>
      editSession('skipExercise', (stored) => setExerciseSkipped(stored, code, true), null),
    async openExercise(code) {
      const log = exerciseLogs.find(({ exercise }) => exercise.code === code);
      if (log && log.sets.length >= MAX_SET_NO) return showToast(SET_LIMIT_TOAST);
      return log?.prescription.isSkipped ? restoreExercise(code) : selectExercise(code);
    },
    applyCheckIns: (checkIns) =>
      editSession(
        'checkIn',
        (stored, setLogs) => applySessionCheckIns(stored, { ...context, checkIns, setLogs }),
        null,
      ),
    async removeCheckIn(checkIn) {
      const earlierSession = findSessionBeforeCheckIn(undoSteps, checkIn);
      if (!earlierSession) return showToast(FIXED_CHECK_IN_TOAST);
      const checkIns = session.adjustments.filter((other) => other !== checkIn);
      await editSession(
        'checkIn',
        (stored, setLogs) =>
          applySessionCheckIns({ ...stored, ...earlierSession }, { ...context, checkIns, setLogs }),
        null,
      );
    },
  };
}
