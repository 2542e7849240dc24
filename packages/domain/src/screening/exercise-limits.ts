import { type Exercise, loadsArea, type MovementPattern } from '../exercises/index.ts';
import type { MemberLimits } from './limits.ts';
import {
  describeFlagCause,
  describeInjuredAreas,
  findImpactReason,
  GENTLE_ONLY_REASON,
} from './reasons.ts';

/** What moderate effort means for a lift. */
export const EFFORT_CEILING = {
  /** The highest starting load, as a fraction of the one-repetition maximum. */
  maxOneRepMaxFraction: 0.6,
  minReps: 10,
  repsInReserve: 4,
  /** A target rises only after this RPE or below. */
  maxProgressionRpe: 5,
  /** A target falls after this RPE or above. */
  minReductionRpe: 8,
  instruction: 'Stop with 4 reps to spare',
};

const NON_LIFT_PATTERNS: MovementPattern[] = ['cardio', 'balance', 'mobility'];
const GENTLE_CODES = ['gentleWalk', 'pelvicFloorSqueeze'];
const OWN_EXERCISE_RESTRICTION = 'We can’t check that your own exercise suits your health answers.';

/** Returns the sentence that says why `exercise` has the effort ceiling, or `null` without one. */
export function findCeilingReason(limits: MemberLimits, exercise: Exercise): string | null {
  if (NON_LIFT_PATTERNS.includes(exercise.pattern)) return null;
  if (limits.ceilingFlag) return `Kept moderate ${describeFlagCause(limits.ceilingFlag)}.`;

  const areas = limits.injuredAreas.filter((area) => loadsArea(exercise, area));
  if (areas.length === 0) return null;
  return `Kept moderate because it loads ${describeInjuredAreas(areas)}.`;
}

export function hasEffortCeiling(limits: MemberLimits, exercise: Exercise): boolean {
  return findCeilingReason(limits, exercise) !== null;
}

function isGentleExercise({ code, pattern }: Exercise): boolean {
  return pattern === 'mobility' || GENTLE_CODES.includes(code);
}

function findExclusion(limits: MemberLimits, exercise: Exercise): string | null {
  if (limits.isGentleOnly && !isGentleExercise(exercise)) return GENTLE_ONLY_REASON;
  if (limits.trimester === null) return null;
  if (exercise.isOwn)
    return 'In pregnancy we leave out your own exercises, as we can’t check them.';
  if (exercise.isSupine) return 'In pregnancy we leave out exercises done lying on your back.';
  if (exercise.isProne) return 'In pregnancy we leave out exercises done lying on your front.';
  if (exercise.hasFallRisk) return 'In pregnancy we leave out exercises with a risk of falling.';
  return exercise.isJumping ? findImpactReason(limits) : null;
}

/** True when the member cannot choose `exercise` at all. The picker marks other restrictions. */
export function isExerciseExcluded(limits: MemberLimits, exercise: Exercise): boolean {
  return findExclusion(limits, exercise) !== null;
}

/** Returns the sentence that says why plans and suggested swaps leave out `exercise`, or `null`. */
export function findExerciseRestriction(limits: MemberLimits, exercise: Exercise): string | null {
  const exclusion = findExclusion(limits, exercise);
  if (exclusion !== null) return exclusion;

  const restriction = findRiskRestriction(limits, exercise);
  return restriction !== null && exercise.isOwn ? OWN_EXERCISE_RESTRICTION : restriction;
}

function findRiskRestriction(limits: MemberLimits, exercise: Exercise): string | null {
  const areas = limits.injuredAreas.filter((area) => exercise.stressedAreas.includes(area));
  if (areas.length > 0) return `It puts a lot of load on ${describeInjuredAreas(areas)}.`;
  if (exercise.hasFallRisk && limits.flags.includes('fall')) {
    return `We leave out exercises with a risk of falling, ${describeFlagCause('fall')}.`;
  }
  return exercise.isJumping ? findImpactReason(limits) : null;
}
