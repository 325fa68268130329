import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Statistic from '../../components/Statistic';
import {
  FORTNIGHT_DRIVING_LIMIT_MS,
  WEEKLY_DRIVING_LIMIT_MS,
  WEEKLY_WORK_LIMIT_MS,
} from '../../constants/limits';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { useProfile, useToday } from '../../context/AppContext';
import { isDomestic } from '../../rules/ruleSet';
import { colors } from '../../styles/colors';
import { layout, spacing } from '../../styles/layout';
import { addDays } from '../../utils/calendarDate';
import { formatDateWithYear, formatDayAndMonth, formatDuration } from '../../utils/format';

export default function WeekHeader({ week }) {
  const profile = useProfile();
  const today = useToday();
  const lastDate = addDays(week.startDate, 6);
  const isCurrent = week.startDate <= today && today <= lastDate;

  const renderTotal = (label, totalMin, limitMs) => {
    const isOver = totalMin * MINUTE_MS > limitMs;
    const limitProps = {
      suffix: `${isOver ? 'over' : 'of'} ${limitMs / HOUR_MS}`,
      color: isOver ? colors.danger : colors.text,
    };
    return (
      <Statistic
        label={label}
        value={formatDuration(totalMin)}
        {...(!isDomestic(profile) && limitProps)}
      />
    );
  };

  return (
    <Card tone="feature" style={styles.card} testID={`week-${week.startDate}`}>
      <AppText role="heading" aria-level={2} variant="overline" color={colors.accent}>
        {isCurrent
          ? 'This week'
          : `${formatDayAndMonth(week.startDate)} – ${formatDateWithYear(lastDate)}`}
      </AppText>
      <View style={layout.columns}>
        {renderTotal('Driving', week.driveMin, WEEKLY_DRIVING_LIMIT_MS)}
        {!isDomestic(profile) &&
          renderTotal('Fortnight', week.fortnightDriveMin, FORTNIGHT_DRIVING_LIMIT_MS)}
        {renderTotal('Working time', week.workMin, WEEKLY_WORK_LIMIT_MS)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md, marginBottom: spacing.md },
});
