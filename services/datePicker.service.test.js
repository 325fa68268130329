import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDatePicker } from './datePicker.service';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens the platform's picker and returns the props that the library received. */
function openPicker(options) {
  const { openDialog, Calendar } = createDatePicker();
  if (Platform.OS === 'android') {
    openDialog(options);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }
  render(<Calendar {...options} />);
  return DateTimePicker.mock.lastCall[0];
}

test('the picker opens on the given date in the device zone', () => {
  expect(openPicker({ date: '2027-01-13' }).value.toDateString()).toBe('Wed Jan 13 2027');
});

test('a late-evening selection keeps its calendar date', () => {
  const onSelect = jest.fn();

  openPicker({ date: '2027-01-13', onSelect }).onValueChange({}, new Date(2027, 0, 9, 23, 30));

  expect(onSelect).toHaveBeenCalledWith('2027-01-09');
});
