import { groupByKey, sortByKey, sumValues } from '../common/index.ts';
import { type Exercise, getExercise, type Muscle } from '../exercises/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { getBlock, isPeakWeek } from './blocks.ts';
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

/** Adds a set to each main lift that has time for it. An accessory can lose a set, but stays. */
function addPeakSets(allocated: readonly PlannedExercise[], limits: LiftLimits): PlannedExercise[] {
  const mainLifts = allocated.filter(isMain);
  const accessories = allocated.filter((lift) => !isMain(lift));
  const peakLifts = mainLifts.map((lift) => ({ ...lift, targetSets: lift.targetSets + 1 }));
  return addWithinLimits(
    [...mainLifts, ...accessories.map(reduceToMinimumSets)],
    [...peakLifts, ...accessories],
    { ...limits, getMaxSetCount: () => Infinity },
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
  const baseLifts = addWithinLimits([], candidates, limits);

  const hasPeakSets =
    isPeakWeek(getBlock(member)) && member.limits.flags.length === 0 && !member.isDetrained;
  const allocated = hasPeakSets ? addPeakSets(baseLifts, limits) : baseLifts;
  return sortByKey(lifts, getOrderRank).flatMap((lift) =>
    allocated.filter(({ code }) => code === lift.code),
  );
}
