import { sortByKey, sumValues } from '../common/index.ts';
import { type Exercise, getExercise, type Muscle } from '../exercises/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { planSteadyCardio } from './cardio.ts';
import { estimateBudgetSeconds } from './duration.ts';
import { addsCardioMinutes } from './focus.ts';
import { type ConditioningDay, GOAL_RULES } from './goals.ts';
import type { Member } from './member.ts';
import { getMovementGroup, isLift, isSteadyCardio } from './movements.ts';
import { addPeakSets } from './peak-sets.ts';
import { fitAtReachedTargets } from './reached-targets.ts';
import type { PlannedWorkout } from './schema.ts';
import { fillSlots } from './selection.ts';
import { allocateSets, estimateMinLiftingSeconds } from './set-allocation.ts';
import type { Slot } from './slots.ts';
import { mergeSets, planDrill, planSupportWork, type WorkoutOutline } from './support-work.ts';
import { getWorkoutKey } from './workout-key.ts';

type WorkoutPart = 'power' | 'lift' | 'drill' | 'steadyCardio' | 'balance' | 'mobility';

const LIFTING_DAY_ORDER: WorkoutPart[] = [
  'power',
  'lift',
  'drill',
  'steadyCardio',
  'balance',
  'mobility',
];
const CONDITIONING_DAY_ORDER: WorkoutPart[] = [
  'steadyCardio',
  'power',
  'drill',
  'lift',
  'balance',
  'mobility',
];

/** The lifts chosen for one workout, in order of priority. */
export type LiftSelection = Pick<WorkoutOutline, 'name' | 'lifts'>;

/** Returns `Upper body`, `Lower body` or `Full body`. */
export function nameBodyRegion(lifts: readonly Exercise[]): string {
  const multiJointLifts = lifts.filter(getMovementGroup);
  if (multiJointLifts.every((lift) => !lift.isLowerBody)) return 'Upper body';
  return multiJointLifts.every((lift) => lift.isLowerBody) ? 'Lower body' : 'Full body';
}

export function outlineLiftingDay(
  selection: LiftSelection,
  dayIndex: number,
  member: Member,
): WorkoutOutline {
  const { hasPowerWork, afterLifting } = GOAL_RULES[member.goalPath];
  const powerSlot = dayIndex % 2 === 0 ? 'verticalPower' : 'horizontalPower';
  const powerSlots: Slot[] = hasPowerWork ? [powerSlot] : [];
  return { ...selection, powerSlots, conditioning: afterLifting, focuses: [] };
}

export function outlineConditioningDay(day: ConditioningDay): WorkoutOutline {
  return { name: day.name, lifts: [], powerSlots: [], conditioning: day, focuses: [] };
}

function getWorkoutPart(exercise: Exercise): WorkoutPart {
  const { pattern } = exercise;
  if (pattern === 'power' || pattern === 'balance' || pattern === 'mobility') return pattern;
  if (isLift(exercise)) return 'lift';
  return isSteadyCardio(exercise) ? 'steadyCardio' : 'drill';
}

/** Removes sets from the last entry that has the most, until `exercises` fit or have one each. */
function trimSets(exercises: readonly PlannedExercise[], maxSeconds: number): PlannedExercise[] {
  let trimmed = [...exercises];
  while (sumValues(trimmed, estimateBudgetSeconds) > maxSeconds) {
    const longest = sortByKey(trimmed, (item) => item.targetSets).at(-1);
    if (!longest || longest.targetSets === 1) break;
    trimmed = trimmed.map((item) =>
      item === longest ? { ...item, targetSets: item.targetSets - 1 } : item,
    );
  }
  return trimmed;
}

function planCoolDown(
  slots: readonly Slot[],
  planned: readonly PlannedExercise[],
  availableSeconds: number,
  member: Member,
): PlannedExercise[] {
  const selected = planned.map(({ code }) => getExercise(code));
  const coolDown: PlannedExercise[] = [];
  for (const exercise of fillSlots(slots, member, selected)) {
    const candidate = planDrill(exercise, member);
    const totalSeconds = sumValues([...planned, ...coolDown, candidate], estimateBudgetSeconds);
    if (totalSeconds <= availableSeconds) coolDown.push(candidate);
  }
  return coolDown;
}

/**
 * Allocates the session's time to `outline`, which is one of `weekOutlines`. Time goes to steady
 * cardio, one set of each support exercise, two sets of each main lift, the other support sets, the
 * other lifting sets and the cool-down, in that order.
 */
export function buildWorkout(
  outline: WorkoutOutline,
  weekOutlines: readonly WorkoutOutline[],
  member: Member,
): PlannedWorkout {
  const { name, lifts, conditioning, focuses } = outline;
  const { maxWeeklySetsPerMuscle, maxLiftCount } = GOAL_RULES[member.goalPath];

  function getMaxSetCount(muscle: Muscle): number {
    const outlines = weekOutlines.filter((other) =>
      other.lifts.some((lift) => lift.muscles[0] === muscle),
    );
    return Math.floor(maxWeeklySetsPerMuscle / outlines.length);
  }

  const cardio = planSteadyCardio(conditioning, focuses.find(addsCardioMinutes), member);
  const nonCardioSeconds = member.sessionMin * 60 - (cardio?.reservedSeconds ?? 0);
  const supportWork = planSupportWork(outline, member);
  const reservedWork = trimSets(
    supportWork,
    nonCardioSeconds - estimateMinLiftingSeconds(lifts, member),
  );
  const availableSeconds = nonCardioSeconds - sumValues(reservedWork, estimateBudgetSeconds);
  const liftWork = allocateSets(lifts, { availableSeconds, maxLiftCount, getMaxSetCount }, member);
  const work = mergeSets([...addPeakSets(liftWork, member), ...supportWork]);
  const coolDown = planCoolDown(conditioning.coolDownSlots, work, nonCardioSeconds, member);

  const order = lifts.length > 0 ? LIFTING_DAY_ORDER : CONDITIONING_DAY_ORDER;
  const exercises = sortByKey(
    [...work, ...(cardio ? [cardio.planned] : []), ...coolDown],
    ({ code }) => order.indexOf(getWorkoutPart(getExercise(code))),
  );
  return {
    key: getWorkoutKey({ name }),
    name,
    exercises: fitAtReachedTargets(exercises, member),
  };
}
