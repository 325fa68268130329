import { MAX_REDUCTION_COUNT } from '../constants/limits';
import { MINUTE_MS } from '../constants/time';
import { listDomesticCountdowns } from './domestic/domesticDay';
import { getContinuousDrivingCountdown } from './driving/continuousDriving';
import { getDailyDrivingCountdown } from './driving/dailyDriving';
import { listCompensationDebts } from './rest/compensation';
import {
  getDailyRestCountdown,
  getRequiredDailyRestMs,
  listCurrentReductions,
} from './rest/dailyRest';
import { buildRestLedger, getActiveRecord } from './rest/restLedger';
import { getWeeklyRestCountdown, getWeeklyRestDue } from './rest/weeklyRest';
import { isDomestic } from './ruleSet';
import { listWeeklyTotalCountdowns } from './weeklyTotals';
import { getNightWorkCountdown } from './workingTime/nightWork';
import { getWorkBreakCountdown } from './workingTime/workBreak';

function evaluateDomesticLimits(timeline) {
  return {
    timeline,
    ledger: null,
    countdowns: listDomesticCountdowns(timeline),
    remainingExtensionCount: 0,
    remainingReducedRestCount: 0,
    requiredBreakMin: 0,
    requiredWeeklyRestMin: 0,
    compensationDebts: [],
  };
}

/** A break or daily rest that would run past the weekly deadline has to be the weekly rest. */
function applyWeeklyRestDue(countdown, weeklyRest, now) {
  const { dueAt, requiredRestMin } = countdown;
  if (dueAt === null || !requiredRestMin) return countdown;
  const restEnd = Math.max(dueAt, now) + requiredRestMin * MINUTE_MS;
  return restEnd < weeklyRest.latestStartAt
    ? countdown
    : { ...countdown, requiredRestMin: weeklyRest.requiredRestMin };
}

function evaluateEuropeanLimits(timeline) {
  const ledger = buildRestLedger(timeline);
  const requiredRestMs = getRequiredDailyRestMs(getActiveRecord(ledger));
  const weeklyRestDue = getWeeklyRestDue(timeline, ledger);

  const continuousDriving = getContinuousDrivingCountdown(timeline);
  const dailyDriving = getDailyDrivingCountdown(timeline, requiredRestMs);
  const dailyRest = getDailyRestCountdown(timeline, ledger);
  const weeklyRest = getWeeklyRestCountdown(timeline, ledger, weeklyRestDue);
  const countdowns = [
    continuousDriving,
    getWorkBreakCountdown(timeline),
    dailyDriving,
    dailyRest,
    getNightWorkCountdown(timeline, { latestRestStartAt: dailyRest.latestStartAt, requiredRestMs }),
    weeklyRest,
    ...listWeeklyTotalCountdowns(timeline),
  ];

  return {
    timeline,
    ledger,
    countdowns: countdowns
      .filter(Boolean)
      .map((countdown) => applyWeeklyRestDue(countdown, weeklyRest, timeline.now)),
    remainingExtensionCount: dailyDriving.remainingExtensionCount,
    remainingReducedRestCount: Math.max(
      0,
      MAX_REDUCTION_COUNT - listCurrentReductions(ledger).length,
    ),
    requiredBreakMin: continuousDriving.requiredRestMin,
    requiredWeeklyRestMin: weeklyRest.requiredRestMin,
    compensationDebts: listCompensationDebts(timeline, ledger, weeklyRestDue),
  };
}

/**
 * Evaluates every limit that can stop the driver, which excludes the 48 h average. The result is
 * the "limit state" that the dashboard and the planner share.
 */
export function evaluateLimits(timeline) {
  return isDomestic(timeline.profile)
    ? evaluateDomesticLimits(timeline)
    : evaluateEuropeanLimits(timeline);
}
