import { listKeys } from '@fettle/domain/common';
import type { ReactNode } from 'react';

interface OptionSelectProps<Value extends string> {
  label: string;
  /** The first option is selected initially. */
  optionLabels: Record<Value, string>;
  onChange: (value: Value) => void;
}

export function OptionSelect<Value extends string>({
  label,
  optionLabels,
  onChange,
}: OptionSelectProps<Value>): ReactNode {
  return (
    <label>
      {label}{' '}
      <select onChange={(event) => onChange(event.target.value as Value)}>
        {listKeys(optionLabels).map((value) => (
          <option key={value} value={value}>
            {optionLabels[value]}
          </option>
        ))}
      </select>
    </label>
  );
}
