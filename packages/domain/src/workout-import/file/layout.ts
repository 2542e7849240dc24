import { listKeys } from '../../common/index.ts';
import type { ImportSource } from '../schema.ts';
import { EXPORT_AGAIN_ADVICE, WorkoutExportError } from './errors.ts';

/** Matched against a header cell in lowercase, with spaces in place of punctuation. */
const HEADER_PATTERNS = {
  date: /^(date|start time)$/,
  endTime: /^end time$/,
  title: /^(workout name|title)$/,
  duration: /^(workout )?duration( sec)?$/,
  exercise: /^exercise (name|title)$/,
  superset: /^superset id$/,
  setType: /^set (order|type)$/,
  weight: /^(weight|(weight )?(kgs?|lbs?))$/,
  weightUnit: /^weight unit$/,
  reps: /^reps$/,
  distance: /^(distance|(distance )?(km|m|meters|mi|miles))$/,
  distanceUnit: /^distance unit$/,
  seconds: /^(duration )?seconds$/,
  rpe: /^rpe$/,
  exerciseNote: /^(exercise )?notes$/,
  workoutNote: /^(workout notes|description)$/,
};
export type Column = keyof typeof HEADER_PATTERNS;

const REQUIRED_COLUMNS: Column[] = ['date', 'title', 'setType', 'weight', 'reps'];

const SET_COLUMNS: Column[] = [
  'date',
  'title',
  'duration',
  'exercise',
  'setType',
  'weight',
  'reps',
];

/** Strong translates its headers, except `RPE`, and keeps their order. */
const TRANSLATED_LAYOUTS: (Column | undefined)[][] = [
  [...SET_COLUMNS, 'distance', 'seconds', 'exerciseNote', 'workoutNote', 'rpe'],
  [...SET_COLUMNS, 'distance', 'seconds', 'rpe'],
  [undefined, ...SET_COLUMNS, 'rpe', 'distance', 'seconds', 'exerciseNote', 'workoutNote'],
];

export interface Layout {
  source: ImportSource;
  /** In lowercase, without trailing empty cells. */
  headers: string[];
  indexes: Partial<Record<Column, number>>;
}

function findColumns(headers: readonly string[]): (Column | undefined)[] | undefined {
  const namedColumns = headers.map((header) =>
    listKeys(HEADER_PATTERNS).find((column) => HEADER_PATTERNS[column].test(header)),
  );
  if (namedColumns.includes('exercise')) return namedColumns;
  return TRANSLATED_LAYOUTS.find(
    (columns) => columns.length === headers.length && headers[columns.indexOf('rpe')] === 'rpe',
  );
}

/** Returns `undefined` unless `cells` is the header row of an export. */
export function findLayout(cells: readonly string[]): Layout | undefined {
  const headers = cells.map((cell) =>
    cell
      .toLowerCase()
      .replace(/[\s_()-]+/g, ' ')
      .trim(),
  );
  while (headers.at(-1) === '') headers.pop();
  const columns = findColumns(headers);
  if (!columns) return undefined;

  const missingColumn = REQUIRED_COLUMNS.find((column) => !columns.includes(column));
  if (missingColumn) {
    const name = missingColumn === 'setType' ? 'set order or set type' : missingColumn;
    throw new WorkoutExportError(`This file has no ${name} column. ${EXPORT_AGAIN_ADVICE}`);
  }
  const indexes: Layout['indexes'] = {};
  for (const [index, column] of columns.entries()) {
    if (column) indexes[column] ??= index;
  }
  return { source: headers.includes('exercise title') ? 'hevy' : 'strong', headers, indexes };
}

/** Returns an empty string if `layout` lacks `column`. */
export function getCell(cells: readonly string[], { indexes }: Layout, column: Column): string {
  const index = indexes[column];
  return index === undefined ? '' : (cells[index]?.trim() ?? '');
}
