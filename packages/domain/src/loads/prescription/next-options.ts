import { findLastVariantEntry } from '../../exercise-history/index.ts';
import type { Exercise } from '../../exercises/index.ts';
import { isExerciseSuitable, planExercise } from '../../planning/index.ts';
import type { SessionExercise } from '../../training-records/index.ts';
import { isProgressive } from '../next-target/outcome.ts';
import type { LoadContext } from './context.ts';
import { buildExerciseState } from './exercise-state.ts';
import { prescribeExercises } from './prescription.ts';
import { findStepBack } from './variants.ts';

export interface NextTarget {
  last: SessionExercise;
  next: SessionExercise;
}

function hasNextTarget(
  { code, planned, role }: SessionExercise,
  { catalog }: LoadContext,
): boolean {
  const isKnown = catalog.hasExercise(code) && catalog.hasExercise(planned.code);
  return isKnown && isProgressive(catalog.getExercise(code), role);
}

/** Prescribes those of `performed` that progress again, for the current goal and screening. */
export function listNextTargets(
  performed: readonly SessionExercise[],
  context: LoadContext,
): NextTarget[] {
  const progressive = performed.filter((last) => hasNextTarget(last, context));
  const plannedExercises = progressive.map((last) => {
    const exercise = context.catalog.getExercise(last.planned.code);
    const replanned = planExercise(exercise, last, context.member);
    return last.isChosen ? { ...replanned, ...last.planned, isChosen: true } : replanned;
  });
  const prescriptions = prescribeExercises(plannedExercises, 'high', context);
  return progressive.flatMap((last, index) => {
    const next = prescriptions[index];
    return next ? [{ last, next }] : [];
  });
}

/** True when the last counted session of its planned exercise used the variant of `performed`. */
export function isLatestVariant(performed: SessionExercise, context: LoadContext): boolean {
  const entry = findLastVariantEntry(context.history, performed.planned.code, context.today);
  return entry?.prescription.code === performed.code;
}

/** Returns the variant to offer if the last session missed the lightest target of `exercise`. */
export function findEasierOffer(exercise: Exercise, context: LoadContext): Exercise | undefined {
  const { progression } = buildExerciseState(exercise, context);
  if (!progression?.hasMissedMinimum) return undefined;
  const { catalog, member } = context;
  return findStepBack(
    exercise,
    catalog.getExercise(progression.entry.prescription.planned.code),
    (variant) => isExerciseSuitable(variant, member),
    catalog,
  );
}

/** True when the member's override of `code` is newer than its last session and its calibration. */
export function hasActiveOverride(code: string, context: LoadContext): boolean {
  return buildExerciseState(context.catalog.getExercise(code), context).override !== undefined;
}
