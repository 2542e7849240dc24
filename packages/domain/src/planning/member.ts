import type { FitnessDomain } from '../assessment/index.ts';
import type { Profile } from '../profile/index.ts';
import type { MemberLimits } from '../screening/index.ts';

type TrainingPreferences = Pick<
  Profile,
  | 'goalPath'
  | 'trainingExperience'
  | 'equipment'
  | 'homeEquipment'
  | 'trainingWeekdays'
  | 'sessionMin'
  | 'screeningFlags'
  | 'medications'
>;

/** What the planner knows about a member. */
export interface Member extends TrainingPreferences {
  age: number;
  limits: MemberLimits;
  weakestDomain?: FitnessDomain | null;
  calibratedCodes?: readonly string[];
  /** The exercises performed in recent sessions. */
  recentCodes?: readonly string[];
}

/** Returns the exercises that `member` has calibrated or recently performed. */
export function listFamiliarCodes({ calibratedCodes = [], recentCodes = [] }: Member): string[] {
  return [...calibratedCodes, ...recentCodes];
}
