import type { BodyArea } from '../profile/index.ts';
import type { MemberLimits } from './limits.ts';
import {
  describeFlagCause,
  describeInjuredAreas,
  findImpactReason,
  GENTLE_ONLY_REASON,
} from './reasons.ts';

/** What a fitness test asks of the body. */
export interface TestDemands {
  /** As many, as hard or as fast as possible. */
  isAllOut?: boolean;
  /** A forward reach while seated on the floor. */
  isFloorReach?: boolean;
  /** Running or jumping. */
  isImpact?: boolean;
  /** The areas that the test loads most. */
  stressedAreas?: readonly BodyArea[];
}

/** An injury without its area can be in any of `stressedAreas`. */
function findAllOutRestriction(
  limits: MemberLimits,
  { stressedAreas = [] }: TestDemands,
): string | null {
  const { flags, injuredAreas, isGentleOnly } = limits;
  if (isGentleOnly) return GENTLE_ONLY_REASON;
  const flag = flags.find((item) => item === 'pregnancy' || item === 'recentBirth');
  if (flag) return `We leave out all-out tests, ${describeFlagCause(flag)}.`;

  if (flags.includes('injury') && injuredAreas.length === 0 && stressedAreas.length > 0) {
    return 'We leave out all-out tests until you tell us where you’re injured.';
  }
  const areas = injuredAreas.filter((area) => stressedAreas.includes(area));
  if (areas.length === 0) return null;
  return `We leave out all-out tests that load ${describeInjuredAreas(areas)}.`;
}

/** Returns the sentence that says why a test is left out, or `null` if it may be offered. */
export function findTestRestriction(limits: MemberLimits, demands: TestDemands): string | null {
  const allOutRestriction = demands.isAllOut ? findAllOutRestriction(limits, demands) : null;
  if (allOutRestriction !== null) return allOutRestriction;
  if (demands.isFloorReach && limits.trimester !== null) {
    return `We leave out reaching tests on the floor, ${describeFlagCause('pregnancy')}.`;
  }
  return demands.isImpact ? findImpactReason(limits) : null;
}

/**
 * Like `findTestRestriction`, for a challenge or a duel. A competition rewards maximal effort, so
 * the effort ceiling also rules out an all-out test in one.
 */
export function findCompetitionRestriction(
  limits: MemberLimits,
  demands: TestDemands,
): string | null {
  const restriction = findTestRestriction(limits, demands);
  if (restriction !== null) return restriction;
  if (!demands.isAllOut || limits.ceilingFlag === null) return null;
  return `We leave out all-out contests, ${describeFlagCause(limits.ceilingFlag)}.`;
}
