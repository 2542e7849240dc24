import { type LoadLimits, roundToAvailable } from '../loads/index.ts';
import {
  getLowerMedian,
  isLighter,
  isSameLoad,
  removeFloatError,
  type SetTarget,
} from '../training-records/index.ts';

const NO_CHANGE: SetTarget = { kg: 0, reps: 0 };

/** Each `kg` is a net load, so assistance is negative. */
export interface PrefillInput {
  /** The median load of the workout, and the reps of its first set. */
  target: SetTarget;
  targetSets: number;
  /** The exercise's sets so far in this workout, in order and without warm-ups. */
  loggedSets: readonly SetTarget[];
  /** The exercise's sets in earlier workouts, newest first. Only the first two are read. */
  earlierWorkouts: readonly (readonly SetTarget[])[];
  /** The reps under which a set is a miss. A miss is never prefilled. */
  minReps?: number;
  /** Without limits, a changed load is not rounded. */
  limits?: LoadLimits;
}

function getChange(sets: readonly SetTarget[], setIndex: number): SetTarget {
  const previous = sets[setIndex - 1];
  const set = sets[setIndex];
  if (!previous || !set) return NO_CHANGE;
  const kg = isSameLoad(set.kg, previous.kg) ? 0 : set.kg - previous.kg;
  return { kg, reps: set.reps - previous.reps };
}

/** Returns the last workout's change at `setIndex`, where the one before had the same direction. */
function getRepeatedChange({ earlierWorkouts }: PrefillInput, setIndex: number): SetTarget {
  const [lastSets = [], olderSets = []] = earlierWorkouts;
  const last = getChange(lastSets, setIndex);
  const older = getChange(olderSets, setIndex);
  return {
    kg: Math.sign(last.kg) === Math.sign(older.kg) ? last.kg : 0,
    reps: Math.sign(last.reps) === Math.sign(older.reps) ? last.reps : 0,
  };
}

function shiftLoad(loadKg: number, changeKg: number, limits: LoadLimits | undefined): number {
  if (changeKg === 0) return loadKg;
  const shiftedKg = removeFloatError(loadKg + changeKg);
  return limits ? roundToAvailable(shiftedKg, limits) : Math.max(0, shiftedKg);
}

/** Returns the load of each planned set: the repeated pattern, with the target as its median. */
function listPatternLoads(input: PrefillInput): number[] {
  const offsetKgs = [0];
  for (let setIndex = 1; setIndex < input.targetSets; setIndex++) {
    offsetKgs.push((offsetKgs.at(-1) ?? 0) + getRepeatedChange(input, setIndex).kg);
  }
  const medianKg = getLowerMedian(offsetKgs);
  return offsetKgs.map((offsetKg) => shiftLoad(input.target.kg, offsetKg - medianKg, input.limits));
}

function predictLoadKg(input: PrefillInput): number {
  const setIndex = input.loggedSets.length;
  const patternKgs = listPatternLoads(input);
  const patternKg = patternKgs[setIndex];
  const previous = input.loggedSets.at(-1);
  if (!previous) return patternKg ?? input.target.kg;

  const isOnPattern = isSameLoad(previous.kg, patternKgs[setIndex - 1] ?? Infinity);
  if (isOnPattern && patternKg !== undefined) return patternKg;
  return shiftLoad(previous.kg, getRepeatedChange(input, setIndex).kg, input.limits);
}

function predictReps(input: PrefillInput): number {
  const setIndex = input.loggedSets.length;
  const previous = input.loggedSets.at(-1);
  if (!previous || previous.reps === 0) return input.target.reps;
  const isOnPattern = previous.reps === input.earlierWorkouts[0]?.[setIndex - 1]?.reps;
  return previous.reps + (isOnPattern ? getRepeatedChange(input, setIndex).reps : 0);
}

/** Returns the next set: the previous one, plus any change that the last two workouts repeated. */
export function predictNextSet(input: PrefillInput): SetTarget {
  const kg = predictLoadKg(input);
  const reps = predictReps(input);
  // A heavier set with fewer reps counts as its Epley equivalent, not as a miss.
  const minReps = isLighter(input.target.kg, kg) ? 1 : (input.minReps ?? 1);
  return { kg, reps: Math.max(minReps, reps) };
}
