import { countDaysBetween, type LocalDate } from '../common/index.ts';
import { type Exercise, hasLoad } from '../exercises/index.ts';
import type { LoadContext } from './context.ts';
import type { SetTarget } from './format.ts';
import { alignLoadToUnits, clampLoad, getLoadLimits, type LoadLimits } from './limits.ts';
import { convertLoadKg } from './one-rep-max.ts';
import { isLighter, reduceLoad, roundDownToStep } from './steps.ts';
import { findTargetSource, type Target } from './target-source.ts';

const LAYOFF_DAY_COUNT = 28;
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

/** A light session ends a layoff, but the reduction applies until the next counted session. */
function hasLayoffSince(startDate: LocalDate, code: string, context: LoadContext): boolean {
  const entries = context.history.index.entriesByCode.get(code) ?? [];
  const laterDates = entries.map(({ session }) => session.date).filter((date) => date > startDate);
  let endDate = context.today;
  for (const date of [...laterDates, startDate]) {
    if (countDaysBetween(date, endDate) >= LAYOFF_DAY_COUNT) return true;
    endDate = date;
  }
  return false;
}

function reduceAfterLayoff(exercise: Exercise, target: Target, limits: LoadLimits): Target {
  const { kg, reps } = reduceTarget(exercise, target, LAYOFF_FACTOR, limits);
  const isReduced = isLighter(kg, target.kg) || reps < target.reps;
  return isReduced
    ? { kg, reps, reason: 'Eased by 10% after four weeks or more without it' }
    : target;
}

/** Returns the full-intensity target of `exercise`, or `undefined` if it has no source. */
export function computeTarget(
  exercise: Exercise,
  startReps: number,
  context: LoadContext,
): (Target & { previous: SetTarget | null }) | undefined {
  const source = findTargetSource(exercise, startReps, context);
  if (!source) return undefined;

  const { units } = context.member;
  const limits = getLoadLimits(exercise, context.settings, units);
  const isLoaded = hasLoad(exercise);
  let target = isLoaded ? convertToReps(source, startReps, limits) : source;
  if (source.layoffStartDate && hasLayoffSince(source.layoffStartDate, exercise.code, context)) {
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
