import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import HintText from '../../components/HintText';
import Icon from '../../components/Icon';
import ModeTotals from '../../components/ModeTotals';
import TimeField from '../../components/TimeField';
import ToggleRow from '../../components/ToggleRow';
import Touchable from '../../components/Touchable';
import { DRIVE, WORK } from '../../constants/modes';
import { useProfile, useToday } from '../../context/AppContext';
import { isDomestic } from '../../rules/ruleSet';
import { hasHours } from '../../rules/timeline/daySummary';
import { parseDay } from '../../rules/weekSoFar/parseForm';
import { colors } from '../../styles/colors';
import { layout, spacing } from '../../styles/layout';
import { formatDate } from '../../utils/format';
import ShiftEndFields from './ShiftEndFields';

const FIELD_LABELS = {
  restEnd: 'Rest ended',
  drive: 'Driving',
  work: 'Other work',
  avail: 'Availability',
};

function renderPreview({ summary, error }) {
  if (error) return <HintText color={colors.danger}>Check this day</HintText>;
  if (!summary) return <HintText>Add hours</HintText>;
  if (!hasHours(summary)) return <HintText color={colors.accent}>Leave</HintText>;
  return <ModeTotals totals={{ [DRIVE]: summary.driveMin, [WORK]: summary.workMin }} />;
}

export default function DayTotalsCard({
  day,
  shift,
  isExpanded,
  errorField,
  onToggle,
  onChange,
  onLayout,
}) {
  const profile = useProfile();
  const isToday = useToday() === day.date;
  const getFieldProps = (field) => ({
    Input: BottomSheetTextInput,
    value: day[field],
    hasError: errorField === field,
    onChange: (text) => onChange(field, text),
  });

  return (
    <Card onLayout={onLayout} style={[styles.card, isExpanded && styles.expanded]}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={[layout.row, styles.heading]}>
        <AppText variant="strong" style={layout.fill}>
          {isToday ? 'Today' : formatDate(day.date)}
        </AppText>
        {!isExpanded && renderPreview(parseDay(day, profile.timeZone))}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.secondaryText} />
      </Touchable>

      {isExpanded && (
        <>
          <View style={styles.fields}>
            {Object.entries(FIELD_LABELS).map(([field, label]) => (
              <View key={field} style={styles.field}>
                <HintText maxFontSizeMultiplier={1.1} style={styles.fieldLabel}>
                  {label}
                </HintText>
                <TimeField
                  label={label}
                  isDuration={field !== 'restEnd'}
                  maxFontSizeMultiplier={1.2}
                  {...getFieldProps(field)}
                />
              </View>
            ))}
          </View>
          {shift && (
            <ShiftEndFields shift={shift} getFieldProps={getFieldProps} onChange={onChange} />
          )}
          <Divider />
          {!isDomestic(profile) && (
            <ToggleRow
              label="Rest before was reduced"
              detail="Under 11 h, or after a shift of over 13 h"
              isOn={day.hadReducedRest}
              onChange={(value) => onChange('hadReducedRest', value)}
            />
          )}
          <ToggleRow
            label="Leave day"
            isOn={day.isLeave}
            onChange={(value) => onChange('isLeave', value)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  expanded: { borderColor: colors.accent },
  heading: { minHeight: 48 },
  fields: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingBottom: spacing.md,
  },
  field: { flex: 1, gap: 2 },
  fieldLabel: { fontSize: 12 },
});
