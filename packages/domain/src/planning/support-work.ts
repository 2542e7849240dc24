import { type Exercise, getExercise } from '../exercises/index.ts';
import { hasEffortCeiling, isOlderAdult } from '../screening/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import type { Focus } from './focus.ts';
import type { Conditioning } from './goals.ts';
import type { Member } from './member.ts';
import { isLift, isSteadyCardio } from './movements.ts';
import { fillSlots, isDuplicate } from './selection.ts';
import type { Slot } from './slots.ts';
import { planConditioningExercise, planExercise } from './targets.ts';

/** Below this length, power and balance work have one set fewer. */
const SHORT_SESSION_MIN = 30;
/** Below this score, a focus has three sets and not two. */
const LOW_FOCUS_SCORE = 15;
const PELVIC_FLOOR_SECONDS = 120;
const DRILL_LIFT_SET_COUNT = 3;
const MAX_MERGED_SET_COUNT = 6;

/** What one workout consists of, before time and sets are allocated. */
export interface WorkoutOutline {
  name: string;
  /** In order of priority. Empty on a conditioning day. */
  lifts: readonly Exercise[];
  powerSlots: readonly Slot[];
  conditioning: Conditioning;
  focuses: readonly Focus[];
}

/** Combines the entries that have one code into the first of them. */
export function mergeSets(exercises: readonly PlannedExercise[]): PlannedExercise[] {
  const exercisesByCode = new Map<string, PlannedExercise>();
  for (const planned of exercises) {
    const first = exercisesByCode.get(planned.code) ?? { ...planned, targetSets: 0 };
    const targetSets = Math.min(MAX_MERGED_SET_COUNT, first.targetSets + planned.targetSets);
    // As an accessory, a focus would be the first to lose sets.
    const role = first.role === 'accessory' ? planned.role : first.role;
    exercisesByCode.set(planned.code, { ...first, role, targetSets });
  }
  return [...exercisesByCode.values()];
}

/** A focus on one of `lifts` adds sets to that lift. */
function planFocusSets(focus: Focus, lifts: readonly Exercise[], member: Member): PlannedExercise {
  const setCount = focus.score !== null && focus.score < LOW_FOCUS_SCORE ? 3 : 2;
  const lift = lifts.find((other) => isDuplicate(other, focus.exercise));
  const targetSets = lift ? setCount - 1 : setCount;
  return planExercise(lift ?? focus.exercise, { role: 'focus', targetSets }, member);
}

/** Balance work has the focus role, because the target of a conditioning exercise never rises. */
export function planDrill(exercise: Exercise, member: Member): PlannedExercise {
  if (isLift(exercise)) {
    return planExercise(exercise, { role: 'accessory', targetSets: DRILL_LIFT_SET_COUNT }, member);
  }
  const planned = planConditioningExercise(exercise, member);
  return exercise.pattern === 'balance' ? { ...planned, role: 'focus' } : planned;
}

/** Gives all balance work the variant of the first, which is that of a balance focus. */
function unifyBalanceWork(exercises: readonly PlannedExercise[]): PlannedExercise[] {
  const balanceWork = exercises.filter(({ code }) => getExercise(code).pattern === 'balance');
  const [first] = balanceWork;
  return exercises.map((planned) =>
    first && balanceWork.includes(planned) ? { ...first, targetSets: planned.targetSets } : planned,
  );
}

/** Returns the work of `outline` other than its lifts, steady cardio and cool-down, by priority. */
export function planSupportWork(outline: WorkoutOutline, member: Member): PlannedExercise[] {
  const { limits } = member;
  const { lifts, focuses, powerSlots, conditioning } = outline;
  const isShort = member.sessionMin < SHORT_SESSION_MIN;
  const needsBalanceWork =
    (isOlderAdult(member) || limits.flags.includes('fall')) &&
    !conditioning.drillSlots.includes('balance');

  const pelvicFloorWork = fillSlots(limits.needsPelvicFloorWork ? ['pelvicFloor'] : [], member).map(
    (exercise) => ({
      ...planExercise(exercise, { role: 'focus', targetSets: 1 }, member),
      targetReps: PELVIC_FLOOR_SECONDS,
    }),
  );
  const focusWork = focuses
    .filter(({ exercise }) => !isSteadyCardio(exercise))
    .map((focus) => planFocusSets(focus, lifts, member));
  const balanceWork = fillSlots(needsBalanceWork ? ['balance'] : [], member).map((exercise) =>
    planExercise(exercise, { role: 'focus', targetSets: isShort ? 1 : 2 }, member),
  );
  const powerWork = fillSlots(powerSlots, member)
    .filter((exercise) => !hasEffortCeiling(limits, exercise))
    .map((exercise) =>
      planExercise(exercise, { role: 'accessory', targetSets: isShort ? 2 : 3 }, member),
    );
  const drills = fillSlots(conditioning.drillSlots, member).map((exercise) =>
    planDrill(exercise, member),
  );
  return mergeSets(
    unifyBalanceWork([...pelvicFloorWork, ...focusWork, ...balanceWork, ...powerWork, ...drills]),
  );
}
