import { parseISO } from 'date-fns/parseISO';
import { clampToRange, getWeekStart, groupByKey } from '../common/index.ts';
import { type Exercise, hasLoad } from '../exercises/index.ts';
import { createTarget, MAX_LOADED_REPS } from '../loads/prescription/target.ts';
import { isLift } from '../planning/index.ts';
import {
  getLowerMedian,
  MAX_SET_NO,
  type SessionExercise,
  type SetLog,
  TARGET_SETS_RANGE,
} from '../training-records/index.ts';
import type { LoggedWorkout } from '../workout/index.ts';
import { getWorkoutDate } from './identity.ts';
import { deriveSetId } from './ids.ts';
import { buildMatchKey, type ExerciseMatch, isTimedSet } from './matches.ts';
import type { ExportedWorkout } from './workout-export.ts';

/** Few lifters mark warm-ups, so opening sets under this share of the heaviest are not working sets. */
const MIN_WORKING_LOAD_FRACTION = 0.8;
/** A longer workout was left running. Its duration is estimated, like a missing one. */
const MAX_DURATION_MIN = 360;
const ESTIMATED_SET_MIN = 3;
const REST_SECONDS = 120;

export interface RecordOptions {
  importId: string;
  /** Keyed by match key. */
  matches: ReadonlyMap<string, ExerciseMatch>;
  /** True if the file gives the weight of both dumbbells together. */
  isPairWeight: boolean;
}

/** Numbers the sets of one exercise, and makes those outside progression `extra` sets. */
function numberSets(setLogs: readonly SetLog[]): SetLog[] {
  const workingKgs = setLogs.filter(({ kind }) => kind === 'working').map(({ kg }) => kg);
  const minWorkingKg = MIN_WORKING_LOAD_FRACTION * Math.max(0, ...workingKgs);
  let warmUpCount = 0;
  let workingCount = 0;
  let setNo = 0;
  return setLogs.map((set) => {
    if (set.kind === 'warmUp') return { ...set, setNo: Math.min(++warmUpCount, MAX_SET_NO) };
    if (set.kind === 'drop' && setNo > 0) return { ...set, setNo };

    // Two names can match one exercise, and have more sets together than it can number.
    setNo = Math.min(setNo + 1, MAX_SET_NO);
    const isRamp = workingCount === 0 && set.kg < minWorkingKg;
    if (isRamp || workingCount === TARGET_SETS_RANGE.max) return { ...set, setNo, kind: 'extra' };
    workingCount += 1;
    return { ...set, setNo, kind: 'working' };
  });
}

/** An export has no targets, so the median working set stands for one. */
function buildPrescription(exercise: Exercise, setLogs: readonly SetLog[]): SessionExercise {
  const { code } = exercise;
  const workingSets = setLogs.filter(({ kind }) => kind === 'working');
  const kg = getLowerMedian(workingSets.map((set) => set.kg));
  const medianSets = workingSets.filter((set) => set.kg === kg);
  const repsRange = { min: 1, max: hasLoad(exercise) ? MAX_LOADED_REPS : Infinity };
  const reps = clampToRange(getLowerMedian(medianSets.map((set) => set.reps)), repsRange);
  const { state, reason } = createTarget({ kg, reps }, 'Imported');
  return {
    code,
    role: isLift(exercise) ? 'accessory' : 'conditioning',
    targetSets: Math.max(1, workingSets.length),
    targetReps: reps,
    targetKg: kg,
    targetAssistanceKg: getLowerMedian(medianSets.map((set) => set.assistanceKg ?? 0)) || null,
    restSeconds: REST_SECONDS,
    planned: { code, targetReps: reps },
    previous: null,
    reason,
    isSkipped: false,
    isImported: true,
    derivation: { state, sourceHash: null, futureTimes: [] },
  };
}

/** Numbers the supersets of `workout` from 1, in order. */
function getSupersetNo({ exercises }: ExportedWorkout, supersetId: string | null): number | null {
  if (supersetId === null) return null;
  const supersetIds = new Set(exercises.flatMap((exercise) => exercise.supersetId ?? []));
  return [...supersetIds].indexOf(supersetId) + 1;
}

function getMatchedExercise(key: string, { matches }: RecordOptions): Exercise {
  const match = matches.get(key);
  if (!match) throw new Error(`options.matches lacks the key ${key}`);
  return match.exercise;
}

/** Returns the records of `workout`. Its sets are spread evenly over its duration. */
export function buildImportedWorkout(
  workout: ExportedWorkout,
  sessionId: string,
  options: RecordOptions,
): LoggedWorkout {
  const entries = workout.exercises.flatMap(({ name, supersetId, sets }) =>
    sets.map((set) => ({
      set,
      supersetId,
      exercise: getMatchedExercise(buildMatchKey(name, set), options),
    })),
  );
  const supersetIds = new Map(entries.map(({ exercise, supersetId }) => [exercise, supersetId]));
  const hasDuration = workout.durationMin > 0 && workout.durationMin <= MAX_DURATION_MIN;
  const durationMin = hasDuration ? workout.durationMin : ESTIMATED_SET_MIN * entries.length;
  const startMs = parseISO(workout.startTime).getTime();
  const date = getWorkoutDate(workout);

  function getInstant(fraction: number): string {
    return new Date(startMs + fraction * durationMin * 60_000).toISOString();
  }

  const loggedEntries = entries.map(({ set, exercise }, index) => {
    const isPair = options.isPairWeight && exercise.loadType === 'twoDumbbells';
    const at = getInstant((index + 1) / entries.length);
    const setLog: SetLog = {
      id: deriveSetId(sessionId, index),
      updatedAt: at,
      sessionId,
      date,
      exerciseCode: exercise.code,
      setNo: 1,
      kind: set.kind,
      reps: isTimedSet(set) ? set.seconds : set.reps,
      kg: isPair ? set.kg / 2 : set.kg,
      assistanceKg: set.assistanceKg || null,
      distanceM: set.distanceM || null,
      rpe: set.rpe,
      loggedVia: 'touch',
      at,
    };
    return { exercise, setLog };
  });
  const logs = [...groupByKey(loggedEntries, ({ exercise }) => exercise)].map(
    ([exercise, group]) => ({ exercise, setLogs: numberSets(group.map(({ setLog }) => setLog)) }),
  );
  return {
    session: {
      id: sessionId,
      updatedAt: getInstant(1),
      importId: options.importId,
      planId: getWeekStart(date),
      plannedDate: null,
      routineId: null,
      date,
      name: workout.name,
      status: 'done',
      intensity: 'high',
      adjustments: [],
      exercises: logs.map(({ exercise, setLogs }) => ({
        ...buildPrescription(exercise, setLogs),
        supersetNo: getSupersetNo(workout, supersetIds.get(exercise) ?? null),
      })),
      startedAt: getInstant(0),
      finishedAt: getInstant(1),
      idleMin: 0,
      note: workout.note,
    },
    setLogs: logs.flatMap(({ setLogs }) => setLogs),
  };
}
