// Display formats: British English, a 24-hour clock and `h:mm` durations.
import { MONTH_ABBREVIATIONS, WEEKDAY_NAMES } from '../constants/time';
import { countDaysBetween, getWeekday } from './calendarDate';
import { getLocalDate, getMinuteOfDay, getUtcOffsetMs } from './timeZone';

const padTwoDigits = (value) => String(value).padStart(2, '0');

/** Formats whole minutes as "4:30" or "-0:15". */
export function formatDuration(durationMin) {
  const absoluteMin = Math.abs(durationMin);
  const sign = durationMin < 0 ? '-' : '';
  return `${sign}${Math.floor(absoluteMin / 60)}:${padTwoDigits(absoluteMin % 60)}`;
}

/** Formats whole minutes for a sentence: "45 min", "9 h" or "1 h 30 min". */
export function formatDurationWithUnits(durationMin) {
  const hourCount = Math.floor(durationMin / 60);
  const minuteCount = durationMin % 60;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount} min`;
}

/** Formats minutes after 00:00 as "06:05". */
export function formatMinuteOfDay(minuteOfDay) {
  return formatDuration(minuteOfDay).padStart(5, '0');
}

/** Formats an instant as "14:35". */
export function formatTime(instant, timeZone) {
  return formatMinuteOfDay(getMinuteOfDay(instant, timeZone));
}

/** Formats a `YYYY-MM-DD` date as "Wed". */
export function formatWeekday(date) {
  return WEEKDAY_NAMES[getWeekday(date) - 1].slice(0, 3);
}

/** Formats a `YYYY-MM-DD` date as "13 Jan". */
export function formatDayAndMonth(date) {
  const [, month, day] = date.split('-').map(Number);
  return `${day} ${MONTH_ABBREVIATIONS[month - 1]}`;
}

/** Formats a `YYYY-MM-DD` date as "Wed 13 Jan". */
export function formatDate(date) {
  return `${formatWeekday(date)} ${formatDayAndMonth(date)}`;
}

/** Formats a `YYYY-MM-DD` date as "13 Jan 2027". */
export function formatDateWithYear(date) {
  return `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;
}

/** Formats an instant as "Sat 9 Jan, 18:00". */
export function formatDateTime(instant, timeZone, formatDatePart = formatDate) {
  return `${formatDatePart(getLocalDate(instant, timeZone))}, ${formatTime(instant, timeZone)}`;
}

/**
 * Formats an instant in the shortest form that is unambiguous at `now`: "14:35" on the same date,
 * "Thu 03:35" within six days, otherwise "31 Jan 06:00".
 */
export function formatRelativeTime(instant, now, timeZone) {
  const date = getLocalDate(instant, timeZone);
  const dayCount = Math.abs(countDaysBetween(getLocalDate(now, timeZone), date));
  const time = formatTime(instant, timeZone);
  if (dayCount === 0) return time;
  return `${dayCount < 7 ? formatWeekday(date) : formatDayAndMonth(date)} ${time}`;
}

/** Formats "America/New_York" as "New York". */
export function formatZoneName(timeZone) {
  return timeZone.split('/').pop().replaceAll('_', ' ');
}

/** Formats a count with its noun: "1 entry" or "1,200 entries". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

/** Formats "09:50–11:35", or "11:50–now" when `end` is null. */
export function formatTimeRange({ start, end }, timeZone) {
  return `${formatTime(start, timeZone)}–${end === null ? 'now' : formatTime(end, timeZone)}`;
}

/** Formats two `YYYY-MM-DD` dates as "17 Dec – 13 Jan". */
export function formatDateRange(fromDate, toDate, formatEnd = formatDayAndMonth) {
  return `${formatEnd(fromDate)} – ${formatEnd(toDate)}`;
}

/** Joins phrases as "a, b and c". */
export function formatList(phrases) {
  return phrases.length < 2
    ? phrases.join('')
    : `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "London time" if the device's clock differs from the home zone's at `now`, else null. */
export function formatZoneNote(timeZone, deviceTimeZone, now) {
  const isSameOffset = getUtcOffsetMs(now, timeZone) === getUtcOffsetMs(now, deviceTimeZone);
  return isSameOffset ? null : `${formatZoneName(timeZone)} time`;
}

/** Formats whole minutes for a screen reader, which would read "4:30" as a time of day. */
export function formatSpokenDuration(durationMin) {
  const minutes = formatCount(durationMin % 60, 'minute');
  return durationMin < 60
    ? minutes
    : `${formatCount(Math.floor(durationMin / 60), 'hour')} ${minutes}`;
}

const NO_BREAK_SPACE_PATTERN =
  /\b((?:[A-Z][a-z]{2}|left:)(?= \d)|\d+(?= (?:[A-Z][a-z]{2}|h|min)\b)) /g;

/** Prevents a line break inside "Thu 03:50", "Sun 31 Jan", "11 h" or "left: 2". */
export function insertNoBreakSpaces(text) {
  return text.replace(NO_BREAK_SPACE_PATTERN, '$1\u00A0');
}
