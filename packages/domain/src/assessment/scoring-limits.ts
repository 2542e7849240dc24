import { MIN_HEALTHY_BMI } from '../profile/index.ts';
import type { TestCode } from './fitness-test.ts';
import type { UnscoredReason } from './schema.ts';

interface ScoringLimits {
  /** A raw value beyond these bounds is scored as the bound. */
  minScoredValue?: number;
  maxScoredValue?: number;
  maxScore?: number;
  /** A raw value beyond a guard's `limit` is not scored. */
  lowGuard?: { limit: number; reason: UnscoredReason };
  highGuard?: { limit: number; reason: UnscoredReason };
  /** A user with a lower BMI is not scored, whatever the raw value. */
  minBmi?: number;
  /** A scored raw value below this one is in the healthy range and gets no target. */
  healthyBelow?: number;
  /** A raw value from this one is in the highest band of risk. */
  highRiskFrom?: number;
}

const SCORING_LIMITS: Partial<Record<TestCode, ScoringLimits>> = {
  restingHeartRate: {
    maxScore: 95,
    lowGuard: { limit: 40, reason: 'lowHeartRate' },
    highGuard: { limit: 100, reason: 'highHeartRate' },
  },
  singleLegStanceEyesOpen: { maxScoredValue: 45 },
  singleLegStanceEyesClosed: { maxScoredValue: 45 },
  waistToHeightRatio: {
    minScoredValue: 0.45,
    maxScore: 95,
    lowGuard: { limit: 0.4, reason: 'lowWeight' },
    minBmi: MIN_HEALTHY_BMI,
    healthyBelow: 0.5,
    highRiskFrom: 0.6,
  },
  bmi: {
    minScoredValue: 21.7,
    maxScore: 95,
    lowGuard: { limit: MIN_HEALTHY_BMI, reason: 'lowWeight' },
    healthyBelow: 25,
    highRiskFrom: 30,
  },
};

export function getScoringLimits(testCode: TestCode): ScoringLimits {
  return SCORING_LIMITS[testCode] ?? {};
}

/** Returns the reason why a guard leaves `rawValue` unscored, or `null` if none does. */
export function findGuardReason(
  testCode: TestCode,
  rawValue: number,
  bmi?: number,
): UnscoredReason | null {
  const { lowGuard, highGuard, minBmi } = getScoringLimits(testCode);
  if (lowGuard && rawValue < lowGuard.limit) return lowGuard.reason;
  if (highGuard && rawValue > highGuard.limit) return highGuard.reason;
  if (minBmi !== undefined && bmi !== undefined && bmi < minBmi) return 'lowWeight';
  return null;
}

export function isInHealthyRange(testCode: TestCode, rawValue: number): boolean {
  const { healthyBelow = -Infinity } = getScoringLimits(testCode);
  return rawValue < healthyBelow && findGuardReason(testCode, rawValue) === null;
}

/** Returns the raw values at which a band with different advice begins. */
export function listBandLimits(testCode: TestCode): number[] {
  const { lowGuard, healthyBelow, highRiskFrom } = getScoringLimits(testCode);
  return [lowGuard?.limit, healthyBelow, highRiskFrom].filter((limit) => limit !== undefined);
}
