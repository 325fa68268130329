import { REST } from '../constants/modes';
import { findMinBy } from '../utils/array';
import { evaluateLimits } from './evaluateLimits';
import { extendTimeline } from './timeline/timeline';

const BREAK_LIMIT_KEYS = ['continuousDriving', 'workBreak'];

/** Lists the countdowns of a limit state that forbid driving. */
export function listReachedLimits({ countdowns }) {
  return countdowns.filter(
    ({ remainingMs, restNeededMin }) => remainingMs <= 0 || restNeededMin > 0,
  );
}

/** Returns the driving left before a limit that no break clears. */
export function getShiftDriveMin({ countdowns }) {
  const shiftLimits = countdowns.filter(({ limitKey }) => !BREAK_LIMIT_KEYS.includes(limitKey));
  return Math.max(0, Math.min(...shiftLimits.map(({ remainingMin }) => remainingMin)));
}

export function simulateMode({ timeline }, mode, end) {
  return evaluateLimits(extendTimeline(timeline, mode, end));
}

/**
 * Simulates rest until driving is lawful. Another deadline can pass during that rest, so the limits
 * are evaluated again each time the longest one clears.
 *
 * Returns the final limit state and the limits that were waited for, in order.
 */
export function simulateRequiredRest(initialState, listBlockingLimits = listReachedLimits) {
  const awaitedLimits = [];
  let state = initialState;
  for (;;) {
    const limit = findMinBy(listBlockingLimits(state), ({ clearsAt }) => -clearsAt);
    if (!limit || limit.clearsAt <= state.timeline.now) return { state, awaitedLimits };
    awaitedLimits.push(limit);
    state = simulateMode(state, REST, limit.clearsAt);
  }
}
