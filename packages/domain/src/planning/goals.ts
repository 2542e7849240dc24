import type { GoalPath } from '../profile/index.ts';
import type { Slot } from './slots.ts';

export interface WorkoutTemplate {
  name: string;
  slots: readonly Slot[];
}

interface GoalRules {
  /** Further training days are conditioning days. */
  maxLiftingDayCount: number;
  /** Counted for the primary muscle of each lift. */
  maxWeeklySetsPerMuscle: number;
  maxLiftCount: number;
  mainSetCount: number;
  accessorySetCount: number;
  barbellReps: number;
  otherLoadedReps: number;
  /** After a set of a main lift. The longest that fits the session is used. */
  restSecondsOptions: readonly [number, ...number[]];
  hasPowerWork: boolean;
  /** The fraction of a session that is kept for `finisherSlots` once the main lifts fit. */
  conditioningFraction: number;
  finisherSlots: readonly Slot[];
  conditioningDays: readonly [WorkoutTemplate, ...WorkoutTemplate[]];
}

export const RECOVERY_DAY: WorkoutTemplate = {
  name: 'Walk and stretch',
  slots: ['walk', 'spineMobility', 'hipMobility', 'hamstringMobility'],
};
const RUN_DAY: WorkoutTemplate = {
  name: 'Steady cardio',
  slots: ['run', 'hipMobility', 'hamstringMobility'],
};
const INTERVAL_DAY: WorkoutTemplate = {
  name: 'Intervals',
  slots: ['intervals', 'sprints', 'walk', 'hipMobility'],
};
const SPEED_DAY: WorkoutTemplate = {
  name: 'Speed and stamina',
  slots: ['run', 'sprints', 'balance', 'hipMobility'],
};
const BALANCE_DAY: WorkoutTemplate = {
  name: 'Walk and balance',
  slots: ['walk', 'balance', 'shoulderMobility'],
};

export const GOAL_RULES: Record<GoalPath, GoalRules> = {
  fatLoss: {
    maxLiftingDayCount: 4,
    maxWeeklySetsPerMuscle: 12,
    maxLiftCount: 6,
    mainSetCount: 3,
    accessorySetCount: 3,
    barbellReps: 10,
    otherLoadedReps: 12,
    restSecondsOptions: [60],
    hasPowerWork: false,
    conditioningFraction: 0.25,
    finisherSlots: ['intervals', 'walk'],
    conditioningDays: [INTERVAL_DAY, RECOVERY_DAY],
  },
  muscleGain: {
    maxLiftingDayCount: 6,
    maxWeeklySetsPerMuscle: 16,
    maxLiftCount: 7,
    mainSetCount: 4,
    accessorySetCount: 3,
    barbellReps: 8,
    otherLoadedReps: 10,
    restSecondsOptions: [120, 90],
    hasPowerWork: false,
    conditioningFraction: 0,
    finisherSlots: ['spineMobility', 'hipMobility'],
    conditioningDays: [RECOVERY_DAY],
  },
  general: {
    maxLiftingDayCount: 4,
    maxWeeklySetsPerMuscle: 10,
    maxLiftCount: 6,
    mainSetCount: 3,
    accessorySetCount: 3,
    barbellReps: 8,
    otherLoadedReps: 10,
    restSecondsOptions: [90, 60],
    hasPowerWork: false,
    conditioningFraction: 0.12,
    finisherSlots: ['walk', 'spineMobility'],
    conditioningDays: [RUN_DAY, RECOVERY_DAY],
  },
  sport: {
    maxLiftingDayCount: 4,
    maxWeeklySetsPerMuscle: 12,
    maxLiftCount: 5,
    mainSetCount: 4,
    accessorySetCount: 3,
    barbellReps: 5,
    otherLoadedReps: 6,
    restSecondsOptions: [180, 120, 90],
    hasPowerWork: true,
    conditioningFraction: 0,
    finisherSlots: ['sprints', 'run', 'hipMobility'],
    conditioningDays: [SPEED_DAY, RECOVERY_DAY],
  },
  health: {
    maxLiftingDayCount: 3,
    maxWeeklySetsPerMuscle: 6,
    maxLiftCount: 5,
    mainSetCount: 2,
    accessorySetCount: 2,
    barbellReps: 12,
    otherLoadedReps: 12,
    restSecondsOptions: [60],
    hasPowerWork: false,
    conditioningFraction: 0.25,
    finisherSlots: ['walk', 'balance', 'hamstringMobility'],
    conditioningDays: [BALANCE_DAY, RECOVERY_DAY],
  },
};
