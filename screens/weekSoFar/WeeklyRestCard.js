import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import DatePickerButton from '../../components/DatePickerButton';
import TimeField from '../../components/TimeField';
import ToggleRow from '../../components/ToggleRow';
import { REDUCED_WEEKLY_REST_MS, REGULAR_WEEKLY_REST_MS } from '../../constants/limits';
import { useNow, useToday } from '../../context/AppContext';
import { colors } from '../../styles/colors';
import { layout, spacing } from '../../styles/layout';
import { floorToMinutes } from '../../utils/duration';
import { formatDuration } from '../../utils/format';

function formatRestType(interval, now) {
  const durationMs = (interval.end ?? now) - interval.start;
  const duration = formatDuration(floorToMinutes(Math.max(0, durationMs)));
  if (interval.end === null) return `${duration} so far`;
  if (durationMs < REDUCED_WEEKLY_REST_MS) return `Too short · ${duration}`;
  return `${durationMs < REGULAR_WEEKLY_REST_MS ? 'Reduced' : 'Regular'} · ${duration}`;
}

export default function WeeklyRestCard({ values, interval, errorField, onChange }) {
  const now = useNow();
  const today = useToday();

  const renderInstant = (field, label) => (
    <View style={layout.row}>
      <AppText variant="label" color={colors.featureText} style={layout.fill}>
        {label}
      </AppText>
      <DatePickerButton
        label={`Weekly rest ${field} date`}
        date={values[field].date}
        maxDate={today}
        onChange={(date) => onChange(`${field}.date`, date)}
      />
      <TimeField
        Input={BottomSheetTextInput}
        label={`Weekly rest ${field} time`}
        value={values[field].time}
        hasError={errorField === field}
        onChange={(time) => onChange(`${field}.time`, time)}
        style={styles.time}
      />
    </View>
  );

  return (
    <Card tone="feature" style={styles.card}>
      <View style={[layout.wrappingRow, styles.heading]}>
        <AppText variant="section">Last weekly rest</AppText>
        {interval && <Chip label={formatRestType(interval, now)} color={colors.accent} />}
      </View>
      {renderInstant('start', 'Started')}
      {!values.isOpen && renderInstant('end', 'Ended')}
      <ToggleRow
        label="I am still on it"
        isOn={values.isOpen}
        onChange={(isOpen) => onChange('isOpen', isOpen)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: spacing.xs },
  heading: { minHeight: 32, justifyContent: 'space-between' },
  time: { width: 84 },
});
