import { type Exercise, hasLoad } from '../../exercises/index.ts';
import {
  applyCheckInsToEquipment,
  isExerciseSuitable,
  planExercise,
} from '../../planning/index.ts';
import { EFFORT_CEILING, findCeilingReason } from '../../screening/index.ts';
import {
  getClockHorizon,
  MAX_REASON_LENGTH,
  type PlannedExercise,
  type PrescribedIntensity,
  type SessionExercise,
} from '../../training-records/index.ts';
import { countWeights } from '../available/limits.ts';
import { roundDownToAvailable } from '../available/rounding.ts';
import { isProgressive } from '../next-target/outcome.ts';
import type { LoadContext } from './context.ts';
import { buildExerciseState } from './exercise-state.ts';
import { getFirstSource } from './first-load.ts';
import { applyIntensity } from './intensity.ts';
import { findTargetSource } from './target-source.ts';
import type { TargetSource } from './target.ts';
import { adaptTarget } from './targets.ts';
import { selectVariant, type VariantSelection } from './variants.ts';

/** Returns the plan's rep target for `exercise`, which is the planned exercise or replaces it. */
function getPlannedReps(
  exercise: Exercise,
  planned: PlannedExercise,
  hasEffortCeiling: boolean,
  { member }: LoadContext,
): number {
  const { targetReps } =
    exercise.code === planned.code ? planned : planExercise(exercise, planned, member);
  return hasEffortCeiling && hasLoad(exercise)
    ? Math.max(EFFORT_CEILING.minReps, targetReps)
    : targetReps;
}

function getTargetSource(
  selection: VariantSelection,
  plannedReps: number,
  context: LoadContext,
): TargetSource {
  const ownSource = findTargetSource(selection, plannedReps);
  if (ownSource) return ownSource;

  const { exercise, limits, startLoadKg } = selection;
  const source = getFirstSource(selection, plannedReps, getClockHorizon(context.today), context);
  if (startLoadKg === undefined) return source;
  const kg = roundDownToAvailable(startLoadKg / countWeights(exercise), limits);
  return { ...source, target: { ...source.target, kg }, layoffStartDate: null, hash: null };
}

/** Without a load to convert, progression restarts from the reps that the member chose. */
function restartAtChosenReps(source: TargetSource, reps: number): TargetSource {
  const { target } = source;
  if (!source.previous || target.state.plannedReps === reps) return source;
  const reason = target.reps === reps ? target.reason : 'You chose this target';
  const state = { ...target.state, plannedReps: reps };
  return { ...source, target: { ...target, reps, repRange: null, state, reason }, hash: null };
}

/** Appends `ceilingReason` to `reason`, or replaces it if both do not fit. */
function joinReasons(reason: string, ceilingReason: string | null): string {
  if (ceilingReason === null) return reason;
  const cause = ceilingReason.replace(/\.$/, '');
  const joined = `${reason}. ${cause}`;
  return joined.length <= MAX_REASON_LENGTH ? joined : cause;
}

function prescribeExercise(
  planned: PlannedExercise,
  selection: VariantSelection,
  context: LoadContext,
): SessionExercise {
  const { exercise, limits, progression, futureTimes } = selection;
  const unchanged = {
    ...planned,
    targetKg: limits.minLoadKg,
    planned: { code: planned.code, targetReps: planned.targetReps },
    previous: null,
    reason: 'Fitted to your goal and session length',
    isSkipped: false,
  };
  if (!isProgressive(exercise, planned.role)) return unchanged;

  const { member, today } = context;
  const ceilingReason = findCeilingReason(member.limits, exercise);
  const hasEffortCeiling = ceilingReason !== null;
  const plannedReps = getPlannedReps(exercise, planned, hasEffortCeiling, context);
  const lastSource = getTargetSource(selection, plannedReps, context);
  const hasChosenReps = planned.isChosen && !hasLoad(exercise) && !hasEffortCeiling;
  const source = hasChosenReps ? restartAtChosenReps(lastSource, plannedReps) : lastSource;
  const conditions = { ...planned, date: today, plannedReps, hasEffortCeiling };
  const target = adaptTarget(selection, source, conditions, context);
  // A stall's reason explains a changed target, so it takes precedence.
  const variantReason = source.isStalled ? undefined : selection.reason;
  return {
    ...unchanged,
    code: exercise.code,
    targetKg: target.kg,
    targetAssistanceKg: target.assistanceKg,
    targetReps: target.reps,
    repRange: target.repRange,
    hasEffortCeiling,
    derivation: { state: target.state, sourceHash: source.hash, futureTimes },
    previous: progression?.previous ?? null,
    reason: joinReasons(variantReason ?? target.reason, ceilingReason),
  };
}

/** A chosen exercise stays, except under the effort ceiling, whose load can be under the empty bar. */
function acceptsVariant(
  exercise: Exercise,
  planned: PlannedExercise,
  { member }: LoadContext,
): boolean {
  if (!isProgressive(exercise, planned.role)) return false;
  return !planned.isChosen || findCeilingReason(member.limits, exercise) !== null;
}

/** Returns a variant and its targets for each planned exercise. None is one of `reservedCodes`. */
export function prescribeExercises(
  plannedExercises: readonly PlannedExercise[],
  intensity: PrescribedIntensity,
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
    const state = buildExerciseState(context.catalog.getExercise(planned.code), context, planned);
    const selection = acceptsVariant(state.exercise, planned, context)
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
  intensity: PrescribedIntensity,
  context: LoadContext,
): SessionExercise {
  const state = buildExerciseState(context.catalog.getExercise(chosen.code), context, chosen);
  return applyIntensity(prescribeExercise(chosen, state, context), intensity, context);
}
