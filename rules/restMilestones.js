// The lengths at which the open rest gains a legal effect.
import {
  CONTINUOUS_DRIVING_LIMIT_MS,
  REDUCED_DAILY_REST_MS,
  REDUCED_WEEKLY_REST_MS,
  REGULAR_DAILY_REST_MS,
  REGULAR_WEEKLY_REST_MS,
} from '../constants/limits';
import { REST } from '../constants/modes';
import { sortBy } from '../utils/array';
import { ceilToMinutes } from '../utils/duration';
import { listReachedLimits, simulateMode } from './driveAvailability';
import { getContinuousDrivingCountdown } from './driving/continuousDriving';
import { getRequiredDailyRestMs } from './rest/dailyRest';
import { getActiveRecord, getDailyBaseMs } from './rest/restLedger';
import { getDueAtRestStart } from './rest/weeklyRest';
import { extendTimeline } from './timeline/timeline';
import { getWorkBreakCountdown } from './workingTime/workBreak';

/** A driving break also satisfies the working-time break, so it takes precedence. */
function listBreakLengths(state) {
  const { timeline } = state;
  const timelineAtRestStart = extendTimeline(timeline, REST, timeline.restStart);
  if (timelineAtRestStart.currentShift.workMs === 0) return [];

  const driving = getContinuousDrivingCountdown(timelineAtRestStart);
  const hasDriven = driving.remainingMs < CONTINUOUS_DRIVING_LIMIT_MS;
  const { clearsAt } = hasDriven ? driving : getWorkBreakCountdown(timelineAtRestStart);
  const isDrivingBlocked =
    clearsAt > timeline.now && listReachedLimits(simulateMode(state, REST, clearsAt)).length > 0;
  return isDrivingBlocked ? [] : [{ type: 'break', durationMs: clearsAt - timeline.restStart }];
}

function listDailyRestLengths(record) {
  const { type, hasSplitPart } = record.periods.at(-1);
  if (hasSplitPart) return [{ type: 'splitDailyRest', durationMs: REDUCED_DAILY_REST_MS }];

  const reduced = { type: 'reducedDailyRest', durationMs: REDUCED_DAILY_REST_MS };
  const regular = { type: 'dailyRest', durationMs: REGULAR_DAILY_REST_MS };
  if (type !== 'regular') return [reduced];
  const isReducible =
    record.shift.segments.length > 0 && getRequiredDailyRestMs(record) === REDUCED_DAILY_REST_MS;
  return isReducible ? [reduced, regular] : [regular];
}

function listWeeklyRestLengths(weeklyRestDue) {
  return [
    { type: 'reducedWeeklyRest', durationMs: REDUCED_WEEKLY_REST_MS },
    { type: 'weeklyRest', durationMs: REGULAR_WEEKLY_REST_MS },
  ].filter(({ durationMs }) => durationMs >= weeklyRestDue.requiredMs);
}

/** A rest pays on the daily base only if it ends before the weekly rest falls due. */
function listCompensationLengths({ timeline, ledger }, record, weeklyRestDue) {
  const dailyBaseMs = getDailyBaseMs(record.periods.at(-1));
  const maxDailyMs = Math.min(weeklyRestDue.at - timeline.restStart, REGULAR_WEEKLY_REST_MS);
  const durationsMs = [];
  let totalOwedMs = 0;
  for (const debt of ledger.settled.unpaidDebts.filter(({ isWaived }) => !isWaived)) {
    totalOwedMs += debt.owedMs;
    if (dailyBaseMs + totalOwedMs < maxDailyMs) durationsMs.push(dailyBaseMs + totalOwedMs);
    durationsMs.push(REGULAR_WEEKLY_REST_MS + totalOwedMs);
  }
  return durationsMs.map((durationMs) => ({ type: 'compensation', durationMs }));
}

/** Lists `{ type, at, durationMin }` for the open rest in order, including those already passed. */
export function listRestMilestones(state) {
  const { timeline, ledger } = state;
  if (!timeline.openRest || !ledger) return [];

  const record = getActiveRecord(ledger);
  const weeklyRestDue = getDueAtRestStart(timeline, ledger);
  const lengths = [
    ...listBreakLengths(state),
    ...listDailyRestLengths(record),
    ...listWeeklyRestLengths(weeklyRestDue),
    ...listCompensationLengths(state, record, weeklyRestDue),
  ];
  return sortBy(lengths, ({ durationMs }) => durationMs).map(({ type, durationMs }) => ({
    type,
    at: timeline.restStart + durationMs,
    durationMin: ceilToMinutes(durationMs),
  }));
}
