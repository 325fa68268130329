import { LIMIT_LABELS } from '../../constants/limitLabels';
import {
  formatLimitDeadline,
  formatLimitInstruction,
  formatLimitRemedy,
  formatLimitStatus,
} from '../../rules/limitText';
import { colors } from '../../styles/colors';
import { ceilToMinutes } from '../../utils/duration';
import { formatDuration } from '../../utils/format';
import { roundUpToMinute } from '../../utils/timeZone';
import { getStateColor } from './countdownText';

function getValueCaption(remainingMin) {
  return remainingMin < 0 ? 'over' : 'left';
}

function formatAdvice(countdown, formatInstant) {
  const { remainingMin, firstPartAt, regularStartAt, extensionDueAt } = countdown;
  if (remainingMin <= 0) return formatLimitInstruction(countdown, true, formatInstant);

  if (extensionDueAt) return `Driving after ${formatInstant(extensionDueAt)} uses a 10h day.`;

  const remedy = formatLimitRemedy(countdown, formatInstant);
  if (regularStartAt) {
    return `${remedy} Stopping after ${formatInstant(regularStartAt)} uses a reduced rest.`;
  }
  return firstPartAt
    ? `${remedy} You had the first part at ${formatInstant(firstPartAt)}.`
    : remedy;
}

/** Returns RingCard props for a countdown that the current mode is running down. */
export function describeRunningLimit(countdown, now, formatInstant) {
  const { limitKey, limitMin, dueAt } = countdown;
  const remainingMin = dueAt > now ? ceilToMinutes(dueAt - now) : countdown.remainingMin;
  const regularStartAt = countdown.regularStartAt >= now ? countdown.regularStartAt : null;
  return {
    valueMin: remainingMin,
    valueCaption: getValueCaption(remainingMin),
    fraction: remainingMin / limitMin,
    color: getStateColor(remainingMin) ?? colors.accent,
    overline: LIMIT_LABELS[limitKey].label,
    title:
      remainingMin > 0
        ? formatLimitDeadline(limitKey, dueAt, formatInstant)
        : formatLimitStatus(limitKey, remainingMin),
    body: formatAdvice({ ...countdown, regularStartAt }, formatInstant),
  };
}

function describePausedText(countdown, formatInstant) {
  const { limitKey, remainingMin, restNeededMin, latestStartAt, hasStarted, clearsAt } = countdown;
  const remedy = formatLimitRemedy(countdown, formatInstant);
  const clearTime = formatInstant(roundUpToMinute(clearsAt));
  if (restNeededMin) {
    const timing = remainingMin < 0 ? 'late' : 'in time';
    return {
      title: `Rest until ${clearTime}`,
      body: `You stopped ${timing}. ${formatDuration(restNeededMin)} is still to take.`,
    };
  }
  if (remainingMin <= 0) {
    return {
      title: formatLimitStatus(limitKey, remainingMin),
      body: `Resting clears it at ${clearTime}.`,
    };
  }
  if (latestStartAt && hasStarted) {
    return { title: formatLimitDeadline(limitKey, latestStartAt, formatInstant), body: remedy };
  }
  return { title: 'Not counting now', body: 'Your current mode does not use up this limit.' };
}

/** Returns RingCard props for a countdown that the current mode never reaches. */
export function describePausedLimit(countdown, formatInstant) {
  const { remainingMin, limitMin } = countdown;
  return {
    valueMin: remainingMin,
    valueCaption: getValueCaption(remainingMin),
    fraction: limitMin > 0 ? remainingMin / limitMin : 0,
    color: getStateColor(remainingMin) ?? colors.progress,
    ...describePausedText(countdown, formatInstant),
  };
}
