import { createUnit } from '@fettle/domain/common';
import {
  type Activity,
  ACTIVITY_LABELS,
  ACTIVITY_MIN_RANGE,
  ACTIVITY_TYPES,
} from '@fettle/domain/planning';
import { type ReactNode, useState } from 'react';
import { useToday } from '../../hooks/useClock.ts';
import { useUserSession } from '../../providers/auth-context.ts';
import { useServices } from '../../providers/services-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { spacing } from '../../theme.ts';
import { DayField } from '../form/DayField.tsx';
import { buildNumberValidators, DiscardDialog, useAppForm } from '../form/index.ts';
import { Button, Chip, ChipGrid, Column, FieldFrame, Sheet } from '../ui/index.ts';

const MINUTE = createUnit('min');

interface ActivitySheetProps {
  /** `null` logs a new activity. The date of a stored one is immutable. */
  activity: Activity | null;
  onClose: () => void;
}

export function ActivitySheet({ activity, onClose }: ActivitySheetProps): ReactNode {
  const { store } = useUserSession();
  const { generateId } = useServices();
  const { showToast } = useToasts();
  const today = useToday();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const form = useAppForm({
    defaultValues: {
      type: activity?.type ?? 'walk',
      date: activity?.date ?? today,
      durationMin: activity?.durationMin ?? null,
    },
    async onSubmit({ value: { type, date, durationMin } }) {
      if (durationMin === null) return;
      await store.saveRecord('activities', {
        id: activity?.id ?? generateId(),
        type,
        date,
        durationMin,
      });
      onClose();
    },
  });

  async function deleteActivity(deleted: Activity): Promise<void> {
    await store.deleteRecord('activities', deleted);
    onClose();
    showToast({
      message: 'Activity deleted.',
      action: {
        label: 'Undo',
        onPress: () => store.saveRecord('activities', { ...deleted, id: generateId() }),
      },
    });
  }

  return (
    <Sheet
      title={activity ? 'Edit activity' : 'Log an activity'}
      onClose={() => (form.state.isDefaultValue ? onClose() : setIsDiscarding(true))}
      footer={<Button label="Save" onPress={() => form.handleSubmit()} />}
    >
      <Column gap={spacing.lg}>
        <form.AppField
          name="durationMin"
          validators={buildNumberValidators(ACTIVITY_MIN_RANGE, MINUTE)}
        >
          {(field) => (
            <field.NumberField
              label="Minutes"
              hint="Count the time you were breathing harder than at rest."
              range={ACTIVITY_MIN_RANGE}
              unit={MINUTE}
            />
          )}
        </form.AppField>
        <form.AppField name="type">
          {(field) => (
            <FieldFrame label="Activity">
              <ChipGrid role="radiogroup" label="Activity">
                {ACTIVITY_TYPES.map((type) => (
                  <Chip
                    key={type}
                    role="radio"
                    label={ACTIVITY_LABELS[type]}
                    isSelected={field.state.value === type}
                    onPress={() => field.handleChange(type)}
                  />
                ))}
              </ChipGrid>
            </FieldFrame>
          )}
        </form.AppField>
        {!activity && <form.AppField name="date">{() => <DayField />}</form.AppField>}
        {activity && (
          <Button
            label="Delete activity"
            icon="trash-outline"
            variant="destructive"
            size="medium"
            onPress={() => deleteActivity(activity)}
          />
        )}
      </Column>
      {isDiscarding && <DiscardDialog onDiscard={onClose} onClose={() => setIsDiscarding(false)} />}
    </Sheet>
  );
}
