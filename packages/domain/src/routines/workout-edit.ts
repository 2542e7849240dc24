import { type LoadContext, prescribeExercises } from '../loads/index.ts';
import {
  getWorkoutKey,
  isSupportWork,
  type PlanDraft,
  planExercise,
  type PlannedWorkout,
} from '../planning/index.ts';
import type { PlannedExercise, RoutineInput, WorkoutEdit } from '../training-records/index.ts';

/** Returns `workout` with the variants that progression has selected, as the member sees it. */
export function resolveVariants(workout: PlannedWorkout, context: LoadContext): PlannedWorkout {
  const prescriptions = prescribeExercises(workout.exercises, 'high', context);
  const exercises = workout.exercises.map((entry, index): PlannedExercise => {
    const code = prescriptions[index]?.code ?? entry.code;
    if (entry.isChosen || code === entry.code) return entry;
    const { targetReps } = planExercise(context.catalog.getExercise(code), entry, context.member);
    return { ...entry, code, targetReps };
  });
  return { ...workout, exercises };
}

/** Returns the record that turns `workout` into `edited`. It extends the one in `storedEdits`. */
export function buildWorkoutEdit(
  workout: PlannedWorkout,
  { name, exercises }: Pick<RoutineInput, 'name' | 'exercises'>,
  storedEdits: readonly WorkoutEdit[],
): Omit<WorkoutEdit, 'updatedAt'> {
  const id = workout.editId ?? getWorkoutKey(workout);
  const supportCodes = new Set([
    ...(storedEdits.find((edit) => edit.id === id)?.removedCodes ?? []),
    ...workout.exercises.filter(isSupportWork).map(({ code }) => code),
  ]);
  for (const { code } of exercises) supportCodes.delete(code);
  return { id, name, exercises, removedCodes: [...supportCodes] };
}

/** Returns the `edits` that no workout of `plan` has, such as those of an earlier split. */
export function listUnusedEdits({ days }: PlanDraft, edits: readonly WorkoutEdit[]): WorkoutEdit[] {
  const usedIds = days.map(({ workout }) => workout && (workout.editId ?? getWorkoutKey(workout)));
  return edits.filter(({ id, exercises }) => exercises.length > 0 && !usedIds.includes(id));
}

/** Every exercise of a routine is the member's choice. */
export function convertEditToRoutine({ name, exercises }: WorkoutEdit): RoutineInput {
  return {
    name,
    exercises: exercises.map((entry) => ({ ...entry, isChosen: true })),
    weekdays: [],
  };
}

export function revertWorkoutEdit(edit: WorkoutEdit): WorkoutEdit {
  return { ...edit, exercises: [], removedCodes: [] };
}
