import type { LocalDate } from '../common/index.ts';
import { BUILT_IN_CATALOG, type Exercise, type ExerciseCatalog } from '../exercises/index.ts';
import type {
  CheckIn,
  Intensity,
  PlannedExercise,
  PrescribedIntensity,
} from '../training-records/index.ts';
import { findChoiceRestriction, hasEquipmentFor, isExerciseAllowed } from './eligibility.ts';
import type { Member } from './member.ts';
import { isLift, isSameMovement, isSteadyCardio } from './movements.ts';
import type { PlanDraft } from './schema.ts';
import { fillSlots, selectClosestExercise } from './selection.ts';
import type { Slot } from './slots.ts';
import { planConditioningExercise, planExercise } from './targets.ts';

const MOBILITY_SET_COUNT = 2;
const UPPER_MOBILITY_SLOTS: Slot[] = ['shoulderMobility', 'spineMobility'];
const MOBILITY_SLOTS: Slot[] = [...UPPER_MOBILITY_SLOTS, 'hipMobility', 'hamstringMobility'];
const UPPER_BODY_SLOTS: Slot[] = [
  'row',
  'chestPress',
  'overheadPress',
  'pulldown',
  'deepCore',
  'biceps',
  'triceps',
];

interface Replacement {
  shouldReplace: (exercise: Exercise, planned: PlannedExercise) => boolean;
  /** Returning `undefined` removes the exercise. */
  findReplacement: (exercise: Exercise, selected: readonly Exercise[]) => Exercise | undefined;
}

function replaceExercises(
  exercises: readonly PlannedExercise[],
  { shouldReplace, findReplacement }: Replacement,
  member: Member,
  completed: readonly Exercise[],
  catalog: ExerciseCatalog,
): PlannedExercise[] {
  const unchangedExercises = exercises
    .filter((planned) => !shouldReplace(catalog.getExercise(planned.code), planned))
    .map(({ code }) => catalog.getExercise(code));
  const selected = [...completed, ...unchangedExercises];
  return exercises.flatMap((planned) => {
    const exercise = catalog.getExercise(planned.code);
    if (!shouldReplace(exercise, planned)) return [planned];
    const replacement = findReplacement(exercise, selected);
    if (!replacement) return [];
    selected.push(replacement);
    if (isSteadyCardio(exercise) && isSteadyCardio(replacement)) {
      return [{ ...planConditioningExercise(replacement, member), targetReps: planned.targetReps }];
    }
    return isLift(replacement)
      ? [{ ...planExercise(replacement, planned, member), supersetNo: planned.supersetNo }]
      : [planConditioningExercise(replacement, member)];
  });
}

function createSoreLegsReplacement(member: Member): Replacement {
  return {
    shouldReplace: (exercise) => exercise.isLowerBody,
    findReplacement: (exercise, selected) => {
      const lifts = isLift(exercise) ? fillSlots(UPPER_BODY_SLOTS, member, selected) : [];
      const newLift = lifts.find((lift) => !selected.some((other) => isSameMovement(lift, other)));
      return newLift ?? fillSlots(UPPER_MOBILITY_SLOTS, member, selected)[0];
    },
  };
}

/** A member who chose an exercise has its equipment, except at home. */
function createDisallowedReplacement(member: Member, isAtHome: boolean): Replacement {
  return {
    shouldReplace: (exercise, planned) => {
      if (!planned.isChosen) return !isExerciseAllowed(exercise, member);
      if (isAtHome && !hasEquipmentFor(exercise, member.equipment)) return true;
      return findChoiceRestriction(exercise, planned, member) !== null;
    },
    findReplacement: (exercise, selected) => selectClosestExercise(exercise, member, selected),
  };
}

/** Returns `member` with the equipment that is available after `checkIns`. */
export function applyCheckInsToEquipment<Input extends Member>(
  member: Input,
  checkIns: readonly CheckIn[],
): Input {
  return checkIns.includes('atHome') ? { ...member, equipment: member.homeEquipment } : member;
}

/**
 * Adapts `exercises` to all of a day's `checkIns`, and replaces any that is not allowed today.
 * An unaffected entry keeps its identity. No replacement has one of `completedCodes`.
 */
export function applyCheckInsToExercises(
  exercises: readonly PlannedExercise[],
  checkIns: readonly CheckIn[],
  member: Member,
  completedCodes: readonly string[] = [],
  catalog: ExerciseCatalog = BUILT_IN_CATALOG,
): PlannedExercise[] {
  const equippedMember = applyCheckInsToEquipment(member, checkIns);
  const completed = completedCodes.map(catalog.getExercise);

  let adapted = [...exercises];
  if (checkIns.includes('cold')) {
    adapted = fillSlots(MOBILITY_SLOTS, equippedMember, completed).map((exercise) =>
      planExercise(
        exercise,
        { role: 'conditioning', targetSets: MOBILITY_SET_COUNT },
        equippedMember,
      ),
    );
  }
  if (checkIns.includes('soreLegs')) {
    adapted = replaceExercises(
      adapted,
      createSoreLegsReplacement(equippedMember),
      equippedMember,
      completed,
      catalog,
    );
  }
  adapted = replaceExercises(
    adapted,
    createDisallowedReplacement(equippedMember, checkIns.includes('atHome')),
    equippedMember,
    completed,
    catalog,
  );
  // Injuries can rule out every replacement for leg work.
  const isEmptied = adapted.length === 0 && exercises.length > 0 && completed.length === 0;
  return isEmptied
    ? [planConditioningExercise(catalog.getExercise('gentleWalk'), member)]
    : adapted;
}

/** `intensity` must not already include the effect of `checkIns`. */
export function applyCheckInsToIntensity<Input extends PrescribedIntensity>(
  intensity: Input,
  checkIns: readonly CheckIn[],
): Input | Intensity {
  if (checkIns.includes('cold')) return 'low';
  if (!checkIns.includes('tired')) return intensity;
  return intensity === 'high' ? 'moderate' : 'low';
}

export function getDayCheckIns(plan: PlanDraft, date: LocalDate): CheckIn[] {
  return plan.days.find((day) => day.date === date)?.checkIns ?? [];
}

export function setDayCheckIns(
  plan: PlanDraft,
  date: LocalDate,
  checkIns: readonly CheckIn[],
): PlanDraft {
  const days = plan.days.map((day) =>
    day.date === date ? { ...day, checkIns: [...new Set(checkIns)] } : day,
  );
  return { ...plan, days, isAutomatic: false };
}
