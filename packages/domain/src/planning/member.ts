import type { FitnessDomain } from '../assessment/index.ts';
import type { Profile } from '../profile/index.ts';

const OLDER_ADULT_AGE = 65;

type TrainingPreferences = Pick<
  Profile,
  | 'goalPath'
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
  weakestDomain?: FitnessDomain | null;
  calibratedCodes?: readonly string[];
  /** The exercises performed in recent sessions. */
  recentCodes?: readonly string[];
}

export function isOlderAdult({ age }: Pick<Member, 'age'>): boolean {
  return age >= OLDER_ADULT_AGE;
}

export function isPregnantMember({ screeningFlags }: Pick<Member, 'screeningFlags'>): boolean {
  return screeningFlags.includes('pregnancy');
}

/** Returns the exercises that `member` has calibrated or recently performed. */
export function listFamiliarCodes({ calibratedCodes = [], recentCodes = [] }: Member): string[] {
  return [...calibratedCodes, ...recentCodes];
}
