// Road Transport (Working Time) Regulations 2005, reg. 9: without an agreement, a shift with work
// between 00:00 and 04:00 is limited to 10 h of work.
import { NIGHT_END_MINUTE_OF_DAY, NIGHT_WORK_LIMIT_MS } from '../../constants/limits';
import { addDays, listDates } from '../../utils/calendarDate';
import { ceilToMinutes } from '../../utils/duration';
import { getDayStart, getLocalDate, resolveLocalTime } from '../../utils/timeZone';
import { createCountdown, createUsageCountdown } from '../countdown';
import { listUsageInfringements } from '../infringement';
import { isCounterRunning, measureUsage, WORK_COUNTER } from '../timeline/counters';
import { getLatestActivityEnd, isActivity } from '../timeline/segment';
import { getShiftInterval } from '../timeline/shifts';

function getNight(date, timeZone) {
  return {
    start: getDayStart(date, timeZone),
    end: resolveLocalTime({ date, minuteOfDay: NIGHT_END_MINUTE_OF_DAY, timeZone }),
  };
}

/** Returns the night that contains `instant`, or else the next one. */
function getUpcomingNight(instant, timeZone) {
  const date = getLocalDate(instant, timeZone);
  const night = getNight(date, timeZone);
  return instant < night.end ? night : getNight(addDays(date, 1), timeZone);
}

function findNightWorkStart({ start, segments }, timeZone) {
  const lastDate = getLocalDate(segments.at(-1).end, timeZone);
  for (const date of listDates(getLocalDate(start, timeZone), lastDate)) {
    const night = getNight(date, timeZone);
    const work = segments.find(
      (segment, index) =>
        segment.workMs > 0 &&
        segment.start < night.end &&
        getLatestActivityEnd(segment, segments[index + 1]) > night.start,
    );
    if (work) return Math.max(work.start, night.start);
  }
  return null;
}

/** Returns the usage of a shift that includes night work, or null for any other shift. */
function measureNightShift(timeline, shift) {
  const nightWorkStart = findNightWorkStart(shift, timeline.profile.timeZone);
  if (nightWorkStart === null) return null;
  const usage = measureUsage(timeline, WORK_COUNTER, getShiftInterval(shift), NIGHT_WORK_LIMIT_MS);
  if (usage.exceededAt === null) return usage;
  return { ...usage, exceededAt: Math.max(usage.exceededAt, nightWorkStart) };
}

/** Until night work begins, the limit is reached at 10 h of work or at midnight, if that is later. */
function getPendingCountdown(timeline, night, fields) {
  const { currentShift: shift, now } = timeline;
  const workRemainingMs = NIGHT_WORK_LIMIT_MS - shift.workMs;
  const remainingMs = Math.max(0, night.start - now, workRemainingMs);
  const isWaitingForMidnight = workRemainingMs <= 0 && remainingMs > 0 && !timeline.openRest;
  const isRunning = isCounterRunning(timeline, WORK_COUNTER) || isWaitingForMidnight;
  return createCountdown(
    'nightWork',
    { limitMs: NIGHT_WORK_LIMIT_MS, remainingMs },
    {
      ...fields,
      dueAt: isRunning ? now + remainingMs : null,
      countedFrom: shift.start,
      clearsAt: Math.min(fields.clearsAt, night.end),
    },
  );
}

/** Returns null when the limit cannot apply to the current shift. */
export function getNightWorkCountdown(timeline, { latestRestStartAt, requiredRestMs }) {
  const { profile, currentShift: shift, now } = timeline;
  if (profile.hasNightWorkAgreement || !shift.segments.some(isActivity)) return null;

  const fields = {
    clearsAt: timeline.restStart + requiredRestMs,
    requiredRestMin: ceilToMinutes(requiredRestMs),
  };
  const usage = measureNightShift(timeline, shift);
  if (usage) {
    return createUsageCountdown('nightWork', { timeline, counter: WORK_COUNTER, usage }, fields);
  }
  const night = getUpcomingNight(now, profile.timeZone);
  return latestRestStartAt > night.start ? getPendingCountdown(timeline, night, fields) : null;
}

export function findNightWorkInfringements(timeline) {
  if (timeline.profile.hasNightWorkAgreement) return [];
  const usages = timeline.shifts
    .filter((shift) => shift.workMs > NIGHT_WORK_LIMIT_MS)
    .map((shift) => measureNightShift(timeline, shift))
    .filter(Boolean);
  return listUsageInfringements('nightWork', usages);
}
