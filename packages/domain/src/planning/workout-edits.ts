import { sortByKey } from '../common/index.ts';
import { type Exercise, findExercise } from '../exercises/index.ts';
import {
  MAX_PLANNED_EXERCISE_COUNT,
  type PlannedExercise,
  type WorkoutEdit,
} from '../training-records/index.ts';
import { isExerciseSuitable } from './eligibility.ts';
import type { Member } from './member.ts';
import { isSameMovement } from './movements.ts';
import type { PlannedWorkout } from './schema.ts';
import { selectClosestExercise } from './selection.ts';
import { getTargetReps } from './targets.ts';
import { getWorkoutKey } from './workout-key.ts';

/** An edit whose workout has left the plan moves to one that shares this many movements. */
const MIN_SHARED_MOVEMENT_COUNT = 2;

/** True for focus and conditioning work, which the planner still adds to an edited workout. */
export function isSupportWork({ role }: PlannedExercise): boolean {
  return role === 'focus' || role === 'conditioning';
}

function listBuiltInExercises(entries: readonly PlannedExercise[]): Exercise[] {
  return entries.flatMap(({ code }) => findExercise(code) ?? []);
}

function hasSameMovement(leftCode: string, rightCode: string): boolean {
  const [left, right] = [findExercise(leftCode), findExercise(rightCode)];
  return left !== undefined && right !== undefined && isSameMovement(left, right);
}

/** Pairs each of `codes` with its own entry of `supportWork`, or else one of the same movement. */
function matchSupportWork(
  codes: readonly string[],
  supportWork: readonly PlannedExercise[],
): Map<string, PlannedExercise> {
  const unmatched = new Set(supportWork.filter(({ code }) => !codes.includes(code)));
  const matches = new Map<string, PlannedExercise>();
  for (const code of codes) {
    const match =
      supportWork.find((entry) => entry.code === code) ??
      [...unmatched].find((entry) => hasSameMovement(entry.code, code));
    if (!match) continue;
    matches.set(code, match);
    unmatched.delete(match);
  }
  return matches;
}

/** A lift that the member left unchanged stays while it suits them, with the plan's targets. */
function replanLift(
  entry: PlannedExercise,
  workout: PlannedWorkout,
  edit: WorkoutEdit,
  member: Member,
): PlannedExercise | undefined {
  const planned = workout.exercises.find(({ code }) => code === entry.code);
  const exercise = findExercise(entry.code);
  if (planned || !exercise) return planned ?? entry;

  const lift = isExerciseSuitable(exercise, member)
    ? exercise
    : selectClosestExercise(exercise, member, listBuiltInExercises(edit.exercises));
  return lift && { ...entry, code: lift.code, targetReps: getTargetReps(lift, member) };
}

export function applyEdit(
  workout: PlannedWorkout,
  edit: WorkoutEdit,
  member: Member,
): PlannedWorkout {
  const supportWork = workout.exercises.filter(isSupportWork);
  const keptCodes = edit.exercises.filter(isSupportWork).map(({ code }) => code);
  const matches = matchSupportWork([...keptCodes, ...edit.removedCodes], supportWork);

  const entries = edit.exercises.flatMap((entry) => {
    if (entry.isChosen) return entry;
    // An accessory that had the sets of a focus stays in `workout` after that focus ends.
    const replanned = isSupportWork(entry)
      ? (matches.get(entry.code) ?? workout.exercises.find(({ code }) => code === entry.code))
      : replanLift(entry, workout, edit, member);
    if (!replanned) return [];
    // An edit stores `null` for an entry that the member arranged outside a superset.
    const { supersetNo = replanned.supersetNo } = entry;
    return { ...replanned, supersetNo };
  });
  const matchedWork = new Set(matches.values());
  const exercises = [...entries, ...supportWork.filter((entry) => !matchedWork.has(entry))]
    .filter((entry, _, all) => all.find(({ code }) => code === entry.code) === entry)
    .slice(0, MAX_PLANNED_EXERCISE_COUNT);
  if (exercises.length === 0) return workout;
  return { ...workout, name: edit.name, exercises, editId: edit.id };
}

function countSharedMovements(workout: PlannedWorkout, edit: WorkoutEdit): number {
  const editedLifts = edit.exercises.filter((entry) => !isSupportWork(entry));
  return workout.exercises.filter((planned) =>
    editedLifts.some(({ code }) => hasSameMovement(code, planned.code)),
  ).length;
}

/** An AI plan or new training days can rename the workouts, so a key alone is not enough. */
function indexEditsByWorkoutKey(
  workouts: readonly PlannedWorkout[],
  edits: readonly WorkoutEdit[],
): Map<string, WorkoutEdit> {
  const editsByKey = new Map(edits.map((edit) => [edit.id, edit]));
  const workoutKeys = workouts.map(getWorkoutKey);
  for (const edit of sortByKey(edits, ({ id }) => id)) {
    if (workoutKeys.includes(edit.id)) continue;
    const [closest] = sortByKey(
      workouts.filter((workout) => !editsByKey.has(getWorkoutKey(workout))),
      (workout) => -countSharedMovements(workout, edit),
    );
    if (closest && countSharedMovements(closest, edit) >= MIN_SHARED_MOVEMENT_COUNT) {
      editsByKey.set(getWorkoutKey(closest), edit);
    }
  }
  return editsByKey;
}

/** Replaces each of `workouts` that `member` has edited with their version. */
export function applyWorkoutEdits(
  workouts: readonly PlannedWorkout[],
  member: Member,
): PlannedWorkout[] {
  const edits = (member.workoutEdits ?? []).filter(({ exercises }) => exercises.length > 0);
  const editsByKey = indexEditsByWorkoutKey(workouts, edits);
  return workouts.map((workout) => {
    const edit = editsByKey.get(getWorkoutKey(workout));
    return edit ? applyEdit(workout, edit, member) : workout;
  });
}
