// The lengths at which the open rest gains a legal effect.
import {
  CONTINUOUS_DRIVING_LIMIT_MS,
  REDUCED_DAILY_REST_MS,
  REDUCED_WEEKLY_REST_MS,
  REGULAR_DAILY_REST_MS,
  REGULAR_WEEKLY_REST_MS,
} from '../constants/limits';
import { REST } from '../constants/modes';
import { DEFAULT_ALERT_LEAD_MINUTES } from '../constants/profile';
import { MINUTE_MS } from '../constants/time';
import { sortBy, sumBy } from '../utils/array';
import { ceilToMinutes } from '../utils/duration';
import { getShiftDriveMin, listReachedLimits, simulateMode } from './driveAvailability';
import { getContinuousDrivingCountdown } from './driving/continuousDriving';
import { getRequiredDailyRestMs } from './rest/dailyRest';
import { getActiveRecord, getDailyBaseMs } from './rest/restLedger';
import { getDueAtRestStart } from './rest/weeklyRest';
import { extendTimeline } from './timeline/timeline';
import { getWorkBreakCountdown } from './workingTime/workBreak';

/**
 * A driving break also satisfies the working-time break. The shorter working-time break is listed
 * only when that was the limit about to run out.
 */
function listBreakEnds({ timeline }) {
  const timelineAtRestStart = extendTimeline(timeline, REST, timeline.restStart);
  if (timelineAtRestStart.currentShift.workMs === 0) return [];

  const driving = getContinuousDrivingCountdown(timelineAtRestStart);
  const work = getWorkBreakCountdown(timelineAtRestStart);
  if (driving.remainingMs === CONTINUOUS_DRIVING_LIMIT_MS) return [work.clearsAt];

  const leadMin = Math.max(...(timeline.profile.alertLeadMinutes ?? DEFAULT_ALERT_LEAD_MINUTES));
  const isOnlyWorkBreakDue = work.remainingMin <= leadMin && driving.remainingMin > leadMin;
  return isOnlyWorkBreakDue && work.clearsAt < driving.clearsAt
    ? [work.clearsAt, driving.clearsAt]
    : [driving.clearsAt];
}

/** `driveMin` is the driving possible until the next stop, `shiftDriveMin` until the shift's end. */
function listBreakLengths(state) {
  const { now, restStart } = state.timeline;
  return listBreakEnds(state)
    .filter((end) => end > now)
    .map((end) => simulateMode(state, REST, end))
    .filter((endState) => listReachedLimits(endState).length === 0)
    .map((endState) => ({
      type: 'break',
      durationMs: endState.timeline.now - restStart,
      driveMin: Math.min(...endState.countdowns.map(({ remainingMin }) => remainingMin)),
      shiftDriveMin: getShiftDriveMin(endState),
    }));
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

/** Reports whether the open rest pays `debt` if it ends at `end`, and in time if that is possible. */
function isDebtPaidAt(state, debt, end) {
  const { compensationDebts } = simulateMode(state, REST, end);
  const projected = compensationDebts.find(
    ({ reducedRest }) => reducedRest.start === debt.reducedRest.start,
  );
  return Boolean(projected?.isCoveredByOpenRest) && projected.isOverdue === debt.isOverdue;
}

/** A rest that pays on the daily base stops doing so at `validUntil`, as it becomes a weekly rest. */
function listCompensationLengths(state, record, weeklyRestDue) {
  const { now, restStart } = state.timeline;
  const validUntil = Math.min(weeklyRestDue.at, restStart + REGULAR_WEEKLY_REST_MS);
  return state.compensationDebts.flatMap((debt, index, debts) => {
    const owedMs = sumBy(debts.slice(0, index + 1), ({ owedMin }) => owedMin) * MINUTE_MS;
    return [
      {
        type: 'compensation',
        durationMs: getDailyBaseMs(record.periods.at(-1)) + owedMs,
        validUntil,
      },
      { type: 'compensation', durationMs: REGULAR_WEEKLY_REST_MS + owedMs, validUntil: null },
    ].filter((length) => {
      const end = restStart + length.durationMs;
      return end > now && end < (length.validUntil ?? Infinity) && isDebtPaidAt(state, debt, end);
    });
  });
}

/** Lists `{ type, at, durationMin, ... }` for each length that the open rest has yet to reach. */
export function listRestMilestones(state) {
  const { timeline, ledger } = state;
  if (!timeline.openRest || !ledger) return [];

  const record = getActiveRecord(ledger);
  const weeklyRestDue = getDueAtRestStart(timeline, ledger);
  const lengths = [
    ...listBreakLengths(state),
    ...listDailyRestLengths(record).filter(
      ({ durationMs }) => timeline.restStart + durationMs < weeklyRestDue.at,
    ),
    ...listWeeklyRestLengths(weeklyRestDue),
    ...listCompensationLengths(state, record, weeklyRestDue),
  ];
  return sortBy(lengths, ({ durationMs }) => durationMs)
    .map(({ durationMs, ...fields }) => ({
      ...fields,
      at: timeline.restStart + durationMs,
      durationMin: ceilToMinutes(durationMs),
    }))
    .filter(({ at }) => at > timeline.now);
}
