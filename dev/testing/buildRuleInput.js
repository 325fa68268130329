import { DEFAULT_LEAVE_CREDIT_MIN } from '../../constants/profile';
import { createDefaultProfile } from '../../rules/defaultProfile';
import { listDates } from '../../utils/calendarDate';
import { buildEntries } from '../activityLog';

/** A Monday. */
export const DEFAULT_LOG_START = '2027-01-04T06:00Z';

/** Returns an EU profile in Europe/London with a 17-week reference period from 2027-01-04. */
export function buildProfile(overrides = {}) {
  const now = Date.parse(DEFAULT_LOG_START);
  return {
    ...createDefaultProfile({ id: 'profile-1', timeZone: 'Europe/London', now }),
    refPeriodStart: '2027-01-04',
    ...overrides,
  };
}

/** Builds the argument of `evaluateRules`. See `buildEntries` for the forms of `activities`. */
export function buildRuleInput(activities, options = {}) {
  const { start = DEFAULT_LOG_START, profile, summaries = [], leave = [] } = options;
  const { entries, now } = buildEntries(activities, Date.parse(start));
  return { profile: buildProfile(profile), entries, summaries, leave, now };
}

/** Builds a day summary whose shift starts at `restEnd`, a UTC time on `date`. */
export function buildSummary(date, { restEnd = '06:00', ...fields } = {}) {
  return {
    id: `summary-${date}`,
    date,
    driveMin: 0,
    workMin: 0,
    availMin: 0,
    restEndAt: Date.parse(`${date}T${restEnd}Z`),
    isLeave: false,
    hadReducedRest: false,
    driveSinceBreakMin: null,
    breakMin: null,
    ...fields,
  };
}

export function buildLeaveDays(fromDate, toDate = fromDate) {
  return listDates(fromDate, toDate).map((date) => ({ date, creditMin: DEFAULT_LEAVE_CREDIT_MIN }));
}

/** Closes the open entry and appends `{ mode, start, end }` intervals, the last of them open. */
export function appendActivities(input, intervals) {
  const closedEntries = input.entries.map((entry) => ({ ...entry, end: entry.end ?? input.now }));
  const newEntries = intervals.map(({ mode, start, end }, index) => ({
    id: `appended-${index + 1}`,
    mode,
    start,
    end: index === intervals.length - 1 ? null : end,
  }));
  return { ...input, entries: [...closedEntries, ...newEntries], now: intervals.at(-1).end };
}

/** Builds the `context` that the functions in rules/edits take. */
export function buildEditContext(activities, options) {
  let nextId = 1;
  return { ...buildRuleInput(activities, options), createId: () => `new-${nextId++}` };
}

/** Returns the instant of a UTC time of day on the default log's first date. */
export function getMondayInstant(time) {
  return Date.parse(`2027-01-04T${time}Z`);
}
