import { createUnit, parseNumberInput, POUND } from '../../common/index.ts';
import { LOAD_KG_RANGE, REPS_RANGE, SECONDS_RANGE } from '../../training-records/index.ts';
import type { CsvRow } from './csv.ts';
import { type Column, getCell, type Layout } from './layout.ts';

export const KILOMETER_M = 1000;
export const MILE_M = 1609.344;

const MAX_QUOTED_LENGTH = 30;
/** In metres, `5.000` has a thousands separator and `100.584` a decimal point. */
const MAX_GROUPED_DISTANCE_M = 50_000;

/** Each pattern matches the end of a header or a unit cell, and gives the factor to kg or metres. */
const UNIT_FACTORS: [RegExp, number][] = [
  [/\bkgs?$/i, 1],
  [/\blbs?$/i, POUND.metricFactor],
  [/\bkm$/i, KILOMETER_M],
  [/\bmi(les|\.)?$/i, MILE_M],
  [/\bm([eè]t\w+)?$/i, 1],
];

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

export function findUnitFactor(text: string): number | undefined {
  if (text === '') return undefined;
  return UNIT_FACTORS.find(([pattern]) => pattern.test(text))?.[1];
}

export function quoteCell(text: string): string {
  return `“${text.slice(0, MAX_QUOTED_LENGTH)}”`;
}

/** An empty cell is 0. A separator groups thousands only if the result is at most `max`. */
export function parseCellNumber(text: string, max: number): number {
  if (/^\d*(\.\d\d?|[.\d]*e[+-]?\d+)?$/i.test(text)) return Number(text);
  return parseNumberInput(text, { min: 0, max }, createUnit('')) ?? 0;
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

  const distanceFactor =
    Number(getText('distance')) === 0
      ? undefined
      : findUnitFactor(getText('distanceUnit') || getCell(layout.headers, layout, 'distance'));
  const maxDistance = MAX_GROUPED_DISTANCE_M / (distanceFactor ?? KILOMETER_M);
  // A half point rounds up, so that 8.5 does not count as effort 8 or below.
  const rpe = Math.round(parseCellNumber(getText('rpe'), 10));
  const row: SetRow = {
    rowNumber,
    exerciseName: getText('exercise'),
    kind: SET_KINDS.get(getText('setType').toLowerCase()) ?? 'working',
    reps: parseCellNumber(getText('reps'), REPS_RANGE.max),
    seconds: Math.round(parseCellNumber(getText('seconds'), SECONDS_RANGE.max)),
    weight: parseCellNumber(getText('weight'), LOAD_KG_RANGE.max),
    weightFactor: findUnitFactor(getText('weightUnit')),
    distance: parseCellNumber(getText('distance'), maxDistance),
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
