import { groupByKey, sortByKey, sumValues } from '../common/index.ts';
import { type Exercise, getExercise, type Muscle } from '../exercises/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { acceptCandidates } from './candidates.ts';
import { estimateBudgetSeconds } from './duration.ts';
import { MIN_SET_COUNT, planFullLifts } from './lift-targets.ts';
import type { Member } from './member.ts';
import { getMovementGroup } from './movements.ts';

interface LiftLimits {
  availableSeconds: number;
  maxLiftCount: number;
  /** The maximum number of sets in this workout for the lifts with one primary muscle. */
  getMaxSetCount: (muscle: Muscle) => number;
}

function isMain({ role }: PlannedExercise): boolean {
  return role === 'main';
}

function reduceToMinimumSets(planned: PlannedExercise): PlannedExercise {
  return { ...planned, targetSets: MIN_SET_COUNT };
}

/** A multi-joint accessory gets two sets if its full number does not fit. */
function listSetOptions(accessory: PlannedExercise): PlannedExercise[] {
  const isMultiJoint = getMovementGroup(getExercise(accessory.code)) !== undefined;
  return isMultiJoint ? [reduceToMinimumSets(accessory), accessory] : [accessory];
}

/** Returns the time of two sets of each main lift of `lifts`, at the shortest rest. */
export function estimateMinLiftingSeconds(lifts: readonly Exercise[], member: Member): number {
  const mainLifts = planFullLifts(lifts, 0, member).filter(isMain);
  return sumValues(mainLifts.map(reduceToMinimumSets), estimateBudgetSeconds);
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
  const fullLifts = planFullLifts(lifts, limits.availableSeconds, member);
  const mainLifts = fullLifts.filter(isMain);
  const accessories = fullLifts.filter((lift) => !isMain(lift));
  const candidates = [
    ...mainLifts.map(reduceToMinimumSets),
    ...mainLifts,
    ...accessories.flatMap(listSetOptions),
  ];
  const allocated = acceptCandidates(candidates, (proposed) => isWithinLimits(proposed, limits));
  return sortByKey(lifts, getOrderRank).flatMap((lift) =>
    allocated.filter(({ code }) => code === lift.code),
  );
}
