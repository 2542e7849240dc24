import { addCalendarDays, type LocalDate } from '../common/index.ts';
import { type Exercise, getExercise } from '../exercises/index.ts';
import type { PlannedExercise, TrainingSession } from '../workout/schema.ts';
import { RECOVERY_DAY } from './goals.ts';
import { getMovementGroup, isLift } from './movements.ts';
import type { OfferedWorkout } from './schedule.ts';
import type { PlannedWorkout } from './schema.ts';
import { fillSlots } from './selection.ts';
import type { Slot } from './slots.ts';
import type { Trainee } from './trainee.ts';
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
  trainee: Trainee;
  today: LocalDate;
  sessions: readonly TrainingSession[];
  movableWorkout: OfferedWorkout | null;
}

/** Omits the focus block, which is too short to need a day of recovery. */
function listLifts(exercises: readonly PlannedExercise[]): Exercise[] {
  return exercises
    .filter(({ role }) => role !== 'focus')
    .map(({ code }) => getExercise(code))
    .filter(isLift);
}

/** Builds a walk with stretches when `lifts` has no multi-joint lift. */
function buildWorkout(lifts: readonly Exercise[], trainee: Trainee): PlannedWorkout {
  if (!lifts.some(getMovementGroup)) return buildConditioningWorkout(RECOVERY_DAY, trainee);
  const selection = { name: nameBodyRegion(lifts), lifts };
  return buildLiftingWorkout(selection, [selection], trainee);
}

/** Plans the workout for "Train anyway". It avoids the muscles trained since yesterday. */
export function planExtraWorkout({
  trainee,
  today,
  sessions,
  movableWorkout,
}: ExtraWorkoutInput): OfferedWorkout {
  const yesterday = addCalendarDays(today, -1);
  const recentLifts = sessions
    .filter(({ date }) => date >= yesterday)
    .flatMap(({ exercises }) => listLifts(exercises.filter(({ isPerformed }) => isPerformed)));
  const trainedMuscles = new Set(recentLifts.flatMap((lift) => lift.muscles));

  // The core stabilizes most lifts, so it counts only as a primary muscle.
  function isRecovered({ muscles }: Exercise): boolean {
    if (trainedMuscles.has(muscles[0])) return false;
    return muscles.every((muscle) => muscle === 'core' || !trainedMuscles.has(muscle));
  }

  if (movableWorkout && listLifts(movableWorkout.exercises).every(isRecovered))
    return movableWorkout;

  const lifts = fillSlots(EXTRA_WORKOUT_SLOTS, trainee).filter(isRecovered);
  const workout = buildWorkout(lifts, { ...trainee, weakestDomain: null });
  // The power work of the sport goal can use muscles that `lifts` avoids.
  const exercises = workout.exercises.filter((exercise) =>
    listLifts([exercise]).every(isRecovered),
  );
  return { name: workout.name, exercises, plannedDate: null };
}
