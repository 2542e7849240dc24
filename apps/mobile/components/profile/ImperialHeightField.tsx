import { createUnit, INCH, toDisplayValue, toMetricValue } from '@fettle/domain/common';
import { type ReactNode, useState } from 'react';
import { useFieldContext, useFieldError } from '../form/index.ts';
import { Column, FieldFrame, NumberInput, Row } from '../ui/index.ts';

const INCHES_PER_FOOT = 12;
const FEET_INPUT = {
  label: 'Height, feet',
  unit: createUnit('ft'),
  range: { min: 0, max: 7, isInteger: true },
};
const INCHES_INPUT = {
  label: 'Height, inches',
  unit: createUnit('in', 1),
  range: { min: 0, max: 90 },
};

interface ImperialHeight {
  feet: number | null;
  inches: number | null;
}

function splitHeight(heightCm: number | null): ImperialHeight {
  if (heightCm === null) return { feet: null, inches: null };
  const totalInches = toDisplayValue(heightCm, INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

/** Two inputs, feet and inches, for a form field that holds centimetres. */
export function ImperialHeightField(): ReactNode {
  const field = useFieldContext<number | null>();
  const hasError = useFieldError() !== undefined;
  const [height, setHeight] = useState(() => splitHeight(field.state.value));

  function updateHeight(nextHeight: ImperialHeight): void {
    setHeight(nextHeight);
    const feet = nextHeight.feet ?? 0;
    // `5.10` in the feet input usually means 5 ft 10 in, so a fraction is invalid.
    const totalInches = Number.isInteger(feet)
      ? feet * INCHES_PER_FOOT + (nextHeight.inches ?? 0)
      : Number.NaN;
    field.handleChange(toMetricValue(totalInches, INCH));
  }

  return (
    <FieldFrame
      label="Height"
      error={hasError ? 'Enter whole feet, then inches: 4 ft to 7 ft 6 in' : undefined}
    >
      <Row>
        <Column flex={1}>
          <NumberInput
            {...FEET_INPUT}
            isLabelHidden
            value={height.feet}
            onChange={(feet) => updateHeight({ ...height, feet })}
          />
        </Column>
        <Column flex={1}>
          <NumberInput
            {...INCHES_INPUT}
            isLabelHidden
            value={height.inches}
            onChange={(inches) => updateHeight({ ...height, inches })}
            onBlur={field.handleBlur}
          />
        </Column>
      </Row>
    </FieldFrame>
  );
}
