import { validateNumber } from '@fettle/domain/common';
import { type Exercise, hasLoad } from '@fettle/domain/exercises';
import { getStepRange } from '@fettle/domain/loads';
import { formatLoad, LOAD_KG_RANGE } from '@fettle/domain/training-records';
import { getLoadUnit } from '@fettle/domain/workout';
import { type ReactNode, useState } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { useExerciseSetting } from '../../hooks/workout/useExerciseSetting.ts';
import { buildNumberValidators, useAppForm } from '../form/index.ts';
import { IconTile, ListCard, ListRow } from '../ui/index.ts';
import { FormSheet } from './FormSheet.tsx';

function LoadSettingsEditor({
  exercise,
  onClose,
}: {
  exercise: Exercise;
  onClose: () => void;
}): ReactNode {
  const { units } = useProfile();
  const { setting, limits, saveSetting } = useExerciseSetting(exercise);
  const unit = getLoadUnit(units);
  const stepRange = getStepRange(units);
  const maxLoadRange = { min: limits.minLoadKg, max: LOAD_KG_RANGE.max };
  const form = useAppForm({
    defaultValues: { stepKg: limits.stepKg as number | null, maxLoadKg: setting.maxLoadKg },
    canSubmitWhenInvalid: true,
    async onSubmit({ value: { stepKg, maxLoadKg } }) {
      // The default step is not stored, so that it follows a change of units.
      await saveSetting({ stepKg: stepKg === stepRange.min ? null : stepKg, maxLoadKg });
      onClose();
    },
  });

  function validateMaxLoad({ value }: { value: number | null }): string | undefined {
    return value === null ? undefined : validateNumber(value, maxLoadRange, unit);
  }

  return (
    <FormSheet title="Your weights" form={form} onClose={onClose}>
      <form.AppField name="stepKg" validators={buildNumberValidators(stepRange, unit)}>
        {(field) => (
          <field.NumberField
            label="Load step"
            hint={`The smallest jump you can make on ${exercise.pluralName}.`}
            range={stepRange}
            unit={unit}
          />
        )}
      </form.AppField>
      <form.AppField name="maxLoadKg" validators={{ onChange: validateMaxLoad }}>
        {(field) => (
          <field.NumberField
            label="Heaviest load you have"
            hint="From there, Fettle adds reps instead. Leave it blank for no limit."
            range={maxLoadRange}
            unit={unit}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}

/** The load step and the heaviest available load of an exercise that has a load. */
export function LoadSettings({ exercise }: { exercise: Exercise }): ReactNode {
  const { units } = useProfile();
  const { setting, limits } = useExerciseSetting(exercise);
  const [isEditing, setIsEditing] = useState(false);
  if (!hasLoad(exercise)) return null;

  const limit =
    setting.maxLoadKg === null ? 'no upper limit' : `up to ${formatLoad(limits.maxLoadKg, units)}`;
  return (
    <>
      <ListCard>
        <ListRow
          title="Your weights"
          description={`Steps of ${formatLoad(limits.stepKg, units)}, ${limit}`}
          leading={<IconTile name="barbell" />}
          onPress={() => setIsEditing(true)}
        />
      </ListCard>
      {isEditing && <LoadSettingsEditor exercise={exercise} onClose={() => setIsEditing(false)} />}
    </>
  );
}
