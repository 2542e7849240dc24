import { listDomainScores, listResultsBefore } from './domain-scores.ts';
import { compareResults, countRealPoints } from './real-change.ts';
import { findResultPrompt } from './risk-prompts.ts';
import { type AssessmentResult, isScoredResult } from './schema.ts';
import { deriveWellnessAge } from './wellness-age.ts';

/** What moved the estimate. Only a `realChange` is announced as years gained or lost. */
export type WellnessEffectCause = 'realChange' | 'noise' | 'newDomain' | 'differentTest' | 'other';

export interface WellnessEffect {
  before: number | null;
  after: number | null;
  cause: WellnessEffectCause;
}

function findCause(
  previous: AssessmentResult | undefined,
  result: AssessmentResult,
): WellnessEffectCause {
  if (!isScoredResult(result)) return 'other';
  const comparison = compareResults(previous, result);
  if (comparison === 'first') return 'newDomain';
  if (comparison === 'differentTest') return 'differentTest';
  if (comparison === 'unchanged') return 'noise';

  const pointCount = countRealPoints(previous, result);
  const isGainAtRaisedRisk = pointCount > 0 && findResultPrompt(result) !== null;
  return pointCount === 0 || isGainAtRaisedRisk || result.isPregnant ? 'other' : 'realChange';
}

/** Returns the estimate just before and just after `result`, both at the age on its day. */
export function computeWellnessEffect(
  result: AssessmentResult,
  allResults: readonly AssessmentResult[],
): WellnessEffect {
  const earlierScores = listDomainScores(listResultsBefore(result, allResults));
  const previous = earlierScores.find(({ domain }) => domain === result.domain);
  return {
    before: deriveWellnessAge(earlierScores, result.age),
    after: deriveWellnessAge([...earlierScores, result], result.age),
    cause: findCause(previous, result),
  };
}
