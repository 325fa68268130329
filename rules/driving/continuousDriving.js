// Regulation (EC) 561/2006, Art. 7: a break of 45 min, or 15 then 30 min, after 4:30 of driving.
import {
  BREAK_FIRST_PART_MS,
  BREAK_SECOND_PART_MS,
  CONTINUOUS_DRIVING_LIMIT_MS,
  FULL_BREAK_MS,
} from '../../constants/limits';
import { REST } from '../../constants/modes';
import { ceilToMinutes, getDurationMs } from '../../utils/duration';
import { createUsageCountdown } from '../countdown';
import { listUsageInfringements } from '../infringement';
import { DRIVE_COUNTER } from '../timeline/counters';
import { getDriveSinceBreakMs } from '../timeline/daySummary';
import { addToUnbrokenPeriod, createUnbrokenPeriod } from '../timeline/unbrokenPeriod';

function createDrivingPeriod(start) {
  const period = createUnbrokenPeriod(start, CONTINUOUS_DRIVING_LIMIT_MS);
  return { ...period, firstPart: null, closingBreak: null };
}

function getRequiredBreakMs(firstPart) {
  return firstPart ? BREAK_SECOND_PART_MS : FULL_BREAK_MS;
}

/** Splits a shift at each qualifying break. */
export function listDrivingPeriods(shift) {
  let period = createDrivingPeriod(shift.start);
  const periods = [period];
  for (const segment of shift.segments) {
    if (segment.mode !== REST) {
      const driveMs = segment.summary ? getDriveSinceBreakMs(segment.summary) : segment.driveMs;
      addToUnbrokenPeriod(period, segment, driveMs);
    } else if (getDurationMs(segment) >= getRequiredBreakMs(period.firstPart)) {
      period.closingBreak = segment;
      period = createDrivingPeriod(segment.end);
      periods.push(period);
    } else if (period.usedMs > 0 && getDurationMs(segment) >= BREAK_FIRST_PART_MS) {
      period.firstPart ??= segment;
    }
  }
  return periods;
}

export function getContinuousDrivingCountdown(timeline) {
  const period = listDrivingPeriods(timeline.currentShift).at(-1);
  // An open break is a first part only once it ends.
  const firstPart = period.firstPart === timeline.openRest ? null : period.firstPart;
  const requiredBreakMs = getRequiredBreakMs(firstPart);
  return createUsageCountdown(
    'continuousDriving',
    { timeline, counter: DRIVE_COUNTER, usage: period },
    {
      clearsAt: timeline.restStart + requiredBreakMs,
      requiredRestMin: ceilToMinutes(requiredBreakMs),
      firstPartAt: firstPart?.start ?? null,
    },
  );
}

export function findContinuousDrivingInfringements(timeline) {
  return listUsageInfringements('continuousDriving', timeline.shifts.flatMap(listDrivingPeriods));
}
