import { mean } from 'simple-statistics';
import { clampToRange, type Instant, type LocalDate } from '../common/index.ts';
import { hasKnownDomain, listDomainScores, sortResultsByTime } from './domain-scores.ts';
import type { FitnessDomain } from './fitness-test.ts';
import { roundHalfUp } from './percentile.ts';
import { type AssessmentResult, isScoredResult, type ScoredResult } from './schema.ts';

export const MIN_WELLNESS_DOMAIN_COUNT = 3;
const TYPICAL_SCORE = 50;
const YEARS_PER_POINT = 0.3;
const OFFSET_YEARS_RANGE = { min: -15, max: 15 };

export interface WellnessAge {
  userId: string;
  value: number;
  chronologicalAge: number;
  computedAt: Instant;
  computedOn: LocalDate;
  /** The ids of the results whose scores were averaged. */
  inputIds: string[];
}

export interface WellnessContribution {
  result: ScoredResult;
  /** The years that the domain adds, to one decimal. Negative if it removes years. */
  years: number;
}

/** Returns the unrounded estimate, or `null` with fewer than three `domainScores`. */
export function computeWellnessAge({
  chronologicalAge,
  domainScores,
}: {
  chronologicalAge: number;
  domainScores: number[];
}): number | null {
  if (domainScores.length < MIN_WELLNESS_DOMAIN_COUNT) return null;
  const offsetYears = (TYPICAL_SCORE - mean(domainScores)) * YEARS_PER_POINT;
  return Math.floor(chronologicalAge) + clampToRange(offsetYears, OFFSET_YEARS_RANGE);
}

/** Computes the wellness age from the latest scored result of each domain in `results`. */
export function deriveWellnessAge(
  results: readonly AssessmentResult[],
  chronologicalAge: number,
): number | null {
  const domainScores = listDomainScores(results).map((result) => result.score);
  return computeWellnessAge({ chronologicalAge, domainScores });
}

/** Returns the estimate as it stood after each scored result, oldest first. */
export function listWellnessAges(
  userId: string,
  results: readonly AssessmentResult[],
): WellnessAge[] {
  const latestByDomain = new Map<FitnessDomain, ScoredResult>();
  const history: WellnessAge[] = [];
  for (const result of sortResultsByTime(results.filter(isScoredResult).filter(hasKnownDomain))) {
    latestByDomain.set(result.domain, result);
    const inputs = [...latestByDomain.values()];
    const domainScores = inputs.map((input) => input.score);
    const value = computeWellnessAge({ chronologicalAge: result.age, domainScores });
    if (value === null) continue;
    history.push({
      userId,
      value,
      chronologicalAge: result.age,
      computedAt: result.takenAt,
      computedOn: result.takenOn,
      inputIds: inputs.map((input) => input.id),
    });
  }
  return history;
}

export function roundWellnessYears(years: number): number {
  return roundHalfUp(years * 10) / 10;
}

/** Rounds the running total rather than each term, so that the terms sum to the rounded total. */
export function listWellnessContributions(
  domainScores: readonly ScoredResult[],
): WellnessContribution[] {
  const contributions: WellnessContribution[] = [];
  let totalYears = 0;
  for (const result of domainScores) {
    const previousTotal = roundWellnessYears(totalYears);
    totalYears += convertPointsToYears(TYPICAL_SCORE - result.score, domainScores.length);
    const years = roundWellnessYears(roundWellnessYears(totalYears) - previousTotal);
    contributions.push({ result, years });
  }
  return contributions;
}

/** Returns the years that `pointCount` more points in one of `domainCount` domains remove. */
export function convertPointsToYears(pointCount: number, domainCount: number): number {
  return (pointCount * YEARS_PER_POINT) / domainCount;
}
