import { addCalendarDays, type LocalDate } from '../common/index.ts';
import { listEntriesSince, type TrainingHistory } from '../exercise-history/index.ts';
import type { Exercise, ExerciseCatalog } from '../exercises/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { getBlock } from './blocks.ts';
import { GENTLE_DAY, RECOVERY_DAY } from './goals.ts';
import type { Member } from './member.ts';
import { getMovementGroup, isLift } from './movements.ts';
import type { OfferedWorkout } from './schedule.ts';
import type { PlanDraft } from './schema.ts';
import { fillSlots } from './selection.ts';
import type { Slot } from './slots.ts';
import type { WorkoutOutline } from './support-work.ts';
import {
  buildWorkout,
  nameBodyRegion,
  outlineConditioningDay,
  outlineLiftingDay,
} from './workouts.ts';

const EXTRA_WORKOUT_SLOTS: Slot[] = [
  'squat',
  'chestPress',
  'row',
  'hinge',
  'overheadPress',
  'pulldown',
  'lunge',
  'deepCore',
];

interface ExtraWorkoutInput {
  member: Member;
  today: LocalDate;
  /** This week's plan, whose rep targets and cardio level apply. */
  plan?: Pick<PlanDraft, 'block'>;
  catalog: ExerciseCatalog;
  history: TrainingHistory;
  movableWorkout: OfferedWorkout | null;
}

/** Omits the focus block, which is too short to need a day of recovery. */
function listLifts(exercises: readonly PlannedExercise[], catalog: ExerciseCatalog): Exercise[] {
  return exercises
    .filter(({ role }) => role !== 'focus')
    .map(({ code }) => catalog.getExercise(code))
    .filter(isLift);
}

/** Outlines a walk with stretches when `lifts` has no multi-joint lift. */
function outlineExtraWorkout(lifts: readonly Exercise[], member: Member): WorkoutOutline {
  if (lifts.some(getMovementGroup)) {
    return outlineLiftingDay({ name: nameBodyRegion(lifts), lifts }, 0, member);
  }
  return outlineConditioningDay(member.limits.isGentleOnly ? GENTLE_DAY : RECOVERY_DAY);
}

/** Plans the workout for "Train anyway". It avoids the muscles trained since yesterday. */
export function planExtraWorkout({
  member,
  today,
  plan = {},
  catalog,
  history,
  movableWorkout,
}: ExtraWorkoutInput): OfferedWorkout {
  const yesterday = addCalendarDays(today, -1);
  const recentPrescriptions = listEntriesSince(history, yesterday, today).map(
    (entry) => entry.prescription,
  );
  const recentLifts = listLifts(recentPrescriptions, catalog);
  const trainedMuscles = new Set(recentLifts.flatMap((lift) => lift.muscles));

  // The core stabilizes most lifts, so it counts only as a primary muscle.
  function isRecovered({ muscles }: Exercise): boolean {
    if (trainedMuscles.has(muscles[0])) return false;
    return muscles.every((muscle) => muscle === 'core' || !trainedMuscles.has(muscle));
  }

  if (movableWorkout && listLifts(movableWorkout.exercises, catalog).every(isRecovered))
    return movableWorkout;

  const lifts = fillSlots(EXTRA_WORKOUT_SLOTS, member).filter(isRecovered);
  const outline = outlineExtraWorkout(lifts, member);
  const workout = buildWorkout(outline, [outline], { ...member, block: getBlock(plan) });
  // The power work of the sport goal can use muscles that `lifts` avoids.
  const exercises = workout.exercises.filter((exercise) =>
    listLifts([exercise], catalog).every(isRecovered),
  );
  return { name: workout.name, exercises, plannedDate: null };
}
