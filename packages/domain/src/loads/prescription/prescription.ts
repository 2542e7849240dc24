import { type Exercise, hasLoad } from '../../exercises/index.ts';
import { applyCheckInsToEquipment, isExerciseSuitable } from '../../planning/index.ts';
import {
  type Intensity,
  type PlannedExercise,
  roundDownToStep,
  type SessionExercise,
} from '../../training-records/index.ts';
import { clampLoad, countWeights, getLoadLimits } from '../available/limits.ts';
import { isProgressive } from '../next-target/outcome.ts';
import type { LoadContext } from './context.ts';
import { buildExerciseState } from './exercise-state.ts';
import { getStartReps } from './progression.ts';
import { computeTarget, reduceTarget } from './targets.ts';
import { selectVariant, type VariantSelection } from './variants.ts';

const LOW_INTENSITY_SET_COUNT = 2;
const LOW_INTENSITY_FACTOR = 0.8;

function describeFirstTarget(planned: PlannedExercise, exercise: Exercise): string {
  if (!isProgressive(exercise, planned.role)) return 'Fitted to your goal and session length';
  if (!hasLoad(exercise)) return 'Your first session sets the baseline';
  return 'Pick a load you can lift well in every set. It becomes your baseline';
}

function prescribeExercise(
  planned: PlannedExercise,
  selection: VariantSelection,
  context: LoadContext,
): SessionExercise {
  const { exercise, limits, reason, startLoadKg = 0 } = selection;
  const startKg = roundDownToStep(startLoadKg / countWeights(exercise), limits.stepKg);
  const startReps = getStartReps(exercise, planned, context);
  const target = isProgressive(exercise, planned.role)
    ? computeTarget(selection, startReps, context)
    : undefined;
  return {
    ...planned,
    code: exercise.code,
    targetKg: target?.kg ?? clampLoad(startKg, limits),
    targetReps: target?.reps ?? startReps,
    planned: { code: planned.code, targetReps: planned.targetReps },
    previous: target?.previous ?? null,
    reason: reason ?? target?.reason ?? describeFirstTarget(planned, exercise),
    isSkipped: false,
  };
}

/** Lowers the sets or the load of `prescription`, which must be of a higher intensity. */
export function applyIntensity(
  prescription: SessionExercise,
  intensity: Intensity,
  context: LoadContext,
): SessionExercise {
  if (intensity === 'moderate' && prescription.role === 'accessory') {
    return { ...prescription, targetSets: Math.max(1, prescription.targetSets - 1) };
  }
  if (intensity !== 'low') return prescription;

  const targetSets = Math.min(LOW_INTENSITY_SET_COUNT, prescription.targetSets);
  const exercise = context.catalog.getExercise(prescription.code);
  const isTargetFixed =
    !isProgressive(exercise, prescription.role) || !context.catalog.hasExercise(exercise.code);
  if (isTargetFixed) return { ...prescription, targetSets };

  const limits = getLoadLimits(exercise, context.settings, context.member.units);
  const usual = { kg: prescription.targetKg, reps: prescription.targetReps };
  const { kg, reps } = reduceTarget(exercise, usual, LOW_INTENSITY_FACTOR, limits);
  return {
    ...prescription,
    targetSets,
    targetKg: kg,
    targetReps: reps,
    reason: 'A light day, which leaves your usual target unchanged',
  };
}

/** Returns a variant and its targets for each planned exercise. None is one of `reservedCodes`. */
export function prescribeExercises(
  plannedExercises: readonly PlannedExercise[],
  intensity: Intensity,
  context: LoadContext,
  reservedCodes: readonly string[] = [],
): SessionExercise[] {
  const member = applyCheckInsToEquipment(context.member, context.checkIns);
  const usedCodes = new Set([...reservedCodes, ...plannedExercises.map(({ code }) => code)]);
  function isAvailable(exercise: Exercise): boolean {
    return !usedCodes.has(exercise.code) && isExerciseSuitable(exercise, member);
  }

  const prescriptions: SessionExercise[] = [];
  for (const planned of plannedExercises) {
    usedCodes.delete(planned.code);
    const state = buildExerciseState(context.catalog.getExercise(planned.code), context);
    const selection = isProgressive(state.exercise, planned.role)
      ? selectVariant(state, isAvailable, context)
      : state;
    usedCodes.add(selection.exercise.code);
    const prescription = prescribeExercise(planned, selection, context);
    prescriptions.push(applyIntensity(prescription, intensity, context));
  }
  return prescriptions;
}

/** Prescribes an exercise that the user picked, which no variant replaces. */
export function prescribeChosenExercise(
  chosen: PlannedExercise,
  intensity: Intensity,
  context: LoadContext,
): SessionExercise {
  const state = buildExerciseState(context.catalog.getExercise(chosen.code), context);
  return applyIntensity(prescribeExercise(chosen, state, context), intensity, context);
}
