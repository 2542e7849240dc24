import { expect, jest, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ToastContext, ToastController } from '../providers/toast-context.ts';
import { DatePicker } from './DatePicker.tsx';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function openNativePicker(onChange = jest.fn()) {
  await render(
    <ToastContext value={new ToastController()}>
      <DatePicker
        label="Date of birth"
        value={null}
        initialDate="1990-01-01"
        maxDate="2027-01-07"
        onChange={onChange}
      />
    </ToastContext>,
  );
  if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall![0];
  await fireEvent.press(screen.getByRole('button', { name: 'Choose a date' }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test('reports the local calendar day of the picked time', async () => {
  const onChange = jest.fn();

  (await openNativePicker(onChange)).onValueChange!({} as never, new Date(1986, 3, 2, 0, 30));

  expect(onChange).toHaveBeenCalledWith('1986-04-02');
});

test('allows dates before 1970', async () => {
  const { minimumDate } = await openNativePicker();

  expect(minimumDate?.getFullYear()).toBe(1900);
});
