import { type ExerciseEntry, findLastVariantEntry } from '../../exercise-history/index.ts';
import type { Exercise, ExerciseCatalog } from '../../exercises/index.ts';
import { type Calibration, isLighter } from '../../training-records/index.ts';
import { calibrateExercise } from '../available/calibration.ts';
import { countWeights } from '../available/limits.ts';
import type { LoadContext } from './context.ts';
import { buildExerciseState, type ExerciseState } from './exercise-state.ts';

type ExerciseFilter = (exercise: Exercise) => boolean;

export interface VariantSelection extends ExerciseState {
  /** Present if the variant differs from the last one performed. */
  reason?: string;
  /** The total load for a variant that has no target of its own yet. */
  startLoadKg?: number;
}

/** Follows `link` from `exercise` to the first variant that `isAvailable`. */
export function findVariant(
  exercise: Exercise,
  link: 'easierCode' | 'harderCode',
  isAvailable: ExerciseFilter,
  catalog: ExerciseCatalog,
): Exercise | undefined {
  const code = exercise[link];
  if (code === undefined) return undefined;
  const variant = catalog.getExercise(code);
  return isAvailable(variant) ? variant : findVariant(variant, link, isAvailable, catalog);
}

function selectAfterCalibration(
  planned: ExerciseState,
  calibration: Calibration,
  isAvailable: ExerciseFilter,
  context: LoadContext,
): VariantSelection {
  const { exercise, limits } = planned;
  const { startLoadKg, isUnderEmptyBar } = calibrateExercise(exercise, calibration, limits);
  const easier =
    isUnderEmptyBar && findVariant(exercise, 'easierCode', isAvailable, context.catalog);
  if (!easier) return planned;
  const reason = 'Your starting load is under the empty bar';
  return { ...buildExerciseState(easier, context), startLoadKg, reason };
}

function hasReachedBar(planned: ExerciseState, { exercise, progression }: ExerciseState): boolean {
  return (
    planned.exercise.loadType === 'barbell' &&
    exercise !== planned.exercise &&
    progression !== undefined &&
    isLighter(progression.previous.kg, progression.kg) &&
    isLighter(planned.limits.minLoadKg, progression.kg * countWeights(exercise))
  );
}

function selectAfterSession(
  planned: ExerciseState,
  entry: ExerciseEntry,
  isAvailable: ExerciseFilter,
  context: LoadContext,
): VariantSelection {
  const { catalog } = context;
  const exercise = catalog.getExercise(entry.prescription.code);
  const last = exercise === planned.exercise ? planned : buildExerciseState(exercise, context);
  const unchanged = isAvailable(exercise) ? last : planned;

  function selectLinkedVariant(
    link: 'easierCode' | 'harderCode',
    reason: string,
  ): VariantSelection {
    const variant = findVariant(exercise, link, isAvailable, catalog);
    return variant ? { ...buildExerciseState(variant, context), reason } : unchanged;
  }

  if (last.override && last.override.at > entry.session.startedAt) {
    if (last.override.type !== 'easierVariant') return unchanged;
    return selectLinkedVariant('easierCode', 'You chose an easier exercise');
  }
  if (hasReachedBar(planned, last)) return { ...planned, reason: 'You’re ready for the barbell' };
  if (!last.progression?.hasReachedCap) return unchanged;
  return selectLinkedVariant('harderCode', `You’ve outgrown ${exercise.pluralName}`);
}

/** Selects the exercise that the member performs for `planned.exercise`. */
export function selectVariant(
  planned: ExerciseState,
  isAvailable: ExerciseFilter,
  context: LoadContext,
): VariantSelection {
  const { calibration, exercise } = planned;
  const entry = findLastVariantEntry(context.history, exercise.code);
  if (calibration && calibration.at > (entry?.session.startedAt ?? '')) {
    return selectAfterCalibration(planned, calibration, isAvailable, context);
  }
  return entry ? selectAfterSession(planned, entry, isAvailable, context) : planned;
}
