import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Fragment, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorCard from '../../components/ErrorCard';
import HintText from '../../components/HintText';
import IconButton from '../../components/IconButton';
import SectionTitle from '../../components/SectionTitle';
import Snackbar from '../../components/Snackbar';
import { useProfile } from '../../context/AppContext';
import { isDomestic } from '../../rules/ruleSet';
import { colors } from '../../styles/colors';
import { layout, spacing } from '../../styles/layout';
import { sumBy } from '../../utils/array';
import { addDays, getWeekStartDate } from '../../utils/calendarDate';
import { formatDate, formatDuration } from '../../utils/format';
import DayTotalsCard from './DayTotalsCard';
import { useSheetScrolling } from './useSheetScrolling';
import { useWeekSoFarForm } from './useWeekSoFarForm';
import WeeklyRestCard from './WeeklyRestCard';

const WEEK_TITLES = ['This week', 'Last week', 'The week before'];

/** Groups the form's days by fixed week, keeping each day's index in the form. */
function groupDaysByWeek(days, weekStartDay) {
  const weekStartDate = getWeekStartDate(days[0].date, weekStartDay);
  return WEEK_TITLES.map((title, weekIndex) => ({
    title,
    dayIndexes: [...days.keys()].filter(
      (index) =>
        getWeekStartDate(days[index].date, weekStartDay) === addDays(weekStartDate, -7 * weekIndex),
    ),
  })).filter(({ dayIndexes }) => dayIndexes.length > 0);
}

export default function WeekSoFarForm({ initialDate, onClose }) {
  const profile = useProfile();
  const insets = useSafeAreaInsets();
  const { values, parsedForm, error, isSaving, changeValue, submitForm } = useWeekSoFarForm();
  const [expandedDate, setExpandedDate] = useState(initialDate);
  const { scrollRef, contentRef, scrollToCard, recordCardOffset } = useSheetScrolling(expandedDate);
  const findShift = (index) =>
    parsedForm.shifts.find(({ day }) => day.date === values.days[index].date);
  const getErrorField = (date) => (error?.date === date ? error.field : null);

  function revealCard(date) {
    setExpandedDate(date);
    scrollToCard(date);
  }

  function saveWeek() {
    Keyboard.dismiss();
    submitForm((result) => {
      if (result.isSaved) onClose();
      if (result.error) revealCard(result.error.date);
    });
  }

  function renderDay(index) {
    const day = values.days[index];
    return (
      <DayTotalsCard
        key={day.date}
        day={day}
        onLayout={(event) => recordCardOffset(day.date, event)}
        shift={findShift(index)}
        isExpanded={day.date === expandedDate}
        errorField={getErrorField(day.date)}
        onToggle={() => setExpandedDate(day.date === expandedDate ? null : day.date)}
        onChange={(field, value) => changeValue(`days.${index}.${field}`, value)}
      />
    );
  }

  return (
    <>
      <View style={[layout.row, styles.heading]}>
        <AppText role="heading" variant="headline" style={layout.fill}>
          Week so far
        </AppText>
        <IconButton
          icon="close"
          label="Close"
          size={24}
          color={colors.secondaryText}
          onPress={onClose}
        />
      </View>
      <View style={layout.fill}>
        <BottomSheetScrollView
          ref={scrollRef}

          keyboardShouldPersistTaps="handled"
        >
          <View ref={contentRef} collapsable={false} style={styles.content}>
            <HintText>Put each shift’s totals on the day it began. Skip days off.</HintText>
            {!isDomestic(profile) && (
              <WeeklyRestCard
                values={values.weeklyRest}
                interval={parsedForm.weeklyRest}
                errorField={getErrorField(null)}
                onChange={(field, value) => changeValue(`weeklyRest.${field}`, value)}
              />
            )}
            {groupDaysByWeek(values.days, profile.weekStartDay).map(({ title, dayIndexes }) => (
              <Fragment key={title}>
                <SectionTitle
                  title={title}
                  detail={`Driving ${formatDuration(sumBy(dayIndexes, (index) => findShift(index)?.summary.driveMin ?? 0))}`}
                />
                {dayIndexes.map(renderDay)}
              </Fragment>
            ))}
          </View>
        </BottomSheetScrollView>
        <Snackbar />
      </View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>
        {error && (
          <ErrorCard
            message={`${error.date ? formatDate(error.date) : 'Weekly rest'}: ${error.message}`}
          />
        )}
        <Button label="Save week" isBusy={isSaving} onPress={saveWeek} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
