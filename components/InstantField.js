import { View } from 'react-native';

import { layout } from '../styles/layout';
import { stepInstantInput } from '../utils/instantInput';
import AppText from './AppText';
import DatePickerButton from './DatePickerButton';
import TimeStepper from './TimeStepper';

/** Edits a `{ date, time }` value. */
export default function InstantField({
  label,
  value,
  stepsMin = [1, 5],
  minDate,
  maxDate,
  hasError,
  onChange,
}) {
  return (
    <View>
      <View style={layout.row}>
        <AppText variant="strong" style={layout.fill}>
          {label}
        </AppText>
        <DatePickerButton
          label={`${label} date`}
          date={value.date}
          minDate={minDate}
          maxDate={maxDate}
          onChange={(date) => onChange({ ...value, date })}
        />
      </View>
      <TimeStepper
        label={`${label} time`}
        value={value.time}
        hasError={hasError}
        stepsMin={stepsMin}
        onChange={(time) => onChange({ ...value, time })}
        onStep={(stepMin) => onChange(stepInstantInput(value, stepMin))}
      />
    </View>
  );
}
