// Transport Act 1968, s. 96, as modified by the Drivers' Hours (Goods Vehicles) (Modifications)
// Order 1986: 10 h of driving and 11 h of duty in the 24 h from the start of duty.
import { DOMESTIC_DRIVING_LIMIT_MS, DOMESTIC_DUTY_LIMIT_MS } from '../../constants/limits';
import { AVAIL } from '../../constants/modes';
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { findPartitionIndex, sumBy } from '../../utils/array';
import { ceilToMinutes, getOverlapMs } from '../../utils/duration';
import { createUsageCountdown } from '../countdown';
import { listUsageInfringements } from '../infringement';
import { DRIVE_COUNTER, measureUsage, WORK_COUNTER } from '../timeline/counters';
import { getLatestActivityEnd } from '../timeline/segment';

const createDay = (start) => ({ start, end: start + DAY_MS });

/** A day starts with the first duty at or after the end of the previous day. No rest resets it. */
function listDays({ segments, historyIndex }) {
  const days = [];
  let dayEnd = -Infinity;
  segments.slice(historyIndex).forEach((segment, index, history) => {
    while (segment.workMs > 0 && getLatestActivityEnd(segment, history[index + 1]) > dayEnd) {
      const day = createDay(Math.max(segment.start, dayEnd));
      // All the hours of a summary count in a day that can hold any of them.
      days.push(segment.summary ? { ...day, start: segment.start } : day);
      dayEnd = day.end;
    }
  });
  return days;
}

function measureDriving(timeline, day) {
  return measureUsage(timeline, DRIVE_COUNTER, day, DOMESTIC_DRIVING_LIMIT_MS);
}

function measureDuty(timeline, day) {
  return measureUsage(timeline, WORK_COUNTER, day, DOMESTIC_DUTY_LIMIT_MS);
}

function sumAvailabilityMs({ segments }, day) {
  const daySegments = segments.slice(findPartitionIndex(segments, ({ end }) => end > day.start));
  return sumBy(daySegments, (segment) => {
    if (segment.summary) return segment.summary.availMin * MINUTE_MS;
    return segment.mode === AVAIL ? getOverlapMs(segment, day) : 0;
  });
}

export function listDomesticCountdowns(timeline) {
  const lastDay = listDays(timeline).at(-1);
  const hasStarted = lastDay !== undefined && lastDay.end > timeline.now;
  const day = hasStarted ? lastDay : createDay(timeline.now);
  const createDayCountdown = (limitKey, counter, usage, fields) =>
    createUsageCountdown(
      limitKey,
      {
        timeline,
        counter,
        usage,
        reset: { at: day.end, remainingMs: usage.limitMs, nextAt: day.end + DAY_MS },
      },
      { clearsAt: day.end, hasStarted, ...fields },
    );

  const duty = measureDuty(timeline, day);
  const availabilityMs = sumAvailabilityMs(timeline, day);
  const remainingWithAvailabilityMin =
    availabilityMs > 0 ? ceilToMinutes(duty.limitMs - duty.usedMs - availabilityMs) : null;
  return [
    createDayCountdown('dailyDriving', DRIVE_COUNTER, measureDriving(timeline, day)),
    createDayCountdown('dailyDuty', WORK_COUNTER, duty, { remainingWithAvailabilityMin }),
  ];
}

/** The duty limit applies only on a day with driving, so it is exceeded once driving begins. */
function measureEnforcedDuty(timeline, day) {
  const duty = measureDuty(timeline, day);
  const drivingStart = measureUsage(timeline, DRIVE_COUNTER, day, 0).exceededAt;
  const isExceeded = duty.exceededAt !== null && drivingStart !== null;
  return { ...duty, exceededAt: isExceeded ? Math.max(duty.exceededAt, drivingStart) : null };
}

export function findDomesticInfringements(timeline) {
  const days = listDays(timeline);
  const drivingUsages = days.map((day) => measureDriving(timeline, day));
  const dutyUsages = days.map((day) => measureEnforcedDuty(timeline, day));
  return [
    ...listUsageInfringements('dailyDriving', drivingUsages),
    ...listUsageInfringements('dailyDuty', dutyUsages),
  ];
}
