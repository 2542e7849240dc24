import type { AnyFormApi } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { Button } from '../ui/index.ts';
import { FormSheet } from './FormSheet.tsx';

interface SubmitSheetProps {
  title: string;
  submitLabel?: string;
  form: AnyFormApi;
  onClose: () => void;
  children: ReactNode;
}

/** A `FormSheet` whose footer is the submit button of `form`. */
export function SubmitSheet({ submitLabel = 'Save', form, ...props }: SubmitSheetProps): ReactNode {
  return (
    <FormSheet
      {...props}
      hasUnsavedChanges={() => !form.state.isDefaultValue}
      footer={<Button label={submitLabel} onPress={() => form.handleSubmit()} />}
    />
  );
}
