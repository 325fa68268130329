import { View } from 'react-native';

import AppText from '../../components/AppText';
import DatePickerButton from '../../components/DatePickerButton';
import SegmentedControl from '../../components/SegmentedControl';
import { REFERENCE_PERIOD_WEEK_COUNTS } from '../../constants/profile';
import { useNow } from '../../context/AppContext';
import { getReferencePeriod } from '../../rules/workingTime/referencePeriod';
import { layout } from '../../styles/layout';
import { countDaysBetween } from '../../utils/calendarDate';
import { formatDateWithYear, formatDayAndMonth } from '../../utils/format';
import { getLocalDate } from '../../utils/timeZone';
import SettingRow from './SettingRow';

const LENGTH_OPTIONS = REFERENCE_PERIOD_WEEK_COUNTS.map((value) => ({
  value,
  label: `${value} weeks`,
}));

export default function ReferencePeriodRow({ profile, onChange }) {
  const today = getLocalDate(useNow(), profile.timeZone);
  const { startDate, endDate } = getReferencePeriod(profile, today);
  return (
    <SettingRow
      icon="calendar-outline"
      label="Reference period"
      value={`${countDaysBetween(startDate, endDate) / 7} weeks from ${formatDayAndMonth(startDate)}`}
      body="Your 48-hour average is worked out over this period. Unless your employer sets one, it starts on the first Monday of April, August and December."
      fields={{ refPeriodStart: startDate, refPeriodWeeks: profile.refPeriodWeeks }}
      onChange={onChange}
      renderEditor={(draft, updateDraft) => (
        <>
          <SegmentedControl
            label="Length"
            options={LENGTH_OPTIONS}
            value={draft.refPeriodWeeks}
            onChange={(refPeriodWeeks) => updateDraft({ refPeriodWeeks })}
          />
          <View style={layout.row}>
            <AppText variant="strong" style={layout.fill}>
              Starts on
            </AppText>
            <DatePickerButton
              label="Period start"
              date={draft.refPeriodStart}
              formatValue={formatDateWithYear}
              onChange={(refPeriodStart) => updateDraft({ refPeriodStart })}
            />
          </View>
        </>
      )}
    />
  );
}
