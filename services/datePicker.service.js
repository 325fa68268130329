import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

// The pickers work in the device zone. Only the calendar date crosses this boundary.
function getPickerProps({ date, minDate, maxDate, onSelect }) {
  return {
    mode: 'date',
    value: parseISO(`${date}T12:00`),
    minimumDate: minDate && parseISO(`${minDate}T00:00`),
    maximumDate: maxDate && parseISO(`${maxDate}T23:59`),
    onValueChange: (_, value) => onSelect(lightFormat(value, 'yyyy-MM-dd')),
  };
}

function InlineCalendar({ accentColor, ...options }) {
  return (
    <DateTimePicker
      {...getPickerProps(options)}
      display="inline"
      style={{ alignSelf: 'center' }}
      locale="en-GB"
      themeVariant="dark"
      accentColor={accentColor}
    />
  );
}

/**
 * Android has a system dialog, `openDialog(options)`. iOS has a view, `Calendar`, that the caller
 * presents. Both take `{ date, minDate, maxDate, onSelect }` with `YYYY-MM-DD` dates.
 */
export function createDatePicker() {
  return Platform.OS === 'android'
    ? { openDialog: (options) => DateTimePickerAndroid.open(getPickerProps(options)) }
    : { Calendar: InlineCalendar };
}
