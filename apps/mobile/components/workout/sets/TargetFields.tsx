import { type Exercise, hasLoad } from '@fettle/domain/exercises';
import { getLoadRules, getRepsRules, type InputPurpose } from '@fettle/domain/workout';
import { useStore } from '@tanstack/react-form';
import { useProfile } from '../../../hooks/useProfile.ts';
import { useExerciseSetting } from '../../../hooks/workout/useExerciseSetting.ts';
import { buildNumberValidators, withForm } from '../../form/index.ts';
import { Column, Row } from '../../ui/index.ts';
import { PlateGuide } from './PlateGuide.tsx';
import { EMPTY_SET_FORM } from './set-form.ts';
import { StepperField } from './StepperField.tsx';

interface TargetFieldsProps {
  exercise: Exercise;
  purpose: InputPurpose;
}

/** The reps and the load of a set. For a target with a load, the plan decides the reps. */
export const TargetFields = withForm({
  defaultValues: EMPTY_SET_FORM,
  props: {} as TargetFieldsProps,
  render: function Fields({ form, exercise, purpose }) {
    const { limits } = useExerciseSetting(exercise);
    const repsRules = getRepsRules(exercise, purpose);
    const loadRules = getLoadRules(exercise, purpose, limits, useProfile().units);
    const loadKg = useStore(form.store, (state) => state.values.kg) ?? 0;
    const isLoaded = hasLoad(exercise);
    return (
      <>
        <Row align="flex-start">
          {(purpose === 'set' || !isLoaded) && (
            <Column flex={6}>
              <form.AppField
                name="reps"
                validators={buildNumberValidators(repsRules.range, repsRules.unit)}
              >
                {() => <StepperField rules={repsRules} />}
              </form.AppField>
            </Column>
          )}
          {isLoaded && (
            <Column flex={7}>
              <form.AppField
                name="kg"
                validators={buildNumberValidators(loadRules.range, loadRules.unit)}
              >
                {() => <StepperField rules={loadRules} />}
              </form.AppField>
            </Column>
          )}
        </Row>
        {exercise.loadType === 'barbell' && <PlateGuide loadKg={loadKg} />}
      </>
    );
  },
});
