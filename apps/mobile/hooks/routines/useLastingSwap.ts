import type { Exercise } from '@fettle/domain/exercises';
import { getCurrentWorkout, type PlannedWorkout } from '@fettle/domain/planning';
import { buildWorkoutEdit, swapEntry } from '@fettle/domain/routines';
import type {
  PlannedExercise,
  SessionExercise,
  TrainingSession,
} from '@fettle/domain/training-records';
import { useUserSession } from '../../providers/auth-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { useWeekPlan } from '../planning/useWeekPlan.ts';
import { useRecords } from '../useRecords.ts';
import { useLoadContext } from '../workout/useLoadContext.ts';

/** Returns a function that offers to repeat a swap in the routine or planned workout of `session`. */
export function useLastingSwap(
  session: TrainingSession,
): (replaced: SessionExercise, exercise: Exercise) => void {
  const { store } = useUserSession();
  const { showToast } = useToasts();
  const context = useLoadContext([]);
  const week = useWeekPlan();
  const routine = useRecords('routines').find(({ id }) => id === session.routineId);

  function findPlannedWorkout(): PlannedWorkout | undefined {
    const workout = week?.plan.days.find(({ date }) => date === session.plannedDate)?.workout;
    return week && workout && !workout.routineId ? getCurrentWorkout(workout, week) : undefined;
  }

  async function saveExercises(
    workout: PlannedWorkout,
    exercises: PlannedExercise[],
  ): Promise<void> {
    if (routine) {
      await store.saveRecord('routines', { ...routine, exercises });
    } else {
      const edited = { name: workout.name, exercises };
      await store.saveRecord(
        'workoutEdits',
        buildWorkoutEdit(workout, edited, store.getRecords('workoutEdits')),
      );
    }
    showToast({ message: `Saved to ${workout.name}.` });
  }

  return (replaced, exercise) => {
    const workout = routine ?? findPlannedWorkout();
    const codes = workout?.exercises.map(({ code }) => code) ?? [];
    if (!workout || !codes.includes(replaced.planned.code) || codes.includes(exercise.code)) return;
    const exercises = swapEntry(workout.exercises, replaced.planned.code, exercise, context);
    showToast({
      message: 'Swapped for today.',
      action: { label: 'Keep for good', onPress: () => saveExercises(workout, exercises) },
    });
  };
}
