import { DEFAULT_LEAVE_CREDIT_MIN } from '../../constants/profile';
import { sortBy } from '../../utils/array';

/** Merges LeaveDay records with the day summaries flagged as leave, one per date, in date order. */
export function listLeaveDays({ summaries, leave }) {
  const summaryLeave = summaries.filter((summary) => summary.isLeave).map(({ date }) => ({ date }));
  const creditsByDate = new Map(
    [...summaryLeave, ...leave].map((day) => [day.date, day.creditMin ?? DEFAULT_LEAVE_CREDIT_MIN]),
  );
  const days = [...creditsByDate].map(([date, creditMin]) => ({ date, creditMin }));
  return sortBy(days, (day) => day.date);
}
