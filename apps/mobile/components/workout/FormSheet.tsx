import { type AnyFormApi, useStore } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { DiscardDialog } from '../form/index.ts';
import { Button, Sheet } from '../ui/index.ts';

interface FormSheetProps {
  title: string;
  submitLabel?: string;
  form: AnyFormApi;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a submit button, which asks before it discards changes to `form`. */
export function FormSheet({
  title,
  submitLabel = 'Save',
  form,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={hasChanges ? () => setIsDiscarding(true) : onClose}
      footer={<Button label={submitLabel} onPress={() => form.handleSubmit()} />}
    >
      {children}
      {isDiscarding && <DiscardDialog onDiscard={onClose} onClose={() => setIsDiscarding(false)} />}
    </Sheet>
  );
}
