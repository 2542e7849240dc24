import { LOAD_KG_RANGE, REPS_RANGE, SECONDS_RANGE } from '../../training-records/index.ts';
import type { CsvRow } from './csv.ts';
import { type Column, getCell, type Layout } from './layout.ts';
import { findUnitFactor, KILOMETER_M, parseCellNumber, splitUnit } from './quantities.ts';

const MAX_QUOTED_LENGTH = 30;
/** In metres, `5.000` has a thousands separator and `100.584` a decimal point. */
const MAX_GROUPED_DISTANCE_M = 50_000;

export type ExportedSetKind = 'warmUp' | 'working' | 'drop';

const SET_KINDS = new Map<string, ExportedSetKind>([
  ['w', 'warmUp'],
  ['warmup', 'warmUp'],
  ['d', 'drop'],
  ['dropset', 'drop'],
]);

export interface SkippedRow {
  rowNumber: number;
  /** Completes "Row 12 …". */
  reason: string;
}

/** A set in the units of the file. */
export interface SetRow {
  rowNumber: number;
  exerciseName: string;
  kind: ExportedSetKind;
  supersetId: string | null;
  reps: number;
  seconds: number;
  weight: number;
  /** The kilograms in one unit of `weight`, if the row names its unit. */
  weightFactor: number | undefined;
  distance: number;
  /** The metres in one unit of `distance`, if the row or the header names its unit. */
  distanceFactor: number | undefined;
  rpe: number | null;
}

export function quoteCell(text: string): string {
  return `“${text.slice(0, MAX_QUOTED_LENGTH)}”`;
}

/** Strong marks a set with a number or a letter, and a rest timer or a note with a translated word. */
function isAnnotation(setType: string, { source }: Layout): boolean {
  return source === 'strong' && /^\D{2,}$/.test(setType);
}

/** Returns `null` for a row that is blank, a rest timer or a note. */
export function parseRow({ rowNumber, cells }: CsvRow, layout: Layout): SetRow | SkippedRow | null {
  function getText(column: Column): string {
    return getCell(cells, layout, column);
  }

  const lastIndex = cells.findLastIndex((cell) => cell.trim() !== '');
  if (lastIndex === -1) return null;
  if (lastIndex >= layout.headers.length) {
    return { rowNumber, reason: 'has more columns than the header' };
  }

  const weight = splitUnit(getText('weight'), 'weight');
  const reps = splitUnit(getText('reps'), 'reps');
  const time = splitUnit(getText('seconds'), 'seconds');
  const distance = splitUnit(getText('distance'), 'distance');
  const distanceUnit = getText('distanceUnit') || getCell(layout.headers, layout, 'distance');
  const distanceFactor =
    Number(distance.numeral) === 0
      ? undefined
      : (distance.factor ?? findUnitFactor(distanceUnit, 'distance'));
  const maxDistance = MAX_GROUPED_DISTANCE_M / (distanceFactor ?? KILOMETER_M);
  // A half point rounds up, so that 8.5 does not count as effort 8 or below.
  const rpe = Math.round(parseCellNumber(getText('rpe'), 10));
  const row: SetRow = {
    rowNumber,
    exerciseName: getText('exercise'),
    kind: SET_KINDS.get(getText('setType').toLowerCase()) ?? 'working',
    supersetId: getText('superset') || null,
    reps: parseCellNumber(reps.numeral, REPS_RANGE.max),
    seconds: Math.round(parseCellNumber(time.numeral, SECONDS_RANGE.max) * (time.factor ?? 1)),
    weight: parseCellNumber(weight.numeral, LOAD_KG_RANGE.max),
    weightFactor: weight.factor ?? findUnitFactor(getText('weightUnit'), 'weight'),
    distance: parseCellNumber(distance.numeral, maxDistance),
    distanceFactor,
    rpe: rpe >= 1 && rpe <= 10 ? rpe : null,
  };
  if (row.reps === 0 && isAnnotation(getText('setType'), layout)) return null;
  if (row.exerciseName === '') return { rowNumber, reason: 'names no exercise' };
  for (const column of ['weight', 'reps', 'seconds', 'distance'] as const) {
    if (Number.isNaN(row[column])) {
      return { rowNumber, reason: `has ${quoteCell(getText(column))} as its ${column}` };
    }
  }
  return row;
}
