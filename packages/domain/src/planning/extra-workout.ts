import { addCalendarDays, type LocalDate } from '../common/index.ts';
import { type Exercise, getExercise } from '../exercises/index.ts';
import type { PlannedExercise, TrainingSession } from '../workout/schema.ts';
import { RECOVERY_DAY } from './goals.ts';
import { getMovementGroup, isLift } from './movements.ts';
import type { OfferedWorkout } from './schedule.ts';
import { fillSlots } from './selection.ts';
import type { Slot } from './slots.ts';
import type { Trainee } from './trainee.ts';
import { buildConditioningWorkout, buildLiftingWorkouts, nameBodyRegion } from './workouts.ts';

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
  overdueWorkout: OfferedWorkout | null;
}

/** Omits the focus block, which is too short to need a day of recovery. */
function listLifts(exercises: readonly PlannedExercise[]): Exercise[] {
  return exercises
    .filter(({ role }) => role !== 'focus')
    .map(({ code }) => getExercise(code))
    .filter(isLift);
}

/** Plans the workout for "Train anyway". It avoids the muscles trained since yesterday. */
export function planExtraWorkout({
  trainee,
  today,
  sessions,
  overdueWorkout,
}: ExtraWorkoutInput): OfferedWorkout {
  const yesterday = addCalendarDays(today, -1);
  const recentLifts = sessions
    .filter(({ date }) => date >= yesterday)
    .flatMap(({ exercises }) => listLifts(exercises));
  const trainedMuscles = new Set(recentLifts.flatMap((lift) => lift.muscles));

  // The core stabilizes most lifts, so it counts only as a primary muscle.
  function isRecovered({ muscles }: Exercise): boolean {
    if (trainedMuscles.has(muscles[0])) return false;
    return muscles.every((muscle) => muscle === 'core' || !trainedMuscles.has(muscle));
  }

  if (overdueWorkout && listLifts(overdueWorkout.exercises).every(isRecovered))
    return overdueWorkout;

  const unfocusedTrainee = { ...trainee, weakestDomain: null };
  const lifts = fillSlots(EXTRA_WORKOUT_SLOTS, trainee).filter(isRecovered);
  const selections = lifts.some(getMovementGroup) ? [{ name: nameBodyRegion(lifts), lifts }] : [];
  const [workout = buildConditioningWorkout(RECOVERY_DAY, unfocusedTrainee)] = buildLiftingWorkouts(
    selections,
    unfocusedTrainee,
  );
  const exercises = workout.exercises.filter((exercise) =>
    listLifts([exercise]).every(isRecovered),
  );
  return { name: workout.name, exercises, plannedDate: null };
}
