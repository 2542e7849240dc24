import { createFormHookContexts, useStore } from '@tanstack/react-form';

export const { fieldContext, formContext, useFieldContext, useFormContext } =
  createFormHookContexts();

/** Returns the field's first error, once the user has left the field or submitted the form. */
export function useFieldError(): string | undefined {
  const field = useFieldContext();
  const wasSubmitted = useStore(field.form.store, (state) => state.submissionAttempts > 0);
  const { isBlurred, errors } = useStore(field.store, (state) => state.meta);
  if (!isBlurred && !wasSubmitted) return undefined;

  // A function validator returns a string. A zod validator returns issues.
  const error: string | { message: string } | undefined = errors[0];
  return typeof error === 'object' ? error.message : error;
}
