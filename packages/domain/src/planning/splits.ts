import { GOAL_RULES, type WorkoutTemplate } from './goals.ts';
import type { Member } from './member.ts';

// A short session omits the fourth lift, so each template has another movement group there.
const FULL_BODY: WorkoutTemplate[] = [
  {
    name: 'Full body A',
    slots: [
      'squat',
      'chestPress',
      'row',
      'hinge',
      'frontCore',
      'sideShoulders',
      'biceps',
      'pulldown',
      'calves',
    ],
  },
  {
    name: 'Full body B',
    slots: [
      'deadlift',
      'secondChestPress',
      'pulldownOrRow',
      'lunge',
      'overheadPress',
      'deepCore',
      'triceps',
      'rearShoulders',
    ],
  },
  {
    name: 'Full body C',
    slots: [
      'squat',
      'secondRow',
      'secondHinge',
      'chestPress',
      'biceps',
      'sideCore',
      'rearShoulders',
      'calves',
    ],
  },
];

const UPPER_LOWER_A: WorkoutTemplate[] = [
  {
    name: 'Upper body A',
    slots: [
      'chestPress',
      'row',
      'overheadPress',
      'pulldown',
      'secondChestPress',
      'biceps',
      'triceps',
      'rearShoulders',
    ],
  },
  { name: 'Lower body A', slots: ['squat', 'hinge', 'frontCore', 'lunge', 'calves', 'glutes'] },
];

const UPPER_LOWER_B: WorkoutTemplate[] = [
  {
    name: 'Upper body B',
    slots: [
      'pulldownOrRow',
      'chestPress',
      'sideShoulders',
      'secondRow',
      'secondChestPress',
      'triceps',
      'biceps',
      'rearShoulders',
    ],
  },
  {
    name: 'Lower body B',
    slots: ['deadlift', 'lunge', 'deepCore', 'glutes', 'calves', 'sideCore'],
  },
];

const PUSH_PULL_LEGS_A: WorkoutTemplate[] = [
  {
    name: 'Push A',
    slots: ['chestPress', 'overheadPress', 'secondChestPress', 'triceps', 'sideShoulders'],
  },
  { name: 'Pull A', slots: ['row', 'pulldown', 'biceps', 'rearShoulders', 'sideCore'] },
  { name: 'Legs A', slots: ['deadlift', 'lunge', 'deepCore', 'squat', 'calves'] },
];

const PUSH_PULL_LEGS_B: WorkoutTemplate[] = [
  {
    name: 'Push B',
    slots: ['secondChestPress', 'overheadPress', 'chestPress', 'triceps', 'sideShoulders'],
  },
  { name: 'Pull B', slots: ['pulldownOrRow', 'secondRow', 'biceps', 'rearShoulders', 'sideCore'] },
  { name: 'Legs B', slots: ['squat', 'hinge', 'frontCore', 'lunge', 'glutes', 'calves'] },
];

export function countLiftingDays(member: Pick<Member, 'goalPath' | 'trainingWeekdays'>): number {
  return Math.min(member.trainingWeekdays.length, GOAL_RULES[member.goalPath].maxLiftingDayCount);
}

/** Returns one template for each of `liftingDayCount` days, from 1 to 6. */
export function listSplitTemplates(liftingDayCount: number): WorkoutTemplate[] {
  if (liftingDayCount <= 3) return FULL_BODY.slice(0, liftingDayCount);
  if (liftingDayCount === 4) return [...UPPER_LOWER_A, ...UPPER_LOWER_B];
  if (liftingDayCount === 5) return [...PUSH_PULL_LEGS_A, ...UPPER_LOWER_A];
  return [...PUSH_PULL_LEGS_A, ...PUSH_PULL_LEGS_B];
}
