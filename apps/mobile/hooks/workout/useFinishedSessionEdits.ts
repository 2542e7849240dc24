import type { Exercise } from '@fettle/domain/exercises';
import { addPastExercise, draftPlannedSets } from '@fettle/domain/past-workouts';
import type { SetLog, TrainingSession } from '@fettle/domain/training-records';
import type { ExerciseLog, WorkoutChange } from '@fettle/domain/workout';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { createSave } from '../../storage/record-store.ts';
import { saveSetChange } from './session-store.ts';
import { useLoadContext } from './useLoadContext.ts';
import { usePastSessionDraft } from './usePastSessionDraft.ts';

export interface FinishedSessionEdits {
  /** True for a past workout that is not stored yet. */
  isDraft: boolean;
  changeSet: (change: WorkoutChange) => Promise<void>;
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
  const [draft, saveDraft] = usePastSessionDraft();
  const isDraft = draft?.id === session.id;

  function saveSession(edited: TrainingSession): Promise<void> {
    return isDraft ? saveDraft(edited) : store.saveRecord('trainingSessions', edited);
  }

  async function addSets(sets: readonly SetLog[]): Promise<void> {
    const setSaves = sets.map((set) => createSave('setLogs', set));
    if (!isDraft) return store.commitMutations(setSaves);
    await store.commitMutations([createSave('trainingSessions', session), ...setSaves]);
    await saveDraft(null);
  }

  return {
    isDraft,
    changeSet: (change) =>
      change.addedSet ? addSets([change.addedSet]) : saveSetChange(store, change),
    addExercise: (exercise) => saveSession(addPastExercise(session, exercise, context)),
    removeExercise({ exercise }) {
      const exercises = session.exercises.filter(({ code }) => code !== exercise.code);
      return saveSession({ ...session, exercises });
    },
    logPlannedSets: (log) => addSets(draftPlannedSets(session, log, generateId)),
  };
}
