import type { SetValues } from '@fettle/domain/loads';

/** A field is `null` while it is blank. */
export type SetFormValues = Record<keyof SetValues, number | null>;

export const EMPTY_SET_FORM: SetFormValues = { reps: null, kg: null, rpe: null };

interface SetFormOptions {
  defaultValues: SetFormValues;
  canSubmitWhenInvalid: boolean;
  onSubmit: (submission: { value: SetFormValues }) => Promise<void>;
}

/** Builds the `useAppForm` options of a form that has `TargetFields`. */
export function buildSetFormOptions(
  defaultValues: SetFormValues,
  onSubmit: (set: SetValues) => Promise<void>,
): SetFormOptions {
  return {
    defaultValues,
    canSubmitWhenInvalid: true,
    async onSubmit({ value: { reps, kg, rpe } }) {
      if (reps !== null && kg !== null) await onSubmit({ reps, kg, rpe });
    },
  };
}
