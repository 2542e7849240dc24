import { formatList } from '@fettle/domain/common';
import type { Profile } from '@fettle/domain/profile';
import type { AnyFormApi } from '@tanstack/react-form';
import { useToasts } from '../../providers/toast-context.ts';

/** The fields whose inline error can be scrolled out of view. */
const FIELD_LABELS = {
  displayName: 'display name',
  sex: 'sex',
  heightCm: 'height',
  weightKg: 'weight',
  trainingWeekdays: 'training days',
  sessionMin: 'session length',
  dueDate: 'due date',
} satisfies Partial<Record<keyof Profile, string>>;

/** Returns an `onSubmitInvalid` handler that names the invalid fields, by default of a profile form. */
export function useInvalidFieldsToast(
  fieldLabels: Record<string, string> = FIELD_LABELS,
): (submission: { formApi: AnyFormApi }) => void {
  const { showToast } = useToasts();
  return ({ formApi }) => {
    const labels = Object.entries(fieldLabels)
      .filter(([fieldName]) => formApi.getFieldMeta(fieldName)?.isValid === false)
      .map(([, label]) => label);
    if (labels.length === 0) return;
    showToast({ message: `Please check: ${formatList(labels)}.`, isError: true });
  };
}
