import {
  type BodyWeightUnits,
  convertStonesToKg,
  type StonesAndPounds,
  toStonesAndPounds,
} from '@fettle/domain/body-weight';
import { createUnit, getMassUnit } from '@fettle/domain/common';
import { BODY_WEIGHT_KG_RANGE } from '@fettle/domain/profile';
import { type ReactNode, useState } from 'react';
import { NumberField } from '../form/fields.tsx';
import { useFieldContext, useFieldError } from '../form/index.ts';
import { Button, Column, FieldFrame, NumberInput, Row } from '../ui/index.ts';

const STONES_INPUT = {
  label: 'Weight, stones',
  unit: createUnit('st'),
  range: { min: 0, max: 47, isInteger: true },
};
const POUNDS_INPUT = {
  label: 'Weight, pounds',
  unit: createUnit('lb', 1),
  range: { min: 0, max: 14 },
};
const UNIT_NAMES = { metric: 'kilograms', imperial: 'pounds' };

function StonesField({ autoFocus }: { autoFocus?: boolean }): ReactNode {
  const field = useFieldContext<number | null>();
  const error = useFieldError();
  const [weight, setWeight] = useState<StonesAndPounds>(() =>
    field.state.value && field.state.meta.isValid
      ? toStonesAndPounds(field.state.value)
      : { stones: null, pounds: null },
  );

  function updateWeight(nextWeight: StonesAndPounds): void {
    setWeight(nextWeight);
    field.handleChange(convertStonesToKg(nextWeight));
  }

  return (
    <FieldFrame label="Weight" error={error}>
      <Row>
        <Column flex={1}>
          <NumberInput
            {...STONES_INPUT}
            isLabelHidden
            autoFocus={autoFocus}
            value={weight.stones}
            onChange={(stones) => updateWeight({ ...weight, stones })}
          />
        </Column>
        <Column flex={1}>
          <NumberInput
            {...POUNDS_INPUT}
            isLabelHidden
            value={weight.pounds}
            onChange={(pounds) => updateWeight({ ...weight, pounds })}
            onBlur={field.handleBlur}
          />
        </Column>
      </Row>
    </FieldFrame>
  );
}

interface BodyWeightFieldProps extends BodyWeightUnits {
  autoFocus?: boolean;
  onChangeWeighsInStones: (weighsInStones: boolean) => unknown;
}

/** The input of a form field that holds kilograms. Validate it with `validateBodyWeight`. */
export function BodyWeightField({
  units,
  weighsInStones,
  autoFocus,
  onChangeWeighsInStones,
}: BodyWeightFieldProps): ReactNode {
  return (
    <Column>
      {weighsInStones ? (
        <StonesField autoFocus={autoFocus} />
      ) : (
        <NumberField
          label="Weight"
          range={BODY_WEIGHT_KG_RANGE}
          unit={getMassUnit(units)}
          autoFocus={autoFocus}
        />
      )}
      <Row justify="flex-end">
        <Button
          label={`Use ${weighsInStones ? UNIT_NAMES[units] : 'stones'}`}
          variant="text"
          size="small"
          onPress={() => onChangeWeighsInStones(!weighsInStones)}
        />
      </Row>
    </Column>
  );
}
