import { validateNumber } from '@fettle/domain/common';
import { type Exercise, hasLoad } from '@fettle/domain/exercises';
import {
  getLoadRules,
  getRepsRules,
  type InputPurpose,
  validateTargetLoad,
} from '@fettle/domain/workout';
import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useExerciseSetting } from '../../../hooks/workout/useExerciseSetting.ts';
import { buildNumberValidators, withForm } from '../../form/index.ts';
import { Column, Row } from '../../ui/index.ts';
import { OptionalFields } from './OptionalFields.tsx';
import { PlateGuide } from './PlateGuide.tsx';
import { EMPTY_SET_FORM } from './set-form.ts';
import { StepperField } from './StepperField.tsx';

interface TargetFieldsProps {
  exercise: Exercise;
  purpose: InputPurpose;
  /** Replaces the seconds field. */
  countdown?: ReactNode;
}

/** The reps and the load of a set. For a target with a load, the plan decides the reps. */
export const TargetFields = withForm({
  defaultValues: EMPTY_SET_FORM,
  props: {} as TargetFieldsProps,
  render: function Fields({ form, exercise, purpose, countdown }) {
    const { units } = useProfile();
    const { limits } = useExerciseSetting(exercise);
    const repsRules = getRepsRules(exercise, purpose);
    const loadRules = getLoadRules(exercise, purpose, limits, units);
    const loadKg = useStore(form.store, (state) => state.values.kg) ?? 0;
    const isLoaded = hasLoad(exercise);

    function validateLoad({ value }: { value: number | null }): string | undefined {
      const rangeError = validateNumber(value, loadRules.range, loadRules.unit);
      if (rangeError !== undefined || purpose === 'set' || value === null) return rangeError;
      return validateTargetLoad(value, limits, units);
    }

    return (
      <>
        <Row align="flex-start">
          {(purpose === 'set' || !isLoaded) && (
            <Column flex={6}>
              {countdown ?? (
                <form.AppField
                  name="reps"
                  validators={buildNumberValidators(repsRules.range, repsRules.unit)}
                >
                  {() => <StepperField rules={repsRules} />}
                </form.AppField>
              )}
            </Column>
          )}
          {isLoaded && (
            <Column flex={7}>
              <form.AppField name="kg" validators={{ onChange: validateLoad }}>
                {() => <StepperField rules={loadRules} />}
              </form.AppField>
            </Column>
          )}
          {!isLoaded && <OptionalFields form={form} exercise={exercise} purpose={purpose} />}
        </Row>
        {exercise.loadType === 'barbell' && <PlateGuide loadKg={loadKg} />}
      </>
    );
  },
});
