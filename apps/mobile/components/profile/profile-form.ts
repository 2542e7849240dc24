import { type Profile, PROFILE_DEFAULTS } from '@fettle/domain/profile';

type UnansweredField = 'sex' | 'heightCm' | 'weightKg' | 'goalPath';

/** A profile in which the fields that have no default can be `null`. */
export type ProfileFormValues = Omit<Profile, UnansweredField> & {
  [Name in UnansweredField]: Profile[Name] | null;
};

export const EMPTY_PROFILE_FORM: ProfileFormValues = {
  ...PROFILE_DEFAULTS,
  displayName: '',
  sex: null,
  heightCm: null,
  weightKg: null,
  goalPath: null,
  trainingExperience: 'beginner',
  hasWarningSymptom: false,
  hasRecentFall: false,
};
