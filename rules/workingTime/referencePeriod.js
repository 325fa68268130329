// Road Transport (Working Time) Regulations 2005, reg. 4(3) to 4(4).
import { MONDAY } from '../../constants/time';
import { addDays, countDaysBetween, getWeekStartDate } from '../../utils/calendarDate';

const STATUTORY_PERIOD_WEEK_COUNT = 17;
const STATUTORY_MONTHS = ['04', '08', '12'];

/** Lists the first Mondays of April, August and December in the three years around `date`. */
function listStatutoryDates(date) {
  const year = Number(date.slice(0, 4));
  return [year - 1, year, year + 1].flatMap((periodYear) =>
    STATUTORY_MONTHS.map((month) => getWeekStartDate(`${periodYear}-${month}-07`, MONDAY)),
  );
}

/** Returns the statutory period that contains `date`. `endDate` is exclusive. */
export function getStatutoryPeriod(date) {
  const startDates = listStatutoryDates(date);
  const nextIndex = startDates.findIndex((startDate) => startDate > date);
  return { startDate: startDates[nextIndex - 1], endDate: startDates[nextIndex] };
}

/** Returns the profile's reference period that contains `date`. `endDate` is exclusive. */
export function getReferencePeriod({ refPeriodStart, refPeriodWeeks }, date) {
  const isStatutory =
    refPeriodWeeks === STATUTORY_PERIOD_WEEK_COUNT &&
    getStatutoryPeriod(refPeriodStart).startDate === refPeriodStart;
  if (isStatutory) return getStatutoryPeriod(date);

  const dayCount = refPeriodWeeks * 7;
  const periodIndex = Math.floor(countDaysBetween(refPeriodStart, date) / dayCount);
  const startDate = addDays(refPeriodStart, periodIndex * dayCount);
  return { startDate, endDate: addDays(startDate, dayCount) };
}
