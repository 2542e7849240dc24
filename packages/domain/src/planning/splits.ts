import { countLiftingDays, hasThreeConsecutiveLiftingDays } from './day-kinds.ts';
import type { Member } from './member.ts';
import type { Slot } from './slots.ts';

/**
 * The slots of each lifting workout, in order of priority. A short session omits the fourth lift, so
 * each of Full body A, B and C has another movement group there. The last slots of a leg day replace
 * the lifts that an injury excludes.
 */
export const WORKOUT_SLOTS = {
  'Full body A': [
    'squat',
    'chestPress',
    'row',
    'hinge',
    'frontCore',
    'sideShoulders',
    'calves',
    'biceps',
    'pulldown',
  ],
  'Full body B': [
    'deadlift',
    'secondChestPress',
    'pulldownOrRow',
    'lunge',
    'overheadPress',
    'deepCore',
    'triceps',
    'legCurl',
    'rearShoulders',
  ],
  'Full body C': [
    'squat',
    'secondRow',
    'secondHinge',
    'chestPress',
    'glutes',
    'calves',
    'biceps',
    'sideCore',
    'rearShoulders',
  ],
  // The third consecutive day follows an upper-body day, so it has no upper-body accessory.
  'Full body': [
    'squat',
    'secondChestPress',
    'secondRow',
    'secondHinge',
    'lunge',
    'deepCore',
    'legCurl',
    'calves',
  ],
  // Its three presses train the triceps.
  'Upper body A': ['chestPress', 'row', 'overheadPress', 'pulldown', 'secondChestPress', 'biceps'],
  'Lower body A': [
    'squat',
    'hinge',
    'lunge',
    'glutes',
    'calves',
    'frontCore',
    'legCurl',
    'outerHips',
    'sideCore',
  ],
  'Upper body B': [
    'pulldownOrRow',
    'chestPress',
    'sideShoulders',
    'secondRow',
    'secondChestPress',
    'rearShoulders',
    'triceps',
    'biceps',
  ],
  'Lower body B': [
    'deadlift',
    'lunge',
    'legCurl',
    'calves',
    'deepCore',
    'secondSquat',
    'glutes',
    'sideCore',
    'outerHips',
  ],
  'Push A': ['chestPress', 'overheadPress', 'secondChestPress', 'triceps', 'sideShoulders'],
  'Pull A': ['row', 'pulldown', 'biceps', 'rearShoulders', 'sideCore'],
  'Legs A': [
    'deadlift',
    'lunge',
    'legCurl',
    'calves',
    'deepCore',
    'secondSquat',
    'glutes',
    'outerHips',
  ],
  'Push B': ['secondChestPress', 'overheadPress', 'chestPress', 'triceps', 'sideShoulders'],
  'Pull B': ['pulldownOrRow', 'secondRow', 'biceps', 'rearShoulders', 'sideCore'],
  'Legs B': ['squat', 'hinge', 'glutes', 'calves', 'frontCore', 'lunge', 'legCurl', 'outerHips'],
} satisfies Record<string, Slot[]>;

type WorkoutName = keyof typeof WORKOUT_SLOTS;

const FULL_BODY: WorkoutName[] = ['Full body A', 'Full body B', 'Full body C'];
const CONSECUTIVE_DAYS: WorkoutName[] = ['Lower body A', 'Upper body A', 'Full body'];
const UPPER_LOWER_A: WorkoutName[] = ['Upper body A', 'Lower body A'];
const PUSH_PULL_LEGS_A: WorkoutName[] = ['Push A', 'Pull A', 'Legs A'];

/** Returns the name of the workout for each lifting day of `member`. */
export function listSplitWorkouts(member: Member): WorkoutName[] {
  const dayCount = countLiftingDays(member);
  if (hasThreeConsecutiveLiftingDays(member)) return CONSECUTIVE_DAYS;
  if (dayCount <= 3) return FULL_BODY.slice(0, dayCount);
  if (dayCount === 4) return [...UPPER_LOWER_A, 'Upper body B', 'Lower body B'];
  if (dayCount === 5) return [...PUSH_PULL_LEGS_A, ...UPPER_LOWER_A];
  return [...PUSH_PULL_LEGS_A, 'Push B', 'Pull B', 'Legs B'];
}
