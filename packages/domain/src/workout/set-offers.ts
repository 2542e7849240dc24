import { hasLoad } from '../exercises/index.ts';
import {
  countFeasibleReps,
  findHeavierLoad,
  isEffortLimited,
  type LoadLimits,
  MISSED_TARGET_FACTOR,
  reduceLoad,
  roundDownToAvailable,
} from '../loads/index.ts';
import { EFFORT_CEILING } from '../screening/index.ts';
import {
  convertLoadKg,
  type Intensity,
  isLighter,
  type SetLog,
  type SetTarget,
} from '../training-records/index.ts';
import type { CurrentSet } from './cursor.ts';
import { type ExerciseLog, getRepRange } from './progress.ts';
import { findPrecedingSet } from './supersets.ts';

const MAX_EASY_RPE = 5;
const EASY_REP_SURPLUS = 4;
const MAX_INCREASE_FACTOR = 1.1;

/** A different next set, which applies only if the member accepts it. */
export interface SetOffer extends SetTarget {
  direction: 'up' | 'down';
}

function findHeavierOffer(
  { exercise, prescription }: ExerciseLog,
  set: SetLog,
  limits: LoadLimits,
): number | undefined {
  const hasEasyRating = set.rpe !== null && set.rpe <= MAX_EASY_RPE;
  const isEasy = hasEasyRating || set.reps >= prescription.targetReps + EASY_REP_SURPLUS;
  const heavierKg = findHeavierLoad(set.kg, limits);
  if (!isEasy || heavierKg === undefined) return undefined;
  if (!isEffortLimited(exercise, prescription)) {
    return Math.max(heavierKg, roundDownToAvailable(set.kg * MAX_INCREASE_FACTOR, limits));
  }
  if (!hasEasyRating) return undefined;
  const feasibleReps = countFeasibleReps(set, set.rpe ?? MAX_EASY_RPE, heavierKg);
  return feasibleReps >= prescription.targetReps ? heavierKg : undefined;
}

function isTooHard({ exercise, prescription }: ExerciseLog, { reps, rpe }: SetLog): boolean {
  if (reps < getRepRange(prescription).minReps) return true;
  return isEffortLimited(exercise, prescription) && (rpe ?? 0) >= EFFORT_CEILING.minReductionRpe;
}

/** Returns a heavier next set after an easy one of the same exercise, and a lighter one after a miss. */
export function findSetOffer(
  { log, prefill, limits }: CurrentSet,
  lastSet: SetLog,
  intensity: Intensity,
): SetOffer | null {
  const set = findPrecedingSet(log, lastSet);
  if (!set || set.kind === 'drop' || !hasLoad(log.exercise)) return null;
  const reps = getRepRange(log.prescription).expectedReps;

  if (isTooHard(log, set)) {
    const kg = Math.min(
      reduceLoad(set.kg, MISSED_TARGET_FACTOR, limits),
      roundDownToAvailable(convertLoadKg(set.kg, set.reps, reps), limits),
    );
    return isLighter(kg, Math.min(set.kg, prefill.kg)) ? { direction: 'down', kg, reps } : null;
  }
  const kg = intensity === 'low' ? undefined : findHeavierOffer(log, set, limits);
  return kg !== undefined && isLighter(prefill.kg, kg) ? { direction: 'up', kg, reps } : null;
}
