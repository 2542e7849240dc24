import { validateBodyWeight, type WeighIn } from '@fettle/domain/body-weight';
import { formatRelativeDate } from '@fettle/domain/common';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks/useClock.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { saveBodyWeight } from '../../hooks/weight/weight-store.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { FormSheet } from '../form/FormSheet.tsx';
import { useAppForm } from '../form/index.ts';
import { DayField } from '../nutrition/DateStepper.tsx';
import { BodyWeightField } from './BodyWeightField.tsx';

interface WeighInSheetProps {
  editedWeighIn?: WeighIn;
  /** False for the only weight, which would stay the current one after its removal. */
  canRemove: boolean;
  onClose: () => void;
}

export function WeighInSheet({ editedWeighIn, canRemove, onClose }: WeighInSheetProps): ReactNode {
  const { store } = useUserSession();
  const { showToast, hideToast } = useToasts();
  const profile = useProfile();
  const today = useToday();
  const form = useAppForm({
    defaultValues: {
      date: editedWeighIn?.date ?? today,
      weightKg: editedWeighIn?.weightKg ?? null,
    },
    canSubmitWhenInvalid: true,
    async onSubmit({ value }) {
      await saveBodyWeight(store, value.date, value.weightKg);
      // An Undo that is still displayed would overwrite this weight.
      hideToast();
      onClose();
    },
  });

  async function removeWeighIn({ date, weightKg }: WeighIn): Promise<void> {
    await saveBodyWeight(store, date, null);
    const action = { label: 'Undo', onPress: () => saveBodyWeight(store, date, weightKg) };
    showToast({ message: 'Weight removed.', action });
    onClose();
  }

  const footer = (
    <form.AppForm>
      <form.SheetActions
        onDelete={editedWeighIn && canRemove ? () => removeWeighIn(editedWeighIn) : undefined}
      />
    </form.AppForm>
  );
  return (
    <FormSheet
      title={editedWeighIn ? formatRelativeDate(editedWeighIn.date, today) : 'Log weight'}
      hasUnsavedChanges={() => form.state.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <form.AppField
        name="weightKg"
        validators={{ onChange: ({ value }) => validateBodyWeight(value, profile) }}
      >
        {() => (
          <BodyWeightField
            units={profile.units}
            weighsInStones={profile.weighsInStones}
            autoFocus
            onChangeWeighsInStones={(weighsInStones) => store.updateProfile({ weighsInStones })}
          />
        )}
      </form.AppField>
      {!editedWeighIn && (
        <form.AppField name="date">
          {(field) => <DayField date={field.state.value} onChange={field.handleChange} />}
        </form.AppField>
      )}
    </FormSheet>
  );
}
