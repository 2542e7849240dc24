import type { ReactNode } from 'react';
import { useFieldContext } from '../form/index.ts';
import { buildOptions, Chip, ChipGrid, FieldFrame } from '../ui/index.ts';

interface ChoiceFieldProps {
  label: string;
  /** Keyed by value. */
  optionLabels: Record<string, string>;
}

/** A grid of chips, of which one is selected. */
export function ChoiceField({ label, optionLabels }: ChoiceFieldProps): ReactNode {
  const field = useFieldContext<string>();
  return (
    <FieldFrame label={label}>
      <ChipGrid role="radiogroup" label={label}>
        {buildOptions(optionLabels).map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={field.state.value === option.value}
            onPress={() => field.handleChange(option.value)}
          />
        ))}
      </ChipGrid>
    </FieldFrame>
  );
}
