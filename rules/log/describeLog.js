// The one view of past records that the Log, the explanations and the exports share.
import { AVAIL, DRIVE, ENTRY_SOURCES, MODES, REST, WORK } from '../../constants/modes';
import { MINUTE_MS } from '../../constants/time';
import { findPartitionIndex, sumBy } from '../../utils/array';
import { addDays, listDates } from '../../utils/calendarDate';
import {
  floorToMinutes,
  getDurationMs,
  getOverlapMs,
  sliceOverlapping,
} from '../../utils/duration';
import { getDayStart } from '../../utils/timeZone';
import { analyzeLog } from '../findInfringements';
import { listWeeklyRestRecords } from '../rest/compensation';
import { hasHours } from '../timeline/daySummary';
import { listFixedWeeks } from '../timeline/fixedWeek';
import { GAP, isActivity, SUMMARY, UNTIMED } from '../timeline/segment';
import { measureWeeklyTotal } from '../weeklyTotals';
import { getAverageWorkAt } from '../workingTime/averageWork';
import { classifyRestSegment } from './restLabels';

const SUMMARY_FIELDS = { [DRIVE]: 'driveMin', [WORK]: 'workMin', [AVAIL]: 'availMin' };

export function getDayInterval(date, timeZone) {
  return { start: getDayStart(date, timeZone), end: getDayStart(addDays(date, 1), timeZone) };
}

function createEntryItem({ segments, now }, ledger, entry) {
  const item = { mode: entry.mode, start: entry.start, end: entry.end ?? now, entry };
  if (entry.mode !== REST) return item;
  const segment = segments[findPartitionIndex(segments, ({ start }) => start > entry.start) - 1];
  return { ...item, ...classifyRestSegment(ledger, segment) };
}

export function isReportedGap(segment) {
  return segment.mode === GAP && getDurationMs(segment) >= MINUTE_MS;
}

/** Lists the entries, gaps and day summaries that overlap `interval`, in order and unclipped. */
function listItems(timeline, ledger, entries, interval) {
  const entryItems = entries
    .filter(
      ({ start, end }) =>
        start < interval.end && start <= timeline.now && (end ?? Infinity) > interval.start,
    )
    .map((entry) => createEntryItem(timeline, ledger, entry));
  const otherItems = sliceOverlapping(timeline.segments, interval)
    .filter((segment) => segment.mode === SUMMARY || isReportedGap(segment))
    .map(({ mode, start, end, summary }) => ({ mode, start, end, summary }));
  return [...otherItems, ...entryItems].sort((first, second) => first.start - second.start);
}

/** Returns the completed minutes of each mode in `interval`, including those of `summaries`. */
function sumModeTotals(items, summaries, interval) {
  const getTotalMin = (mode) => {
    const entryMs = sumBy(items, (item) => (item.mode === mode ? getOverlapMs(item, interval) : 0));
    return (
      floorToMinutes(entryMs) + sumBy(summaries, (summary) => summary[SUMMARY_FIELDS[mode]] ?? 0)
    );
  };
  return Object.fromEntries(MODES.map((mode) => [mode, getTotalMin(mode)]));
}

/** `end` is null while the shift is in progress, or if a summary leaves it unknown. */
function listShifts({ shifts }) {
  return shifts
    .filter((shift) => shift.segments.some(isActivity))
    .map(({ start, rest }) => ({ start, end: rest && rest.mode !== UNTIMED ? rest.start : null }));
}

function hasRecords(day) {
  return day.leaveDay !== null || day.items.some(({ mode }) => mode !== GAP);
}

function describeWeek(timeline, week) {
  const getTotalMin = (limitKey) =>
    floorToMinutes(measureWeeklyTotal(timeline, limitKey, week).usedMs);
  return {
    ...week,
    driveMin: getTotalMin('weeklyDriving'),
    fortnightDriveMin: getTotalMin('fortnightDriving'),
    workMin: getTotalMin('weeklyWork'),
  };
}

/**
 * Describes the dates from `input.fromDate` to `input.toDate`, and the whole fixed weeks that they
 * touch, oldest first. The other fields of `input` are those of `evaluateRules`.
 */
export function describeLog(input) {
  const { profile, entries, summaries, fromDate, toDate } = input;
  const { timeline, ledger, infringements } = analyzeLog(input);
  const period = {
    start: getDayStart(fromDate, profile.timeZone),
    end: getDayInterval(toDate, profile.timeZone).end,
  };
  const items = listItems(timeline, ledger, entries, period);
  const shifts = listShifts(timeline);

  const days = listDates(fromDate, toDate).map((date) => {
    const interval = getDayInterval(date, profile.timeZone);
    const isInDay = (instant) => instant >= interval.start && instant < interval.end;
    const dayItems = sliceOverlapping(items, interval);
    const summary = summaries.find((record) => record.date === date && hasHours(record)) ?? null;
    return {
      date,
      ...interval,
      items: dayItems,
      summary,
      totals: sumModeTotals(dayItems, summary ? [summary] : [], interval),
      shifts: shifts.filter((shift) => isInDay(shift.start)),
      leaveDay: timeline.leaveDays.find((day) => day.date === date) ?? null,
      infringements: infringements.filter(({ occurredAt }) => isInDay(occurredAt)),
      isEdited: dayItems.some((item) => item.entry?.source === ENTRY_SOURCES.EDIT),
    };
  });

  const weeklyRests = ledger ? listWeeklyRestRecords(ledger) : [];
  return {
    days,
    totals: sumModeTotals(items, days.map((day) => day.summary).filter(Boolean), period),
    isEmpty: !days.some(hasRecords),
    weeks: listFixedWeeks(profile, period.start, period.end - 1).map((week) =>
      describeWeek(timeline, week),
    ),
    weeklyRests: weeklyRests.filter(
      (rest) =>
        rest.start < period.end &&
        (rest.compensationDeadline ?? rest.end ?? Infinity) > period.start,
    ),
    average: getAverageWorkAt(timeline, Math.min(period.end - 1, timeline.now)),
  };
}
