// Conversions between instants (epoch milliseconds) and wall-clock values in an IANA zone.
//
// The date-fns-tz functions `toZonedTime`, `formatInTimeZone` and `getTimezoneOffset` are wrong
// near DST transitions, so offsets are read from Intl.DateTimeFormat.
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';
import { fromEpochDay } from './calendarDate';
import { memoize } from './memoize';

function createFormatter(timeZone) {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
}

const getZoneCache = memoize((timeZone) => {
  const formatter = createFormatter(timeZone);
  return {
    getOffsetMs: memoize((minuteStart) => {
      const fields = formatter.format(minuteStart).match(/\d+/g);
      const [month, day, year, hour, minute] = fields.map(Number);
      return Date.UTC(year, month - 1, day, hour, minute) - minuteStart;
    }),
    getDayStart: memoize((date) => {
      // Where the clocks change at midnight, the result of `fromZonedTime` can be an hour off.
      const estimate = fromZonedTime(`${date}T00:00:00`, timeZone).getTime();
      const candidates = [estimate - HOUR_MS, estimate, estimate + HOUR_MS];
      return candidates.find((instant) => getLocalDate(instant, timeZone) === date) ?? estimate;
    }),
  };
});

/** Reports whether this device's Intl implementation accepts `timeZone`. */
export function isValidTimeZone(timeZone) {
  try {
    createFormatter(timeZone);
    return typeof timeZone === 'string';
  } catch {
    return false;
  }
}

export function getMinuteStart(instant) {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

/** A displayed time from which something is allowed rounds up, so that it is never early. */
export function roundUpToMinute(instant) {
  return Math.ceil(instant / MINUTE_MS) * MINUTE_MS;
}

export function getUtcOffsetMs(instant, timeZone) {
  // Intl calls are slow on Hermes. Only a UTC day with a transition needs a lookup per minute.
  const { getOffsetMs } = getZoneCache(timeZone);
  const utcDayStart = Math.floor(instant / DAY_MS) * DAY_MS;
  const offsetMs = getOffsetMs(utcDayStart);
  const hasTransition = offsetMs !== getOffsetMs(utcDayStart + DAY_MS);
  return hasTransition ? getOffsetMs(getMinuteStart(instant)) : offsetMs;
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getLocalDate(instant, timeZone) {
  return fromEpochDay(Math.floor((instant + getUtcOffsetMs(instant, timeZone)) / DAY_MS));
}

/** Returns the wall-clock time of `instant` as minutes after 00:00, from 0 to 1439. */
export function getMinuteOfDay(instant, timeZone) {
  return Math.floor(((instant + getUtcOffsetMs(instant, timeZone)) % DAY_MS) / MINUTE_MS);
}

/** Returns the first instant of `date` in `timeZone`. */
export function getDayStart(date, timeZone) {
  return getZoneCache(timeZone).getDayStart(date);
}

/**
 * Lists, in order, the instants at which the wall clock shows `minuteOfDay` on `date`: none in the
 * hour that a DST transition skips, two in the hour that it repeats, otherwise one.
 */
export function listLocalTimeInstants(date, minuteOfDay, timeZone) {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const offsetsMs = new Set([
    getUtcOffsetMs(wallClockMs - DAY_MS, timeZone),
    getUtcOffsetMs(wallClockMs + DAY_MS, timeZone),
  ]);
  return [...offsetsMs]
    .filter((offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs)
    .map((offsetMs) => wallClockMs - offsetMs);
}

/** Returns the first instant of a wall-clock time, or null if a DST transition skips it. */
export function resolveLocalTime({ date, minuteOfDay, timeZone }) {
  return listLocalTimeInstants(date, minuteOfDay, timeZone)[0] ?? null;
}
