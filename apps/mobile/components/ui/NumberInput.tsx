import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type NumberTextOptions, useNumberText } from '../../hooks/useNumberText.ts';
import { COMPACT_FONT_SCALE, fonts } from '../../theme.ts';
import { TextInput, type TextInputProps } from './TextInput.tsx';

export type NumberInputProps = NumberTextOptions &
  Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText'>;

/** Displays a metric `value` in `unit`, and converts typed text back without rounding. */
export function NumberInput({
  value,
  onChange,
  range,
  unit,
  ...props
}: NumberInputProps): ReactNode {
  const numberText = useNumberText({ value, onChange, range, unit });
  return (
    <TextInput
      suffix={unit.symbol}
      selectTextOnFocus
      maxLength={16}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.input}
      {...numberText}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.semibold, fontSize: 20 },
});
