import { mean } from 'simple-statistics';
import { clampToRange, roundToDecimals } from '../common/index.ts';
import type { Sex } from '../profile/index.ts';
import { getMachineConversion, type NormConversion } from './bench-press.ts';
import { findTestProtocol, getFitnessTest } from './catalog/index.ts';
import type { TestCode, TestMeasurements, TestVariant } from './fitness-test.ts';
import {
  computeMedianValue,
  computePercentileRank,
  listNormTables,
  type NormTable,
} from './norms.ts';
import { findGuardReason, getScoringLimits } from './scoring-limits.ts';

const SCORE_RANGE = { min: 1, max: 99 };

export interface PercentileInput {
  testCode: TestCode;
  rawValue: number;
  sex: Sex;
  age: number;
  /** Selects the table of a test whose variants were measured on one sex each. */
  variant?: TestVariant | null;
  /** With a body weight in these, a bench press ratio is converted from a barbell to a machine. */
  measurements?: TestMeasurements;
}

/** Rounds to an integer. A half rounds up even if floating-point error left it just below. */
export function roundHalfUp(value: number): number {
  return Math.round(roundToDecimals(value, 8));
}

/** Returns one table, both for an unspecified sex, or none if no norms apply. */
export function selectNormTables({ testCode, sex, age, variant }: PercentileInput): NormTable[] {
  const normSex = findTestProtocol(testCode, variant ?? null)?.normSex;
  return listNormTables(testCode, age)
    .filter((table) => sex === 'unspecified' || table.sex === sex)
    .filter((table) => normSex === undefined || table.sex === normSex);
}

export function clampToScoredRange(testCode: TestCode, rawValue: number): number {
  const { minScoredValue = -Infinity, maxScoredValue = Infinity } = getScoringLimits(testCode);
  return clampToRange(rawValue, { min: minScoredValue, max: maxScoredValue });
}

function getNormConversion(
  { testCode, measurements }: PercentileInput,
  table: NormTable,
): NormConversion {
  const weightKg = measurements?.weightKg;
  if (testCode !== 'benchPressRatio' || weightKg === undefined) return { slope: 1, intercept: 0 };
  return getMachineConversion(table.sex, weightKg);
}

/** Returns the value that is looked up in `table` for `input`. */
export function toNormValue(input: PercentileInput, table: NormTable): number {
  const { slope, intercept } = getNormConversion(input, table);
  return slope * clampToScoredRange(input.testCode, input.rawValue) + intercept;
}

/** Returns the raw value with which `input` would be at the median of `table`. */
export function computeTypicalValue(input: PercentileInput, table: NormTable): number {
  const { slope, intercept } = getNormConversion(input, table);
  return (computeMedianValue(table) - intercept) / slope;
}

function computeTableScore(input: PercentileInput, table: NormTable): number {
  const { testCode } = table;
  const { maxScore = SCORE_RANGE.max } = getScoringLimits(testCode);
  const rank = computePercentileRank(table, toNormValue(input, table));
  const percentile = getFitnessTest(testCode).higherIsBetter ? rank : 100 - rank;
  return Math.min(clampToRange(roundHalfUp(percentile), SCORE_RANGE), maxScore);
}

/** Returns the score from 1 to 99, or `null` if no table applies or a guard excludes the value. */
export function computePercentile(input: PercentileInput): number | null {
  const { testCode, rawValue } = input;
  if (!Number.isFinite(rawValue)) throw new RangeError(`rawValue must be finite, got ${rawValue}`);
  const tables = selectNormTables(input);
  if (tables.length === 0 || findGuardReason(testCode, rawValue) !== null) return null;
  return roundHalfUp(mean(tables.map((table) => computeTableScore(input, table))));
}
