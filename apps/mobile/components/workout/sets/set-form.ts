import type { SetValues } from '@fettle/domain/loads';
import { type DraftValues, toDraftValues, toSetValues } from '@fettle/domain/workout';

export const EMPTY_SET_FORM = toDraftValues();

interface SetFormOptions {
  defaultValues: DraftValues;
  canSubmitWhenInvalid: boolean;
  onSubmit: (submission: { value: DraftValues }) => Promise<void>;
}

/** Builds the `useAppForm` options of a form that has `TargetFields`. */
export function buildSetFormOptions(
  initialSet: Partial<SetValues> | undefined,
  onSubmit: (set: SetValues) => Promise<void>,
): SetFormOptions {
  return {
    defaultValues: toDraftValues(initialSet),
    canSubmitWhenInvalid: true,
    async onSubmit({ value }) {
      const set = toSetValues(value);
      if (set) await onSubmit(set);
    },
  };
}
