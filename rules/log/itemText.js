import { REST_TYPE_LABELS } from '../../constants/limitLabels';
import { REDUCED_DAILY_REST_MS } from '../../constants/limits';
import { MODE_LABELS, REST } from '../../constants/modes';
import { getDurationMs } from '../../utils/duration';
import { formatDayAndMonth, formatDuration } from '../../utils/format';
import { getLastPaymentDate } from '../limitText';
import { GAP, SUMMARY } from '../timeline/segment';

/** Returns the name of an item of `describeLog`: "Driving", "Reduced daily rest" and so on. */
export function getItemLabel(item) {
  if (item.mode === SUMMARY) return 'Day totals';
  if (item.mode === GAP) {
    return getDurationMs(item) >= REDUCED_DAILY_REST_MS ? 'Assumed rest' : 'Not recorded';
  }
  if (item.mode !== REST) return MODE_LABELS[item.mode];

  // An open rest of over 3 h usually goes on to become the daily rest.
  const isUndecided = item.entry.end === null && item.restType === 'splitRestFirstPart';
  return REST_TYPE_LABELS[isUndecided ? 'rest' : item.restType];
}

/** Returns what a WeeklyRestRecord owes: "Owes 9:00 by 31 Jan", "9:00 paid back" or "". */
export function formatCompensationStatus(
  { compensationMin, compensatedMin, compensationDeadline },
  timeZone,
) {
  if (compensationMin === 0) return '';
  const duration = formatDuration(compensationMin);
  if (compensatedMin > 0) return `${duration} paid back`;
  return `Owes ${duration} by ${formatDayAndMonth(getLastPaymentDate(compensationDeadline, timeZone))}`;
}
