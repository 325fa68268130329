import { MONDAY } from '../../constants/time';
import { WEEKLY_TOTAL_KEYS } from '../../rules/weeklyTotals';
import { colors } from '../../styles/colors';
import { formatDuration, formatRelativeTime } from '../../utils/format';

const WARNING_THRESHOLD_MIN = 30;

/** Returns the warning or danger colour, or undefined while there is time to spare. */
export function getStateColor(remainingMin) {
  if (remainingMin <= 0) return colors.danger;
  return remainingMin <= WARNING_THRESHOLD_MIN ? colors.accent : undefined;
}

export function formatRemaining(remainingMin, formatMinutes = formatDuration) {
  if (remainingMin === 0) return 'Limit reached';
  return remainingMin < 0 ? `${formatMinutes(-remainingMin)} over` : formatMinutes(remainingMin);
}

function formatRestDetail(countdown, now, timeZone) {
  const formatInstant = (instant) => formatRelativeTime(instant, now, timeZone);
  const {
    limitKey,
    limitMin,
    hasStarted,
    restNeededMin,
    latestStartAt,
    regularStartAt,
    requiredRestMin,
  } = countdown;
  if (restNeededMin) return `${formatDuration(restNeededMin)} still to take`;
  if (!hasStarted) return `within ${formatDuration(limitMin)} of starting`;
  if (limitKey === 'weeklyRest') {
    return `${requiredRestMin / 60}h, by ${formatInstant(latestStartAt)}${countdown.isAssumed ? ' · assumed' : ''}`;
  }

  const regularStart = regularStartAt >= now && `${formatInstant(regularStartAt)} for 11h`;
  return [`by ${formatInstant(latestStartAt)}`, regularStart].filter(Boolean).join(' · ');
}

/** Returns the secondary text of a countdown row, such as "of 10:00 · 3:10 to 9h". */
export function formatCountdownDetail(countdown, profile, now) {
  const { limitKey, limitMin, untilExtensionMin, remainingWithAvailabilityMin } = countdown;
  if (countdown.latestStartAt) return formatRestDetail(countdown, now, profile.timeZone);
  if (limitKey === 'averageWork') return `${formatDuration(countdown.averageWorkMin)} so far`;

  const isWeeklyTotal = WEEKLY_TOTAL_KEYS.includes(limitKey);
  return [
    `of ${formatDuration(limitMin)}`,
    Number.isInteger(untilExtensionMin) && `${formatDuration(untilExtensionMin)} to 9h`,
    Number.isInteger(remainingWithAvailabilityMin) &&
      `${formatRemaining(remainingWithAvailabilityMin).toLowerCase()} with availability`,
    isWeeklyTotal && profile.weekStartDay !== MONDAY && 'not the legal Monday week',
  ]
    .filter(Boolean)
    .join(' · ');
}
