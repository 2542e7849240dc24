import { type Exercise, getExercise, hasLoad, isCatalogExercise } from '../exercises/index.ts';
import { isExerciseSuitable, applyCheckInsToEquipment } from '../planning/index.ts';
import type { Intensity, PlannedExercise, SessionExercise } from '../workout/schema.ts';
import type { LoadContext } from './context.ts';
import { isProgressive } from './history.ts';
import { clampLoad, countWeights, getLoadLimits } from './limits.ts';
import { getStartReps } from './progression.ts';
import { roundDownToStep } from './steps.ts';
import { computeTarget, reduceTarget } from './targets.ts';
import { selectVariant, type VariantSelection } from './variants.ts';

const LOW_INTENSITY_SET_COUNT = 2;
const LOW_INTENSITY_FACTOR = 0.8;

function describeFirstTarget(planned: PlannedExercise, exercise: Exercise): string {
  if (!isProgressive(planned)) return 'Fitted to your goal and session length';
  if (!hasLoad(exercise)) return 'Your first session sets the baseline';
  return 'Pick a load you can lift well in every set. It becomes your baseline';
}

function prescribeExercise(
  planned: PlannedExercise,
  { exercise, reason, startLoadKg = 0 }: VariantSelection,
  context: LoadContext,
): SessionExercise {
  const limits = getLoadLimits(exercise, context.settings, context.member.units);
  const startKg = roundDownToStep(startLoadKg / countWeights(exercise), limits.stepKg);
  const startReps = getStartReps(exercise, planned, context);
  const target = isProgressive(planned) ? computeTarget(exercise, startReps, context) : undefined;
  return {
    ...planned,
    code: exercise.code,
    targetKg: target?.kg ?? clampLoad(startKg, limits),
    targetReps: target?.reps ?? startReps,
    planned: { code: planned.code, targetReps: planned.targetReps },
    previous: target?.previous ?? null,
    reason: reason ?? target?.reason ?? describeFirstTarget(planned, exercise),
    isSkipped: false,
    isPerformed: false,
    previousBestScore: null,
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
  const isTargetFixed = !isProgressive(prescription) || !isCatalogExercise(prescription);
  if (isTargetFixed) return { ...prescription, targetSets };

  const exercise = getExercise(prescription.code);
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
    const selection = isProgressive(planned)
      ? selectVariant(planned.code, isAvailable, context)
      : { exercise: getExercise(planned.code) };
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
  const prescription = prescribeExercise(chosen, { exercise: getExercise(chosen.code) }, context);
  return applyIntensity(prescription, intensity, context);
}
