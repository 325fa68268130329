// The value of every legal limit. The rule that applies each one cites its article.
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

export const CONTINUOUS_DRIVING_LIMIT_MS = 270 * MINUTE_MS;
export const FULL_BREAK_MS = 45 * MINUTE_MS;
export const BREAK_FIRST_PART_MS = 15 * MINUTE_MS;
export const BREAK_SECOND_PART_MS = 30 * MINUTE_MS;

export const DAILY_DRIVING_LIMIT_MS = 9 * HOUR_MS;
export const EXTENDED_DAILY_DRIVING_LIMIT_MS = 10 * HOUR_MS;
export const MAX_EXTENSION_COUNT = 2;
export const WEEKLY_DRIVING_LIMIT_MS = 56 * HOUR_MS;
export const FORTNIGHT_DRIVING_LIMIT_MS = 90 * HOUR_MS;

export const REGULAR_DAILY_REST_MS = 11 * HOUR_MS;
export const REDUCED_DAILY_REST_MS = 9 * HOUR_MS;
export const SPLIT_REST_FIRST_PART_MS = 3 * HOUR_MS;
export const MAX_SHIFT_MS = DAY_MS - REDUCED_DAILY_REST_MS;
export const MAX_REDUCTION_COUNT = 3;

export const REGULAR_WEEKLY_REST_MS = 45 * HOUR_MS;
export const REDUCED_WEEKLY_REST_MS = 24 * HOUR_MS;
export const WEEKLY_REST_INTERVAL_MS = 144 * HOUR_MS;
export const COMPENSATION_WEEK_COUNT = 3;

export const MIN_WORK_BREAK_MS = 15 * MINUTE_MS;
export const CONTINUOUS_WORK_LIMIT_MS = 6 * HOUR_MS;
/** A shift with more than `workMs` of work needs breaks that total `breakMs`. */
export const WORK_BREAK_THRESHOLDS = [
  { workMs: 6 * HOUR_MS, breakMs: 30 * MINUTE_MS },
  { workMs: 9 * HOUR_MS, breakMs: 45 * MINUTE_MS },
];
export const WEEKLY_WORK_LIMIT_MS = 60 * HOUR_MS;
export const AVERAGE_WORK_LIMIT_MS = 48 * HOUR_MS;
export const NIGHT_WORK_LIMIT_MS = 10 * HOUR_MS;
export const NIGHT_END_MINUTE_OF_DAY = 4 * 60;

export const DOMESTIC_DRIVING_LIMIT_MS = 10 * HOUR_MS;
export const DOMESTIC_DUTY_LIMIT_MS = 11 * HOUR_MS;
