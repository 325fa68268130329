import { StyleSheet } from 'react-native';

import { fonts } from '../styles/typography';
import { formatDuration, formatMinuteOfDay } from '../utils/format';
import { parseDuration, parseTimeOfDay } from '../utils/parseTime';
import TextField from './TextField';

/** A number-pad field for a time of day or, with `isDuration`, a duration. Blur tidies its text. */
export default function TimeField({ value, onChange, isDuration = false, style, ...props }) {
  const [parseText, formatMinutes] = isDuration
    ? [parseDuration, formatDuration]
    : [parseTimeOfDay, formatMinuteOfDay];

  function normalizeText() {
    const { minutes, error } = parseText(value);
    if (!error && formatMinutes(minutes) !== value) onChange(formatMinutes(minutes));
  }

  return (
    <TextField
      value={value}
      onChangeText={onChange}
      onBlur={normalizeText}
      keyboardType="decimal-pad"
      maxLength={12}
      placeholder={isDuration ? '0:00' : '--:--'}
      selectTextOnFocus
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: 0,
    textAlign: 'center',
    fontFamily: fonts.semibold,
    fontSize: 18,
    fontVariant: ['tabular-nums'],
  },
});
