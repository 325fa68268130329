// Reads single values from the engine's results, in the notation that the tests use.
import { MINUTE_MS } from '../../constants/time';
import { evaluateRules, findInfringements } from '../../rules';
import { findCountdown } from '../../rules/countdown';
import { formatDuration } from '../../utils/format';

/** Formats an instant as "2027-01-04T06:00Z". */
export function formatInstant(instant) {
  return instant === null ? null : `${new Date(instant).toISOString().slice(0, 16)}Z`;
}

export function getCountdown(input, limitKey) {
  return findCountdown(evaluateRules(input), limitKey);
}

/** Returns the remaining time as "h:mm", or null if there is no such countdown. */
export function getRemainingTime(input, limitKey) {
  const countdown = getCountdown(input, limitKey);
  return countdown ? formatDuration(countdown.remainingMin) : null;
}

export function getDueAt(input, limitKey) {
  return formatInstant(getCountdown(input, limitKey).dueAt);
}

export function getDriveAvailableAt(input) {
  return formatInstant(evaluateRules(input).driveAvailableAt);
}

/** Lists debts as "15:00 by 2027-02-01T00:00Z". */
export function listDebts(input) {
  return evaluateRules(input).compensationDebts.map(
    ({ owedMin, deadline }) => `${formatDuration(owedMin)} by ${formatInstant(deadline)}`,
  );
}

export function listInfringements(input, limitKey) {
  return findInfringements(input).filter((infringement) => infringement.limitKey === limitKey);
}

export function countInfringements(input, limitKey) {
  return listInfringements(input, limitKey).length;
}

/** Formats entries or plan steps in the notation of `parseActivities`, including gaps. */
export function formatActivities(intervals, now) {
  const formatToken = (letter, start, end) =>
    `${letter}${formatDuration(Math.round((end - start) / MINUTE_MS))}`;
  return intervals
    .flatMap(({ mode, start, end }, index) => {
      const previousEnd = intervals[index - 1]?.end ?? start;
      const token = formatToken(mode[0], start, end ?? now);
      return previousEnd === start ? [token] : [formatToken('G', previousEnd, start), token];
    })
    .join(' ');
}
