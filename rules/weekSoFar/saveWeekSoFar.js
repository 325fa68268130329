import { FULL_BREAK_MS } from '../../constants/limits';
import { ENTRY_SOURCES, REST } from '../../constants/modes';
import { MINUTE_MS } from '../../constants/time';
import { addDays } from '../../utils/calendarDate';
import { formatDateTime, formatTime } from '../../utils/format';
import { parseInstantInput } from '../../utils/instantInput';
import { parseOptionalDuration, parseTimeOfDay } from '../../utils/parseTime';
import { getMinuteOfDay } from '../../utils/timeZone';
import { createChange } from '../edits/change';
import { createEntry } from '../edits/entryEdits';
import { snapDraft } from '../edits/saveEntry';
import { hasHours } from '../timeline/daySummary';
import { WEEKLY_REST_ID_PREFIX } from './formValues';
import { parseForm } from './parseForm';
import { validateForm } from './validateForm';

/** Returns the shift's summary and the `rest` from its end to the next record, or `{ error }`. */
function completeFinishedShift({ profile, now }, shift) {
  const { day, summary, nextStart } = shift;
  const createError = (message) => ({ error: { date: day.date, field: 'shiftEnd', message } });
  if (day.shiftEnd.trim() === '') return createError('Type the time this shift ended.');

  const isNextDay =
    parseTimeOfDay(day.shiftEnd).minutes <= getMinuteOfDay(shift.start, profile.timeZone);
  const input = { date: addDays(day.date, isNextDay ? 1 : 0), time: day.shiftEnd };
  const { instant, error } = parseInstantInput(input, profile.timeZone, {
    originalInstant: nextStart,
  });
  if (error) return createError(error);
  if (instant < shift.end) {
    return createError(`These hours cannot end before ${formatTime(shift.end, profile.timeZone)}.`);
  }
  if (instant > now) return createError('The end of the shift cannot be in the future.');
  if (instant > (nextStart ?? now)) {
    return createError(
      `The shift must end by ${formatDateTime(nextStart, profile.timeZone)}, when your next record starts.`,
    );
  }
  return { summary, rest: instant === nextStart ? null : { start: instant, end: nextStart } };
}

/** Returns the shift's summary with its breaks, or `{ error }`. */
function completeCurrentShift({ now }, shift) {
  const { day, summary } = shift;
  const createError = (field, message) => ({ error: { date: day.date, field, message } });
  const driveSinceBreak = parseOptionalDuration(day.driveSinceBreak);
  const breaks = parseOptionalDuration(day.breaks);
  if (driveSinceBreak.error) return createError('driveSinceBreak', driveSinceBreak.error);
  if (breaks.error) return createError('breaks', breaks.error);
  if (driveSinceBreak.minutes > summary.driveMin) {
    return createError(
      'driveSinceBreak',
      'Driving since your break is more than the day’s driving.',
    );
  }
  const breakMs = (breaks.minutes ?? 0) * MINUTE_MS;
  if ((driveSinceBreak.minutes ?? summary.driveMin) < summary.driveMin && breakMs < FULL_BREAK_MS) {
    return createError(
      'breaks',
      'A full break is 45 min. Add your breaks, or leave “Driving since last full break” blank.',
    );
  }
  if (shift.end + breakMs > (shift.nextStart ?? now)) {
    return createError('breaks', 'The hours and breaks add up to more than the shift so far.');
  }
  return {
    summary: { ...summary, driveSinceBreakMin: driveSinceBreak.minutes, breakMin: breaks.minutes },
  };
}

function completeShift(context, shift) {
  if (shift.isOver) return completeFinishedShift(context, shift);
  return shift.canContinue ? completeCurrentShift(context, shift) : { summary: shift.summary };
}

/** Returns the `{ change }` that replaces the form's saved records with `values`, or `{ error }`. */
export function saveWeekSoFar(context, values) {
  const parsedForm = parseForm(context, values);
  const weeklyRest =
    parsedForm.weeklyRest && snapDraft({ entries: parsedForm.otherEntries }, parsedForm.weeklyRest);
  const form = { ...parsedForm, weeklyRest };
  const shifts = form.shifts.map((shift) => completeShift(context, shift));
  const error =
    form.error ?? validateForm(context, form) ?? shifts.find((shift) => shift.error)?.error;
  if (error) return { error };

  const createRest = (interval) =>
    createEntry(context, { ...interval, mode: REST, source: ENTRY_SOURCES.SUMMARY });
  const rests = shifts.filter(({ rest }) => rest).map(({ rest }) => createRest(rest));
  if (weeklyRest) {
    rests.push(createRest({ ...weeklyRest, id: WEEKLY_REST_ID_PREFIX + context.createId() }));
  }

  const summaries = [
    ...shifts.map(({ summary }) => summary),
    ...form.summaries.filter((summary) => !hasHours(summary)),
  ].map((summary) => ({ id: context.createId(), ...summary }));
  const clearedLeave = context.leave.filter(({ date }) =>
    values.days.some((day) => day.date === date && !day.isLeave),
  );

  const removed = { entries: form.formEntries, summaries: form.formSummaries, leave: clearedLeave };
  return { change: createChange({ removed, added: { entries: rests, summaries } }) };
}
