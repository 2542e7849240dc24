import { type NumberRange, validateNumber } from '@fettle/domain/common';
import { type Exercise, hasLoad } from '@fettle/domain/exercises';
import { describeLimits, hasOptionalLoad } from '@fettle/domain/loads';
import { LOAD_STEP_KG_RANGE } from '@fettle/domain/profile';
import { LOAD_KG_RANGE } from '@fettle/domain/training-records';
import { getLoadUnit } from '@fettle/domain/workout';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useProfile } from '../../hooks/useProfile.ts';
import { useExerciseSetting } from '../../hooks/workout/useExerciseSetting.ts';
import { useAppForm } from '../form/index.ts';
import { IconTile, ListCard, ListRow } from '../ui/index.ts';
import { SubmitSheet } from '../form/SubmitSheet.tsx';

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
  const maxLoadRange = { min: limits.minLoadKg, max: LOAD_KG_RANGE.max };
  const form = useAppForm({
    defaultValues: { stepKg: setting.stepKg, maxLoadKg: setting.maxLoadKg },
    canSubmitWhenInvalid: true,
    async onSubmit({ value: { stepKg, maxLoadKg } }) {
      await saveSetting({ stepKg, maxLoadKg });
      onClose();
    },
  });

  function validateOptional(value: number | null, range: NumberRange): string | undefined {
    return value === null ? undefined : validateNumber(value, range, unit);
  }

  return (
    <SubmitSheet title="Loads for this exercise" form={form} onClose={onClose}>
      <form.AppField
        name="stepKg"
        validators={{ onChange: ({ value }) => validateOptional(value, LOAD_STEP_KG_RANGE) }}
      >
        {(field) => (
          <field.NumberField
            label="Load step"
            hint={`The smallest jump you can make on ${exercise.pluralName}. Leave it blank to follow your weights.`}
            range={LOAD_STEP_KG_RANGE}
            unit={unit}
          />
        )}
      </form.AppField>
      <form.AppField
        name="maxLoadKg"
        validators={{ onChange: ({ value }) => validateOptional(value, maxLoadRange) }}
      >
        {(field) => (
          <field.NumberField
            label="Heaviest load you have"
            hint="From there, Fettle adds reps instead. Leave it blank for no limit."
            range={maxLoadRange}
            unit={unit}
          />
        )}
      </form.AppField>
    </SubmitSheet>
  );
}

/** The load step and the heaviest available load of an exercise that can have a load. */
export function LoadSettings({
  exercise,
  children,
}: PropsWithChildren<{ exercise: Exercise }>): ReactNode {
  const { units } = useProfile();
  const { limits } = useExerciseSetting(exercise);
  const [isEditing, setIsEditing] = useState(false);
  if (!hasLoad(exercise) && !hasOptionalLoad(exercise)) return null;

  return (
    <>
      <ListCard>
        <ListRow
          title="Loads for this exercise"
          description={describeLimits(limits, units)}
          leading={<IconTile name="barbell" />}
          onPress={() => setIsEditing(true)}
        />
        {children}
      </ListCard>
      {isEditing && <LoadSettingsEditor exercise={exercise} onClose={() => setIsEditing(false)} />}
    </>
  );
}
