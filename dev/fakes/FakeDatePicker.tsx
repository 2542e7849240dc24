import { localDateSchema } from '@fettle/domain/common';
import { TextInput } from '@fettle/mobile/components/ui/index.ts';
import type { DatePickerProps } from '@fettle/mobile/providers/services/app-services.ts';
import type { ReactNode } from 'react';

export function FakeDatePicker({ label, value, maxDate, onChange }: DatePickerProps): ReactNode {
  function handleText(text: string): void {
    if (localDateSchema.safeParse(text).success && text <= maxDate) onChange(text);
  }

  return (
    <TextInput
      label={label}
      isLabelHidden
      icon="calendar-outline"
      placeholder="YYYY-MM-DD"
      defaultValue={value ?? ''}
      onChangeText={handleText}
    />
  );
}
