import { type DisplayUnit, type NumberRange, validateNumber } from '@fettle/domain/common';
import { createFormHook } from '@tanstack/react-form';
import { fieldContext, formContext } from './contexts.ts';
import { ChecklistField, NumberField, SegmentedField, SwitchField, TextField } from './fields.tsx';
import { SheetActions } from './SheetActions.tsx';
import { SubmitButton } from './SubmitButton.tsx';

export { useFieldContext, useFieldError } from './contexts.ts';
export { DiscardDialog, useUnsavedChangesGuard } from './unsaved-changes.tsx';

export const { useAppForm, withForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { ChecklistField, NumberField, SegmentedField, SwitchField, TextField },
  formComponents: { SheetActions, SubmitButton },
});

interface NumberValidators {
  onChange: (field: { value: number | null }) => string | undefined;
}

/** Builds the `validators` prop of a required `NumberField`. */
export function buildNumberValidators(range: NumberRange, unit: DisplayUnit): NumberValidators {
  return { onChange: ({ value }) => validateNumber(value, range, unit) };
}
