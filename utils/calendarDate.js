// Arithmetic on `YYYY-MM-DD` dates. It runs in UTC, so the device zone cannot affect it.
import { DAY_MS, FRIDAY } from '../constants/time';
import { memoize } from './memoize';

const toEpochDay = memoize((date) => Date.parse(date) / DAY_MS);

/** Converts a count of days since 1970-01-01 to a date. */
export const fromEpochDay = memoize((epochDay) =>
  new Date(epochDay * DAY_MS).toISOString().slice(0, 10),
);

export function addDays(date, dayCount) {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns a negative count when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate, toDate) {
  return toEpochDay(toDate) - toEpochDay(fromDate);
}

/** Returns the ISO weekday: 1 is Monday and 7 is Sunday. */
export function getWeekday(date) {
  return new Date(toEpochDay(date) * DAY_MS).getUTCDay() || 7;
}

/** Returns the latest date on or before `date` whose ISO weekday is `weekStartDay`. */
export function getWeekStartDate(date, weekStartDay) {
  return addDays(date, -((getWeekday(date) - weekStartDay + 7) % 7));
}

/** Lists the dates from `fromDate` to `toDate`, both inclusive. */
export function listDates(fromDate, toDate) {
  const length = countDaysBetween(fromDate, toDate) + 1;
  return Array.from({ length }, (_, index) => addDays(fromDate, index));
}

/** Reports whether `date` falls on Monday to Friday. */
export function isWeekday(date) {
  return getWeekday(date) <= FRIDAY;
}
