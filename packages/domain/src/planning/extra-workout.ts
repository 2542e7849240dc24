import { addCalendarDays, type LocalDate } from '../common/index.ts';
import { listEntriesSince, type TrainingHistory } from '../exercise-history/index.ts';
import type { Exercise, ExerciseCatalog } from '../exercises/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { RECOVERY_DAY } from './goals.ts';
import type { Member } from './member.ts';
import { getMovementGroup, isLift } from './movements.ts';
import type { OfferedWorkout } from './schedule.ts';
import type { PlannedWorkout } from './schema.ts';
import { fillSlots } from './selection.ts';
import type { Slot } from './slots.ts';
import { buildConditioningWorkout, buildLiftingWorkout, nameBodyRegion } from './workouts.ts';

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

/** Builds a walk with stretches when `lifts` has no multi-joint lift. */
function buildWorkout(lifts: readonly Exercise[], member: Member): PlannedWorkout {
  if (!lifts.some(getMovementGroup)) return buildConditioningWorkout(RECOVERY_DAY, member);
  const selection = { name: nameBodyRegion(lifts), lifts };
  return buildLiftingWorkout(selection, [selection], member);
}

/** Plans the workout for "Train anyway". It avoids the muscles trained since yesterday. */
export function planExtraWorkout({
  member,
  today,
  catalog,
  history,
  movableWorkout,
}: ExtraWorkoutInput): OfferedWorkout {
  const yesterday = addCalendarDays(today, -1);
  const recentPrescriptions = listEntriesSince(history, yesterday).map(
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
  const workout = buildWorkout(lifts, { ...member, weakestDomain: null });
  // The power work of the sport goal can use muscles that `lifts` avoids.
  const exercises = workout.exercises.filter((exercise) =>
    listLifts([exercise], catalog).every(isRecovered),
  );
  return { name: workout.name, exercises, plannedDate: null };
}
