import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../ui/index.ts';
import { useFormContext } from './contexts.ts';

/** Submits the form. It also shows progress when the keyboard's return key submits. */
export function SubmitButton(props: Omit<ButtonProps, 'onPress'>): ReactNode {
  const form = useFormContext();
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return (
    <Button {...props} isBusy={isSubmitting} onPress={() => isSubmitting || form.handleSubmit()} />
  );
}
