// Parses typed times and durations. Each parser returns `{ minutes }` or `{ error }`.
import { MINUTES_PER_DAY } from '../constants/time';
import { formatDuration } from './format';

const SEPARATED_PATTERN = /^(\d{0,2})(?:[:.,; ]|h(?:ours?|rs?)?) ?(\d{1,2})(m|mins?)?$/;
const DIGITS_PATTERN = /^(\d{1,2})(\d{2})$/;
const HOURS_PATTERN = /^(\d{1,2})(:|h(?:ours?|rs?)?)?$/;
const MINUTES_PATTERN = /^(\d{1,3})(?:m|mins?|minutes?)$/;

function combineParts(hours, minutes) {
  if (Number(minutes) > 59) return { error: `Minutes go up to 59, not ${minutes}.` };
  return { minutes: Number(hours) * 60 + Number(minutes) };
}

function parseSeparated([, hours, minutes, minuteUnit], typedText) {
  if (minutes.length === 2 || minutes === '0' || minuteUnit) return combineParts(hours, minutes);
  const hourCount = Number(hours);
  return {
    error: `“${typedText}” is unclear. Type two digits for the minutes, such as ${hourCount}30 for ${hourCount}:30.`,
  };
}

function parseHours([, hours, unit]) {
  if (unit || Number(hours) <= 24) return combineParts(hours, 0);
  const minutesText = formatDuration(Number(hours)).replace(':', '');
  return { error: `Type ${minutesText} for ${hours} minutes, or ${hours}00 for ${hours} hours.` };
}

/** Accepts forms such as "4:30", "4.30", "430", "0430", "4h30", "4" and "45 min". */
export function parseDuration(typedText) {
  const text = typedText
    .trim()
    .toLowerCase()
    .replace(/\s*([^\d\s])\s*/g, '$1');
  if (SEPARATED_PATTERN.test(text)) {
    return parseSeparated(text.match(SEPARATED_PATTERN), typedText.trim());
  }
  if (DIGITS_PATTERN.test(text)) return combineParts(...text.match(DIGITS_PATTERN).slice(1));
  if (HOURS_PATTERN.test(text)) return parseHours(text.match(HOURS_PATTERN));
  if (MINUTES_PATTERN.test(text)) return { minutes: parseInt(text, 10) };
  return { error: 'Type hours and minutes, such as 430 for 4:30.' };
}

/** Accepts the forms of `parseDuration`, from 00:00 to 23:59. */
export function parseTimeOfDay(typedText) {
  const result = parseDuration(typedText);
  const isOutOfRange =
    result.minutes >= MINUTES_PER_DAY || (result.error && HOURS_PATTERN.test(typedText.trim()));
  return isOutOfRange ? { error: 'Type a time from 00:00 to 23:59.' } : result;
}

/** A blank `text` gives null `minutes`. */
export function parseOptionalDuration(text) {
  return text.trim() === '' ? { minutes: null } : parseDuration(text);
}
