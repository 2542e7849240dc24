import { errorFunction, probit } from 'simple-statistics';
import type { TestCode } from './fitness-test.ts';
import normRows from './norms.table.json' with { type: 'json' };

type Point = [x: number, y: number];
type NormPoint = [percentile: number, rawValue: number];

export interface NormTable {
  testCode: TestCode;
  sex: 'female' | 'male';
  minAge: number;
  maxAge: number;
  /** At least two points, strictly increasing in both coordinates. */
  points: NormPoint[];
}

export const NORM_TABLES = normRows as NormTable[];

/** Returns the female and the male table for `age`, or an empty list. */
export function listNormTables(testCode: TestCode, age: number): NormTable[] {
  const completedYears = Math.floor(age);
  return NORM_TABLES.filter(
    (table) =>
      table.testCode === testCode &&
      completedYears >= table.minAge &&
      completedYears <= table.maxAge,
  );
}

/** Returns `Infinity` for a test without norms. */
export function getMinNormAge(testCode: TestCode): number {
  const tables = NORM_TABLES.filter((table) => table.testCode === testCode);
  return Math.min(...tables.map((table) => table.minAge));
}

/** Evaluates the polyline through `points` at `x`. The first and last segments are extended. */
function interpolateLinearly(points: readonly Point[], x: number): number {
  const nextIndex = points.findIndex(([pointX]) => pointX >= x);
  const endIndex = nextIndex === -1 ? points.length - 1 : Math.max(nextIndex, 1);
  const [start, end] = points.slice(endIndex - 1);
  if (!start || !end) throw new RangeError(`points needs 2 or more items, got ${points.length}`);
  const [startX, startY] = start;
  const [endX, endY] = end;
  return startY + ((x - startX) / (endX - startX)) * (endY - startY);
}

export function isInPublishedRange({ points }: NormTable, rawValue: number): boolean {
  const values = points.map(([, value]) => value);
  return rawValue >= Math.min(...values) && rawValue <= Math.max(...values);
}

/** Returns the unrounded percentage of the population whose value is below `rawValue`. */
export function computePercentileRank(table: NormTable, rawValue: number): number {
  if (isInPublishedRange(table, rawValue)) {
    const percentilePoints = table.points.map(([percentile, value]): Point => [value, percentile]);
    return interpolateLinearly(percentilePoints, rawValue);
  }
  const zPoints = table.points.map(([percentile, value]): Point => [
    value,
    probit(percentile / 100),
  ]);
  const zScore = interpolateLinearly(zPoints, rawValue);
  // `cumulativeStdNormalProbability` rounds z to two decimals, which can change a score.
  return 50 * (1 + errorFunction(zScore / Math.SQRT2));
}

export function computeMedianValue(table: NormTable): number {
  return interpolateLinearly(table.points, 50);
}
