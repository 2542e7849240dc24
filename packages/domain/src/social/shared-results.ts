import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { type AssessmentResult, getFitnessTest } from '../assessment/index.ts';
import type { Instant } from '../common/index.ts';
import type { Group } from './groups.ts';
import type { Person } from './people.ts';

const NEW_RESULT_MAX_AGE_MIN = 5;
/** The span of a trend. Steady progress is too small to measure between consecutive results. */
export const TREND_DAY_COUNT = 180;

export interface ResultShare {
  groupId: string;
  userId: string;
  resultId: string;
}

/** The fields of an assessment result that sharing discloses. */
export interface SharedResult
  extends
    Person,
    Pick<
      AssessmentResult,
      'testCode' | 'variant' | 'rawValue' | 'score' | 'cameraVerified' | 'takenAt'
    > {
  resultId: string;
  /** The member's preceding value of this test and variant that is shared with the same group. */
  previousValue: number | null;
  /** The oldest such value of the preceding `TREND_DAY_COUNT` days, or else `previousValue`. */
  baselineValue: number | null;
}

export interface SharedResultFilter {
  groupId: string;
  /** `null` selects every member. */
  userId: string | null;
}

/** The owner reads every result shared with `group`. A member reads only their own. */
export function getSharedResultFilter(group: Group, viewerId: string): SharedResultFilter {
  return { groupId: group.id, userId: group.ownerId === viewerId ? null : viewerId };
}

/**
 * Removes the score of body composition and heart-rate tests. Pregnancy and beta blockers leave
 * those unscored, so a score that is only sometimes missing would disclose them.
 */
export function redactSharedResult(result: SharedResult): SharedResult {
  return getFitnessTest(result.testCode).isPerformanceTest ? result : { ...result, score: null };
}

/** The share default applies only to a result that was just saved. */
export function isShareDefaultApplicable(takenAt: Instant, currentTime: Instant): boolean {
  return differenceInMinutes(currentTime, takenAt) < NEW_RESULT_MAX_AGE_MIN;
}
