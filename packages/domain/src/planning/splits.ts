import { countLiftingDays, hasThreeConsecutiveLiftingDays } from './day-kinds.ts';
import type { Member } from './member.ts';
import type { Slot } from './slots.ts';

/**
 * The slots of each lifting workout, in order of priority. A short session omits the fourth lift, so
 * each full-body workout has another movement group there.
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
  'Upper body A': [
    'chestPress',
    'row',
    'overheadPress',
    'pulldown',
    'secondChestPress',
    'biceps',
    'triceps',
    'rearShoulders',
  ],
  'Lower body A': ['squat', 'hinge', 'lunge', 'glutes', 'calves', 'frontCore', 'legCurl'],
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
  ],
  'Push A': ['chestPress', 'overheadPress', 'secondChestPress', 'triceps', 'sideShoulders'],
  'Pull A': ['row', 'pulldown', 'biceps', 'rearShoulders', 'sideCore'],
  'Legs A': ['deadlift', 'lunge', 'legCurl', 'calves', 'deepCore', 'secondSquat'],
  'Push B': ['secondChestPress', 'overheadPress', 'chestPress', 'triceps', 'sideShoulders'],
  'Pull B': ['pulldownOrRow', 'secondRow', 'biceps', 'rearShoulders', 'sideCore'],
  'Legs B': ['squat', 'hinge', 'glutes', 'calves', 'frontCore', 'lunge', 'legCurl'],
} satisfies Record<string, Slot[]>;

type WorkoutName = keyof typeof WORKOUT_SLOTS;

const FULL_BODY: WorkoutName[] = ['Full body A', 'Full body B', 'Full body C'];
const UPPER_LOWER_A: WorkoutName[] = ['Upper body A', 'Lower body A'];
const PUSH_PULL_LEGS_A: WorkoutName[] = ['Push A', 'Pull A', 'Legs A'];

/** Returns the name of the workout for each lifting day of `member`. */
export function listSplitWorkouts(member: Member): WorkoutName[] {
  const dayCount = countLiftingDays(member);
  if (hasThreeConsecutiveLiftingDays(member))
    return ['Lower body A', 'Upper body A', 'Full body B'];
  if (dayCount <= 3) return FULL_BODY.slice(0, dayCount);
  if (dayCount === 4) return [...UPPER_LOWER_A, 'Upper body B', 'Lower body B'];
  if (dayCount === 5) return [...PUSH_PULL_LEGS_A, ...UPPER_LOWER_A];
  return [...PUSH_PULL_LEGS_A, 'Push B', 'Pull B', 'Legs B'];
}
