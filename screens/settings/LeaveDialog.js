import { useState } from 'react';

import Button from '../../components/Button';
import DateRangeField from '../../components/DateRangeField';
import Dialog from '../../components/Dialog';
import ErrorCard from '../../components/ErrorCard';
import TimeFieldRow from '../../components/TimeFieldRow';
import ToggleRow from '../../components/ToggleRow';
import { DEFAULT_LEAVE_CREDIT_MIN } from '../../constants/profile';
import { MINUTES_PER_DAY } from '../../constants/time';
import { useActions, useToday } from '../../context/AppContext';
import { countDaysBetween, isWeekday, listDates } from '../../utils/calendarDate';
import { formatDate, formatDuration } from '../../utils/format';
import { parseDuration } from '../../utils/parseTime';

const MAX_RANGE_DAY_COUNT = 366;

/** Returns `{ dates, creditMin }` or `{ error }`. */
function parseLeaveForm({ range, credit, hasWeekends }) {
  const { minutes: creditMin, error } = parseDuration(credit);
  if (error) return { error };
  if (creditMin > MINUTES_PER_DAY) return { error: 'A day cannot be credited more than 24:00.' };
  if (countDaysBetween(range.fromDate, range.toDate) >= MAX_RANGE_DAY_COUNT) {
    return { error: 'Add up to a year at a time.' };
  }

  const isSingleDay = range.fromDate === range.toDate;
  const dates = listDates(range.fromDate, range.toDate).filter(
    (date) => isSingleDay || hasWeekends || isWeekday(date),
  );
  return dates.length > 0
    ? { dates, creditMin }
    : { error: 'These dates are a weekend. Turn on “Include weekends”.' };
}

/** Edits `leaveDay`, or adds a range of days when it is null. */
export default function LeaveDialog({ leaveDay, onClose }) {
  const today = useToday();
  const { setLeaveDays, removeLeaveDay } = useActions();
  const date = leaveDay?.date ?? today;
  const [form, setForm] = useState({
    range: { fromDate: date, toDate: date },
    credit: formatDuration(leaveDay?.creditMin ?? DEFAULT_LEAVE_CREDIT_MIN),
    hasWeekends: false,
    error: null,
  });
  const updateForm = (fields) => setForm({ ...form, error: null, ...fields });

  function saveLeave() {
    const { dates, creditMin, error } = parseLeaveForm(form);
    if (error) {
      updateForm({ error });
      return;
    }
    setLeaveDays(dates, creditMin);
    onClose();
  }

  function removeLeave() {
    removeLeaveDay(date);
    onClose();
  }

  return (
    <Dialog
      icon="sunny-outline"
      title={leaveDay ? `Leave on ${formatDate(date)}` : 'Add leave'}
      confirmLabel="Save"
      onConfirm={saveLeave}
      onClose={onClose}
    >
      {!leaveDay && (
        <DateRangeField value={form.range} onChange={(range) => updateForm({ range })} />
      )}
      {form.range.fromDate !== form.range.toDate && (
        <ToggleRow
          label="Include weekends"
          isOn={form.hasWeekends}
          onChange={(hasWeekends) => updateForm({ hasWeekends })}
        />
      )}
      <TimeFieldRow
        isDuration
        label="Hours credited a day"
        value={form.credit}
        onChange={(credit) => updateForm({ credit })}
      />
      {form.error && <ErrorCard message={form.error} />}
      {leaveDay && (
        <Button variant="destructive" icon="trash-outline" label="Remove" onPress={removeLeave} />
      )}
    </Dialog>
  );
}
