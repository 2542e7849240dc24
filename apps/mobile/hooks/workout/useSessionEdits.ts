import type { Exercise } from '@fettle/domain/exercises';
import {
  addSessionExercise,
  type CheckIn,
  setExerciseSkipped,
  swapSessionExercise,
} from '@fettle/domain/workout';
import { useUserSession } from '../../providers/auth-context.ts';
import { updateSession } from './update-session.ts';
import type { ActiveWorkout } from './useActiveWorkout.ts';
import { useLoadContextReader } from './useLoadContext.ts';
import { useSessionCheckIns } from './useSessionCheckIns.ts';

interface SessionEdits {
  addExercise: (exercise: Exercise) => Promise<void>;
  swapExercise: (replacedCode: string, exercise: Exercise) => Promise<void>;
  skipExercise: (code: string) => Promise<void>;
  /** Makes `code` the current exercise, and restores it if it was skipped. */
  openExercise: (code: string) => Promise<void>;
  applyCheckIns: (checkIns: readonly CheckIn[]) => Promise<void>;
}

export function useSessionEdits({ session, selectExercise }: ActiveWorkout): SessionEdits {
  const { store } = useUserSession();
  const readLoadContext = useLoadContextReader();
  const applySessionCheckIns = useSessionCheckIns();
  return {
    async addExercise(exercise) {
      const context = await readLoadContext(session.adjustments);
      await updateSession(store, session, (stored) =>
        addSessionExercise(stored, exercise, context),
      );
    },
    async swapExercise(replacedCode, exercise) {
      const context = await readLoadContext(session.adjustments);
      await updateSession(store, session, (stored) =>
        swapSessionExercise(stored, replacedCode, exercise, context),
      );
      await selectExercise(exercise.code);
    },
    async skipExercise(code) {
      await updateSession(store, session, (stored) => setExerciseSkipped(stored, code, true));
      await selectExercise(null);
    },
    async openExercise(code) {
      if (session.exercises.some((exercise) => exercise.code === code && exercise.isSkipped)) {
        await updateSession(store, session, (stored) => setExerciseSkipped(stored, code, false));
      }
      await selectExercise(code);
    },
    async applyCheckIns(checkIns) {
      await applySessionCheckIns(session, checkIns);
      await selectExercise(null);
    },
  };
}
