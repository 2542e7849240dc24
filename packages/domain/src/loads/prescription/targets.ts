import { clampToRange, type LocalDate } from '../../common/index.ts';
import { countLongestLayoffDays, getExerciseHistory } from '../../exercise-history/index.ts';
import { type Exercise, hasLoad } from '../../exercises/index.ts';
import { EFFORT_CEILING } from '../../screening/index.ts';
import {
  convertLoadKg,
  convertReps,
  getNetLoadKg,
  isLighter,
  type PlannedExercise,
  type SetTarget,
  splitNetLoad,
} from '../../training-records/index.ts';
import type { LoadLimits } from '../available/limits.ts';
import { hasOptionalLoad, reduceNetLoad } from '../available/net-load.ts';
import { alignLoad, reduceLoad, roundDownToAvailable } from '../available/rounding.ts';
import { createRebuildRange } from '../next-target/rep-range.ts';
import { findRestart, isFreshStart } from '../next-target/time-off.ts';
import type { EquippedExercise, LoadContext } from './context.ts';
import { respondToStall } from './stalls.ts';
import {
  createTarget,
  getBaseReps,
  getExpectedReps,
  MAX_LOADED_REPS,
  type Target,
  type TargetSource,
} from './target.ts';

/** What holds on the day of a workout. */
export interface TargetConditions extends Pick<PlannedExercise, 'role' | 'isChosen'> {
  date: LocalDate;
  plannedReps: number;
  hasEffortCeiling: boolean;
}

/** Scales the load by `factor`, or the reps if only the body weight remains. */
export function reduceTarget(
  exercise: Exercise,
  target: SetTarget,
  factor: number,
  limits: LoadLimits,
): SetTarget {
  const { kg, reps } = target;
  if (hasLoad(exercise)) return { kg: reduceLoad(kg, factor, limits), reps };
  const netLoadKg = getNetLoadKg(target);
  const reducedKg = netLoadKg === 0 ? 0 : reduceNetLoad(exercise, netLoadKg, factor, limits);
  return { ...splitNetLoad(reducedKg), reps: reducedKg === 0 ? Math.round(reps * factor) : reps };
}

/** The rep target that a stall gave stays, unless the plan's changed or the member chose one. */
function convertToReps(
  target: Target,
  { plannedReps: reps, isChosen }: TargetConditions,
  limits: LoadLimits,
): Target {
  const overridesAlternate = isChosen && getBaseReps(target) !== reps;
  if (target.state.plannedReps === reps && !overridesAlternate) return target;
  const isProgressingByReps = target.reps > reps && !isLighter(target.kg, limits.maxLoadKg);
  if (target.reps === reps || isProgressingByReps) {
    return { ...target, state: { ...target.state, plannedReps: reps, alternateReps: null } };
  }
  const fromReps = getExpectedReps(target);
  const kg = roundDownToAvailable(convertLoadKg(target.kg, fromReps, reps), limits);
  const reason = `Converted from sets of ${fromReps} to sets of ${reps}`;
  return { ...createTarget({ kg, reps }, reason), hasEffortCeiling: target.hasEffortCeiling };
}

/** Returns the heaviest load with which `source` may start under the effort ceiling. */
export function getCeilingLoadKg({ target, oneRepMaxKg }: TargetSource): number {
  return target.hasEffortCeiling ? Infinity : oneRepMaxKg * EFFORT_CEILING.maxOneRepMaxFraction;
}

function startEffortCeiling(
  { exercise, limits }: EquippedExercise,
  target: Target,
  source: TargetSource,
): Target {
  const { instruction, maxOneRepMaxFraction } = EFFORT_CEILING;
  const { plannedReps } = target.state;
  if (!hasLoad(exercise)) {
    const reducedReps = Math.round(target.reps * maxOneRepMaxFraction);
    const reps = Math.max(reducedReps, Math.min(target.reps, exercise.targetRange?.min ?? 1));
    return createTarget(
      { kg: 0, assistanceKg: target.assistanceKg, reps },
      instruction,
      plannedReps,
    );
  }
  const kg = Math.min(target.kg, roundDownToAvailable(getCeilingLoadKg(source), limits));
  return createTarget({ kg, reps: plannedReps }, instruction);
}

function restartTarget(
  { exercise, limits }: EquippedExercise,
  target: Target,
  layoffDayCount: number,
): Target {
  const restart = findRestart(layoffDayCount);
  if (!restart) return target;
  const reduced = reduceTarget(exercise, target, restart.factor, limits);
  if (hasLoad(exercise) && !isLighter(reduced.kg, target.kg)) {
    const minReps = Math.min(target.reps, getBaseReps(target));
    reduced.reps = Math.max(minReps, Math.round(target.reps * restart.factor));
  }
  const hasLighterLoad = isLighter(getNetLoadKg(reduced), getNetLoadKg(target));
  if (!hasLighterLoad && reduced.reps === target.reps) return target;

  const suggestsCalibration = isFreshStart(restart) && hasLoad(exercise) && !exercise.isOwn;
  const advice = suggestsCalibration ? '. A strength calibration will fit it better' : '';
  const state = { ...target.state, repsAfterMiss: null, best: null };
  const repRange =
    target.repRange &&
    createRebuildRange(
      convertReps(target.repRange.expectedReps, target.kg, reduced.kg),
      reduced.reps,
    );
  return { ...target, ...reduced, repRange, state, reason: restart.reason + advice };
}

/** Replaces the load that `source` had above the heaviest available one with reps. */
function limitToHeaviestLoad(target: Target, source: TargetSource, limits: LoadLimits): Target {
  const { kg, reps } = source.previous ?? target;
  if (!isLighter(limits.maxLoadKg, kg) || isLighter(target.kg, limits.maxLoadKg)) return target;
  const range = { min: target.reps, max: Math.max(target.reps, MAX_LOADED_REPS) };
  return {
    ...target,
    kg: limits.maxLoadKg,
    reps: clampToRange(convertReps(reps, kg, limits.maxLoadKg), range),
    repRange: null,
    reason: 'Limited to the heaviest load you have',
  };
}

/** Adapts the target of `source` to the weights, the rep target, the ceiling, time off and a stall. */
export function adaptTarget(
  equipped: EquippedExercise,
  source: TargetSource,
  conditions: TargetConditions,
  context: LoadContext,
): Target {
  const { exercise, limits } = equipped;
  const { date, hasEffortCeiling, role, isChosen } = conditions;
  let { target } = source;
  if (hasLoad(exercise)) {
    target = convertToReps(limitToHeaviestLoad(target, source, limits), conditions, limits);
  }
  if (hasEffortCeiling && !target.hasEffortCeiling) {
    target = startEffortCeiling(equipped, target, source);
  }
  if (source.layoffStartDate) {
    // A light session ends a layoff, but the reduction applies until the next counted session.
    const history = getExerciseHistory(context.history, exercise.code);
    const dayCount = countLongestLayoffDays(history, source.layoffStartDate, date);
    target = restartTarget(equipped, target, dayCount);
  }
  // A conversion or a restart has cleared `best`. The effort ceiling holds a target by design.
  const isStalled = source.isStalled && target.state.best && !hasEffortCeiling;
  if (isStalled && role === 'main' && !isChosen) target = respondToStall(equipped, target, context);
  // An added load can be a plate, a vest or a bag, which the inventory does not list.
  const kg = hasOptionalLoad(exercise)
    ? target.kg
    : alignLoad(target.kg, limits, context.member.units);
  return { ...target, kg, hasEffortCeiling };
}
