import type { FitnessDomain } from '../assessment/index.ts';
import type { Profile } from '../profile/index.ts';
import type { MemberLimits } from '../screening/index.ts';
import type { Routine, WorkoutEdit } from '../training-records/index.ts';
import type { TrainingBlock } from './schema.ts';

const MIN_AVERAGE_SCORE = 30;
const MAX_AVERAGE_SCORE = 70;

type TrainingPreferences = Pick<
  Profile,
  | 'goalPath'
  | 'trainingExperience'
  | 'equipment'
  | 'homeEquipment'
  | 'trainingWeekdays'
  | 'sessionMin'
  | 'dislikedExercises'
  | 'screeningFlags'
  | 'medications'
>;

/** A fitness domain, and the work that addresses its test. */
export interface FocusArea {
  domain: FitnessDomain;
  /** `null` for a domain without a scored test. */
  score: number | null;
  /** In order of preference. */
  exerciseCodes: readonly string[];
  /** From 2 to 4. It rises as the score falls. */
  weeklyCount: number;
}

export interface StalledLift {
  code: string;
  targetReps: number;
}

/** What the planner knows about a member. `buildPlanningMember` derives it from their records. */
export interface Member extends TrainingPreferences {
  age: number;
  limits: MemberLimits;
  /** The areas, at most two, that the test results single out. */
  priorityAreas?: readonly FocusArea[];
  /** One entry for each domain that has a score. */
  testedAreas?: readonly FocusArea[];
  calibratedCodes?: readonly string[];
  /** The exercises performed in recent sessions. */
  recentCodes?: readonly string[];
  /** The recent exercises in which a set has reached the top of the target range. */
  masteredCodes?: readonly string[];
  /** The exercises that the latest tests show to be feasible. */
  feasibleCodes?: readonly string[];
  /** By planned code: the time that a set of an unloaded exercise has grown to. */
  reachedSetSeconds?: ReadonlyMap<string, number>;
  /** The lifts to which a stall has given another rep target since the start of last week. */
  stalledLifts?: readonly StalledLift[];
  /** True when the member has trained before, but not in the last 12 weeks. */
  isDetrained?: boolean;
  /** The number of walk-runs performed so far. */
  walkRunCount?: number;
  routines?: readonly Routine[];
  workoutEdits?: readonly WorkoutEdit[];
  /** The block for which workouts are built. The planner sets it. */
  block?: TrainingBlock;
}

/** Returns the exercises that `member` has calibrated or recently performed. */
export function listFamiliarCodes({ calibratedCodes = [], recentCodes = [] }: Member): string[] {
  return [...calibratedCodes, ...recentCodes];
}

export type ScoreBand = 'low' | 'average' | 'high';

/** An untested domain counts as average. */
export function getScoreBand({ testedAreas = [] }: Member, domain: FitnessDomain): ScoreBand {
  const score = testedAreas.find((area) => area.domain === domain)?.score ?? MIN_AVERAGE_SCORE;
  if (score < MIN_AVERAGE_SCORE) return 'low';
  return score > MAX_AVERAGE_SCORE ? 'high' : 'average';
}
