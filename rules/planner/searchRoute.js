// Depth-first branch-and-bound search. A route always drives until a limit is reached, so the only
// choice is the length of each pause.
import { DRIVE, REST } from '../../constants/modes';
import { sortBy } from '../../utils/array';
import { getDurationMs } from '../../utils/duration';
import { roundUpToMinute } from '../../utils/timeZone';
import { simulateMode, simulateRequiredRest } from '../driveAvailability';
import { listPauseOptions } from './pauseOptions';
import { findNextLimit, listBlockingLimits } from './plannerLimits';

/** Lists the lawful ways to end the pause that begins in `state`, shortest first. */
function listPauses(state, strategy) {
  // The driver reads the end of a rest that is already open from a clock without seconds.
  const roundEnd = (instant) => (state.timeline.openRest ? roundUpToMinute(instant) : instant);
  const listLimits = (limitState) =>
    listBlockingLimits(limitState, strategy).map((limit) => ({
      ...limit,
      clearsAt: roundEnd(limit.clearsAt),
    }));
  const shortest = simulateRequiredRest(state, listLimits);
  const isEarlyRestAllowed = strategy.isEarlyRestAllowed && shortest.awaitedLimits.length > 0;
  const pausesByEnd = new Map([[shortest.state.timeline.now, shortest]]);

  for (const option of listPauseOptions(shortest.state, { ...strategy, isEarlyRestAllowed })) {
    if (pausesByEnd.has(option.clearsAt)) continue;
    const extendedState = simulateMode(shortest.state, REST, roundEnd(option.clearsAt));
    const pause = simulateRequiredRest(extendedState, listLimits);
    const awaitedLimits = [...shortest.awaitedLimits, option, ...pause.awaitedLimits];
    pausesByEnd.set(pause.state.timeline.now, { state: pause.state, awaitedLimits });
  }
  return sortBy([...pausesByEnd.values()], (pause) => pause.state.timeline.now);
}

/** Returns the legs of one pause, which may be empty, and of the drive that follows it. */
function simulatePauseAndDrive(state, pause, driveNeededMs, strategy) {
  const pauseStart = state.timeline.now;
  const start = pause.state.timeline.now;
  const drivingState = simulateMode(pause.state, DRIVE, start);
  const nextLimit = findNextLimit(drivingState, strategy);
  const end = Math.min(nextLimit.dueAt, start + driveNeededMs);

  const driveLeg = {
    mode: DRIVE,
    start,
    end,
    nextLimit,
    state: simulateMode(drivingState, DRIVE, end),
  };
  const pauseLeg = { mode: REST, start: pauseStart, end: start, driveNeededMs, ...pause };
  return start > pauseStart ? [pauseLeg, driveLeg] : [driveLeg];
}

/**
 * Records that a route begins a shift in `state`. Returns false if another route began a shift no
 * later with the same driving needed and the same allowances, so this one cannot arrive earlier.
 */
function registerShiftStart(shiftStarts, state, driveNeededMs) {
  const key = [
    driveNeededMs,
    state.remainingExtensionCount,
    state.remainingReducedRestCount,
    state.ledger?.weeklyRests.length,
    state.compensationDebts.filter((debt) => !debt.isCoveredByOpenRest).length,
  ].join();
  if (shiftStarts.get(key) <= state.timeline.now) return false;
  shiftStarts.set(key, state.timeline.now);
  return true;
}

/**
 * Returns the legs of the earliest route that arrives before `arrivalBound`, or null. Each leg has
 * the limit `state` at its end. Of two routes that arrive together, the one that drives first wins.
 *
 * `strategy.isEarlyRestAllowed` lets a shift's last break become the daily rest.
 * `strategy.isWeeklyPaymentRequired` stops in time to pay compensation with a weekly rest.
 */
export function searchRoute(departureState, totalDriveMs, strategy, arrivalBound = Infinity) {
  const shiftStarts = new Map();
  let bestLegs = null;

  function extendRoute(earlierLegs, state, driveNeededMs) {
    for (const pause of listPauses(state, strategy)) {
      const { now, openRest } = pause.state.timeline;
      if (now + driveNeededMs >= (bestLegs?.at(-1).end ?? arrivalBound)) return;
      if (openRest?.isShiftEnd && !registerShiftStart(shiftStarts, pause.state, driveNeededMs)) {
        continue;
      }

      const legs = [
        ...earlierLegs,
        ...simulatePauseAndDrive(state, pause, driveNeededMs, strategy),
      ];
      const remainingMs = driveNeededMs - getDurationMs(legs.at(-1));
      if (remainingMs > 0) extendRoute(legs, legs.at(-1).state, remainingMs);
      else bestLegs = legs;
    }
  }

  extendRoute([], departureState, totalDriveMs);
  return bestLegs;
}
