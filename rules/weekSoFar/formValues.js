// Converts saved records to the values of the week-so-far form. Days are newest first.
import { REDUCED_WEEKLY_REST_MS } from '../../constants/limits';
import { ENTRY_SOURCES } from '../../constants/modes';
import { MONDAY } from '../../constants/time';
import { addDays, getWeekStartDate, listDates } from '../../utils/calendarDate';
import { getDurationMs } from '../../utils/duration';
import { formatDuration, formatMinuteOfDay, formatTime } from '../../utils/format';
import { formatInstantInput } from '../../utils/instantInput';
import { getDayStart, getLocalDate } from '../../utils/timeZone';
import { DEFAULT_REST_END_MINUTE_OF_DAY, hasHours, listSummarySpans } from '../timeline/daySummary';
import { listLeaveDays } from '../workingTime/leaveDays';

const DAY_COUNT = 14;

/** Distinguishes the form's weekly rest from the rests that follow its shifts. */
export const WEEKLY_REST_ID_PREFIX = 'weekly-rest-';

const isSavedWeeklyRest = ({ id }) => id.startsWith(WEEKLY_REST_ID_PREFIX);

function listFormDates({ profile, now }) {
  const today = getLocalDate(now, profile.timeZone);
  return listDates(addDays(today, 1 - DAY_COUNT), today).reverse();
}

/** A rest that a tap cut short, or that a later weekly rest follows, stays an ordinary entry. */
function findEditedWeeklyRest(savedRests, newRestStart) {
  const rest = savedRests.findLast(isSavedWeeklyRest);
  if (!rest || rest.end === null) return rest;
  return getDurationMs(rest) < REDUCED_WEEKLY_REST_MS || rest.end <= newRestStart
    ? undefined
    : rest;
}

/** Separates the records that a form over `dates` replaces from all other entries. */
export function partitionRecords({ profile, entries, summaries }, dates, newRestStart) {
  const formSummaries = summaries.filter(({ date }) => dates.includes(date));
  const formStart = getDayStart(dates.at(-1), profile.timeZone);
  const savedRests = entries.filter(
    ({ source, end }) => source === ENTRY_SOURCES.SUMMARY && (end ?? Infinity) > formStart,
  );
  const weeklyRest = findEditedWeeklyRest(savedRests, newRestStart);

  const shiftRestsByDate = new Map();
  const spans = listSummarySpans(formSummaries, profile.timeZone);
  for (const rest of savedRests.filter((entry) => !isSavedWeeklyRest(entry))) {
    const span = spans.findLast(({ start }) => start < rest.start);
    if (span) shiftRestsByDate.set(span.summary.date, rest);
  }

  const formEntries = [weeklyRest, ...shiftRestsByDate.values()].filter(Boolean);
  const otherEntries = entries.filter((entry) => !formEntries.includes(entry));
  return { formSummaries, formEntries, weeklyRest, shiftRestsByDate, otherEntries };
}

function createDayValues(date, { summary, shiftRest, isLeave, timeZone }) {
  const formatTotal = (minutes) => (minutes ? formatDuration(minutes) : '');
  const driveSinceBreakMin = summary?.driveSinceBreakMin ?? null;
  return {
    date,
    restEnd: summary?.restEndAt
      ? formatTime(summary.restEndAt, timeZone)
      : formatMinuteOfDay(DEFAULT_REST_END_MINUTE_OF_DAY),
    drive: formatTotal(summary?.driveMin),
    work: formatTotal(summary?.workMin),
    avail: formatTotal(summary?.availMin),
    hadReducedRest: summary?.hadReducedRest ?? false,
    isLeave,
    // Null until the driver answers: the default then depends on the time since the shift began.
    isShiftOver: summary && hasHours(summary) ? Boolean(shiftRest) : null,
    shiftEnd: shiftRest ? formatTime(shiftRest.start, timeZone) : '',
    driveSinceBreak: driveSinceBreakMin === null ? '' : formatDuration(driveSinceBreakMin),
    breaks: formatTotal(summary?.breakMin),
  };
}

/** Without a saved rest, the dates suggest the last weekend and the times are blank. */
function createWeeklyRestValues(weeklyRest, today, timeZone) {
  const monday = getWeekStartDate(today, MONDAY);
  const isOpen = weeklyRest?.end === null;
  return {
    start: weeklyRest
      ? formatInstantInput(weeklyRest.start, timeZone)
      : { date: addDays(monday, -3), time: '' },
    end: weeklyRest?.end
      ? formatInstantInput(weeklyRest.end, timeZone)
      : { date: isOpen ? today : monday, time: '' },
    isOpen,
  };
}

export function createFormValues(context) {
  const { timeZone } = context.profile;
  const dates = listFormDates(context);
  const { formSummaries, weeklyRest, shiftRestsByDate } = partitionRecords(context, dates);
  const leaveDays = listLeaveDays(context);
  return {
    weeklyRest: createWeeklyRestValues(weeklyRest, dates[0], timeZone),
    days: dates.map((date) =>
      createDayValues(date, {
        summary: formSummaries.find((summary) => summary.date === date),
        shiftRest: shiftRestsByDate.get(date),
        isLeave: leaveDays.some((day) => day.date === date),
        timeZone,
      }),
    ),
  };
}

/** Overlays the parts of a closed form's `draft` that the driver changed on current `values`. */
export function restoreDraft(values, draft) {
  if (!draft) return values;
  const chooseValue = (current, initial, edited) =>
    JSON.stringify(initial) === JSON.stringify(edited) ? current : edited;
  const findDay = ({ days }, date) => days.find((day) => day.date === date);
  return {
    weeklyRest: chooseValue(
      values.weeklyRest,
      draft.initialValues.weeklyRest,
      draft.values.weeklyRest,
    ),
    days: values.days.map((day) =>
      chooseValue(day, findDay(draft.initialValues, day.date), findDay(draft.values, day.date)),
    ),
  };
}
