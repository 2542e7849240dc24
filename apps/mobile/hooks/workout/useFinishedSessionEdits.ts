import type { Exercise } from '@fettle/domain/exercises';
import { addPastExercise, draftPlannedSets } from '@fettle/domain/past-workouts';
import type { TrainingSession } from '@fettle/domain/training-records';
import type { ExerciseLog } from '@fettle/domain/workout';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { createSave } from '../../storage/record-store.ts';
import { useLoadContext } from './useLoadContext.ts';

export interface FinishedSessionEdits {
  addExercise: (exercise: Exercise) => Promise<void>;
  /** `log` must have no sets. */
  removeExercise: (log: ExerciseLog) => Promise<void>;
  /** `log` must have no sets. */
  logPlannedSets: (log: ExerciseLog) => Promise<void>;
}

export function useFinishedSessionEdits(session: TrainingSession): FinishedSessionEdits {
  const { generateId } = useServices();
  const { store } = useUserSession();
  const context = useLoadContext(session.adjustments);
  return {
    addExercise: (exercise) =>
      store.saveRecord('trainingSessions', addPastExercise(session, exercise, context)),
    removeExercise({ exercise }) {
      const exercises = session.exercises.filter(({ code }) => code !== exercise.code);
      return store.saveRecord('trainingSessions', { ...session, exercises });
    },
    logPlannedSets(log) {
      const sets = draftPlannedSets(session, log, generateId);
      return store.commitMutations(sets.map((set) => createSave('setLogs', set)));
    },
  };
}
