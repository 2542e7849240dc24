import {
  createUnit,
  type DisplayUnit,
  type NumberRange,
  validateNumber,
} from '@fettle/domain/common';
import type { LiftValues } from '@fettle/domain/loads';
import { CALIBRATION_KG_RANGE, CALIBRATION_REPS_RANGE } from '@fettle/domain/training-records';
import { getLoadUnit } from '@fettle/domain/workout';
import { useProfile } from '../../hooks/useProfile.ts';
import { useCatalog } from '../../hooks/workout/useCatalog.ts';
import { spacing } from '../../theme.ts';
import { withForm } from '../form/index.ts';
import { Poster } from '../media/Poster.tsx';
import { Card, Column, Row, Text } from '../ui/index.ts';
import { EMPTY_CALIBRATION_FORM } from './calibration-form.ts';
import { LiftResult } from './LiftResult.tsx';

const REPS_UNIT = createUnit('reps');

export const LiftFields = withForm({
  defaultValues: EMPTY_CALIBRATION_FORM,
  props: {} as { lift: LiftValues; index: number },
  render: function Fields({ form, lift, index }) {
    const exercise = useCatalog().getExercise(lift.exerciseCode);
    const loadUnit = getLoadUnit(useProfile().units);
    const weightName = `lifts[${index}].weightKg` as const;
    const repsName = `lifts[${index}].reps` as const;

    function validateField(
      value: number | null,
      range: NumberRange,
      unit: DisplayUnit,
    ): string | undefined {
      const isBlank =
        form.getFieldValue(weightName) === null && form.getFieldValue(repsName) === null;
      return isBlank ? undefined : validateNumber(value, range, unit);
    }

    return (
      <Card>
        <Row gap={spacing.md}>
          <Poster clipCode={exercise.code} size={44} />
          <Text variant="heading" role="heading">
            {exercise.name}
          </Text>
        </Row>
        <Row align="flex-start">
          <Column flex={1}>
            <form.AppField
              name={weightName}
              validators={{
                onChange: ({ value }) => validateField(value, CALIBRATION_KG_RANGE, loadUnit),
                onChangeListenTo: [repsName],
              }}
            >
              {(field) => (
                <field.NumberField
                  label={exercise.loadType === 'twoDumbbells' ? 'Weight per hand' : 'Weight'}
                  aria-label={`${exercise.name} weight`}
                  range={CALIBRATION_KG_RANGE}
                  unit={loadUnit}
                />
              )}
            </form.AppField>
          </Column>
          <Column flex={1}>
            <form.AppField
              name={repsName}
              validators={{
                onChange: ({ value }) => validateField(value, CALIBRATION_REPS_RANGE, REPS_UNIT),
                onChangeListenTo: [weightName],
              }}
            >
              {(field) => (
                <field.NumberField
                  label="Reps"
                  aria-label={`${exercise.name} reps`}
                  range={CALIBRATION_REPS_RANGE}
                  unit={REPS_UNIT}
                />
              )}
            </form.AppField>
          </Column>
        </Row>
        <LiftResult lift={lift} />
      </Card>
    );
  },
});
