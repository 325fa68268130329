import { useEffect } from 'react';

import { MINUTE_MS } from '../constants/time';
import { useActions, useEvaluation } from '../context/AppContext';
import { getMinuteStart } from '../utils/timeZone';

/** Taps keep their seconds, so each figure changes at its own offset within the minute. */
export function getNextTickDelayMs(evaluation) {
  const { now, countdowns, currentModeStart, driveAvailableAt } = evaluation;
  const countdownEnds = countdowns.flatMap(({ dueAt, remainingMs, latestStartAt }) =>
    dueAt === null ? [latestStartAt] : [dueAt, now + remainingMs],
  );
  const delaysMs = [getMinuteStart(now), currentModeStart, driveAvailableAt, ...countdownEnds]
    .filter(Boolean)
    .map((instant) => MINUTE_MS - ((((now - instant) % MINUTE_MS) + MINUTE_MS) % MINUTE_MS));
  return Math.min(...delaysMs);
}

/** Refreshes the store's `now` whenever a displayed minute changes. */
export function useClockTick() {
  const evaluation = useEvaluation();
  const { refreshClock } = useActions();

  useEffect(() => {
    if (!evaluation) return undefined;
    const timeout = setTimeout(refreshClock, getNextTickDelayMs(evaluation));
    return () => clearTimeout(timeout);
  }, [evaluation, refreshClock]);
}
