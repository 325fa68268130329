import { getDayStart, getLocalDate } from '../../utils/timeZone';
import { getReferencePeriod } from '../workingTime/referencePeriod';
import { getFixedWeek } from './fixedWeek';

// Both counts include the current week. A compensation debt is listed for at most eight weeks.
const MIN_SHIFT_HISTORY_WEEK_COUNT = 8;
const MAX_SHIFT_HISTORY_WEEK_COUNT = 12;

/** Returns the interval in which the history of shifts and rests must begin at `instant`. */
export function getShiftHistoryBounds(profile, instant) {
  return {
    earliestStart: getFixedWeek(profile, instant, 1 - MAX_SHIFT_HISTORY_WEEK_COUNT).start,
    latestStart: getFixedWeek(profile, instant, 1 - MIN_SHIFT_HISTORY_WEEK_COUNT).start,
  };
}

/**
 * Returns the instant from which records are needed to evaluate the rules at `instant`. A caller
 * supplies every record that ends after it, and the earlier entries of a segment that spans it.
 */
export function getHistoryStart(profile, instant) {
  const period = getReferencePeriod(profile, getLocalDate(instant, profile.timeZone));
  return Math.min(
    getShiftHistoryBounds(profile, instant).earliestStart,
    getDayStart(period.startDate, profile.timeZone),
  );
}
