// An instant as a form holds it: `{ date, time }`, where `time` is the typed text.
import { MINUTES_PER_DAY } from '../constants/time';
import { findMinBy } from './array';
import { addDays } from './calendarDate';
import { formatDate, formatMinuteOfDay, formatTime } from './format';
import { parseTimeOfDay } from './parseTime';
import { getLocalDate, getMinuteStart, listLocalTimeInstants } from './timeZone';

export function formatInstantInput(instant, timeZone) {
  return { date: getLocalDate(instant, timeZone), time: formatTime(instant, timeZone) };
}

/**
 * Returns `{ instant }` or `{ error }`. An input that still shows `originalInstant` keeps it exactly.
 * A repeated time resolves to an occurrence later than `afterInstant`, nearest `originalInstant`.
 */
export function parseInstantInput(
  { date, time },
  timeZone,
  { originalInstant, afterInstant } = {},
) {
  const { minutes, error } = parseTimeOfDay(time);
  if (error) return { error };

  const instants = listLocalTimeInstants(date, minutes, timeZone);
  if (instants.length === 0) {
    return {
      error: `There is no ${formatMinuteOfDay(minutes)} on ${formatDate(date)}: the clocks went forward.`,
    };
  }
  if (originalInstant && instants.includes(getMinuteStart(originalInstant))) {
    return { instant: originalInstant };
  }

  const laterInstants = instants.filter((instant) => instant > afterInstant);
  const candidates = laterInstants.length > 0 ? laterInstants : instants;
  return {
    instant: findMinBy(candidates, (instant) => Math.abs(instant - (originalInstant ?? 0))),
  };
}

/** Moves the wall-clock time by `stepMin`, across midnight too. Invalid text stays as it is. */
export function stepInstantInput(input, stepMin) {
  const { minutes, error } = parseTimeOfDay(input.time);
  if (error) return input;
  const dayOffset = Math.floor((minutes + stepMin) / MINUTES_PER_DAY);
  return {
    date: addDays(input.date, dayOffset),
    time: formatMinuteOfDay(minutes + stepMin - dayOffset * MINUTES_PER_DAY),
  };
}
