import Papa from 'papaparse';

import { AVAIL, DRIVE, REST, WORK } from '../constants/modes';
import { MINUTE_MS } from '../constants/time';
import { getItemLabel } from '../rules/log/itemText';
import { getSummarySpan } from '../rules/timeline/daySummary';
import { getUtcOffsetMs } from '../utils/timeZone';

// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

const MINUTE_COLUMNS = {
  [DRIVE]: 'Driving minutes',
  [WORK]: 'Other work minutes',
  [AVAIL]: 'Availability minutes',
  [REST]: 'Rest minutes',
};

const COLUMNS = [
  'Date',
  'Record',
  'Activity',
  'Start (local)',
  'End (local)',
  'Start (UTC)',
  'End (UTC)',
  ...Object.values(MINUTE_COLUMNS),
  'Leave credit minutes',
  'Source',
  'Time zone',
  'Driver',
];

const SOURCE_LABELS = { TAP: 'Tapped', EDIT: 'Edited', SUMMARY: 'Week so far' };

/** Formats as "2027-01-04 06:00:00", which spreadsheets read as a date and time. */
function formatTimestamp(instant) {
  return new Date(instant).toISOString().slice(0, 19).replace('T', ' ');
}

function createTimeCells(name, instant, timeZone) {
  return {
    [`${name} (local)`]: formatTimestamp(instant + getUtcOffsetMs(instant, timeZone)),
    [`${name} (UTC)`]: formatTimestamp(instant),
  };
}

/** An entry is clipped to the period, so that each column sums to the report's total. */
function createEntryRow(item, period, timeZone) {
  const start = Math.max(item.start, period.start);
  const end = Math.min(item.end, period.end);
  return {
    Record: 'Entry',
    Activity: getItemLabel(item),
    ...createTimeCells('Start', start, timeZone),
    ...createTimeCells('End', end, timeZone),
    [MINUTE_COLUMNS[item.mode]]: Number(((end - start) / MINUTE_MS).toFixed(2)),
    Source: SOURCE_LABELS[item.entry.source],
  };
}

function createSummaryRow(summary, timeZone) {
  return {
    Record: 'Summary',
    Activity: 'Day totals',
    ...createTimeCells('Start', getSummarySpan(summary, timeZone).start, timeZone),
    [MINUTE_COLUMNS[DRIVE]]: summary.driveMin,
    [MINUTE_COLUMNS[WORK]]: summary.workMin,
    [MINUTE_COLUMNS[AVAIL]]: summary.availMin,
    Source: SOURCE_LABELS.SUMMARY,
  };
}

function listDayRows(day, period, timeZone) {
  const rows = day.items
    .filter((item) => item.entry && Math.max(item.start, period.start) >= day.start)
    .map((item) => createEntryRow(item, period, timeZone));
  if (day.summary) rows.unshift(createSummaryRow(day.summary, timeZone));
  if (day.leaveDay) {
    rows.push({
      Record: 'Leave',
      Activity: 'Leave',
      'Leave credit minutes': day.leaveDay.creditMin,
    });
  }
  return rows.map((row) => ({ Date: day.date, ...row }));
}

/** Builds the CSV text for a result of `describeLog`. */
export function buildCsv({ log, profile }) {
  const period = { start: log.days[0].start, end: log.days.at(-1).end };
  const data = log.days
    .flatMap((day) => listDayRows(day, period, profile.timeZone))
    .map((row) => ({ ...row, 'Time zone': profile.timeZone, Driver: profile.driverName }));
  return BYTE_ORDER_MARK + Papa.unparse({ fields: COLUMNS, data }, { escapeFormulae: true });
}
