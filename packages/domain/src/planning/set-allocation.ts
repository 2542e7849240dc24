import { groupByKey, sortByKey, sumValues } from '../common/index.ts';
import { type Exercise, getExercise, hasLoad, type Muscle } from '../exercises/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { estimateExerciseSeconds } from './duration.ts';
import { GOAL_RULES } from './goals.ts';
import type { Member } from './member.ts';
import { getMovementGroup } from './movements.ts';
import { planExercise } from './targets.ts';

const MIN_SET_COUNT = 2;
/** The fraction of the lifting time that main lifts may take before their rest is shortened. */
const MAIN_LIFT_FRACTION = 0.8;
const MAX_ACCESSORY_REST_SECONDS = 90;

interface LiftLimits {
  availableSeconds: number;
  maxLiftCount: number;
  /** The most sets in this workout for the lifts with one primary muscle. */
  getMaxSetCount: (muscle: Muscle) => number;
}

/** A bodyweight target grows from week to week, so the middle of its range is budgeted. */
function estimateBudgetSeconds(planned: PlannedExercise): number {
  const { targetRange } = getExercise(planned.code);
  const targetReps = targetRange ? (targetRange.min + targetRange.max) / 2 : planned.targetReps;
  return estimateExerciseSeconds({ ...planned, targetReps });
}

/** The first lift of each movement group is a main lift. */
function isMainLift(lift: Exercise, lifts: readonly Exercise[]): boolean {
  const group = getMovementGroup(lift);
  return group !== undefined && lifts.find((other) => getMovementGroup(other) === group) === lift;
}

/** Gives every lift its goal's full number of sets. */
function planFullLifts(
  lifts: readonly Exercise[],
  mainRestSeconds: number,
  member: Member,
): PlannedExercise[] {
  const { mainSetCount, accessorySetCount } = GOAL_RULES[member.goalPath];
  const accessoryRestSeconds = Math.min(mainRestSeconds, MAX_ACCESSORY_REST_SECONDS);
  return lifts.map((lift) => {
    const isMain = isMainLift(lift, lifts);
    const planned = isMain
      ? planExercise(lift, { role: 'main', targetSets: mainSetCount }, member)
      : planExercise(lift, { role: 'accessory', targetSets: accessorySetCount }, member);
    if (!hasLoad(lift) || !getMovementGroup(lift)) return planned;
    return { ...planned, restSeconds: isMain ? mainRestSeconds : accessoryRestSeconds };
  });
}

function reduceToMinimumSets(planned: PlannedExercise): PlannedExercise {
  return { ...planned, targetSets: MIN_SET_COUNT };
}

/** Returns the goal's longest rest at which the main lifts fit in full, or else its shortest. */
function chooseRestSeconds(
  lifts: readonly Exercise[],
  availableSeconds: number,
  member: Member,
): number {
  const { restSecondsOptions } = GOAL_RULES[member.goalPath];
  const mainLifts = lifts.filter((lift) => isMainLift(lift, lifts));
  const longestFitting = restSecondsOptions.find(
    (restSeconds) =>
      sumValues(planFullLifts(mainLifts, restSeconds, member), estimateBudgetSeconds) <=
      availableSeconds,
  );
  return longestFitting ?? Math.min(...restSecondsOptions);
}

function isWithinLimits(lifts: readonly PlannedExercise[], limits: LiftLimits): boolean {
  if (lifts.length > limits.maxLiftCount) return false;
  if (sumValues(lifts, estimateBudgetSeconds) > limits.availableSeconds) return false;
  const liftsByMuscle = groupByKey(lifts, ({ code }) => getExercise(code).muscles[0]);
  return [...liftsByMuscle].every(
    ([muscle, muscleLifts]) =>
      sumValues(muscleLifts, (lift) => lift.targetSets) <= limits.getMaxSetCount(muscle),
  );
}

/** Adds each candidate that stays within `limits`, replacing the entry with the same code. */
function addWithinLimits(
  allocated: readonly PlannedExercise[],
  candidates: readonly PlannedExercise[],
  limits: LiftLimits,
): PlannedExercise[] {
  let accepted = [...allocated];
  for (const candidate of candidates) {
    const proposed = [...accepted.filter(({ code }) => code !== candidate.code), candidate];
    if (isWithinLimits(proposed, limits)) accepted = proposed;
  }
  return accepted;
}

/** Multi-joint lifts come first and core work last. */
function getOrderRank(lift: Exercise): number {
  if (getMovementGroup(lift)) return 0;
  return lift.pattern === 'core' ? 2 : 1;
}

/** Distributes sets over `lifts`, which are in order of priority. Omits those that do not fit. */
export function allocateSets(
  lifts: readonly Exercise[],
  limits: LiftLimits,
  member: Member,
): PlannedExercise[] {
  const { conditioningFraction } = GOAL_RULES[member.goalPath];
  const liftingSeconds = limits.availableSeconds - member.sessionMin * 60 * conditioningFraction;
  const restSeconds = chooseRestSeconds(lifts, liftingSeconds * MAIN_LIFT_FRACTION, member);
  const fullLifts = planFullLifts(lifts, restSeconds, member);
  const mainLifts = fullLifts.filter((lift) => lift.role === 'main');
  const accessories = fullLifts.filter((lift) => lift.role === 'accessory');

  // Only the first sets of the main lifts may use the time that is kept for conditioning.
  const minimum = addWithinLimits([], mainLifts.map(reduceToMinimumSets), limits);
  const allocated = addWithinLimits(minimum, [...mainLifts, ...accessories], {
    ...limits,
    availableSeconds: liftingSeconds,
  });
  return sortByKey(lifts, getOrderRank).flatMap((lift) =>
    allocated.filter(({ code }) => code === lift.code),
  );
}
