import { type Exercise, getExercise } from '../exercises/index.ts';
import { calibrateExercise, findLatestCalibration } from './calibration.ts';
import type { LoadContext } from './context.ts';
import { type ExerciseEntry, findLastVariantEntry } from './history.ts';
import { BAR_KG, countWeights, findSetting, getLoadLimits } from './limits.ts';
import { computeProgression } from './progression.ts';
import type { Calibration } from './schema.ts';
import { isLighter } from './steps.ts';

type ExerciseFilter = (exercise: Exercise) => boolean;

export interface VariantSelection {
  exercise: Exercise;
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
): Exercise | undefined {
  const code = exercise[link];
  if (code === undefined) return undefined;
  const variant = getExercise(code);
  return isAvailable(variant) ? variant : findVariant(variant, link, isAvailable);
}

function selectAfterCalibration(
  exercise: Exercise,
  calibration: Calibration,
  isAvailable: ExerciseFilter,
  { settings, member: { units } }: LoadContext,
): VariantSelection {
  const limits = getLoadLimits(exercise, settings, units);
  const { startLoadKg, isUnderEmptyBar } = calibrateExercise(exercise, calibration, limits);
  const easier = isUnderEmptyBar && findVariant(exercise, 'easierCode', isAvailable);
  if (!easier) return { exercise };
  return { exercise: easier, startLoadKg, reason: 'Your starting load is under the empty bar' };
}

function selectAfterSession(
  plannedExercise: Exercise,
  entry: ExerciseEntry,
  isAvailable: ExerciseFilter,
  context: LoadContext,
): VariantSelection {
  const last = getExercise(entry.prescription.code);
  const unchanged = { exercise: isAvailable(last) ? last : plannedExercise };

  const override = findSetting(context.settings, last.code)?.override;
  if (override && override.at > entry.session.startedAt) {
    const easier =
      override.type === 'easierVariant' && findVariant(last, 'easierCode', isAvailable);
    return easier ? { exercise: easier, reason: 'You chose an easier exercise' } : unchanged;
  }

  const { kg, previous, hasReachedCap } = computeProgression(entry, context);
  const hasReachedBar =
    plannedExercise.loadType === 'barbell' &&
    last !== plannedExercise &&
    isLighter(previous.kg, kg) &&
    isLighter(BAR_KG[context.member.units], kg * countWeights(last));
  if (hasReachedBar) return { exercise: plannedExercise, reason: 'You’re ready for the barbell' };

  const harder = hasReachedCap && findVariant(last, 'harderCode', isAvailable);
  return harder ? { exercise: harder, reason: `You’ve outgrown ${last.pluralName}` } : unchanged;
}

/** Selects the exercise that the user performs for `plannedCode`. */
export function selectVariant(
  plannedCode: string,
  isAvailable: ExerciseFilter,
  context: LoadContext,
): VariantSelection {
  const exercise = getExercise(plannedCode);
  const entry = findLastVariantEntry(context.history.index, plannedCode);
  const calibration = findLatestCalibration(context.calibrations, plannedCode);
  if (calibration && calibration.at > (entry?.session.startedAt ?? '')) {
    return selectAfterCalibration(exercise, calibration, isAvailable, context);
  }
  return entry ? selectAfterSession(exercise, entry, isAvailable, context) : { exercise };
}
