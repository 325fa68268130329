// Regulation (EC) 561/2006, Art. 4(i). The week is computed in the profile zone.
import { addDays, getWeekStartDate } from '../../utils/calendarDate';
import { getDayStart, getLocalDate } from '../../utils/timeZone';

/** Returns the seven days from `startDate` as `{ startDate, start, end }`. */
export function getWeekFromDate(startDate, timeZone) {
  return {
    startDate,
    start: getDayStart(startDate, timeZone),
    end: getDayStart(addDays(startDate, 7), timeZone),
  };
}

/** Returns the fixed week `weekOffset` weeks after the one that contains `instant`. */
export function getFixedWeek({ timeZone, weekStartDay }, instant, weekOffset = 0) {
  const startDate = getWeekStartDate(getLocalDate(instant, timeZone), weekStartDay);
  return getWeekFromDate(addDays(startDate, 7 * weekOffset), timeZone);
}

/** Lists the fixed weeks from the one that contains `from` to the one that contains `to`. */
export function listFixedWeeks(profile, from, to) {
  const weeks = [getFixedWeek(profile, from)];
  while (weeks.at(-1).end <= to) {
    weeks.push(getWeekFromDate(addDays(weeks.at(-1).startDate, 7), profile.timeZone));
  }
  return weeks;
}
