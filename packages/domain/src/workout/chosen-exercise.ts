import { listCountedEntries } from '../exercise-history/index.ts';
import { type Exercise, hasLoad } from '../exercises/index.ts';
import { type LoadContext, prescribeChosenExercise } from '../loads/index.ts';
import {
  isLift,
  isSteadyCardio,
  planConditioningExercise,
  planExercise,
} from '../planning/index.ts';
import { findExerciseRestriction } from '../screening/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';

const ADDED_LIFT = { role: 'accessory', targetSets: 3 } as const;
const BARBELL_REST_SECONDS = 120;

function planDefaultTargets(exercise: Exercise, context: LoadContext): PlannedExercise {
  if (!isLift(exercise)) return planConditioningExercise(exercise, context.member);
  const planned = planExercise(exercise, ADDED_LIFT, context.member);
  if (exercise.loadType === 'barbell') return { ...planned, restSeconds: BARBELL_REST_SECONDS };
  if (hasLoad(exercise)) return planned;
  return { ...planned, targetReps: prescribeChosenExercise(planned, 'high', context).targetReps };
}

/** Plans an exercise that the member picked, with the sets, reps and rest that they last chose. */
export function planChosenExercise(exercise: Exercise, context: LoadContext): PlannedExercise {
  const chosen = {
    ...planDefaultTargets(exercise, context),
    isChosen: true,
    acceptedRestriction: findExerciseRestriction(context.member.limits, exercise),
  };
  const last = listCountedEntries(context.history, exercise.code, context.today)[0]?.prescription;
  if (!last?.isChosen) return chosen;
  const { targetSets, restSeconds, planned } = last;
  return { ...chosen, targetSets, targetReps: planned.targetReps, restSeconds };
}

/** Plans `exercise` in place of `replaced`, with its superset and those of its targets that apply. */
export function planReplacement(
  exercise: Exercise,
  replaced: PlannedExercise,
  context: LoadContext,
): PlannedExercise {
  const { role, targetSets, targetReps, restSeconds, supersetNo } = replaced;
  const planned = { ...planChosenExercise(exercise, context), supersetNo };
  const exercises = [exercise, context.catalog.getExercise(replaced.code)];
  if (exercises.every(isSteadyCardio)) return { ...planned, targetReps };
  if (!exercises.every(isLift) || role === 'conditioning') return planned;

  const lift = { ...planned, role, targetSets, restSeconds };
  return replaced.isChosen && exercises.every(hasLoad) ? { ...lift, targetReps } : lift;
}
