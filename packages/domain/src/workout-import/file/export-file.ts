import { removeInvisibleCharacters, sortByKey } from '../../common/index.ts';
import { MAX_EXERCISE_NAME_LENGTH } from '../../own-exercises/index.ts';
import { MAX_NOTE_LENGTH, MAX_WORKOUT_NAME_LENGTH } from '../../training-records/index.ts';
import { type ImportSource, MAX_IMPORTED_EXERCISE_COUNT } from '../schema.ts';
import { type CsvRow, findTable, readChunks } from './csv.ts';
import { inferDateOrder, type LocalTime, parseDurationMin, parseLocalTime } from './dates.ts';
import { EXPORT_AGAIN_ADVICE, validateExportSize, WorkoutExportError } from './errors.ts';
import { getCell, type Layout } from './layout.ts';
import { findUnitFactor } from './quantities.ts';
import { parseRow, quoteCell, type SetRow, type SkippedRow } from './rows.ts';

const ENCODING_MESSAGE = `This file isn’t CSV text in UTF-8. ${EXPORT_AGAIN_ADVICE}`;
const REPLACEMENT_CHARACTER = '\ufffd';

export interface WorkoutFields {
  source: ImportSource;
  name: string;
  startTime: LocalTime;
  /** 0 if the file gives none. */
  durationMin: number;
  /** The notes on the workout and on its exercises. */
  note: string | null;
}

/** The content of an export, before its units are converted. */
export interface ExportFile {
  /** Oldest first. */
  workouts: (WorkoutFields & { rows: SetRow[] })[];
  skippedRows: SkippedRow[];
  /** The kilograms in the first unit of weight that the header or the unit column names. */
  weightFactor: number | undefined;
  isOldestLayout: boolean;
}

/** The rows that share a start time and a workout name. */
interface RowGroup {
  firstCells: string[];
  rows: SetRow[];
  notes: Set<string>;
}

interface ReadState extends Pick<ExportFile, 'skippedRows' | 'weightFactor'> {
  layout: Layout;
  groups: Map<string, RowGroup>;
  /** Keyed by the text of the cell. */
  exerciseNames: Map<string, string>;
}

/** Returns one line of at most `maxLength` characters that a record can store. */
export function sanitizeText(text: string, maxLength: number): string {
  const line = removeInvisibleCharacters(text)
    .normalize()
    .replace(/(\\n|[\s\p{Cc}])+/gu, ' ');
  return line
    .trim()
    .slice(0, maxLength)
    .replace(/\p{Cs}/gu, '')
    .trim();
}

/** A name identifies a workout or an exercise, so one with undecodable bytes rejects the file. */
function parseName(text: string, maxLength: number): string {
  if (text.includes(REPLACEMENT_CHARACTER)) throw new WorkoutExportError(ENCODING_MESSAGE);
  return sanitizeText(text, maxLength);
}

function getExerciseName({ exerciseNames }: ReadState, text: string): string {
  const name = exerciseNames.get(text) ?? (parseName(text, MAX_EXERCISE_NAME_LENGTH) || 'Exercise');
  exerciseNames.set(text, name);
  if (exerciseNames.size <= MAX_IMPORTED_EXERCISE_COUNT) return name;
  throw new WorkoutExportError(
    `This file has over ${MAX_IMPORTED_EXERCISE_COUNT} different exercises, which is the most Fettle can import.`,
  );
}

function addRow(state: ReadState, csvRow: CsvRow): void {
  const { layout, groups } = state;
  const row = parseRow(csvRow, layout);
  if (row === null) return;
  if ('reason' in row) {
    state.skippedRows.push(row);
    return;
  }
  row.exerciseName = getExerciseName(state, row.exerciseName);
  const { cells } = csvRow;
  state.weightFactor ??= findUnitFactor(getCell(cells, layout, 'weightUnit'), 'weight');

  const key = `${getCell(cells, layout, 'date')}\n${getCell(cells, layout, 'title')}`;
  const group: RowGroup = groups.get(key) ?? { firstCells: cells, rows: [], notes: new Set() };
  groups.set(key, group);
  group.rows.push(row);

  const workoutNote = getCell(cells, layout, 'workoutNote');
  const exerciseNote = getCell(cells, layout, 'exerciseNote');
  if (workoutNote) group.notes.add(workoutNote);
  if (exerciseNote) group.notes.add(`${row.exerciseName}: ${exerciseNote}`);
}

function countMinutesBetween(startTime: LocalTime, endTime: LocalTime): number {
  return Math.max(0, Date.parse(`${endTime}:00Z`) - Date.parse(`${startTime}:00Z`)) / 60_000;
}

/** Dates are parsed last, because their order of day and month follows from all of them. */
function buildExportFile({ layout, groups, skippedRows, weightFactor }: ReadState): ExportFile {
  const dateTexts = [...groups.values()].map((group) => getCell(group.firstCells, layout, 'date'));
  const dateOrder = inferDateOrder(dateTexts);
  const workouts = new Map<string, ExportFile['workouts'][number]>();
  for (const { firstCells, rows, notes } of groups.values()) {
    const dateText = getCell(firstCells, layout, 'date');
    const startTime = parseLocalTime(dateText, dateOrder);
    if (!startTime) {
      const reason = `has ${quoteCell(dateText)} as its date and time`;
      for (const { rowNumber } of rows) skippedRows.push({ rowNumber, reason });
      continue;
    }
    const endTime = parseLocalTime(getCell(firstCells, layout, 'endTime'), dateOrder);
    const name =
      parseName(getCell(firstCells, layout, 'title'), MAX_WORKOUT_NAME_LENGTH) || 'Workout';
    // Groups that differ only in their seconds or their spelling are one workout.
    const key = startTime + name;
    workouts.set(key, {
      source: layout.source,
      name,
      startTime,
      durationMin: endTime
        ? countMinutesBetween(startTime, endTime)
        : parseDurationMin(getCell(firstCells, layout, 'duration')),
      note: sanitizeText([...notes].join(' · '), MAX_NOTE_LENGTH) || null,
      rows: workouts.get(key)?.rows.concat(rows) ?? rows,
    });
  }
  if (workouts.size === 0 && dateTexts[0] !== undefined) {
    throw new WorkoutExportError(
      `Fettle can’t read ${quoteCell(dateTexts[0])} as a date with a time of day. ${EXPORT_AGAIN_ADVICE}`,
    );
  }
  const sortedWorkouts = sortByKey([...workouts.values()], ({ startTime }) => startTime);
  const isOldestLayout = /^(kg|lb)/.test(getCell(layout.headers, layout, 'weight'));
  return { workouts: sortedWorkouts, skippedRows, weightFactor, isOldestLayout };
}

/** Yields the fraction read so far, so that a screen can render. Throws `WorkoutExportError`. */
export function* readExportFile(text: string): Generator<number, ExportFile> {
  validateExportSize(text.length);
  if (text.includes('\0')) throw new WorkoutExportError(ENCODING_MESSAGE);

  const table = findTable(text);
  const { layout } = table;
  const state: ReadState = {
    layout,
    groups: new Map(),
    exerciseNames: new Map(),
    skippedRows: [],
    weightFactor: findUnitFactor(getCell(layout.headers, layout, 'weight'), 'weight'),
  };
  for (const { rows, fraction } of readChunks(table)) {
    for (const row of rows) addRow(state, row);
    yield fraction;
  }
  return buildExportFile(state);
}
