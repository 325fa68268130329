import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../styles/layout';
import { formatDateWithYear } from '../utils/format';
import DatePickerButton from './DatePickerButton';
import HintText from './HintText';

/** `value` is `{ fromDate, toDate }`. Moving one end past the other moves both. */
export default function DateRangeField({ value: { fromDate, toDate }, maxDate, onChange }) {
  const pickerProps = { maxDate, formatValue: formatDateWithYear };
  return (
    <View style={[layout.wrappingRow, styles.row]}>
      <DatePickerButton
        {...pickerProps}
        label="First day"
        date={fromDate}
        onChange={(date) => onChange({ fromDate: date, toDate: date > toDate ? date : toDate })}
      />
      <HintText>to</HintText>
      <DatePickerButton
        {...pickerProps}
        label="Last day"
        date={toDate}
        onChange={(date) => onChange({ fromDate: date < fromDate ? date : fromDate, toDate: date })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', columnGap: spacing.sm },
});
