import type { LocalDate } from '../common/index.ts';
import {
  type BodyArea,
  computeBmi,
  listScreeningFlags,
  type Profile,
  type ScreeningAnswers,
  type ScreeningFlag,
} from '../profile/index.ts';
import { getTrimester, hasGivenBirthWithin, type Trimester } from './pregnancy.ts';

const BIRTH_RECOVERY_DAYS = 12 * 7;
export const POSTPARTUM_DAYS = 365;
const MIN_LOW_IMPACT_BMI = 35;
const OLDER_ADULT_AGE = 65;

// In each list, the first flag that a member has is the one that the explanation names.
const CEILING_FLAGS: ScreeningFlag[] = [
  'pregnancy',
  'recentBirth',
  'medicalCondition',
  'recentIllness',
  'warningSymptom',
];
const NO_IMPACT_FLAGS: ScreeningFlag[] = ['pregnancy', 'recentBirth', 'fall'];

/** A profile and an age satisfy this type: `{ ...profile, age }`. */
export type ScreenedMember = ScreeningAnswers &
  Pick<
    Profile,
    | 'heightCm'
    | 'weightKg'
    | 'trainingExperience'
    | 'hasMedicalClearance'
    | 'injuredAreas'
    | 'pregnancyTrimester'
    | 'dueDate'
    | 'childbirthDate'
  > & { age: number };

/** What a member's health answers rule out on one date. */
export interface MemberLimits {
  /** Any flag caps the intensity at moderate and shows the advice banner. */
  flags: ScreeningFlag[];
  /** `null` without a pregnancy. */
  trimester: Trimester | null;
  /** True from a warning symptom until a doctor's clearance: only walking and mobility. */
  isGentleOnly: boolean;
  /** True with `isGentleOnly`, in what may be the third trimester, and for 12 weeks after a birth. */
  isVolumeReduced: boolean;
  /** The flag that puts every lift under the effort ceiling. See also `injuredAreas`. */
  ceilingFlag: ScreeningFlag | null;
  injuredAreas: BodyArea[];
  /** What rules out jumping and running. */
  impactCause: ScreeningFlag | 'bodyWeight' | null;
  /** False when jumping, running and exercises with a fall risk are not prescribed unasked. */
  isImpactPlanned: boolean;
  /** True in pregnancy and for a year after a birth. */
  needsPelvicFloorWork: boolean;
}

export function isOlderAdult({ age }: Pick<ScreenedMember, 'age'>): boolean {
  return age >= OLDER_ADULT_AGE;
}

/** True also when the question is unanswered, which is the cautious meaning. */
export function isBeginner({ trainingExperience }: Pick<Profile, 'trainingExperience'>): boolean {
  return (trainingExperience ?? 'beginner') === 'beginner';
}

function findFlag(candidates: ScreeningFlag[], flags: ScreeningFlag[]): ScreeningFlag | null {
  return candidates.find((flag) => flags.includes(flag)) ?? null;
}

export function computeLimits(member: ScreenedMember, date: LocalDate): MemberLimits {
  const flags = listScreeningFlags(member);
  if (hasGivenBirthWithin(member, BIRTH_RECOVERY_DAYS, date)) flags.push('recentBirth');

  const trimester = getTrimester(member, date);
  // Without a due date, the stored trimester can be months out of date.
  const mayBeThirdTrimester = trimester === 3 || (trimester !== null && !member.dueDate);
  const isGentleOnly = flags.includes('warningSymptom') && member.hasMedicalClearance !== true;
  const injuredAreas = flags.includes('injury') ? (member.injuredAreas ?? []) : [];
  const hasUnlocatedInjury = flags.includes('injury') && injuredAreas.length === 0;
  const isHeavyBeginner = isBeginner(member) && computeBmi(member) >= MIN_LOW_IMPACT_BMI;
  return {
    flags,
    trimester,
    isGentleOnly,
    isVolumeReduced: isGentleOnly || mayBeThirdTrimester || flags.includes('recentBirth'),
    ceilingFlag: findFlag(CEILING_FLAGS, flags) ?? (hasUnlocatedInjury ? 'injury' : null),
    injuredAreas,
    impactCause: findFlag(NO_IMPACT_FLAGS, flags) ?? (isHeavyBeginner ? 'bodyWeight' : null),
    isImpactPlanned: flags.length === 0 && !isHeavyBeginner && !isOlderAdult(member),
    needsPelvicFloorWork: trimester !== null || hasGivenBirthWithin(member, POSTPARTUM_DAYS, date),
  };
}

/** A profile with the values that depend on the date. */
export interface MemberProfile extends Profile {
  age: number;
  limits: MemberLimits;
}

export function buildMemberProfile(profile: Profile, age: number, date: LocalDate): MemberProfile {
  return { ...profile, age, limits: computeLimits({ ...profile, age }, date) };
}
