import { type Exercise, getExercise, hasLoad } from '../exercises/index.ts';
import { type Focus, listFocuses } from './focus.ts';
import { GENTLE_DAY, GOAL_RULES } from './goals.ts';
import type { Member } from './member.ts';
import { isSteadyCardio } from './movements.ts';
import type { FocusWork, PlannedWorkout } from './schema.ts';
import { isDuplicate } from './selection.ts';
import type { WorkoutOutline } from './support-work.ts';
import { applyWorkoutEdits } from './workout-edits.ts';
import {
  buildWorkout,
  type LiftSelection,
  outlineConditioningDay,
  outlineLiftingDay,
} from './workouts.ts';

/** The workouts of a full week, before they have dates. */
export interface WorkoutCycle {
  liftingWorkouts: PlannedWorkout[];
  conditioningWorkouts: PlannedWorkout[];
  focusWork: FocusWork[];
}

function outlineConditioningDays(dayCount: number, member: Member): WorkoutOutline[] {
  const days = member.limits.isGentleOnly
    ? [GENTLE_DAY]
    : GOAL_RULES[member.goalPath].conditioningDays;
  return Array.from({ length: dayCount }, (_, index) =>
    outlineConditioningDay(days[index % days.length] ?? GENTLE_DAY),
  );
}

/** Prefers the days for the half of the body that `exercise` trains. A loaded lift gets no other. */
function listFocusDays(
  outlines: readonly WorkoutOutline[],
  { exercise, weeklyCount }: Focus,
): WorkoutOutline[] {
  const matches = outlines.filter(({ lifts }) =>
    lifts.some((lift) => lift.pattern !== 'core' && lift.isLowerBody === exercise.isLowerBody),
  );
  const others = hasLoad(exercise) && matches.length > 0 ? [] : outlines;
  return [...new Set([...matches, ...others])].slice(0, weeklyCount);
}

function addFocus(outlines: readonly WorkoutOutline[], focus: Focus): WorkoutOutline[] {
  // Days with one name are one workout, so they get the same work.
  const chosenNames = listFocusDays(outlines, focus).map(({ name }) => name);

  return outlines.map((outline) => {
    if (!chosenNames.includes(outline.name)) return outline;
    const { lifts, conditioning, focuses } = outline;
    const pace = focus.domain === 'cardio' && lifts.length > 0 ? 'run' : conditioning.pace;
    return { ...outline, conditioning: { ...conditioning, pace }, focuses: [...focuses, focus] };
  });
}

function isFocusExercise(exercise: Exercise, focus: Focus): boolean {
  return isSteadyCardio(focus.exercise)
    ? isSteadyCardio(exercise)
    : isDuplicate(exercise, focus.exercise);
}

function summarizeFocus(focus: Focus, workouts: readonly PlannedWorkout[]): FocusWork | undefined {
  const entries = workouts.flatMap(
    ({ exercises }) =>
      exercises.find(({ code }) => isFocusExercise(getExercise(code), focus)) ?? [],
  );
  const [first] = entries;
  return first && { domain: focus.domain, code: first.code, weeklyCount: entries.length };
}

/** Disliked exercises can leave a workout with nothing. */
function hasExercises({ exercises }: PlannedWorkout): boolean {
  return exercises.length > 0;
}

/** Builds a lifting workout for each of `selections`, and conditioning for the other training days. */
export function buildWorkoutCycle(
  selections: readonly LiftSelection[],
  member: Member,
): WorkoutCycle {
  const focuses = listFocuses(member);
  let outlines = [
    ...selections.map((selection, index) => outlineLiftingDay(selection, index, member)),
    ...outlineConditioningDays(member.trainingWeekdays.length - selections.length, member),
  ];
  for (const focus of focuses) outlines = addFocus(outlines, focus);

  const generatedWorkouts = outlines.map((outline) => buildWorkout(outline, outlines, member));
  const workouts = applyWorkoutEdits(generatedWorkouts, member);
  return {
    liftingWorkouts: workouts.slice(0, selections.length).filter(hasExercises),
    conditioningWorkouts: workouts.slice(selections.length).filter(hasExercises),
    focusWork: focuses.flatMap((focus) => summarizeFocus(focus, workouts) ?? []),
  };
}
