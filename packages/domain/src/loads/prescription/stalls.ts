import { sumValues } from '../../common/index.ts';
import { type ExerciseEntry, listWorkingSets } from '../../exercise-history/index.ts';
import { type Exercise, hasLoad } from '../../exercises/index.ts';
import {
  type BestResult,
  convertLoadKg,
  formatReps,
  getLowerMedian,
  getNetLoadKg,
  isLighter,
  isSameLoad,
  type SetTarget,
} from '../../training-records/index.ts';
import type { LoadLimits } from '../available/limits.ts';
import { roundDownToAvailable } from '../available/rounding.ts';
import { createRebuildRange, getRangeMinReps } from '../next-target/rep-range.ts';
import type { EquippedExercise, LoadContext } from './context.ts';
import type { PerformedTarget, Progression } from './progression.ts';
import { createTarget, getBaseReps, getExpectedReps, type Target } from './target.ts';

const STALL_WORKOUT_COUNT = 4;
const STALL_REASON = 'No progress in four workouts';
/** The rep targets to which a stalled lift can change. */
const STANDARD_REP_TARGETS = [5, 6, 8, 10, 12, 15, 20];
const HEAVIER_SETS_MAX_REP_FRACTION = 2 / 3;
const LIGHTER_SETS_MIN_ADDED_REPS = 3;
const REBUILD_REP_FRACTION = 0.9;

function isHarder(candidate: SetTarget, reference: SetTarget): boolean {
  if (isSameLoad(candidate.kg, reference.kg)) return candidate.reps > reference.reps;
  return isLighter(reference.kg, candidate.kg);
}

/** Returns the median net load of `entry`, and the mean reps of the sets at that load. */
function summarizeEntry(entry: ExerciseEntry): SetTarget {
  const sets = listWorkingSets(entry);
  const kg = getLowerMedian(sets.map(getNetLoadKg));
  const baseSets = sets.filter((set) => isSameLoad(getNetLoadKg(set), kg));
  return { kg, reps: sumValues(baseSets, (set) => set.reps) / baseSets.length };
}

function summarizeTarget(target: Target): SetTarget {
  return { kg: getNetLoadKg(target), reps: getExpectedReps(target) };
}

/** A heavier load is no progress with fewer reps than the lowest of a rep range. */
function updateBest({ reps, state: { best } }: Target, result: SetTarget): BestResult {
  if (!best) return { ...result, maxReps: result.reps, laterWorkoutCount: 0 };
  const maxReps = Math.max(best.maxReps, result.reps);
  const isFailedIncrease = isLighter(best.kg, result.kg) && result.reps < getRangeMinReps(reps);
  if (isHarder(result, best) && !isFailedIncrease)
    return { ...result, maxReps, laterWorkoutCount: 0 };

  const laterWorkoutCount = maxReps > best.maxReps ? 0 : best.laterWorkoutCount + 1;
  return { ...best, maxReps, laterWorkoutCount };
}

/** Adds `performed` to the count of workouts without progress, unless another app logged it. */
export function trackStall(
  progression: Progression,
  { entry, target }: PerformedTarget,
): Progression {
  if (entry.prescription.isImported) return progression;
  const best = updateBest(target, summarizeEntry(entry));
  const next = progression.target;
  const isRising = isHarder(summarizeTarget(next), summarizeTarget(target));
  return {
    ...progression,
    target: { ...next, state: { ...next.state, best } },
    isStalled: best.laterWorkoutCount >= STALL_WORKOUT_COUNT && !isRising,
  };
}

/** In order of preference. A member who gets no jumping or running gets no heavier sets either. */
function listRepTargets({ state }: Target, { member }: LoadContext): number[] {
  const { plannedReps, alternateReps } = state;
  if (alternateReps) return [plannedReps];
  const fewerReps = STANDARD_REP_TARGETS.findLast(
    (reps) => reps <= plannedReps * HEAVIER_SETS_MAX_REP_FRACTION,
  );
  const moreReps = STANDARD_REP_TARGETS.find(
    (reps) => reps >= plannedReps + LIGHTER_SETS_MIN_ADDED_REPS,
  );
  const candidates = member.limits.isImpactPlanned ? [fewerReps, moreReps] : [moreReps];
  return candidates.filter((reps) => reps !== undefined);
}

/** Returns `undefined` if no other rep target has another available load. */
function switchRepTarget(
  target: Target,
  limits: LoadLimits,
  context: LoadContext,
): Target | undefined {
  const { plannedReps, missedKgs } = target.state;
  for (const reps of listRepTargets(target, context)) {
    const kg = roundDownToAvailable(
      convertLoadKg(target.kg, getExpectedReps(target), reps),
      limits,
    );
    const isLoadAdapted = reps < target.reps ? isLighter(target.kg, kg) : isLighter(kg, target.kg);
    if (!isLoadAdapted) continue;

    const switched = createTarget({ kg, reps }, `${STALL_REASON}, so sets of ${reps}`, plannedReps);
    const state = {
      ...switched.state,
      alternateReps: reps === plannedReps ? null : reps,
      missedKgs: missedKgs.map((missedKg) =>
        roundDownToAvailable(convertLoadKg(missedKg, getBaseReps(target), reps), limits),
      ),
    };
    return { ...switched, state };
  }
  return undefined;
}

/** A slower lowering makes the same load harder, so the reps restart lower. */
function rebuildReps(exercise: Exercise, target: Target, maxReps = target.reps): Target {
  const stalledReps = Math.min(
    getExpectedReps(target),
    target.state.best?.reps ?? Infinity,
    maxReps,
  );
  const reducedReps = Math.min(stalledReps - 1, stalledReps * REBUILD_REP_FRACTION);
  const reps = Math.max(1, Math.round(reducedReps));
  const advice = exercise.measure === 'reps' ? 'lower slowly and build' : 'build';
  return {
    ...target,
    reps,
    repRange: null,
    state: { ...target.state, best: null },
    reason: `${STALL_REASON}, so ${advice} up from ${formatReps(exercise, reps)}`,
  };
}

/** Gives a stalled lift another rep target, with another load if one is available. */
export function respondToStall(
  { exercise, limits }: EquippedExercise,
  target: Target,
  context: LoadContext,
): Target {
  if (!hasLoad(exercise)) return rebuildReps(exercise, target);
  const hasAddedReps = target.reps > getBaseReps(target);
  const switched = hasAddedReps ? undefined : switchRepTarget(target, limits, context);
  if (switched) return switched;

  const topReps = hasAddedReps ? target.reps : target.state.plannedReps;
  const rebuilt = rebuildReps(exercise, target, topReps);
  const state = { ...rebuilt.state, alternateReps: null };
  // The range keeps the load from rising before `topReps` is reached again.
  return { ...rebuilt, reps: topReps, repRange: createRebuildRange(rebuilt.reps, topReps), state };
}
