import { formatList, listKeys } from '@fettle/domain/common';
import { type Profile, PROFILE_DEFAULTS } from '@fettle/domain/profile';
import type { AnyFormApi } from '@tanstack/react-form';
import type { Toast } from '../../providers/toast-context.ts';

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
};

const VALIDATED_FIELD_LABELS = {
  displayName: 'display name',
  sex: 'sex',
  heightCm: 'height',
  weightKg: 'weight',
  goalPath: 'goal',
  trainingWeekdays: 'training days',
  sessionMin: 'session length',
} satisfies Partial<Record<keyof Profile, string>>;

/** Names the invalid fields of `form`, whose inline errors can be scrolled out of view. */
export function buildInvalidFieldsToast(form: AnyFormApi): Toast {
  const labels = listKeys(VALIDATED_FIELD_LABELS)
    .filter((fieldName) => form.getFieldMeta(fieldName)?.isValid === false)
    .map((fieldName) => VALIDATED_FIELD_LABELS[fieldName]);
  return { message: `Check your answer for ${formatList(labels)}.`, isError: true };
}
