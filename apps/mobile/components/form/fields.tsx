import type { ReactNode } from 'react';
import {
  ChipGroup,
  FieldFrame,
  NumberInput,
  type Option,
  SegmentedControl,
  SwitchRow,
  TextInput,
} from '../ui/index.ts';
import type { SwitchRowProps } from '../ui/List.tsx';
import type { NumberInputProps } from '../ui/NumberInput.tsx';
import type { FieldFrameProps, TextInputProps } from '../ui/TextInput.tsx';
import { useFieldContext, useFieldError } from './contexts.ts';

export function TextField(props: TextInputProps): ReactNode {
  const field = useFieldContext<string>();
  const error = useFieldError() ?? props.error;
  return (
    <TextInput
      {...props}
      value={field.state.value}
      onChangeText={field.handleChange}
      onBlur={field.handleBlur}
      error={error}
    />
  );
}

/** The field's value is a metric `number | null`. Validate it with `buildNumberValidators`. */
export function NumberField(props: Omit<NumberInputProps, 'value' | 'onChange'>): ReactNode {
  const field = useFieldContext<number | null>();
  const error = useFieldError() ?? props.error;
  return (
    <NumberInput
      {...props}
      value={field.state.value}
      onChange={field.handleChange}
      onBlur={field.handleBlur}
      error={error}
    />
  );
}

interface OptionsFieldProps extends FieldFrameProps {
  options: readonly Option<unknown>[];
}

export function SegmentedField({ options, ...frameProps }: OptionsFieldProps): ReactNode {
  const field = useFieldContext();
  const error = useFieldError();
  return (
    <FieldFrame {...frameProps} error={error}>
      <SegmentedControl
        label={frameProps.label}
        options={options}
        value={field.state.value}
        onChange={field.handleChange}
      />
    </FieldFrame>
  );
}

export function ChecklistField({ options, ...frameProps }: OptionsFieldProps): ReactNode {
  const field = useFieldContext<unknown[]>();
  const error = useFieldError();
  return (
    <FieldFrame {...frameProps} error={error}>
      <ChipGroup
        label={frameProps.label}
        options={options}
        values={field.state.value}
        onChange={field.handleChange}
      />
    </FieldFrame>
  );
}

export function SwitchField(props: Omit<SwitchRowProps, 'value' | 'onChange'>): ReactNode {
  const field = useFieldContext<boolean>();
  return <SwitchRow {...props} value={field.state.value} onChange={field.handleChange} />;
}
