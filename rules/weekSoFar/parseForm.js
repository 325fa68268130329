// Parses the week-so-far form. An error is `{ date, field, message }`, where a null `date` refers
// to the weekly rest.
import { MAX_SHIFT_MS, REDUCED_DAILY_REST_MS } from '../../constants/limits';
import { REST } from '../../constants/modes';
import { DAY_MS } from '../../constants/time';
import { findMinBy } from '../../utils/array';
import { addDays } from '../../utils/calendarDate';
import { parseInstantInput } from '../../utils/instantInput';
import { parseOptionalDuration } from '../../utils/parseTime';
import { hasHours, listSummarySpans } from '../timeline/daySummary';
import { partitionRecords } from './formValues';

const TOTAL_FIELDS = ['drive', 'work', 'avail'];

/** Returns `{ interval }`, `{ error }`, or an empty object if the times are blank. */
function parseWeeklyRest({ start, end, isOpen }, timeZone) {
  if (!isOpen && `${start.time}${end.time}`.trim() === '') return {};
  const parsedStart = parseInstantInput(start, timeZone);
  const parsedEnd = isOpen ? { instant: null } : parseInstantInput(end, timeZone);
  if (parsedStart.error) {
    return { error: { date: null, field: 'start', message: parsedStart.error } };
  }
  if (parsedEnd.error) return { error: { date: null, field: 'end', message: parsedEnd.error } };
  return { interval: { start: parsedStart.instant, end: parsedEnd.instant } };
}

/** Returns `{ summary }` without an id, `{ error }`, or an empty object for a day off. */
export function parseDay(day, timeZone) {
  const { date, isLeave } = day;
  const totals = TOTAL_FIELDS.map((field) => ({ field, ...parseOptionalDuration(day[field]) }));
  const invalidTotal = totals.find(({ error }) => error);
  if (invalidTotal) {
    return { error: { date, field: invalidTotal.field, message: invalidTotal.error } };
  }

  const [driveMin, workMin, availMin] = totals.map(({ minutes }) => minutes ?? 0);
  const summary = {
    date,
    driveMin,
    workMin,
    availMin,
    isLeave,
    restEndAt: null,
    hadReducedRest: false,
    driveSinceBreakMin: null,
    breakMin: null,
  };
  if (!hasHours(summary)) return isLeave ? { summary } : {};

  const { instant, error } = parseInstantInput({ date, time: day.restEnd }, timeZone);
  if (error) return { error: { date, field: 'restEnd', message: error } };
  return { summary: { ...summary, restEndAt: instant, hadReducedRest: day.hadReducedRest } };
}

/**
 * Decides what the form asks about the end of a shift. A shift that the next day's shift or a
 * long rest follows needs nothing. Otherwise it `isOver` and needs an end time, or it is in
 * progress and needs its breaks. `canContinue` means that the driver chooses between the two.
 */
function describeShiftEnd(span, day, { nextSpan, weeklyRest, otherEntries, now }) {
  const nextEntry = otherEntries.find(({ start }) => start >= span.start);
  const laterRecords = [nextSpan, weeklyRest, nextEntry].filter(
    (record) => record?.start >= span.start,
  );
  const next = findMinBy(laterRecords, ({ start }) => start);
  const nextStart = next?.start ?? null;
  const elapsedMs = (nextStart ?? now) - span.start;

  const isBeforeLongRest =
    next !== undefined &&
    (next === weeklyRest ||
      (next.mode === REST && (next.end ?? now) - next.start >= REDUCED_DAILY_REST_MS));
  const isEndImplied = next?.summary
    ? next.summary.date === addDays(day.date, 1)
    : isBeforeLongRest && elapsedMs < DAY_MS;
  if (isEndImplied) return { nextStart, canContinue: false, isOver: false };

  const canContinue = !next?.summary && elapsedMs < DAY_MS;
  return {
    nextStart,
    canContinue,
    isOver: !canContinue || (day.isShiftOver ?? elapsedMs > MAX_SHIFT_MS),
  };
}

/** Parses what it can of `values`, so that the form can react while the driver types. */
export function parseForm(context, values) {
  const { profile, now } = context;
  const parsedRest = parseWeeklyRest(values.weeklyRest, profile.timeZone);
  const dates = values.days.map(({ date }) => date);
  const partition = partitionRecords(context, dates, parsedRest.interval?.start);
  const parsedDays = values.days.map((day) => parseDay(day, profile.timeZone));
  const summaries = parsedDays.map(({ summary }) => summary).filter(Boolean);

  const shifts = listSummarySpans(summaries, profile.timeZone).map((span, index, spans) => {
    const day = values.days.find(({ date }) => date === span.summary.date);
    const surroundings = {
      nextSpan: spans[index + 1],
      weeklyRest: parsedRest.interval,
      otherEntries: partition.otherEntries,
      now,
    };
    return { ...span, day, ...describeShiftEnd(span, day, surroundings) };
  });

  return {
    ...partition,
    summaries,
    shifts,
    weeklyRest: parsedRest.interval ?? null,
    error: [parsedRest, ...parsedDays].find(({ error }) => error)?.error ?? null,
  };
}
