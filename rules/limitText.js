// User-facing sentences about a countdown, shared by the dashboard and the alerts. Each
// `formatInstant` argument formats an instant for the moment at which the text is read.
import { LIMIT_LABELS } from '../constants/limitLabels';
import { formatDuration, formatDurationWithUnits } from '../utils/format';
import { getLocalDate, roundUpToMinute } from '../utils/timeZone';

const DRIVING_LIMIT_KEYS = ['dailyDriving', 'weeklyDriving', 'fortnightDriving'];
const SHORTFALL_KEYS = ['dailyRest', 'workBreakTotal', 'weeklyRestPattern'];

/** Returns "Break due in 15 min", "Break due now" or "Break overdue". */
export function formatLimitStatus(limitKey, remainingMin) {
  const { subject, isStop } = LIMIT_LABELS[limitKey];
  if (remainingMin > 0) {
    return `${subject} ${isStop ? 'due in' : 'in'} ${formatDurationWithUnits(remainingMin)}`;
  }
  if (remainingMin === 0) return `${subject} ${isStop ? 'due now' : 'reached'}`;
  return `${subject} ${isStop ? 'overdue' : 'passed'}`;
}

function getStopPhrase(limitKey) {
  if (LIMIT_LABELS[limitKey].isStop) return 'Stop';
  return DRIVING_LIMIT_KEYS.includes(limitKey) ? 'Stop driving' : 'Stop work';
}

/** Returns "Break by 14:35" or "Stop driving by 18:35". */
export function formatLimitDeadline(limitKey, dueAt, formatInstant) {
  const { subject, isStop } = LIMIT_LABELS[limitKey];
  const stopName = limitKey === 'workBreak' ? 'Break' : subject;
  return `${isStop ? stopName : getStopPhrase(limitKey)} by ${formatInstant(dueAt)}`;
}

/** Returns what clears the limit, such as "Take 30 min." */
export function formatLimitRemedy({ limitKey, requiredRestMin, clearsAt }, formatInstant) {
  if (!requiredRestMin) {
    return `You can start again from ${formatInstant(roundUpToMinute(clearsAt))}.`;
  }
  const duration = formatDurationWithUnits(requiredRestMin);
  return LIMIT_LABELS[limitKey].isStop ? `Take ${duration}.` : `Then rest for ${duration}.`;
}

/** Returns "Stop by 14:35 and take 30 min." */
export function formatLimitInstruction(countdown, isReached, formatInstant) {
  const { limitKey, dueAt } = countdown;
  const timing = isReached ? 'as soon as it is safe' : `by ${formatInstant(dueAt)}`;
  const remedy = formatLimitRemedy(countdown, formatInstant);
  const ending = LIMIT_LABELS[limitKey].isStop ? ` and ${remedy.toLowerCase()}` : `. ${remedy}`;
  return `${getStopPhrase(limitKey)} ${timing}${ending}`;
}

/** Returns "over", "late" or "short". */
export function getInfringementQualifier(limitKey) {
  if (SHORTFALL_KEYS.includes(limitKey)) return 'short';
  if (limitKey === 'compensation') return 'overdue';
  return LIMIT_LABELS[limitKey].isStop ? 'late' : 'over';
}

/** Returns "Break 0:10 late" or "Daily driving 0:20 over". */
export function formatInfringement({ limitKey, amountMin }) {
  const { label, subject, isStop } = LIMIT_LABELS[limitKey];
  return `${isStop ? subject : label} ${formatDuration(amountMin)} ${getInfringementQualifier(limitKey)}`;
}

/** Returns the last date on which a debt with this deadline can be paid. */
export function getLastPaymentDate(deadline, timeZone) {
  return getLocalDate(deadline - 1, timeZone);
}
