import { mean, probit } from 'simple-statistics';
import type { UnitSystem } from '../common/index.ts';
import { getFitnessTest, getTestProtocol } from './catalog/index.ts';
import { formatTestNumber } from './format.ts';
import { computeMedianValue, isInPublishedRange } from './norms.ts';
import { clampToScoredRange, selectNormTables } from './percentile.ts';
import type { AssessmentResult, ScoredResult, UnscoredReason } from './schema.ts';
import { findGuardReason, getScoringLimits } from './scoring-limits.ts';

export const WELLNESS_DISCLAIMER = 'wellness estimate, not a diagnosis';

const OLDEST_BAND_MIN_AGE = 70;
const GROUP_NOUNS = { female: 'women', male: 'men', unspecified: 'adults' };

export const UNSCORED_EXPLANATIONS: Record<UnscoredReason, string> = {
  noNorms: 'There are no published results to compare this with.',
  lowWeight: 'We don’t score body composition below the healthy range, as lower isn’t better.',
  lowHeartRate: 'We don’t score a resting heart rate under 40 bpm.',
  highHeartRate: 'We don’t score a resting heart rate over 100 bpm.',
  pregnancy: 'Body composition isn’t scored during pregnancy, when the usual ranges don’t apply.',
  betaBlocker: 'A beta blocker slows your pulse, so a heart-rate test can’t be scored fairly.',
};

const PROFESSIONAL_ADVICE: Partial<Record<UnscoredReason, string>> = {
  lowWeight:
    'Your weight or waist is low for your height. If the figures are right, it’s worth talking to your doctor.',
  lowHeartRate:
    'Count again. If it’s still this slow, talk to your doctor, and get help now if you feel faint or unwell.',
  highHeartRate:
    'Rest, then count again for 30 seconds. If it’s still this fast, talk to your doctor, and get help now if you feel unwell.',
};

/** The parts of `Better than 70% of men aged 40–49`. */
interface PercentileSentence {
  comparison: string;
  percentage: string;
  group: string;
}

interface ScoreDistribution {
  /** The position of the score on a standard normal curve. */
  zScore: number;
  worstLabel: string;
  typicalLabel: string;
  bestLabel: string;
}

function formatAgeBand(age: number): string {
  if (age >= OLDEST_BAND_MIN_AGE) return `${OLDEST_BAND_MIN_AGE} and over`;
  const decade = Math.floor(age / 10) * 10;
  return decade < 30 ? '18–29' : `${decade}–${decade + 9}`;
}

function describeComparisonGroup(result: AssessmentResult): string {
  const { normSex = result.sex } = getTestProtocol(result.testCode, result.variant);
  return `${GROUP_NOUNS[normSex]} aged ${formatAgeBand(result.age)}`;
}

export function hasSameComparisonGroup(left: AssessmentResult, right: AssessmentResult): boolean {
  return describeComparisonGroup(left) === describeComparisonGroup(right);
}

export function describePercentile(result: ScoredResult): PercentileSentence {
  return {
    comparison: result.domain === 'bodyComposition' ? 'Lower than' : 'Better than',
    percentage: `${result.score}%`,
    group: describeComparisonGroup(result),
  };
}

function describeTypicalValue(result: ScoredResult, unitSystem: UnitSystem): string {
  // A stored score outlives its table if a later release withdraws that table.
  const medians = selectNormTables(result).map(computeMedianValue);
  if (medians.length === 0) return 'Typical';
  return `Typical: ${formatTestNumber(result.testCode, mean(medians), unitSystem)}`;
}

export function describeDistribution(
  result: ScoredResult,
  unitSystem: UnitSystem,
): ScoreDistribution {
  const { higherIsBetter, scaleLabels } = getFitnessTest(result.testCode);
  return {
    zScore: probit(result.score / 100),
    worstLabel: higherIsBetter ? scaleLabels.low : scaleLabels.high,
    typicalLabel: describeTypicalValue(result, unitSystem),
    bestLabel: higherIsBetter ? scaleLabels.high : scaleLabels.low,
  };
}

/** Returns a sentence for each special rule that affected the score of `result`. */
export function listScoreNotes(result: ScoredResult): string[] {
  const { testCode, rawValue, score, sex } = result;
  const tables = selectNormTables(result);
  const scoredValue = clampToScoredRange(testCode, rawValue);
  const notes: string[] = [];
  if (sex === 'unspecified') {
    notes.push(
      tables.length > 1
        ? 'This is the average of your scores on the women’s and the men’s tables.'
        : 'We used the table for the version of the test that you did.',
    );
  }
  if (tables.some((table) => !isInPublishedRange(table, scoredValue))) {
    notes.push('Your value is outside the published range, so the score is less certain.');
  }
  if (scoredValue > rawValue) notes.push('From here, a lower value doesn’t raise the score.');
  if (score === getScoringLimits(testCode).maxScore) {
    notes.push(`This test scores ${score} at most.`);
  }
  return notes;
}

/** Returns the advice for a value beyond a guard, even if screening is why it has no score. */
export function findProfessionalAdvice(result: AssessmentResult): string | undefined {
  const reason = findGuardReason(result.testCode, result.rawValue) ?? result.unscoredReason;
  return reason === null ? undefined : PROFESSIONAL_ADVICE[reason];
}
