import { DRIVE, REST } from '../../constants/modes';
import { HOUR_MS } from '../../constants/time';
import { findMinBy, sumBy } from '../../utils/array';
import { ceilToMinutes, floorToMinutes, getDurationMs } from '../../utils/duration';
import { findCountdown } from '../countdown';
import { classifyRestSegment } from '../log/restLabels';
import { getAverageWorkCountdown } from '../workingTime/averageWork';

/** A trip whose pauses total more than this is reported as running out of hours. */
const MAX_TOTAL_PAUSE_MS = 8 * HOUR_MS;

/** Returns the first limit that makes a pause a long one, or else the one that ends it. */
function getPauseLimitKey({ start, awaitedLimits }) {
  const longLimit = awaitedLimits.find(({ clearsAt }) => clearsAt - start > MAX_TOTAL_PAUSE_MS);
  return (longLimit ?? awaitedLimits.at(-1)).limitKey;
}

function describePause(leg, nextState) {
  const { timeline, ledger } = leg.state;
  const newDebt = nextState.compensationDebts.find(
    ({ reducedRest }) => reducedRest.start === timeline.restStart,
  );
  return {
    limitKey: getPauseLimitKey(leg),
    ...classifyRestSegment(ledger, timeline.openRest),
    isContinuation: timeline.restStart < leg.start,
    remainingReducedRestCount: nextState.remainingReducedRestCount,
    newDebt: newDebt ?? null,
  };
}

function describeDrive(leg, previousState) {
  const isExtended = (state) => Boolean(findCountdown(state, 'dailyDriving').isExtended);
  return {
    limitKey: leg.end === leg.nextLimit.dueAt ? leg.nextLimit.limitKey : null,
    isExtension: isExtended(leg.state) && !isExtended(previousState),
    remainingExtensionCount: leg.state.remainingExtensionCount,
  };
}

/** Names the longest of the pauses up to the one that takes their total past the maximum. */
function findFailure(legs) {
  const pauses = legs.filter((leg) => leg.mode === REST);
  const lastIndex = pauses.findIndex(
    (_, index) => sumBy(pauses.slice(0, index + 1), getDurationMs) > MAX_TOTAL_PAUSE_MS,
  );
  if (lastIndex === -1) return null;
  const pause = findMinBy(pauses.slice(0, lastIndex + 1), (leg) => -getDurationMs(leg));
  return {
    at: pause.start,
    limitKey: getPauseLimitKey(pause),
    remainingMin: ceilToMinutes(pause.driveNeededMs),
    requiredRestMin: ceilToMinutes(getDurationMs(pause)),
    resumeAt: pause.end,
  };
}

/** Counts what the route spends, including by ending a rest that is open at departure. */
function describeCosts(departureState, legs, steps) {
  const arrivalState = legs.at(-1).state;
  const statesBeforeDriving = legs.flatMap((leg, index) =>
    leg.mode === DRIVE ? [legs[index - 1]?.state ?? departureState] : [],
  );
  const reducedRestCount = statesBeforeDriving.filter(
    ({ timeline, ledger }) =>
      timeline.openRest &&
      classifyRestSegment(ledger, timeline.openRest).restType === 'reducedDailyRest',
  ).length;
  const regularStartAt = findCountdown(arrivalState, 'dailyRest')?.regularStartAt ?? Infinity;
  return {
    extensionCount: steps.filter((step) => step.isExtension).length,
    reducedRestCount,
    isNextRestReduced: arrivalState.timeline.now > regularStartAt,
    newDebts: arrivalState.compensationDebts.filter(
      ({ reducedRest }) => reducedRest.start >= departureState.timeline.restStart,
    ),
    hasLateDebt: arrivalState.compensationDebts.some(
      ({ lastChance }) => lastChance.latestStartAt < arrivalState.timeline.now,
    ),
    isAverageWorkExceeded: getAverageWorkCountdown(arrivalState.timeline).remainingMs < 0,
  };
}

/** Converts the legs that `searchRoute` found into the plan that screens show. */
export function describeRoute(departureState, legs) {
  const steps = legs.map((leg, index) => ({
    mode: leg.mode,
    start: leg.start,
    end: leg.end,
    ...(leg.mode === DRIVE
      ? describeDrive(leg, legs[index - 1]?.state ?? departureState)
      : describePause(leg, legs[index + 1].state)),
  }));
  const { end: arriveAt, nextLimit } = legs.at(-1);
  return {
    steps,
    failure: findFailure(legs),
    arriveAt,
    margin: {
      limitKey: nextLimit.limitKey,
      remainingMin: floorToMinutes(nextLimit.dueAt - arriveAt),
    },
    costs: describeCosts(departureState, legs, steps),
  };
}
