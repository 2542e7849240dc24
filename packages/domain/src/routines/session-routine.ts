import { clampToRange } from '../common/index.ts';
import type { ExerciseCatalog } from '../exercises/index.ts';
import {
  getLowerMedian,
  MAX_PLANNED_EXERCISE_COUNT,
  normalizeSupersets,
  type PlannedExercise,
  type RoutineInput,
  TARGET_SETS_RANGE,
} from '../training-records/index.ts';
import { type ExerciseLog, listExerciseLogs, type LoggedWorkout } from '../workout/index.ts';
import { assignLiftRoles } from './entries.ts';

function planPerformedExercise(log: ExerciseLog): PlannedExercise {
  const { prescription } = log;
  // An import stores unmarked warm-ups as extra sets.
  const sets = log.sets.filter(({ kind }) => !prescription.isImported || kind === 'working');
  const { code, role, restSeconds, supersetNo, acceptedRestriction } = prescription;
  return {
    code,
    role,
    targetSets: clampToRange(sets.length, TARGET_SETS_RANGE),
    targetReps: Math.max(1, getLowerMedian(sets.map((set) => set.reps))),
    restSeconds,
    isChosen: true,
    supersetNo,
    acceptedRestriction,
  };
}

/** Returns a routine of the performed exercises, each with its set count and its median reps. */
export function buildSessionRoutine(
  { session, setLogs }: LoggedWorkout,
  catalog: ExerciseCatalog,
): RoutineInput {
  const entries = listExerciseLogs(session, setLogs, catalog)
    .filter(({ sets }) => sets.length > 0)
    .slice(0, MAX_PLANNED_EXERCISE_COUNT)
    .map(planPerformedExercise);
  const exercises = assignLiftRoles(normalizeSupersets(entries), catalog);
  return { name: session.name, exercises, weekdays: [] };
}
