// Limits on a total per fixed week or pair of fixed weeks.
import {
  FORTNIGHT_DRIVING_LIMIT_MS,
  WEEKLY_DRIVING_LIMIT_MS,
  WEEKLY_WORK_LIMIT_MS,
} from '../constants/limits';
import { createUsageCountdown } from './countdown';
import { listUsageInfringements } from './infringement';
import { DRIVE_COUNTER, measureUsage, sumCounterMs, WORK_COUNTER } from './timeline/counters';
import { getFixedWeek, listFixedWeeks } from './timeline/fixedWeek';

const RULES = {
  // Regulation (EC) 561/2006, Art. 6(2).
  weeklyDriving: { counter: DRIVE_COUNTER, limitMs: WEEKLY_DRIVING_LIMIT_MS, weekCount: 1 },
  // Regulation (EC) 561/2006, Art. 6(3).
  fortnightDriving: { counter: DRIVE_COUNTER, limitMs: FORTNIGHT_DRIVING_LIMIT_MS, weekCount: 2 },
  // Road Transport (Working Time) Regulations 2005, reg. 4(1).
  weeklyWork: { counter: WORK_COUNTER, limitMs: WEEKLY_WORK_LIMIT_MS, weekCount: 1 },
};

export const WEEKLY_TOTAL_KEYS = Object.keys(RULES);

/** Measures the total of `limitKey` that ends with `week`. */
export function measureWeeklyTotal(timeline, limitKey, week) {
  const { counter, limitMs, weekCount } = RULES[limitKey];
  const { start } = getFixedWeek(timeline.profile, week.start, 1 - weekCount);
  return measureUsage(timeline, counter, { start, end: week.end }, limitMs);
}

export function listWeeklyTotalCountdowns(timeline) {
  const week = getFixedWeek(timeline.profile, timeline.now);
  const nextWeek = getFixedWeek(timeline.profile, week.end);
  return Object.entries(RULES).map(([limitKey, { counter, limitMs, weekCount }]) => {
    const projectedWeekMs = sumCounterMs(timeline, counter, week) + week.end - timeline.now;
    const carriedMs = weekCount > 1 ? projectedWeekMs : 0;
    const usage = measureWeeklyTotal(timeline, limitKey, week);
    const reset = { at: week.end, remainingMs: limitMs - carriedMs, nextAt: nextWeek.end };
    return createUsageCountdown(
      limitKey,
      { timeline, counter, usage, reset },
      { clearsAt: week.end, weekEnd: week.end },
    );
  });
}

export function findWeeklyTotalInfringements(timeline) {
  const weeks = listFixedWeeks(timeline.profile, timeline.shifts[0].start, timeline.now);
  return WEEKLY_TOTAL_KEYS.flatMap((limitKey) => {
    const activeWeeks = weeks.filter(
      (week) => sumCounterMs(timeline, RULES[limitKey].counter, week) > 0,
    );
    const usages = activeWeeks.map((week) => measureWeeklyTotal(timeline, limitKey, week));
    return listUsageInfringements(limitKey, usages);
  });
}
