import {
  hashValues,
  type Instant,
  type LocalDate,
  sortByKey,
  toLocalDate,
} from '../../common/index.ts';
import { getExerciseHistory, isCounted, listWorkingSets } from '../../exercise-history/index.ts';
import { type Exercise, hasLoad } from '../../exercises/index.ts';
import {
  CALIBRATION_REPS_RANGE,
  estimateLoggedOneRepMaxKg,
  getLowerMedian,
  isLighter,
  type SetTarget,
} from '../../training-records/index.ts';
import { START_LOAD_FRACTION } from '../available/calibration.ts';
import { roundDownToAvailable } from '../available/rounding.ts';
import type { EquippedExercise, LoadContext } from './context.ts';
import { RELATED_LIFT_GROUPS } from './related-lifts.ts';
import { createTarget, type TargetSource } from './target.ts';

/** Dividing by a low ratio overestimates, so the ratio of a source is raised by this factor. */
const SOURCE_RATIO_MARGIN = 1.5;

interface StrengthEstimate {
  exercise: Exercise;
  oneRepMaxKg: number;
  date: LocalDate;
}

/** Returns the median estimate of `sets`. Reps above 10 do not raise it. */
function estimateFromSets(sets: readonly SetTarget[]): number {
  return getLowerMedian(
    sets.map(({ kg, reps }) =>
      estimateLoggedOneRepMaxKg(kg, Math.min(reps, CALIBRATION_REPS_RANGE.max)),
    ),
  );
}

/** Returns the estimate from the last session or calibration of `exercise` before `endTime`. */
function findOwnEstimate(
  exercise: Exercise,
  endTime: Instant,
  { history, calibrations }: LoadContext,
): StrengthEstimate | undefined {
  const candidates = calibrations
    .filter(({ exerciseCode, at }) => exerciseCode === exercise.code && at < endTime)
    .map(({ at, weightKg, reps }) => ({ at, sets: [{ kg: weightKg, reps }] }));
  const entry = getExerciseHistory(history, exercise.code).recentEntries.find(
    (candidate) => candidate.session.startedAt < endTime && isCounted(candidate),
  );
  if (entry) candidates.push({ at: entry.session.startedAt, sets: listWorkingSets(entry) });

  const latest = sortByKey(candidates, ({ at }) => at).at(-1);
  if (!latest) return undefined;
  return { exercise, oneRepMaxKg: estimateFromSets(latest.sets), date: toLocalDate(latest.at) };
}

/** Returns the estimate for `code` from the first multi-joint lift of its group that has one. */
function findRelatedEstimate(
  code: string,
  endTime: Instant,
  context: LoadContext,
): StrengthEstimate | undefined {
  const ratios = RELATED_LIFT_GROUPS.find((group) => Object.hasOwn(group, code)) ?? {};
  for (const [sourceCode, sourceRatio] of Object.entries(ratios)) {
    const source = context.catalog.getExercise(sourceCode);
    if (sourceCode === code || ['isolation', 'power'].includes(source.pattern)) continue;
    const estimate = findOwnEstimate(source, endTime, context);
    if (!estimate) continue;
    const divisor = sourceRatio === 1 ? 1 : sourceRatio * SOURCE_RATIO_MARGIN;
    return { ...estimate, oneRepMaxKg: (estimate.oneRepMaxKg * (ratios[code] ?? 0)) / divisor };
  }
  return undefined;
}

/** Returns the source of a first workout at `at`: a related lift, or else the lightest load. */
export function getFirstSource(
  { exercise, limits }: EquippedExercise,
  reps: number,
  at: Instant,
  context: LoadContext,
): TargetSource {
  const estimate = findRelatedEstimate(exercise.code, at, context);
  const kg = roundDownToAvailable((estimate?.oneRepMaxKg ?? 0) * START_LOAD_FRACTION, limits);
  const hash = hashValues([estimate?.oneRepMaxKg ?? null]);
  const source = { at, hash, oneRepMaxKg: kg / START_LOAD_FRACTION };
  if (estimate && isLighter(limits.minLoadKg, kg)) {
    const reason = `A careful start, estimated from your ${estimate.exercise.pluralName}`;
    return {
      ...source,
      target: createTarget({ kg, reps }, reason),
      layoffStartDate: estimate.date,
    };
  }
  const reason = hasLoad(exercise)
    ? 'Pick a load you can lift well in every set. It becomes your baseline'
    : 'Your first session sets the baseline';
  return { ...source, target: createTarget({ kg, reps }, reason), layoffStartDate: null };
}
