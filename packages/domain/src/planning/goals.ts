import type { GoalPath } from '../profile/index.ts';
import type { Slot } from './slots.ts';

/** The part of a workout that is not lifting. */
export interface Conditioning {
  /** A member who is not ready to run gets a walk-run or a walk. */
  pace: 'walk' | 'run';
  /** The fraction of the session that steady cardio builds up to. */
  cardioFraction: number;
  /** Intervals and speed work. */
  drillSlots: readonly Slot[];
  /** Filled only in spare time. */
  coolDownSlots: readonly Slot[];
}

export interface ConditioningDay extends Conditioning {
  name: string;
}

interface GoalRules {
  /** Further training days are conditioning days. */
  maxLiftingDayCount: number;
  /** Counted for the primary muscle of each lift, without the sets of a focus or a peak week. */
  maxWeeklySetsPerMuscle: number;
  maxLiftCount: number;
  mainSetCount: number;
  accessorySetCount: number;
  barbellReps: number;
  otherLoadedReps: number;
  /** After a set of a main lift. The longest that fits the session is used. */
  restSecondsOptions: readonly [number, ...number[]];
  hasPowerWork: boolean;
  afterLifting: Conditioning;
  conditioningDays: readonly [ConditioningDay, ...ConditioningDay[]];
}

export const RECOVERY_DAY: ConditioningDay = {
  name: 'Walk and stretch',
  pace: 'walk',
  cardioFraction: 0.7,
  drillSlots: [],
  coolDownSlots: ['spineMobility', 'hipMobility', 'hamstringMobility'],
};
export const GENTLE_DAY: ConditioningDay = {
  ...RECOVERY_DAY,
  name: 'Gentle walk and stretch',
  cardioFraction: 0.4,
};
const RUN_DAY: ConditioningDay = {
  name: 'Steady cardio',
  pace: 'run',
  cardioFraction: 0.7,
  drillSlots: [],
  coolDownSlots: ['hipMobility', 'hamstringMobility'],
};
const INTERVAL_DAY: ConditioningDay = {
  name: 'Intervals',
  pace: 'walk',
  cardioFraction: 0.6,
  drillSlots: ['intervals', 'agility'],
  coolDownSlots: ['hipMobility'],
};
const SPEED_DAY: ConditioningDay = {
  name: 'Speed and stamina',
  pace: 'run',
  cardioFraction: 0.2,
  drillSlots: ['sprints', 'agility', 'sprinterHamstrings'],
  coolDownSlots: ['balance', 'hipMobility'],
};
const BALANCE_DAY: ConditioningDay = {
  name: 'Walk and balance',
  pace: 'walk',
  cardioFraction: 0.7,
  drillSlots: ['balance'],
  coolDownSlots: ['shoulderMobility'],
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
    afterLifting: {
      pace: 'walk',
      cardioFraction: 0.18,
      drillSlots: [],
      coolDownSlots: ['intervals'],
    },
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
    afterLifting: {
      pace: 'walk',
      cardioFraction: 0,
      drillSlots: [],
      coolDownSlots: ['spineMobility', 'hipMobility'],
    },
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
    afterLifting: {
      pace: 'walk',
      cardioFraction: 0.16,
      drillSlots: [],
      coolDownSlots: ['spineMobility'],
    },
    conditioningDays: [RUN_DAY, RECOVERY_DAY],
  },
  sport: {
    maxLiftingDayCount: 4,
    maxWeeklySetsPerMuscle: 12,
    maxLiftCount: 5,
    mainSetCount: 4,
    accessorySetCount: 3,
    barbellReps: 5,
    otherLoadedReps: 8,
    restSecondsOptions: [180, 120, 90],
    hasPowerWork: true,
    afterLifting: {
      pace: 'run',
      cardioFraction: 0.12,
      drillSlots: [],
      coolDownSlots: ['agility', 'hipMobility'],
    },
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
    afterLifting: {
      pace: 'walk',
      cardioFraction: 0.27,
      drillSlots: [],
      coolDownSlots: ['balance', 'hamstringMobility'],
    },
    conditioningDays: [BALANCE_DAY, RECOVERY_DAY],
  },
};
