import { hasHours } from '../timeline/daySummary';
import { createChange } from './change';

/** Sets a LeaveDay with `creditMin` on each of `dates`. */
export function setLeaveDays({ leave }, dates, creditMin) {
  const removed = { leave: leave.filter(({ date }) => dates.includes(date)) };
  const added = { leave: dates.map((date) => ({ date, creditMin })) };
  return { change: createChange({ removed, added }) };
}

/** Removes the leave on `date`, whether a LeaveDay or a day summary holds it. */
export function removeLeaveDay({ leave, summaries }, date) {
  const leaveSummaries = summaries.filter((summary) => summary.date === date && summary.isLeave);
  const removed = { leave: leave.filter((day) => day.date === date), summaries: leaveSummaries };
  const added = {
    summaries: leaveSummaries.filter(hasHours).map((summary) => ({ ...summary, isLeave: false })),
  };
  return { change: createChange({ removed, added }) };
}
