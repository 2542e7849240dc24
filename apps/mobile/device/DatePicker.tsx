import { formatDate, toLocalDate } from '@fettle/domain/common';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/ui/index.ts';
import type { DatePickerProps } from '../providers/services/app-services.ts';

/** With a maximum and no minimum, the Android dialog moves every earlier date to 1970-01-01. */
const MIN_DATE = new Date(1900, 0, 1, 12);

/** Inline wheels on iOS. On Android, a button that opens the system dialog. */
export function DatePicker({
  label,
  value,
  initialDate,
  maxDate,
  onChange,
}: DatePickerProps): ReactNode {
  const pickerProps = {
    mode: 'date',
    display: 'spinner',
    // At noon, a historical UTC offset that Hermes and the system disagree on cannot change the day.
    value: parseISO(`${value ?? initialDate}T12:00`),
    minimumDate: MIN_DATE,
    maximumDate: parseISO(`${maxDate}T23:59`),
    onValueChange: (_event: unknown, date: Date) => onChange(toLocalDate(date)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        themeVariant="dark"
        style={styles.wheels}
      />
    );
  }
  return (
    <Button
      label={value ? formatDate(value, 'd MMMM yyyy') : 'Choose a date'}
      accessibilityHint={label}
      icon="calendar-outline"
      variant="outlined"
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
