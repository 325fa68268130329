// Questions that the dashboard asks when the log looks incomplete.
import { REDUCED_DAILY_REST_MS } from '../../constants/limits';
import { DRIVE, REST } from '../../constants/modes';
import { DAY_MS, HOUR_MS } from '../../constants/time';
import { findPartitionIndex } from '../../utils/array';
import { addDays, listDates } from '../../utils/calendarDate';
import { getDurationMs, sliceOverlapping } from '../../utils/duration';
import { getLocalDate } from '../../utils/timeZone';
import { isDomestic } from '../ruleSet';
import { getFixedWeek } from '../timeline/fixedWeek';
import { UNTIMED } from '../timeline/segment';
import { buildRecentTimeline } from '../timeline/timeline';
import { isReportedGap } from './describeLog';

const MAX_PLAUSIBLE_DRIVE_MS = 6 * HOUR_MS;
const MAX_PLAUSIBLE_DOMESTIC_DRIVE_MS = 11 * HOUR_MS;
const MAX_PLAUSIBLE_DUTY_MS = 15 * HOUR_MS;
const MIN_LEAVE_REST_MS = 5 * DAY_MS;

function getMaxPlausibleMs(profile, mode) {
  if (mode === REST) return Infinity;
  if (mode !== DRIVE) return MAX_PLAUSIBLE_DUTY_MS;
  return isDomestic(profile) ? MAX_PLAUSIBLE_DOMESTIC_DRIVE_MS : MAX_PLAUSIBLE_DRIVE_MS;
}

function listLongEntryPrompts({ profile, entries, now }, fortnightStart) {
  return entries
    .slice(findPartitionIndex(entries, ({ end }) => (end ?? now) > fortnightStart))
    .filter(({ mode, start, end }) => (end ?? now) - start > getMaxPlausibleMs(profile, mode))
    .map((entry) => ({ type: 'longEntry', id: `longEntry:${entry.id}`, entry }));
}

function listGapPrompts({ segments }, fortnightStart) {
  return sliceOverlapping(segments, { start: fortnightStart, end: Infinity })
    .filter(isReportedGap)
    .map((gap) => ({
      type: 'gap',
      id: `gap:${gap.start}`,
      start: gap.start,
      end: gap === segments.at(-1) ? null : gap.end,
    }));
}

/** Entries are joining the shift of a summary although a daily rest may have come between. */
function listSummaryShiftPrompts({ currentShift }) {
  const [first, second] = currentShift.segments;
  const isEndMissing =
    first?.summary && second.mode === UNTIMED && getDurationMs(second) >= REDUCED_DAILY_REST_MS;
  return isEndMissing
    ? [{ type: 'summaryShift', id: `summaryShift:${first.summary.date}`, date: first.summary.date }]
    : [];
}

function listLeavePrompts({ shifts, openRest, leaveDays, profile }) {
  const getDate = (instant) => getLocalDate(instant, profile.timeZone);
  return shifts
    .map(({ rest }) => rest)
    .filter(
      (rest) =>
        rest?.mode === REST && rest !== openRest && getDurationMs(rest) >= MIN_LEAVE_REST_MS,
    )
    .map(({ start, end }) => ({
      type: 'leave',
      id: `leave:${getDate(start)}`,
      dates: listDates(addDays(getDate(start), 1), addDays(getDate(end), -1)),
    }))
    .filter(({ dates }) => !leaveDays.some(({ date }) => dates.includes(date)));
}

/** The first shift is in progress, and nothing is known about the hours before it. */
function listFreshStartPrompts({ summaries }, { shifts, segments, firstRecordAt, now }) {
  const isFirstShift = shifts.length === 1 && segments.length > 0 && now - firstRecordAt < DAY_MS;
  return isFirstShift && summaries.length === 0 ? [{ type: 'freshStart', id: 'freshStart' }] : [];
}

/** Lists `{ type, id, ... }` for the input of `evaluateRules`, most urgent first. */
export function listPrompts(input) {
  const timeline = buildRecentTimeline(input);
  const fortnightStart = getFixedWeek(input.profile, input.now, -1).start;
  return [
    ...listLongEntryPrompts(input, fortnightStart).reverse(),
    ...listGapPrompts(timeline, fortnightStart).reverse(),
    ...listSummaryShiftPrompts(timeline),
    ...listLeavePrompts(timeline),
    ...listFreshStartPrompts(input, timeline),
  ];
}
