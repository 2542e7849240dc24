import {
  type DisplayUnit,
  type NumberRange,
  parseNumberInput,
  toDisplayValue,
} from '@fettle/domain/common';
import { useState } from 'react';

export interface NumberTextOptions {
  /** The metric value: `null` for blank text, `NaN` for text that is not a number. */
  value: number | null;
  onChange: (value: number | null) => void;
  range: NumberRange;
  unit: DisplayUnit;
}

interface NumberText {
  value: string;
  onChangeText: (text: string) => void;
  inputMode: 'numeric' | 'decimal';
  /** The number pads of iOS have no return key. With this prop they get a Done button. */
  enterKeyHint: 'done';
}

function formatValue(value: number | null, unit: DisplayUnit): string {
  return value === null || Number.isNaN(value) ? '' : String(toDisplayValue(value, unit));
}

/** Returns `TextInput` props for a number. Typed text such as `33,` stays as it was typed. */
export function useNumberText({ value, onChange, range, unit }: NumberTextOptions): NumberText {
  const [typedText, setTypedText] = useState<string | null>(null);
  const isTypedValue =
    typedText !== null && Object.is(parseNumberInput(typedText, range, unit), value);

  return {
    value: isTypedValue ? typedText : formatValue(value, unit),
    inputMode: range.isInteger ? 'numeric' : 'decimal',
    enterKeyHint: 'done',
    onChangeText(text) {
      setTypedText(text);
      onChange(parseNumberInput(text, range, unit));
    },
  };
}
