import { addCalendarDays } from '@fettle/domain/common';
import { createMemberCatalog } from '@fettle/domain/own-exercises';
import { convertExportFile, matchExercises } from '@fettle/domain/workout-import';
import type { RecordStore } from '@fettle/mobile/storage/record-store.ts';
import {
  importWorkouts,
  openExport,
  type ReportProgress,
} from '@fettle/mobile/storage/workout-import.ts';
import Papa from 'papaparse';

const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

export const HEVY_HEADER =
  'title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,set_type,weight_lbs,reps,distance_miles,duration_seconds,rpe';

/** In the order of `STRONG_HEADER`. */
const DEFAULT_ROW = {
  date: '2027-01-05 18:05:00',
  title: 'Legs',
  duration: '1h 4m',
  exercise: 'Squat (Barbell)',
  setOrder: 1,
  weight: 100,
  reps: 5,
  distance: 0,
  seconds: 0,
  note: '',
  workoutNote: '',
  rpe: '',
};
export type StrongRow = Partial<Record<keyof typeof DEFAULT_ROW, string | number>>;

/** Builds an export in Strong's commonest layout, which names no unit. */
export function buildStrongCsv(rows: StrongRow[], header = STRONG_HEADER) {
  const cells = rows.map((row) => Object.values({ ...DEFAULT_ROW, ...row }));
  return `${header}\n${Papa.unparse(cells, { newline: '\n' })}`;
}

/** Repeats `rows` as `workoutCount` workouts, two days apart and ending on 5 January 2027. */
export function repeatWorkout(workoutCount: number, rows: StrongRow[] = [{}, {}, {}]) {
  return Array.from({ length: workoutCount }, (_, index) => {
    const date = `${addCalendarDays('2027-01-05', 2 * (index + 1 - workoutCount))} 18:05:00`;
    return rows.map((row) => ({ ...row, date }));
  }).flat();
}

export async function ignoreProgress() {}

/** Imports `text` in kilograms with the default matches. */
export async function importText(
  store: RecordStore,
  text: string,
  reportWriting: ReportProgress = ignoreProgress,
  reportReading: ReportProgress = ignoreProgress,
) {
  const opened = await openExport(store, text, reportReading);
  const { workouts } = convertExportFile(opened.file, 'metric');
  const matches = matchExercises(workouts, createMemberCatalog(store.getRecords('ownExercises')));
  const options = {
    importId: opened.importFields.id,
    matches: new Map(matches.map((match) => [match.key, match])),
    isPairWeight: false,
  };
  await importWorkouts(store, opened, workouts, options, reportWriting);
}
