// Road Transport (Working Time) Regulations 2005, reg. 4(2): an average of 48 h a week over the
// reference period, which leave must not lower.
import { AVERAGE_WORK_LIMIT_MS } from '../../constants/limits';
import { MINUTE_MS } from '../../constants/time';
import { findPartitionIndex, sumBy } from '../../utils/array';
import { addDays, isWeekday, listDates } from '../../utils/calendarDate';
import { floorToMinutes } from '../../utils/duration';
import { getLocalDate } from '../../utils/timeZone';
import { createCountdown } from '../countdown';
import { listUsageInfringements } from '../infringement';
import { findExceededAt, isCounterRunning, sumCounterMs, WORK_COUNTER } from '../timeline/counters';
import { getWeekFromDate } from '../timeline/fixedWeek';
import { getReferencePeriod } from './referencePeriod';

const WORKING_DAYS_PER_WEEK = 5;
const UNRECORDED_DAY_CREDIT_MS = AVERAGE_WORK_LIMIT_MS / WORKING_DAYS_PER_WEEK;

/** Credits each Monday-to-Friday day of the first recorded week that precedes the first record. */
function getAssumedWorkMs({ profile, firstRecordAt }, week, leaveDays) {
  if (firstRecordAt === null || firstRecordAt < week.start) return 0;
  const lastDate = addDays(getLocalDate(firstRecordAt, profile.timeZone), -1);
  const dates = listDates(week.startDate, lastDate).filter(
    (date) => isWeekday(date) && !leaveDays.some((day) => day.date === date),
  );
  return dates.length * UNRECORDED_DAY_CREDIT_MS;
}

function measureWeek(timeline, week) {
  const findLeaveIndex = (date) =>
    findPartitionIndex(timeline.leaveDays, (day) => day.date >= date);
  const leaveDays = timeline.leaveDays.slice(
    findLeaveIndex(week.startDate),
    findLeaveIndex(addDays(week.startDate, 7)),
  );
  const workMs = sumCounterMs(timeline, WORK_COUNTER, week);
  return {
    ...week,
    workMs,
    leaveCreditMs: sumBy(leaveDays, (day) => day.creditMin) * MINUTE_MS,
    assumedWorkMs: getAssumedWorkMs(timeline, week, leaveDays),
    isLeaveWeek: workMs === 0 && leaveDays.length >= WORKING_DAYS_PER_WEEK,
  };
}

const getCreditMs = (week) => week.leaveCreditMs + week.assumedWorkMs;
const getTotalMs = (week) => week.workMs + getCreditMs(week);

/** Measures the reference period that contains `instant`, from the week of the first record. */
function measurePeriod(timeline, instant) {
  const { profile, firstRecordAt, now } = timeline;
  const period = getReferencePeriod(profile, getLocalDate(instant, profile.timeZone));
  const recordedFrom = Math.min(firstRecordAt ?? now, instant);
  const weeks = [];
  for (let date = period.startDate; date < period.endDate; date = addDays(date, 7)) {
    const week = getWeekFromDate(date, profile.timeZone);
    if (week.end > recordedFrom) weeks.push(measureWeek(timeline, week));
  }

  const countedWeeks = weeks.filter((week) => !week.isLeaveWeek);
  const { start } = weeks[0];
  const limitMs = countedWeeks.length * AVERAGE_WORK_LIMIT_MS;
  const usedMs = sumBy(countedWeeks, getTotalMs);
  const workLimitMs = Math.max(0, limitMs - sumBy(countedWeeks, getCreditMs));
  const isExceededByWork = sumBy(countedWeeks, (week) => week.workMs) > workLimitMs;
  const exceededAt = isExceededByWork
    ? findExceededAt(timeline, WORK_COUNTER, start, workLimitMs)
    : null;
  return { ...period, start, end: weeks.at(-1).end, weeks, limitMs, usedMs, exceededAt };
}

/** Returns when uninterrupted work from `from` reaches the limit of this period or a later one. */
function findDueAt(timeline, period, from) {
  let dueAt = from + period.limitMs - period.usedMs;
  for (const week of period.weeks.filter(({ end }) => end > from)) {
    // Work in a leave week makes it a counted week.
    if (week.isLeaveWeek) dueAt += AVERAGE_WORK_LIMIT_MS - getCreditMs(week);
    if (dueAt < week.end) return Math.max(dueAt, week.start);
  }
  return findDueAt(timeline, measurePeriod(timeline, period.end), period.end);
}

function describeAverage(period, instant) {
  const begunWeeks = period.weeks.filter((week) => week.start <= instant);
  const countedWeeks = begunWeeks.filter((week) => !week.isLeaveWeek);
  const averageMs = sumBy(countedWeeks, getTotalMs) / Math.max(1, countedWeeks.length);
  return {
    averageWorkMin: Math.round(averageMs / MINUTE_MS),
    periodStartDate: period.startDate,
    periodLastDate: addDays(period.endDate, -1),
    weeks: begunWeeks.map((week) => ({
      startDate: week.startDate,
      isLeaveWeek: week.isLeaveWeek,
      totalMin: floorToMinutes(getTotalMs(week)),
      leaveCreditMin: floorToMinutes(week.leaveCreditMs),
      assumedWorkMin: floorToMinutes(week.assumedWorkMs),
    })),
  };
}

/** Returns the average over the weeks of the reference period that had begun at `instant`. */
export function getAverageWorkAt(timeline, instant) {
  return describeAverage(measurePeriod(timeline, instant), instant);
}

export function getAverageWorkCountdown(timeline) {
  const { now } = timeline;
  const period = measurePeriod(timeline, now);
  const isRunning = isCounterRunning(timeline, WORK_COUNTER);
  return createCountdown(
    'averageWork',
    { limitMs: period.limitMs, remainingMs: period.limitMs - period.usedMs },
    {
      dueAt: isRunning ? (period.exceededAt ?? findDueAt(timeline, period, now)) : null,
      countedFrom: period.start,
      clearsAt: period.end,
      ...describeAverage(period, now),
    },
  );
}

export function findAverageWorkInfringements(timeline) {
  const periods = [measurePeriod(timeline, timeline.shifts[0].start)];
  while (periods.at(-1).end <= timeline.now) {
    periods.push(measurePeriod(timeline, periods.at(-1).end));
  }
  return listUsageInfringements('averageWork', periods);
}
