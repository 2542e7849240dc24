import {
  countLongestLayoffDays,
  getExerciseHistory,
  MIN_LAYOFF_DAY_COUNT,
} from '../../exercise-history/index.ts';
import { type Exercise, hasLoad } from '../../exercises/index.ts';
import {
  convertLoadKg,
  isLighter,
  reduceLoad,
  roundDownToStep,
  type SetTarget,
} from '../../training-records/index.ts';
import { alignLoadToUnits, clampLoad, type LoadLimits } from '../available/limits.ts';
import type { LoadContext } from './context.ts';
import type { ExerciseState } from './exercise-state.ts';
import { findTargetSource, type Target } from './target-source.ts';

const LAYOFF_FACTOR = 0.9;

/** Scales the load by `factor`, or the reps if `exercise` has no load. */
export function reduceTarget(
  exercise: Exercise,
  { kg, reps }: SetTarget,
  factor: number,
  limits: LoadLimits,
): SetTarget {
  if (!hasLoad(exercise)) return { kg, reps: Math.round(reps * factor) };
  return { kg: clampLoad(reduceLoad(kg, factor, limits.stepKg), limits), reps };
}

function convertToReps(target: Target, reps: number, limits: LoadLimits): Target {
  const isProgressingByReps = target.reps > reps && !isLighter(target.kg, limits.maxLoadKg);
  if (target.reps === reps || isProgressingByReps) return target;
  return {
    kg: roundDownToStep(convertLoadKg(target.kg, target.reps, reps), limits.stepKg),
    reps,
    reason: `Converted from sets of ${target.reps} to sets of ${reps}`,
  };
}

function reduceAfterLayoff(exercise: Exercise, target: Target, limits: LoadLimits): Target {
  const { kg, reps } = reduceTarget(exercise, target, LAYOFF_FACTOR, limits);
  const isReduced = isLighter(kg, target.kg) || reps < target.reps;
  return isReduced
    ? { kg, reps, reason: 'Eased by 10% after four weeks or more without it' }
    : target;
}

/** Returns the full-intensity target of `state.exercise`, or `undefined` if it has no source. */
export function computeTarget(
  state: ExerciseState,
  startReps: number,
  context: LoadContext,
): (Target & { previous: SetTarget | null }) | undefined {
  const source = findTargetSource(state, startReps);
  if (!source) return undefined;

  const { units } = context.member;
  const { exercise, limits } = state;
  const isLoaded = hasLoad(exercise);
  let target = isLoaded ? convertToReps(source, startReps, limits) : source;
  const history = getExerciseHistory(context.history, exercise.code);
  // A light session ends a layoff, but the reduction applies until the next counted session.
  const layoffDayCount = source.layoffStartDate
    ? countLongestLayoffDays(history, source.layoffStartDate, context.today)
    : 0;
  if (layoffDayCount >= MIN_LAYOFF_DAY_COUNT) {
    target = reduceAfterLayoff(exercise, target, limits);
  }

  const kg = clampLoad(alignLoadToUnits(target.kg, limits.stepKg, units), limits);
  const previous = source.previous && {
    ...source.previous,
    kg: alignLoadToUnits(source.previous.kg, limits.stepKg, units),
  };
  const isLimited =
    isLoaded && kg === limits.maxLoadKg && isLighter(kg, Math.max(target.kg, previous?.kg ?? 0));
  const reason = isLimited ? 'Limited to the heaviest load you have' : target.reason;
  return { kg, reps: target.reps, reason, previous };
}
