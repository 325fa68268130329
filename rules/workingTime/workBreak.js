// Road Transport (Working Time) Regulations 2005, reg. 7: no more than 6 h of work without a
// break, and breaks of 30 min in a shift of over 6 h or 45 min in one of over 9 h.
import {
  CONTINUOUS_WORK_LIMIT_MS,
  MIN_WORK_BREAK_MS,
  WORK_BREAK_THRESHOLDS,
} from '../../constants/limits';
import { REST } from '../../constants/modes';
import { MINUTE_MS } from '../../constants/time';
import { findMinBy } from '../../utils/array';
import { ceilToMinutes, floorToMinutes, getDurationMs } from '../../utils/duration';
import { createUsageCountdown } from '../countdown';
import { createInfringement, listUsageInfringements } from '../infringement';
import { measureUsage, WORK_COUNTER } from '../timeline/counters';
import { getDriveSinceBreakMs } from '../timeline/daySummary';
import { getShiftInterval } from '../timeline/shifts';
import { addToUnbrokenPeriod, createUnbrokenPeriod } from '../timeline/unbrokenPeriod';

function getBreakMs(segment, hasWorked) {
  const restMs = segment.mode === REST && hasWorked ? getDurationMs(segment) : 0;
  const breakMs = segment.summary ? (segment.summary.breakMin ?? 0) * MINUTE_MS : restMs;
  return breakMs >= MIN_WORK_BREAK_MS ? breakMs : 0;
}

/** A summary does not say when its other work took place, so all of it counts after the break. */
function getWorkAfterBreakMs({ summary, workMs, driveMs }) {
  return summary ? workMs - driveMs + getDriveSinceBreakMs(summary) : 0;
}

/**
 * Returns the shift's work periods between breaks, the total of its breaks, and the total of the
 * breaks that have work after them.
 */
function measureBreaks(shift) {
  const periods = [createUnbrokenPeriod(shift.start, CONTINUOUS_WORK_LIMIT_MS)];
  let totalBreakMs = 0;
  let enclosedBreakMs = 0;
  let hasWorked = false;
  for (const segment of shift.segments) {
    const breakMs = getBreakMs(segment, hasWorked);
    if (breakMs > 0) {
      const start = segment.summary ? segment.start : segment.end;
      periods.push(createUnbrokenPeriod(start, CONTINUOUS_WORK_LIMIT_MS));
    }
    const workMs = breakMs > 0 ? getWorkAfterBreakMs(segment) : segment.workMs;
    addToUnbrokenPeriod(periods.at(-1), segment, workMs);
    totalBreakMs += breakMs;
    if (segment.workMs > 0) {
      hasWorked = true;
      enclosedBreakMs = totalBreakMs;
    }
  }
  return { periods, totalBreakMs, enclosedBreakMs };
}

/** Lists the limits that the next break must clear, each with the full length that clears it. */
export function listWorkBreakLimits(timeline) {
  const { currentShift: shift, openRest } = timeline;
  const { periods, totalBreakMs } = measureBreaks(shift);
  const earlierBreakMs = totalBreakMs - (openRest ? getBreakMs(openRest, shift.workMs > 0) : 0);
  const thresholdLimits = WORK_BREAK_THRESHOLDS.filter(({ breakMs }) => totalBreakMs < breakMs).map(
    ({ workMs, breakMs }) => ({
      usage: measureUsage(timeline, WORK_COUNTER, getShiftInterval(shift), workMs),
      requiredBreakMs: Math.max(MIN_WORK_BREAK_MS, breakMs - earlierBreakMs),
    }),
  );
  return [...thresholdLimits, { usage: periods.at(-1), requiredBreakMs: MIN_WORK_BREAK_MS }];
}

export function getWorkBreakCountdown(timeline) {
  const limits = listWorkBreakLimits(timeline);
  const getRemainingMs = ({ usage }) => usage.limitMs - usage.usedMs;
  const nearest = findMinBy(limits, getRemainingMs);
  const dueLimits = limits.filter((limit) => limit === nearest || getRemainingMs(limit) <= 0);
  const requiredBreakMs = Math.max(...dueLimits.map((limit) => limit.requiredBreakMs));
  return createUsageCountdown(
    'workBreak',
    { timeline, counter: WORK_COUNTER, usage: nearest.usage },
    {
      clearsAt: timeline.restStart + requiredBreakMs,
      requiredRestMin: ceilToMinutes(requiredBreakMs),
      shiftBreakMin: floorToMinutes(measureBreaks(timeline.currentShift).totalBreakMs),
    },
  );
}

function findBreakTotalInfringements(shift, enclosedBreakMs) {
  const threshold = WORK_BREAK_THRESHOLDS.findLast(({ workMs }) => shift.workMs > workMs);
  const shortfallMs = (threshold?.breakMs ?? 0) - enclosedBreakMs;
  if (shortfallMs <= 0 || !shift.rest || shift.segments[0].summary) return [];
  return [createInfringement('workBreakTotal', shift.rest.start, shortfallMs)];
}

export function findWorkBreakInfringements(timeline) {
  return timeline.shifts.flatMap((shift) => {
    const { periods, enclosedBreakMs } = measureBreaks(shift);
    return [
      ...listUsageInfringements('workBreak', periods),
      ...findBreakTotalInfringements(shift, enclosedBreakMs),
    ];
  });
}
