import { mean } from 'simple-statistics';
import { clampToRange, roundToDecimals } from '../common/index.ts';
import type { Sex } from '../profile/index.ts';
import { findTestProtocol, getFitnessTest } from './catalog/index.ts';
import type { TestCode, TestVariant } from './fitness-test.ts';
import { computePercentileRank, listNormTables, type NormTable } from './norms.ts';
import { findGuardReason, getScoringLimits } from './scoring-limits.ts';

const SCORE_RANGE = { min: 1, max: 99 };

export interface PercentileInput {
  testCode: TestCode;
  rawValue: number;
  sex: Sex;
  age: number;
  /** Selects the table of a test whose variants were measured on one sex each. */
  variant?: TestVariant | null;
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

function computeTableScore(table: NormTable, rawValue: number): number {
  const { testCode } = table;
  const { maxScore = SCORE_RANGE.max } = getScoringLimits(testCode);
  const rank = computePercentileRank(table, clampToScoredRange(testCode, rawValue));
  const percentile = getFitnessTest(testCode).higherIsBetter ? rank : 100 - rank;
  return Math.min(clampToRange(roundHalfUp(percentile), SCORE_RANGE), maxScore);
}

/** Returns the score from 1 to 99, or `null` if no table applies or a guard excludes the value. */
export function computePercentile(input: PercentileInput): number | null {
  const { testCode, rawValue } = input;
  if (!Number.isFinite(rawValue)) throw new RangeError(`rawValue must be finite, got ${rawValue}`);
  const tables = selectNormTables(input);
  if (tables.length === 0 || findGuardReason(testCode, rawValue) !== null) return null;
  return roundHalfUp(mean(tables.map((table) => computeTableScore(table, rawValue))));
}
