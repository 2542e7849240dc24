import type { FitnessDomain } from '../assessment/index.ts';
import type { Exercise, Muscle } from '../exercises/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { planConditioning } from './conditioning.ts';
import { estimateWorkoutSeconds } from './duration.ts';
import { GOAL_RULES, type WorkoutTemplate } from './goals.ts';
import type { Member } from './member.ts';
import { getMovementGroup } from './movements.ts';
import type { PlannedWorkout } from './schema.ts';
import { fillSlots } from './selection.ts';
import { allocateSets } from './set-allocation.ts';
import type { Slot } from './slots.ts';
import { planExercise } from './targets.ts';

/** Below this length, the power and focus blocks have one set fewer. */
const SHORT_SESSION_MIN = 30;

const FOCUS_SLOTS: Record<FitnessDomain, Slot> = {
  strength: 'strengthFocus',
  cardio: 'sprints',
  flexibility: 'hamstringMobility',
  balance: 'balance',
  bodyComposition: 'intervals',
  functional: 'movementFocus',
};

/** The lifts chosen for one workout, in order of priority. */
export interface LiftSelection {
  name: string;
  lifts: readonly Exercise[];
}

/** Returns `Upper body`, `Lower body` or `Full body`. */
export function nameBodyRegion(lifts: readonly Exercise[]): string {
  const multiJointLifts = lifts.filter(getMovementGroup);
  if (multiJointLifts.every((lift) => !lift.isLowerBody)) return 'Upper body';
  return multiJointLifts.every((lift) => lift.isLowerBody) ? 'Lower body' : 'Full body';
}

function planFocusBlock(selected: readonly Exercise[], member: Member): PlannedExercise[] {
  if (!member.weakestDomain) return [];
  const targetSets = member.sessionMin < SHORT_SESSION_MIN ? 1 : 2;
  return fillSlots([FOCUS_SLOTS[member.weakestDomain]], member, selected).map((exercise) =>
    planExercise(exercise, { role: 'focus', targetSets }, member),
  );
}

function planPowerBlock(workoutIndex: number, member: Member): PlannedExercise[] {
  if (!GOAL_RULES[member.goalPath].hasPowerWork) return [];
  const slot = workoutIndex % 2 === 0 ? 'verticalPower' : 'horizontalPower';
  const targetSets = member.sessionMin < SHORT_SESSION_MIN ? 2 : 3;
  return fillSlots([slot], member).map((exercise) =>
    planExercise(exercise, { role: 'accessory', targetSets }, member),
  );
}

/** Builds power work, lifts, the focus block and conditioning for one of `weekSelections`. */
export function buildLiftingWorkout(
  selection: LiftSelection,
  weekSelections: readonly LiftSelection[],
  member: Member,
): PlannedWorkout {
  const { maxWeeklySetsPerMuscle, maxLiftCount, finisherSlots } = GOAL_RULES[member.goalPath];

  function getMaxSetCount(muscle: Muscle): number {
    const workouts = weekSelections.filter(({ lifts }) =>
      lifts.some((lift) => lift.muscles[0] === muscle),
    );
    return Math.floor(maxWeeklySetsPerMuscle / workouts.length);
  }

  const powerBlock = planPowerBlock(weekSelections.indexOf(selection), member);
  const focusBlock = planFocusBlock(selection.lifts.filter(getMovementGroup), member);
  const lifts = selection.lifts.filter(
    (lift) => !focusBlock.some(({ code }) => code === lift.code),
  );
  const availableSeconds =
    member.sessionMin * 60 - estimateWorkoutSeconds([...powerBlock, ...focusBlock]);
  const liftBlock = allocateSets(lifts, { availableSeconds, maxLiftCount, getMaxSetCount }, member);

  const exercises = [...powerBlock, ...liftBlock, ...focusBlock];
  const conditioning = planConditioning(finisherSlots, exercises, member);
  return { name: selection.name, exercises: [...exercises, ...conditioning] };
}

export function buildConditioningWorkout(
  { name, slots }: WorkoutTemplate,
  member: Member,
): PlannedWorkout {
  const focusBlock = planFocusBlock([], member);
  return { name, exercises: [...planConditioning(slots, focusBlock, member), ...focusBlock] };
}
