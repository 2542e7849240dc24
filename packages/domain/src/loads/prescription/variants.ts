import { addCalendarDays, type LocalDate, toLocalDate } from '../../common/index.ts';
import { type ExerciseEntry, findLastVariantEntry } from '../../exercise-history/index.ts';
import type { Exercise, ExerciseCatalog } from '../../exercises/index.ts';
import {
  applyCheckInsToEquipment,
  hasPrerequisite,
  isExerciseSuitable,
} from '../../planning/index.ts';
import { hasEffortCeiling } from '../../screening/index.ts';
import { isLighter } from '../../training-records/index.ts';
import { calibrateExercise } from '../available/calibration.ts';
import { countWeights } from '../available/limits.ts';
import type { LoadContext } from './context.ts';
import { buildExerciseState, type ExerciseState } from './exercise-state.ts';
import { getCeilingLoadKg } from './targets.ts';

/** An easier variant that the member chose stays at least this long. */
const STEP_BACK_DAY_COUNT = 14;
/** It stays this long if no set of the harder one reached `FAR_MISS_FRACTION` of its target. */
const FAR_MISS_DAY_COUNT = 56;
const FAR_MISS_FRACTION = 0.25;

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

function isEasierVariant(
  exercise: Exercise,
  reference: Exercise,
  catalog: ExerciseCatalog,
): boolean {
  return (
    findVariant(reference, 'easierCode', (variant) => variant === exercise, catalog) !== undefined
  );
}

/** From a variant that is harder than `planned`, a step back goes no further than `planned`. */
export function findStepBack(
  exercise: Exercise,
  planned: Exercise,
  isAvailable: ExerciseFilter,
  catalog: ExerciseCatalog,
): Exercise | undefined {
  const easier = findVariant(exercise, 'easierCode', isAvailable, catalog);
  if (!easier || exercise === planned || isEasierVariant(exercise, planned, catalog)) return easier;
  return isEasierVariant(easier, planned, catalog) && isAvailable(planned) ? planned : easier;
}

/** True from the member's step back from `state.exercise` until it may be tried again. */
function isOnHold({ override, progression }: ExerciseState, date: LocalDate): boolean {
  if (override?.type !== 'easierVariant') return false;
  const isFarMiss = progression?.entry.sets.every(
    ({ reps }) => reps < progression.previous.reps * FAR_MISS_FRACTION,
  );
  const dayCount = isFarMiss ? FAR_MISS_DAY_COUNT : STEP_BACK_DAY_COUNT;
  return date < addCalendarDays(toLocalDate(override.at), dayCount);
}

/** Returns the load with which a calibration or a new effort ceiling restarts the exercise. */
function findStartLoadKg(
  { exercise, limits, calibration, progression, override }: ExerciseState,
  { member }: LoadContext,
): number | undefined {
  if (override) return undefined;
  if (calibration) return calibrateExercise(exercise, calibration, limits).startLoadKg;
  if (!progression || !hasEffortCeiling(member.limits, exercise)) return undefined;
  return getCeilingLoadKg(progression);
}

function avoidEmptyBar(
  selection: VariantSelection,
  isAvailable: ExerciseFilter,
  context: LoadContext,
): VariantSelection {
  const { exercise, limits } = selection;
  const startLoadKg = findStartLoadKg(selection, context) ?? Infinity;
  if (exercise.loadType !== 'barbell' || !isLighter(startLoadKg, limits.minLoadKg))
    return selection;
  const easier = findVariant(exercise, 'easierCode', isAvailable, context.catalog);
  if (!easier) return selection;
  const reason = 'Your starting load is under the empty bar';
  return { ...buildExerciseState(easier, context), startLoadKg, reason };
}

function hasReachedBar(planned: ExerciseState, { exercise, progression }: ExerciseState): boolean {
  return (
    planned.exercise.loadType === 'barbell' &&
    exercise !== planned.exercise &&
    progression !== undefined &&
    isLighter(progression.previous.kg, progression.target.kg) &&
    isLighter(planned.limits.minLoadKg, progression.target.kg * countWeights(exercise))
  );
}

/** Follows the member's choice of an easier variant, whichever of the two the plan names. */
function applyStepBack(
  selection: VariantSelection,
  planned: Exercise,
  isAvailable: ExerciseFilter,
  context: LoadContext,
): VariantSelection {
  const { exercise, override } = selection;
  if (override?.type !== 'easierVariant') return selection;
  const variant = findStepBack(exercise, planned, isAvailable, context.catalog);
  if (!variant) return selection;

  const easier = buildExerciseState(variant, context);
  const { progression } = easier;
  if (!progression || progression.at < override.at) {
    return { ...easier, reason: 'You chose an easier exercise' };
  }
  const isOutgrown = progression.hasReachedCap || hasReachedBar(selection, easier);
  if (isOutgrown && !isOnHold(selection, progression.entry.session.date)) return selection;
  return applyStepBack(easier, planned, isAvailable, context);
}

/** True while `exercise` or one of its easier variants is on hold. */
function isOutOfReach(exercise: Exercise, date: LocalDate, context: LoadContext): boolean {
  if (isOnHold(buildExerciseState(exercise, context), date)) return true;
  const { easierCode } = exercise;
  return (
    easierCode !== undefined && isOutOfReach(context.catalog.getExercise(easierCode), date, context)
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
  if (last.override) return unchanged;
  if (hasReachedBar(planned, last)) return { ...planned, reason: 'You’re ready for the barbell' };
  if (!last.progression?.hasReachedCap) return unchanged;
  // `applyStepBack` decides when the member returns to a planned exercise that they left.
  const hasSteppedBack = planned.override?.type === 'easierVariant';
  if (hasSteppedBack && planned.exercise.easierCode === exercise.code) return planned;

  // A step that the workout already has is not skipped for a harder one.
  const member = applyCheckInsToEquipment(context.member, context.checkIns);
  const harder = findVariant(
    exercise,
    'harderCode',
    (variant) =>
      isExerciseSuitable(variant, member) && hasPrerequisite(variant, member, context.history),
    catalog,
  );
  if (!harder || !isAvailable(harder) || isOutOfReach(harder, entry.session.date, context))
    return unchanged;
  const reason = `You’ve outgrown ${exercise.pluralName}`;
  return { ...buildExerciseState(harder, context), reason };
}

/** Selects the exercise that the member performs for `planned.exercise`. */
export function selectVariant(
  planned: ExerciseState,
  isAvailable: ExerciseFilter,
  context: LoadContext,
): VariantSelection {
  const entry = findLastVariantEntry(context.history, planned.exercise.code, context.today);
  const followsEntry = entry && entry.session.startedAt >= (planned.calibration?.at ?? '');
  const selection = followsEntry
    ? selectAfterSession(planned, entry, isAvailable, context)
    : planned;
  return avoidEmptyBar(
    applyStepBack(selection, planned.exercise, isAvailable, context),
    isAvailable,
    context,
  );
}
