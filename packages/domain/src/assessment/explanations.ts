import { mean, probit } from 'simple-statistics';
import type { UnitSystem } from '../common/index.ts';
import { type AssessedMember, isPregnant } from './availability.ts';
import { getFitnessTest, getTestProtocol } from './catalog/index.ts';
import { formatTestNumber } from './format.ts';
import { isInPublishedRange } from './norms.ts';
import {
  clampToScoredRange,
  computeTypicalValue,
  selectNormTables,
  toNormValue,
} from './percentile.ts';
import type { AssessmentResult, ScoredResult, UnscoredReason } from './schema.ts';
import { getScoringLimits } from './scoring-limits.ts';
import { MIN_VO2_MAX } from './vo2-max.ts';

export const WELLNESS_DISCLAIMER = 'wellness estimate, not a diagnosis';

const OLDEST_BAND_MIN_AGE = 70;
const GROUP_NOUNS = { female: 'women', male: 'men', unspecified: 'adults' };

export const UNSCORED_EXPLANATIONS: Record<UnscoredReason, string> = {
  noNorms: 'There are no published results to compare this with.',
  lowWeight: 'We don’t score body composition below the healthy range, as lower isn’t better.',
  lowHeartRate: 'We don’t score a resting heart rate under 40 bpm.',
  highHeartRate: 'We don’t score a resting heart rate over 100 bpm.',
  pregnancy:
    'A test of your pulse, weight or waist isn’t scored during pregnancy, when the usual ranges don’t apply.',
  betaBlocker: 'A beta blocker slows your pulse, so a heart-rate test can’t be scored fairly.',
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
  const medians = selectNormTables(result).map((table) => computeTypicalValue(result, table));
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
  if (testCode === 'vo2Max' && rawValue === MIN_VO2_MAX) {
    notes.push(
      'The estimate isn’t made for this pace, so we show its lowest value. Yours is likely higher.',
    );
  } else if (tables.some((table) => !isInPublishedRange(table, toNormValue(result, table)))) {
    notes.push('Your value is outside the published range, so the score is less certain.');
  }
  if (scoredValue > rawValue) notes.push('From here, a lower value doesn’t raise the score.');
  if (score === getScoringLimits(testCode).maxScore) {
    notes.push(`This test scores ${score} at most.`);
  }
  return notes;
}

/** Returns the caveat for scores that are shown in, or were taken in, a pregnancy. */
export function findPregnancyNote(
  results: readonly AssessmentResult[],
  member: AssessedMember,
): string | null {
  if (!isPregnant(member) && !results.some((result) => result.isPregnant)) return null;
  return 'This compares you with women who are not pregnant. Lower scores are normal in pregnancy.';
}
