import { findMinBy } from '../utils/array';
import { ceilToMinutes } from '../utils/duration';
import { isCounterRunning } from './timeline/counters';

/**
 * Creates a countdown. Beside `limitKey`, `remainingMin`, `limitMin` and `dueAt`, each one has:
 * - `countedFrom`: the start of the interval that it measures;
 * - `clearsAt`: once no time remains, the instant at which resting from now clears the limit.
 */
export function createCountdown(limitKey, { limitMs, remainingMs }, fields) {
  return {
    limitKey,
    limitMin: ceilToMinutes(limitMs),
    remainingMin: ceilToMinutes(remainingMs),
    remainingMs,
    ...fields,
  };
}

function getDueFields(reachedAt, reset) {
  if (!reset) return { dueAt: reachedAt };
  const afterReset = { dueAt: reset.at + reset.remainingMs, clearsAt: reset.nextAt };
  return reachedAt >= reset.at ? afterReset : { dueAt: reachedAt, recurrence: afterReset };
}

/**
 * Creates the countdown of a driving or working-time `usage`. If the counter restarts, `reset` is
 * `{ at, remainingMs, nextAt }`: when it does so, the time that then remains, and when it restarts
 * again. If the limit is reached before the reset, `recurrence` describes reaching it afterwards.
 */
export function createUsageCountdown(limitKey, { timeline, counter, usage, reset }, fields) {
  const remainingMs = usage.limitMs - usage.usedMs;
  const reachedAt = usage.exceededAt ?? timeline.now + remainingMs;
  return createCountdown(
    limitKey,
    { limitMs: usage.limitMs, remainingMs },
    {
      countedFrom: usage.start,
      ...fields,
      ...(isCounterRunning(timeline, counter) ? getDueFields(reachedAt, reset) : { dueAt: null }),
    },
  );
}

export function findCountdown({ countdowns }, limitKey) {
  return countdowns.find((countdown) => countdown.limitKey === limitKey);
}

/** Lists the countdowns that the current mode will reach, soonest first, longest stop first. */
export function listDueCountdowns({ countdowns }) {
  return countdowns
    .filter((countdown) => countdown.dueAt !== null)
    .sort((first, second) => first.dueAt - second.dueAt || second.clearsAt - first.clearsAt);
}

/**
 * Returns the reached limit that needs the longest stop, or else the next limit. A passed 48 h
 * average is skipped: it lasts for weeks and would hide every break.
 */
export function findMostUrgentCountdown(evaluation) {
  const countdowns = listDueCountdowns(evaluation);
  const reached = countdowns.filter(
    ({ limitKey, dueAt }) => dueAt <= evaluation.now && limitKey !== 'averageWork',
  );
  return (
    findMinBy(reached, ({ clearsAt }) => -clearsAt) ??
    countdowns.find(({ dueAt }) => dueAt > evaluation.now)
  );
}
