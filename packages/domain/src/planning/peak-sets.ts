import { getExercise } from '../exercises/index.ts';
import { isBeginner } from '../screening/index.ts';
import type { PlannedExercise } from '../training-records/index.ts';
import { getBlock, isEasierWeek } from './blocks.ts';
import type { Member } from './member.ts';
import { getMovementGroup } from './movements.ts';
import type { TrainingBlock } from './schema.ts';

const FIRST_PEAK_WEEK_NUMBER = 2;
/** A beginner's first block starts with these weeks, to learn the lifts. */
const LEARNING_WEEK_COUNT = 3;

export function isPeakWeek(block: TrainingBlock, member: Member): boolean {
  const isLearning =
    isBeginner(member) && block.number === 1 && block.weekNumber <= LEARNING_WEEK_COUNT;
  return block.weekNumber >= FIRST_PEAK_WEEK_NUMBER && !isLearning && !isEasierWeek(block);
}

/** In a peak week, adds a set to each multi-joint lift that has a main lift's primary muscle. */
export function addPeakSets(lifts: readonly PlannedExercise[], member: Member): PlannedExercise[] {
  const hasPeakSets =
    isPeakWeek(getBlock(member), member) && member.limits.flags.length === 0 && !member.isDetrained;
  if (!hasPeakSets) return [...lifts];

  const mainMuscles = lifts
    .filter(({ role }) => role === 'main')
    .map(({ code }) => getExercise(code).muscles[0]);
  return lifts.map((planned) => {
    const lift = getExercise(planned.code);
    const gainsSet = getMovementGroup(lift) !== undefined && mainMuscles.includes(lift.muscles[0]);
    return gainsSet ? { ...planned, targetSets: planned.targetSets + 1 } : planned;
  });
}
