import { formatNumber, getMassUnit, sortByKey, type UnitSystem } from '../common/index.ts';
import {
  DISTANCE_M_RANGE,
  formatLoad,
  LOAD_KG_RANGE,
  MAX_SESSION_EXERCISE_COUNT,
  MAX_SET_NO,
  REPS_RANGE,
  SECONDS_RANGE,
} from '../training-records/index.ts';
import { findCatalogCode, isAssistedName } from './exercise-names.ts';
import { type ExportFile, readExportFile, type WorkoutFields } from './file/export-file.ts';
import { KILOMETER_M, MILE_M } from './file/quantities.ts';
import type { ExportedSetKind, SetRow, SkippedRow } from './file/rows.ts';
import { OLDEST_LAYOUT_CODES } from './name-table.ts';

/** A workout is stored in one commit, which must fit in one sync request. */
const MAX_WORKOUT_SET_COUNT = 400;

/** A quantity that the row lacks is 0. */
export interface ExportedSet {
  kind: ExportedSetKind;
  reps: number;
  seconds: number;
  /** As the file gives it, so either one dumbbell or the pair. */
  kg: number;
  assistanceKg: number;
  distanceM: number;
  rpe: number | null;
}

export interface ExportedExercise {
  name: string;
  /** `null` unless the catalogue has the same lift with the same equipment. */
  code: string | null;
  /** Shared by the exercises of one superset in a workout. Only Hevy exports it. */
  supersetId: string | null;
  /** In row order. */
  sets: ExportedSet[];
}

export interface ExportedWorkout extends WorkoutFields {
  exercises: ExportedExercise[];
}

export interface WorkoutExport {
  /** Oldest first. */
  workouts: ExportedWorkout[];
  skippedRows: SkippedRow[];
}

function convertRow(row: SetRow, file: ExportFile, unitSystem: UnitSystem): ExportedSet {
  const { kind, reps, seconds, rpe } = row;
  const weightFactor =
    row.weightFactor ?? file.weightFactor ?? getMassUnit(unitSystem).metricFactor;
  const distanceFactor = row.distanceFactor ?? (weightFactor === 1 ? KILOMETER_M : MILE_M);
  const weightKg = row.weight * weightFactor;
  const isAssisted = isAssistedName(row.exerciseName);
  return {
    kind,
    reps,
    seconds,
    kg: isAssisted ? 0 : weightKg,
    assistanceKg: isAssisted ? Math.abs(weightKg) : 0,
    distanceM: row.distance * distanceFactor,
    rpe,
  };
}

function findInvalidValue(set: ExportedSet, unitSystem: UnitSystem): string | undefined {
  const { reps, seconds, kg, assistanceKg, distanceM } = set;
  if (Math.min(reps, seconds, kg, distanceM) < 0) return 'has a negative number';
  if (reps + seconds + distanceM === 0) return 'has no reps, time or distance';
  if (reps > REPS_RANGE.max || !Number.isInteger(reps)) return `has ${formatNumber(reps, 2)} reps`;
  if (kg + assistanceKg > LOAD_KG_RANGE.max) {
    return `has a weight of ${formatLoad(kg + assistanceKg, unitSystem)}`;
  }
  if (seconds > SECONDS_RANGE.max) return `lasts over ${SECONDS_RANGE.max / 3600} hours`;
  if (distanceM > DISTANCE_M_RANGE.max)
    return `covers over ${DISTANCE_M_RANGE.max / KILOMETER_M} km`;
  return undefined;
}

function findExceededLimit(
  exercises: readonly ExportedExercise[],
  exercise: ExportedExercise | undefined,
  setCount: number,
): string | undefined {
  if (!exercise && exercises.length === MAX_SESSION_EXERCISE_COUNT) {
    return `is past the ${MAX_SESSION_EXERCISE_COUNT} exercises that a workout holds`;
  }
  if (exercise?.sets.length === MAX_SET_NO) {
    return `is past the ${MAX_SET_NO} sets that an exercise holds`;
  }
  if (setCount === MAX_WORKOUT_SET_COUNT) {
    return `is past the ${MAX_WORKOUT_SET_COUNT} sets that a workout holds`;
  }
  return undefined;
}

/** Converts `file` to metric sets. `unitSystem` applies only if the file names no unit. */
export function convertExportFile(file: ExportFile, unitSystem: UnitSystem): WorkoutExport {
  const skippedRows = [...file.skippedRows];
  const codesByName = new Map<string, string | null>(
    file.isOldestLayout ? OLDEST_LAYOUT_CODES : [],
  );

  function getCode(name: string): string | null {
    if (!codesByName.has(name)) codesByName.set(name, findCatalogCode(name));
    return codesByName.get(name) ?? null;
  }

  function listExercises(rows: readonly SetRow[]): ExportedExercise[] {
    const exercises: ExportedExercise[] = [];
    let setCount = 0;
    for (const row of rows) {
      const { rowNumber, exerciseName: name, supersetId } = row;
      const set = convertRow(row, file, unitSystem);
      const exercise = exercises.findLast((candidate) => candidate.name === name);
      const reason =
        findInvalidValue(set, unitSystem) ?? findExceededLimit(exercises, exercise, setCount);
      if (reason) {
        skippedRows.push({ rowNumber, reason });
        continue;
      }
      if (exercise) exercise.sets.push(set);
      else exercises.push({ name, code: getCode(name), supersetId, sets: [set] });
      setCount += 1;
    }
    return exercises;
  }

  const workouts = file.workouts
    .map(({ rows, ...fields }) => ({ ...fields, exercises: listExercises(rows) }))
    .filter(({ exercises }) => exercises.length > 0);
  return { workouts, skippedRows: sortByKey(skippedRows, ({ rowNumber }) => rowNumber) };
}

/** Parses a CSV export of Strong or Hevy. Throws `WorkoutExportError`. */
export function parseWorkoutExport(
  text: string,
  { unitSystem }: { unitSystem: UnitSystem },
): WorkoutExport {
  const steps = readExportFile(text);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return convertExportFile(step.value, unitSystem);
}
