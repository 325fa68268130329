import { REDUCED_WEEKLY_REST_MS } from '../../constants/limits';
import { DAY_MS } from '../../constants/time';
import { floorToMinutes, getDurationMs } from '../../utils/duration';
import { formatDuration, formatTime } from '../../utils/format';
import { formatEntry, hasOverlap, validateEntry } from '../edits/validateEntry';

function validateWeeklyRest(context, { weeklyRest, otherEntries }) {
  if (!weeklyRest) return null;
  const error = validateEntry({ ...context, entries: otherEntries, summaries: [] }, weeklyRest);
  if (error) return { date: null, field: error.field, message: error.message };

  if (weeklyRest.end === null || getDurationMs(weeklyRest) >= REDUCED_WEEKLY_REST_MS) return null;
  const duration = formatDuration(floorToMinutes(getDurationMs(weeklyRest)));
  return {
    date: null,
    field: 'end',
    message: `${duration} is too short. A weekly rest is at least 24:00.`,
  };
}

function findShiftProblem(context, shift, { weeklyRest, otherEntries }) {
  const { now, profile } = context;
  const start = formatTime(shift.start, profile.timeZone);
  const hours = `${formatDuration(floorToMinutes(getDurationMs(shift)))} from ${start}`;
  const clashingEntry = otherEntries.find((entry) => hasOverlap(shift, entry));

  if (shift.start > now) return `${start} is in the future.`;
  if (getDurationMs(shift) > DAY_MS) return `${hours} is more than fits in a day.`;
  if (weeklyRest && hasOverlap(shift, weeklyRest)) return `${hours} clashes with the weekly rest.`;
  if (clashingEntry) {
    return `${hours} clashes with ${formatEntry(context, clashingEntry)} in your log.`;
  }
  if (shift.end > now) return `${hours} is more than fits before now.`;
  if (shift.end > (shift.nextStart ?? now)) {
    return `${hours} is more than fits before the next shift.`;
  }
  return null;
}

/** Returns the first error in the meaning of a parsed form, or null. */
export function validateForm(context, form) {
  const shiftErrors = form.shifts
    .map((shift) => ({
      date: shift.day.date,
      field: 'restEnd',
      message: findShiftProblem(context, shift, form),
    }))
    .filter(({ message }) => message);
  return validateWeeklyRest(context, form) ?? shiftErrors[0] ?? null;
}
