import type { TrainingSession } from '../training-records/index.ts';
import { getBlock } from './blocks.ts';
import type { Member } from './member.ts';
import { buildRoutineWorkout } from './routine-days.ts';
import { listPendingWorkouts } from './schedule.ts';
import type { PlanDraft, PlannedWorkout } from './schema.ts';
import { planWeek } from './week-plan.ts';
import { applyEdit } from './workout-edits.ts';
import { getWorkoutKey } from './workout-key.ts';

interface Week {
  member: Member;
  plan: PlanDraft;
  sessions: readonly TrainingSession[];
}

export function findWorkoutByKey({ days }: PlanDraft, key: string): PlannedWorkout | undefined {
  return days.flatMap(({ workout }) => workout ?? []).find((item) => getWorkoutKey(item) === key);
}

/** Returns `workout` as it will next be planned. A started day keeps the version that it began with. */
export function getCurrentWorkout(
  workout: PlannedWorkout,
  { member, plan, sessions }: Week,
): PlannedWorkout {
  const key = getWorkoutKey(workout);
  const pending = listPendingWorkouts(plan, sessions).find((item) => getWorkoutKey(item) === key);
  if (pending) return pending;

  const routine = member.routines?.find(({ id }) => id === workout.routineId);
  if (routine) return buildRoutineWorkout(routine);
  const edit = member.workoutEdits?.find(({ id }) => id === (workout.editId ?? key));
  if (edit && edit.exercises.length > 0) return applyEdit(workout, edit, member);
  if (!workout.editId) return workout;

  const { weekStart: today, createdAt } = plan;
  const unstartedWeek = {
    member,
    today,
    createdAt,
    latestPlan: null,
    sessions: [],
    block: getBlock(plan),
  };
  return findWorkoutByKey(planWeek(unstartedWeek), key) ?? { ...workout, editId: null };
}
